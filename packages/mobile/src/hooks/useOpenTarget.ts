import type { TargetKind } from '@highbeam/shared';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that opens the detail screen of a camera or an event. */
export function useOpenTarget() {
  const navigation = useNavigation();
  return useCallback(
    ({ id, kind }: { id: string; kind: TargetKind }) => {
      if (kind === 'camera')
        navigation.navigate('CameraDetail', { cameraId: id });
      else navigation.navigate('EventDetail', { eventId: id });
    },
    [navigation]
  );
}
