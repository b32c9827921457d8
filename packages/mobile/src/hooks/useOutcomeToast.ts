import { useRuntime } from '../context/RuntimeContext';
import type { WriteOutcome } from '../services/types';

/** Returns a function that tells the user whether a write was sent, queued or refused. */
export function useOutcomeToast() {
  const { toasts } = useRuntime().services;
  return function showOutcome(outcome: WriteOutcome, sentMessage: string) {
    if (outcome.status === 'refused') {
      toasts.showToast({ message: outcome.error.message, tone: 'error' });
    } else if (outcome.status === 'queued') {
      toasts.showToast({
        message: 'Saved. It will be sent as soon as possible.',
      });
    } else {
      toasts.showToast({ message: sentMessage, tone: 'success' });
    }
  };
}
