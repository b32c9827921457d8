import { useRef } from 'react';

/**
 * Returns a function that runs `action` unless it is already running. A second
 * tap can arrive before the render that disables the button.
 */
export function useExclusiveAction(action: () => Promise<unknown>) {
  const isRunningRef = useRef(false);
  return async function runAction(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await action();
    } finally {
      isRunningRef.current = false;
    }
  };
}
