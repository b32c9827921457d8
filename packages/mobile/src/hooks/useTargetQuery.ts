// Reads cached cameras and events, and reads them again when the cache changes.

import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import type { TargetService } from '../services/types';

/** `runQuery` must be memoised: a new function runs the query again. */
export function useTargetQuery<Result>(
  runQuery: (targets: TargetService) => Result
): Result {
  const { targets } = useRuntime().services;
  const revision = useStore(targets.store, state => state.revision);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `revision` stands for the mutable cache behind `targets`.
  return useMemo(() => runQuery(targets), [runQuery, targets, revision]);
}
