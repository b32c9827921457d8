import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../context/RuntimeContext';
import type { Destination } from '../services/types';
import { useDriveState } from './useStores';

/** Plans a route to `destination` as soon as the user's position is known. */
export function useRoutePlan(destination: Destination) {
  const { drive, services } = useRuntime();
  const hasPosition = useDriveState(state => state.position !== null);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['route', destination],
    queryFn: ({ signal }) => {
      const origin = drive.store.getState().position;
      if (!origin) throw new Error('Cannot plan a route: position is null.');
      return services.routes.planRoute(origin, destination, signal);
    },
    enabled: hasPosition,
  });
  // A retry discards the previous outcome.
  return {
    plan: isFetching || error ? undefined : data,
    error: isFetching ? null : error,
    refetch,
  };
}
