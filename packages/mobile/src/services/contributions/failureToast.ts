// The toast for a queued write that the server refused.

import type {
  ContributionService,
  FailedWrite,
  Toast,
  ToastService,
} from '../types';

const FAILURE_TOAST_DURATION_MS = 8000;

/** A duplicate of another user's camera offers an up-vote on that camera. */
export function buildFailureToast(
  { id, title, reason, duplicate }: FailedWrite,
  contributions: ContributionService,
  toasts: ToastService
): Toast {
  const toast: Toast = {
    message: `${title} not sent. ${reason}`,
    tone: 'error',
    durationMs: FAILURE_TOAST_DURATION_MS,
  };
  const cameraId = duplicate?.camera.id;
  const { reports } = contributions.store.getState();
  if (!cameraId || reports.some(report => report.id === cameraId)) return toast;

  const voteUp = async () => {
    const outcome = await contributions.castVote(
      { id: cameraId, kind: 'camera' },
      1
    );
    if (outcome.status === 'refused') {
      toasts.showToast({ message: outcome.error.message, tone: 'error' });
    } else {
      contributions.dismissFailedWrite(id);
      toasts.showToast({
        message: 'Thanks for confirming it',
        tone: 'success',
      });
    }
  };
  return { ...toast, action: { label: 'Vote up', onPress: voteUp } };
}
