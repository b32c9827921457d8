import type { StoreApi } from 'zustand/vanilla';

/** A zustand store that only its owning service can write. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
