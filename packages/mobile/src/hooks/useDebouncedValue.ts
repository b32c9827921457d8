import { useEffect, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';

/** Returns `value` once it has been unchanged for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const { clock } = useRuntime().platform;
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(
    () => clock.setTimeout(() => setDebouncedValue(value), delayMs),
    [clock, value, delayMs]
  );
  return debouncedValue;
}
