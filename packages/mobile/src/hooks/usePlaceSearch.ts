// Search as you type. Results are keyed by query, so a late reply is discarded.

import { MIN_SEARCH_LENGTH } from '@highbeam/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { COUNTRY_VIEWS } from '../config/countryViews';
import { useRuntime } from '../context/RuntimeContext';
import { useDebouncedValue } from './useDebouncedValue';
import { useSetting } from './useStores';

const DEBOUNCE_MS = 300;

export function usePlaceSearch(text: string) {
  const { drive, services } = useRuntime();
  const countryCode = useSetting('manualCountryCode');
  const query = useDebouncedValue(text, DEBOUNCE_MS);
  return useQuery({
    queryKey: ['search', query],
    queryFn: ({ signal }) => {
      const countryCenter = countryCode && COUNTRY_VIEWS[countryCode];
      const near = drive.store.getState().position ?? countryCenter;
      return services.search.searchPlaces(query, near, signal);
    },
    enabled: query.length >= MIN_SEARCH_LENGTH,
    placeholderData: keepPreviousData,
  });
}
