// Holds the engine's state, supplies its inputs and stores its alert log.

import { getDistanceM } from '@highbeam/shared';
import type { Fix } from '../../platform/types';
import { advanceEngine, createEngineState } from '../engine/advanceEngine';
import {
  recordAlert,
  REPEAT_INTERVAL_MS,
  wasRecentlyAnnounced,
} from '../engine/alertLog';
import type { EngineStep } from '../engine/types';
import { createActiveRouteCache } from './activeRoute';
import type { DriveContext } from './context';
import { attemptCall } from './platformCalls';

/** An own report made this close to the car is of something that the driver sees. */
const OWN_REPORT_RADIUS_M = 100;

export function createEngineRunner(context: DriveContext) {
  const { platform, services, store } = context;
  const activeRoute = createActiveRouteCache(context);
  let state = createEngineState(services.alertLog.getEntries());
  /** Own reports just made near the car, until the repeat rule would announce them. */
  let ignoredTargetIds: string[] = [];
  const evaluatedReportIds = new Set<string>();

  function updateIgnoredTargets(nowMs: number): void {
    ignoredTargetIds = ignoredTargetIds.filter(id =>
      wasRecentlyAnnounced(state.alertLog, id, nowMs)
    );
    const position = state.motion?.position;
    if (!position) return;
    for (const report of services.contributions.store.getState().reports) {
      const isNew = Math.abs(nowMs - report.createdAtMs) < REPEAT_INTERVAL_MS;
      if (!isNew || evaluatedReportIds.has(report.id)) continue;
      evaluatedReportIds.add(report.id);
      if (getDistanceM(position, report) > OWN_REPORT_RADIUS_M) continue;
      ignoredTargetIds.push(report.id);
      state = {
        ...state,
        alertLog: recordAlert(state.alertLog, report, nowMs),
      };
    }
  }

  function runStep(fix: Fix | null): EngineStep {
    const nowMs = platform.clock.now();
    const savedEntries = state.alertLog.entries;
    updateIgnoredTargets(nowMs);
    const step = advanceEngine(state, {
      nowMs,
      fix,
      settings: {
        ...services.settings.store.getState(),
        driveMode: store.getState().isActive,
      },
      targets: services.targets,
      route: activeRoute.getEngineRoute(nowMs),
      ignoredTargetIds,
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
