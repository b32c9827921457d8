import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Closes the screen once `isFinished` is true and the screen is on top. An
 * expired session can put sign-in above it in the meantime.
 */
export function useCloseWhen(isFinished: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFinished && isFocused) navigation.goBack();
  }, [isFinished, isFocused, navigation]);
}
