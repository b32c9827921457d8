// The two kinds of simulated drive, a path and a recording, behind one interface.

import { KMH_PER_MPS, type LatLng } from '@highbeam/shared';
import {
  buildRouteGeometry,
  getRoutePoint,
} from '../../packages/mobile/src/helpers/routeGeometry';
import type { Fix } from '../../packages/mobile/src/platform/types';
import type { DriveStretch } from '../region/types';

export interface PathDrive {
  name: string;
  points: LatLng[];
  speedKmh: number;
  /** No fixes are delivered inside these stretches. */
  tunnels?: DriveStretch[];
}

export interface RecordedDrive {
  name: string;
  fixes: Fix[];
}

export type SimulatedDrive = PathDrive | RecordedDrive;

export interface Pose {
  position: LatLng;
  headingDeg: number | null;
}

export interface TrackStep {
  startOffset: number;
  durationMs: number;
  /** The time at which the step ends. */
  nowMs: number;
  speedKmh: number;
  accuracyM: number;
}

/** Offsets are metres on a path and milliseconds in a recording. */
export interface Track {
  endOffset: number;
  getPose(offset: number): Pose;
  isInTunnel(offset: number): boolean;
  playStep(step: TrackStep): { offset: number; fixes: Fix[] };
}

export function isRecordedDrive(
  drive: SimulatedDrive | null
): drive is RecordedDrive {
  return drive !== null && 'fixes' in drive;
}

function createPathTrack({ points, tunnels = [] }: PathDrive): Track {
  const geometry = buildRouteGeometry(points);

  function getPose(offsetM: number): Pose {
    const { lat, lng, bearingDeg } = getRoutePoint(geometry, offsetM);
    return { position: { lat, lng }, headingDeg: bearingDeg };
  }

  return {
    endOffset: geometry.lengthM,
    getPose,
    isInTunnel: offsetM =>
      tunnels.some(({ startM, endM }) => offsetM > startM && offsetM < endM),
    playStep({ startOffset, durationMs, nowMs, speedKmh, accuracyM }) {
      const speedMps = speedKmh / KMH_PER_MPS;
      const offset = Math.min(
        geometry.lengthM,
        startOffset + (speedMps * durationMs) / 1000
      );
      const { position, headingDeg } = getPose(offset);
      const fix = { ...position, t: nowMs, speedMps, headingDeg, accuracyM };
      return { offset, fixes: [fix] };
    },
  };
}

/** A recording keeps its own speeds, accuracies and gaps. */
function createRecordedTrack({ fixes }: RecordedDrive): Track {
  const getOffsetMs = (fix: Fix) => fix.t - fixes[0].t;

  return {
    // Steps are half-open intervals, so the end lies just past the last fix.
    endOffset: getOffsetMs(fixes[fixes.length - 1]) + 1,
    getPose(offsetMs) {
      const { lat, lng, headingDeg } =
        fixes.findLast(fix => getOffsetMs(fix) < offsetMs) ?? fixes[0];
      return { position: { lat, lng }, headingDeg };
    },
    isInTunnel: () => false,
    playStep({ startOffset, durationMs, nowMs }) {
      // A floating-point error in startOffset would drop or repeat a fix.
      const startMs = Math.round(startOffset);
      const offset = startMs + durationMs;
      const dueFixes = fixes.filter(
        fix => getOffsetMs(fix) >= startMs && getOffsetMs(fix) < offset
      );
      return {
        offset,
        fixes: dueFixes.map(fix => ({
          ...fix,
          t: nowMs - offset + getOffsetMs(fix),
        })),
      };
    },
  };
}

export function createTrack(drive: SimulatedDrive): Track {
  return isRecordedDrive(drive)
    ? createRecordedTrack(drive)
    : createPathTrack(drive);
}
