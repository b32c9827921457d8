// Asks "Still there?" about a target that the car has just passed.

import { DAY_MS, type Target, type VoteValue } from '@highbeam/shared';
import { REPORT_TYPE_LABELS } from '../../helpers/format';
import type { Unsubscribe } from '../../platform/types';
import type { EngineStep } from '../engine/types';
import { onDriveModeChange, type DriveContext } from './context';
import { cancelNotification, showNotification } from './platformCalls';

const NOTIFICATION_ID = 'confirmation';
const PROMPT_DURATION_MS = 10_000;
const CAMERA_CONFIRMATION_LIFETIME_MS = 30 * DAY_MS;

function needsConfirmation(target: Target, nowMs: number): boolean {
  return (
    target.kind === 'event' ||
    target.status === 'pending' ||
    target.type === 'mobile' ||
    nowMs - target.lastConfirmedAtMs >= CAMERA_CONFIRMATION_LIFETIME_MS
  );
}

export function createConfirmationPrompt(context: DriveContext) {
  const { platform, services, store } = context;
  let cancelTimeout: Unsubscribe | null = null;

  function canVoteOn({ id }: Target): boolean {
    const { reports, votesByTargetId } =
      services.contributions.store.getState();
    return (
      services.session.store.getState().user !== null &&
      votesByTargetId[id] === undefined &&
      !reports.some(report => report.id === id)
    );
  }

  function dismissPrompt(): void {
    if (!store.getState().confirmationPrompt) return;
    cancelTimeout?.();
    store.setState({ confirmationPrompt: null });
    cancelNotification(context, NOTIFICATION_ID);
  }

  function showPrompt(target: Target, nowMs: number): void {
    cancelTimeout = platform.clock.setTimeout(
      dismissPrompt,
      PROMPT_DURATION_MS
    );
    store.setState({
      confirmationPrompt: { target, expiresAtMs: nowMs + PROMPT_DURATION_MS },
    });
    showNotification(context, {
      id: NOTIFICATION_ID,
      channel: 'prompts',
      title: 'Still there?',
      body: REPORT_TYPE_LABELS[target.type],
      actions: [
        { id: 'voteUp', title: 'Still there' },
        { id: 'voteDown', title: 'Not there' },
      ],
    });
  }

  function handleStep(step: EngineStep): void {
    // An alert always wins, for as long as its target applies.
    if (step.alerts.length > 0 || step.applicableTargets.length > 0) {
      dismissPrompt();
      return;
    }
    // An open prompt is never replaced, or a tap could vote on the wrong target.
    const { isActive, confirmationPrompt } = store.getState();
    if (!isActive || confirmationPrompt) return;
    const nowMs = platform.clock.now();
    const target = step.passedTargets.find(
      passed => needsConfirmation(passed, nowMs) && canVoteOn(passed)
    );
    if (target) showPrompt(target, nowMs);
  }

  async function castVote(target: Target, value: VoteValue): Promise<void> {
    const { id, kind } = target;
    const outcome = await services.contributions.castVote({ id, kind }, value);
    if (outcome.status === 'refused') {
      const { message } = outcome.error;
      services.toasts.showToast({ message, tone: 'error' });
    }
  }

  function answerPrompt(value: VoteValue | null): void {
    const target = store.getState().confirmationPrompt?.target;
    dismissPrompt();
    if (target && value !== null) void castVote(target, value);
  }

  onDriveModeChange(context, dismissPrompt);
  services.session.store.subscribe(({ user }) => {
    if (!user) dismissPrompt();
  });
  platform.notifications.onAction(({ actionId }) => {
    if (actionId === 'voteUp') answerPrompt(1);
    if (actionId === 'voteDown') answerPrompt(-1);
  });

  return { handleStep, answerPrompt };
}
