import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../context/RuntimeContext';
import { useIsOnline, useUser } from './useStores';

/** Reloads the user's reports and votes into their store, on mount and on reconnect. */
export function useContributionsQuery() {
  const { contributions } = useRuntime().services;
  const user = useUser();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['contributions', user?.id, isOnline],
    queryFn: () => contributions.refreshContributions().then(() => null),
    enabled: user !== null,
  });
}
