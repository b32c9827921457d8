// Holds the engine's state, supplies its inputs and stores its alert log.

import type { Fix } from '../../platform/types';
import type { OwnReport } from '../../services/types';
import { advanceEngine, createEngineState } from '../engine/advanceEngine';
import {
  recordAlert,
  REPEAT_INTERVAL_MS,
  wasRecentlyAnnounced,
} from '../engine/alertLog';
import type { AlertLog, EngineStep } from '../engine/types';
import { createActiveRouteCache } from './activeRoute';
import type { DriveContext } from './context';
import { attemptCall } from './platformCalls';

/** Logs the driver's new reports as announced, so the repeat rule silences them. */
function recordOwnReports(
  alertLog: AlertLog,
  reports: readonly OwnReport[],
  nowMs: number
): AlertLog {
  return reports
    .filter(
      report =>
        nowMs - report.createdAtMs < REPEAT_INTERVAL_MS &&
        !wasRecentlyAnnounced(alertLog, report.id, nowMs)
    )
    .reduce((log, report) => recordAlert(log, report, nowMs), alertLog);
}

export function createEngineRunner(context: DriveContext) {
  const { platform, services, store } = context;
  const activeRoute = createActiveRouteCache(context);
  let state = createEngineState(services.alertLog.getEntries());
  let recordedReports: readonly OwnReport[] = [];

  function runStep(fix: Fix | null): EngineStep {
    const nowMs = platform.clock.now();
    const savedEntries = state.alertLog.entries;
    const { reports } = services.contributions.store.getState();
    if (reports !== recordedReports) {
      recordedReports = reports;
      const alertLog = recordOwnReports(state.alertLog, reports, nowMs);
      state = { ...state, alertLog };
    }

    const step = advanceEngine(state, {
      nowMs,
      fix,
      settings: {
        ...services.settings.store.getState(),
        driveMode: store.getState().isActive,
      },
      targets: services.targets,
      route: activeRoute.getEngineRoute(nowMs),
    });
    state = step.state;

    const { entries } = state.alertLog;
    if (entries !== savedEntries) {
      void attemptCall(() => services.alertLog.saveEntries(entries));
    }
    return step;
  }

  /** Discards everything derived from fixes, and keeps the alert log. */
  function resetTracking(): void {
    state = createEngineState(state.alertLog.entries);
  }

  return { runStep, resetTracking };
}
