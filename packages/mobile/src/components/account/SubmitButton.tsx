// Submits a contribution. Signed out, it opens sign-in above the form instead.

import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { Keyboard } from 'react-native';
import { useUser } from '../../hooks/useStores';
import { Button } from '../common/Button';

export function SubmitButton(props: ComponentProps<typeof Button>) {
  const navigation = useNavigation();
  const user = useUser();

  function handlePress() {
    Keyboard.dismiss();
    if (user) props.onPress();
    else navigation.navigate('SignIn');
  }

  return user ? (
    <Button {...props} onPress={handlePress} />
  ) : (
    <Button label="Sign in to send" onPress={handlePress} />
  );
}
