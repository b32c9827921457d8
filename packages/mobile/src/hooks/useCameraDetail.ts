// A camera for its detail screen: the cached tile's fields at once, then the server's.

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { hasErrorCode } from '../services/apiError';
import { convertCamera } from '../services/targets/conversions';
import { useContributions, useIsOnline } from './useStores';
import { useTargetQuery } from './useTargetQuery';

export function useCameraDetail(cameraId: string) {
  const { services } = useRuntime();
  const cachedTarget = useTargetQuery(
    useCallback(targets => targets.findTarget(cameraId), [cameraId])
  );
  const cachedCamera = cachedTarget?.kind === 'camera' ? cachedTarget : null;
  const queuedWriteCount = useContributions(state => state.queuedWriteCount);
  const isOnline = useIsOnline();

  const {
    data: detail,
    error,
    refetch,
  } = useQuery({
    // A change in any of these means that the server's copy may have changed.
    queryKey: ['camera', cameraId, cachedCamera, queuedWriteCount, isOnline],
    queryFn: () => services.targets.fetchCameraDetail(cameraId),
    enabled: !cachedCamera?.isQueued,
    placeholderData: keepPreviousData,
  });

  const isRemoved = hasErrorCode(error, 'not_found');
  const camera =
    detail && !cachedCamera?.isQueued ? convertCamera(detail) : cachedCamera;
  return { camera, detail, error, isRemoved, refetch };
}
