// Caches a pure function of a target for the lifetime of the target object.

import type { Target } from '@highbeam/shared';

export function memoizeByTarget<Result extends object | string | null>(
  computeResult: (target: Target) => Result
): (target: Target) => Result {
  const cache = new WeakMap<Target, Result>();
  return target => {
    const cachedResult = cache.get(target);
    if (cachedResult !== undefined) return cachedResult;
    const result = computeResult(target);
    cache.set(target, result);
    return result;
  };
}
