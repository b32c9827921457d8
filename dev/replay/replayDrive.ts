// Runs recorded fixes through the alert engine, on a clock made from their timestamps.

import {
  createTileIndex,
  getTileId,
  MINUTE_MS,
  type LatLng,
  type Target,
} from '@highbeam/shared';
import {
  DEFAULT_SETTINGS,
  type Settings,
} from '../../packages/mobile/src/config/settings';
import {
  advanceEngine,
  createEngineState,
} from '../../packages/mobile/src/drive/engine/advanceEngine';
import { createEngineRoute } from '../../packages/mobile/src/drive/engine/engineRoute';
import { composeSpeechText } from '../../packages/mobile/src/drive/engine/speechText';
import type {
  Alert,
  EngineInput,
  EngineStep,
  TargetSource,
} from '../../packages/mobile/src/drive/engine/types';
import type { Fix } from '../../packages/mobile/src/platform/types';

export type { TargetSource };

const TICK_INTERVAL_MS = 1000;
/** Dead reckoning has ended by then, so later ticks in a gap change nothing. */
const MAX_TICKED_GAP_MS = 5 * MINUTE_MS;

export interface ReplayInput {
  fixes: Iterable<Fix>;
  targets: TargetSource;
  route?: readonly LatLng[] | null;
  settings?: Partial<Settings>;
}

export interface ReplayedAlert {
  t: number;
  kind: Alert['kind'];
  id: string;
  distanceM: number;
  speech: string;
}

export function indexTargets(targets: readonly Target[]): TargetSource {
  const targetsByTileId = new Map<string, Target[]>();
  for (const target of targets) {
    const tileId = getTileId(target);
    const tileTargets = targetsByTileId.get(tileId) ?? [];
    tileTargets.push(target);
    targetsByTileId.set(tileId, tileTargets);
  }
  const index = createTileIndex<Target>();
  for (const [tileId, tileTargets] of targetsByTileId) {
    index.setTile(tileId, tileTargets);
  }
  return index;
}

/** Yields each fix, and a tick for each second of a gap. The clock never runs back. */
function* insertClockTicks(
  fixes: Iterable<Fix>
): Generator<Pick<EngineInput, 'nowMs' | 'fix'>> {
  let clockMs: number | undefined;
  for (const fix of fixes) {
    clockMs ??= fix.t;
    const gapEndMs = Math.min(fix.t, clockMs + MAX_TICKED_GAP_MS);
    while (clockMs + TICK_INTERVAL_MS < gapEndMs) {
      clockMs += TICK_INTERVAL_MS;
      yield { nowMs: clockMs, fix: null };
    }
    clockMs = Math.max(clockMs, fix.t);
    yield { nowMs: clockMs, fix };
  }
}

/** Yields every engine step of a drive, with its time. */
export function* replaySteps(
  replay: ReplayInput
): Generator<{ t: number; step: EngineStep }> {
  const { fixes, targets } = replay;
  const settings = { ...DEFAULT_SETTINGS, driveMode: true, ...replay.settings };
  const route = replay.route?.length ? createEngineRoute(replay.route) : null;
  let state = createEngineState();
  for (const { nowMs, fix } of insertClockTicks(fixes)) {
    const step = advanceEngine(state, { nowMs, fix, settings, targets, route });
    state = step.state;
    yield { t: fix?.t ?? nowMs, step };
  }
}

export function replayDrive(replay: ReplayInput): ReplayedAlert[] {
  const units = replay.settings?.units ?? DEFAULT_SETTINGS.units;
  const replayedAlerts: ReplayedAlert[] = [];
  for (const { t, step } of replaySteps(replay)) {
    for (const alert of step.alerts) {
      replayedAlerts.push({
        t,
        kind: alert.kind,
        id: alert.target.id,
        distanceM: alert.distanceM,
        speech: composeSpeechText(alert, units, t),
      });
    }
  }
  return replayedAlerts;
}
