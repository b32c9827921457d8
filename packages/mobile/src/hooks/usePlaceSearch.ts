// Search as you type. Results are keyed by query, so a late reply is discarded.

import { MIN_SEARCH_LENGTH } from '@highbeam/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { COUNTRY_VIEWS } from '../config/countryViews';
import { useRuntime } from '../context/RuntimeContext';
import { useDebouncedValue } from './useDebouncedValue';
import { useSetting } from './useStores';

const DEBOUNCE_MS = 300;

/** Tells whether one text is a prefix of the other, as while typing or deleting. */
function isPrefixRelated(first: string, second: string): boolean {
  return first.startsWith(second) || second.startsWith(first);
}

export function usePlaceSearch(text: string) {
  const { drive, services } = useRuntime();
  const countryCode = useSetting('manualCountryCode');
  const query = useDebouncedValue(text, DEBOUNCE_MS);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['search', query],
    async queryFn({ signal }) {
      const countryCenter = countryCode && COUNTRY_VIEWS[countryCode];
      const near = drive.store.getState().position ?? countryCenter;
      const places = await services.search.searchPlaces(query, near, signal);
      return { query, places };
    },
    enabled: query.length >= MIN_SEARCH_LENGTH,
    placeholderData: keepPreviousData,
  });
  return {
    places: data && isPrefixRelated(text, data.query) ? data.places : [],
    isLoading: isFetching || query !== text,
    error,
    refetch,
  };
}
