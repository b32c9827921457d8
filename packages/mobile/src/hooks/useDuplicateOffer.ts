// Offers what a driver can do instead of reporting a camera that already exists.

import { coversDirection, type Camera } from '@highbeam/shared';
import { useDialog, type DialogAction } from '../context/DialogContext';
import { useRuntime } from '../context/RuntimeContext';
import { VOTE_SENT_MESSAGE } from './useCastVote';
import { useOutcomeToast } from './useOutcomeToast';

const VOTE_ACTION: DialogAction = { id: 'vote', label: 'Vote for this camera' };
const BOTH_DIRECTIONS_ACTION: DialogAction = {
  id: 'bothDirections',
  label: 'It checks my direction too',
  variant: 'secondary',
};

/** The returned function resolves with whether an offer was accepted and saved. */
export function useDuplicateOffer() {
  const { contributions } = useRuntime().services;
  const showDialog = useDialog();
  const showOutcome = useOutcomeToast();

  return async function offerAlternatives(
    camera: Camera,
    reportedDirectionDeg: number | null
  ): Promise<boolean> {
    const isOwn = contributions.store
      .getState()
      .reports.some(report => report.id === camera.id);
    const actions = isOwn ? [] : [VOTE_ACTION];
    if (!coversDirection(camera, reportedDirectionDeg))
      actions.push(BOTH_DIRECTIONS_ACTION);

    const actionId = await showDialog({
      title: 'Already on the map',
      message: isOwn
        ? 'You have already reported this camera.'
        : 'Another driver has reported this camera. Your vote helps to confirm it.',
      actions,
      dismissLabel: 'Close',
    });
    if (actionId === null) return false;

    const isVote = actionId === VOTE_ACTION.id;
    const outcome = isVote
      ? await contributions.castVote({ id: camera.id, kind: 'camera' }, 1)
      : await contributions.reportProblem(camera.id, {
          kind: 'both_directions',
        });
    showOutcome(
      outcome,
      isVote ? VOTE_SENT_MESSAGE : 'Thanks. It now alerts in both directions.'
    );
    return outcome.status !== 'refused';
  };
}
