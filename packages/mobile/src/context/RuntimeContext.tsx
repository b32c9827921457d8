// Gives React the platform, services and drive loop that the entry point built.

import { createContext, use } from 'react';
import type { Runtime } from '../drive/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext parent.');
  return runtime;
}
