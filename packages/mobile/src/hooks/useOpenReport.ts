import type { LatLng } from '@highbeam/shared';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRuntime } from '../context/RuntimeContext';

/** Returns a function that opens Report with the heading and time of the call. */
export function useOpenReport() {
  const navigation = useNavigation();
  const { drive, platform } = useRuntime();
  return useCallback(
    ({ lat, lng }: LatLng) =>
      navigation.navigate('Report', {
        position: { lat, lng },
        headingDeg: drive.store.getState().position?.headingDeg ?? null,
        seenAtMs: platform.clock.now(),
      }),
    [drive, navigation, platform]
  );
}
