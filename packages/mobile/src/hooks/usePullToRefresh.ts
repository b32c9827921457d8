import { useMutation } from '@tanstack/react-query';

/**
 * Returns a list's refresh props. They ignore background refetches, because iOS
 * leaves the spinner in place when it is toggled on a covered screen.
 */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const { isPending, mutate } = useMutation({ mutationFn: () => refetch() });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
