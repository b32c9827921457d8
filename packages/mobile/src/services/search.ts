// Place search, and the places that the user chose most recently.

import {
  formatPosition,
  roundSearchPosition,
  searchResponseSchema,
} from '@highbeam/shared';
import { createStore } from 'zustand/vanilla';
import type { ServiceContext } from './serviceContext';
import type { SearchService } from './types';

const MAX_RECENT_PLACE_COUNT = 10;

export function createSearchService({
  api,
  storage,
}: ServiceContext): SearchService {
  const row = storage.getRow('recentPlaces');
  const store = createStore(() => ({ recentPlaces: row.readValue() }));
  store.subscribe(({ recentPlaces }) => void row.writeValue(recentPlaces));

  return {
    store,
    async searchPlaces(query, near, signal) {
      const params = {
        q: query.trim(),
        near: near ? formatPosition(roundSearchPosition(near)) : undefined,
      };
      const { places } = await api.requestData(
        { path: '/search', params, signal },
        searchResponseSchema
      );
      return places;
    },
    addRecentPlace(place) {
      const otherPlaces = store
        .getState()
        .recentPlaces.filter(({ id }) => id !== place.id);
      store.setState({
        recentPlaces: [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT),
      });
    },
    clearRecentPlaces: () => store.setState({ recentPlaces: [] }),
  };
}
