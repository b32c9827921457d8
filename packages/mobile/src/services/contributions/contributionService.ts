// The user's reports, votes and problems. Each is a write through the queue.

import { isCameraType, type TargetKind } from '@highbeam/shared';
import { createStore } from 'zustand/vanilla';
import { createClientError } from '../apiError';
import { createWriteQueue } from '../queue/writeQueue';
import type { ServiceContext } from '../serviceContext';
import { watchExpiries } from '../sync/expiryWatch';
import type { ConfirmedChanges } from '../targets/confirmedChanges';
import type {
  ContributionService,
  FailedWrite,
  ReportDraft,
  SessionService,
  TargetService,
  ToastService,
  WriteOutcome,
} from '../types';
import { createAccountRefresh } from './accountRefresh';
import type { AccountStore } from './accountStore';
import { buildFailureToast } from './failureToast';
import { deriveContributions, isOwnTarget } from './ownReports';

interface ContributionDependencies {
  account: AccountStore;
  confirmedChanges: ConfirmedChanges;
  session: SessionService;
  targets: TargetService;
  toasts: ToastService;
}

function refuseWrite(code: 'unknown_report' | 'own_report'): WriteOutcome {
  return { status: 'refused', error: createClientError(code) };
}

/** An undefined field means "unchanged", so it must not overwrite a queued value. */
function omitUndefined(changes: Partial<ReportDraft>): Partial<ReportDraft> {
  return Object.fromEntries(
    Object.entries(changes).filter(([, value]) => value !== undefined)
  );
}

export function createContributionService(
  context: ServiceContext,
  {
    account,
    confirmedChanges,
    session,
    targets,
    toasts,
  }: ContributionDependencies
): ContributionService {
  const { clock, device } = context.platform;
  const deriveState = () =>
    deriveContributions(account.store.getState(), clock.now());
  const store = createStore(deriveState);
  const refreshState = () => store.setState(deriveState());
  account.store.subscribe(refreshState);
  watchExpiries(
    context,
    () =>
      store.getState().reports.map(report => report.expiresAtMs ?? Infinity),
    refreshState
  );

  const { refreshContributions } = createAccountRefresh(
    context,
    account,
    session
  );
  const { submitWrite } = createWriteQueue(context, {
    account,
    confirmedChanges,
    findTargetType: id => (findOwnReport(id) ?? targets.findTarget(id))?.type,
    onFailedWrite: showFailure,
  });

  function findOwnReport(id: string) {
    return store.getState().reports.find(report => report.id === id);
  }

  function identifyWrite(targetKind: TargetKind, targetId: string) {
    return { id: device.createUuid(), targetKind, targetId };
  }

  function showFailure(failedWrite: FailedWrite): void {
    toasts.showToast(buildFailureToast(failedWrite, service, toasts));
  }

  const service: ContributionService = {
    store,
    refreshContributions,
    submitReport(
      { id, seenAtMs, type, lat, lng, limitKmh, directionDeg, note },
      options
    ) {
      const identity = identifyWrite(
        isCameraType(type) ? 'camera' : 'event',
        id
      );
      const draft = { type, lat, lng, limitKmh, directionDeg, note };
      return submitWrite(
        { ...identity, action: 'create', draft, seenAtMs },
        options?.holdMs
      );
    },
    async editReport(id, changes) {
      const report = findOwnReport(id);
      if (!report) return refuseWrite('unknown_report');
      return submitWrite({
        ...identifyWrite(report.kind, id),
        action: 'edit',
        changes: omitUndefined(changes),
      });
    },
    async deleteReport(id) {
      const report = findOwnReport(id);
      if (!report) return refuseWrite('unknown_report');
      return submitWrite({
        ...identifyWrite(report.kind, id),
        action: 'delete',
      });
    },
    async castVote({ id, kind }, value) {
      if (isOwnTarget(account.store.getState(), id))
        return refuseWrite('own_report');
      return submitWrite({ ...identifyWrite(kind, id), action: 'vote', value });
    },
    reportProblem: (cameraId, problem) =>
      submitWrite({
        ...identifyWrite('camera', cameraId),
        action: 'problem',
        problem,
      }),
    dismissFailedWrite(id) {
      const { failedWrites } = account.store.getState();
      void account.updateRows({
        failedWrites: failedWrites.filter(failure => failure.id !== id),
      });
    },
  };
  return service;
}
