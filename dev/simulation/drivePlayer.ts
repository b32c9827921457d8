// A simulated car and its GPS receiver, for the browser preview and the phone.

import type { LatLng } from '@highbeam/shared';
import { createStore } from 'zustand/vanilla';
import type {
  Clock,
  Fix,
  LocationProvider,
  Unsubscribe,
} from '../../packages/mobile/src/platform/types';
import { createEmitter } from '../../packages/mobile/src/services/emitter';
import type { ReadonlyStore } from '../../packages/mobile/src/services/types';
import {
  createTrack,
  isRecordedDrive,
  type Pose,
  type SimulatedDrive,
  type Track,
} from './tracks';

export const FIX_INTERVAL_MS = 1000;

export interface PlayerState extends Pose {
  drive: SimulatedDrive | null;
  /** The played fraction of `drive`, from 0 to 1. */
  progress: number;
  isPlaying: boolean;
  speedKmh: number;
  accuracyM: number;
  isSignalLost: boolean;
  isInTunnel: boolean;
}

export interface DrivePlayer extends LocationProvider {
  store: ReadonlyStore<PlayerState>;
  /** Parks the car at the start of `drive`. */
  loadDrive(drive: SimulatedDrive): void;
  /** Starts over when the drive has ended. */
  play(): void;
  pause(): void;
  seekTo(progress: number): void;
  setSpeed(speedKmh: number): void;
  setAccuracy(accuracyM: number): void;
  setSignalLost(isSignalLost: boolean): void;
  /** Unloads the drive and parks the car at `position`. */
  placeCar(position: LatLng, headingDeg?: number | null): void;
}

const PARKED_STATE = {
  drive: null,
  progress: 0,
  isPlaying: false,
  isInTunnel: false,
};

export function createDrivePlayer(
  clock: Clock,
  initialState: Pick<PlayerState, 'position'> & Partial<PlayerState>
): DrivePlayer {
  const store = createStore<PlayerState>(() => ({
    ...PARKED_STATE,
    headingDeg: null,
    speedKmh: 50,
    accuracyM: 5,
    isSignalLost: false,
    ...initialState,
  }));
  const fixEmitter = createEmitter<Fix>();
  let track = initialState.drive ? createTrack(initialState.drive) : null;
  let cancelTicks: Unsubscribe | null = null;

  function seekTo(progress: number) {
    if (!track) return;
    const offset = progress * track.endOffset;
    store.setState({
      ...track.getPose(offset),
      progress,
      isInTunnel: track.isInTunnel(offset),
      isPlaying: store.getState().isPlaying && progress < 1,
    });
  }

  function advanceCar(playingTrack: Track): Fix[] {
    const { progress, speedKmh, accuracyM } = store.getState();
    const { endOffset } = playingTrack;
    const { offset, fixes } = playingTrack.playStep({
      startOffset: progress * endOffset,
      durationMs: FIX_INTERVAL_MS,
      nowMs: clock.now(),
      speedKmh,
      accuracyM,
    });
    seekTo(offset >= endOffset ? 1 : offset / endOffset);
    return fixes;
  }

  function getParkedFix(): Fix {
    const { position, headingDeg, accuracyM } = store.getState();
    const { lat, lng } = position;
    return { lat, lng, t: clock.now(), speedMps: 0, headingDeg, accuracyM };
  }

  function emitFix(fix: Fix) {
    const { isSignalLost, isInTunnel } = store.getState();
    if (!isSignalLost && !isInTunnel) fixEmitter.emit(fix);
  }

  function handleTick() {
    if (track && store.getState().isPlaying) advanceCar(track).forEach(emitFix);
    else emitFix(getParkedFix());
  }

  /** Runs the timer only while the car moves or is watched. */
  function updateTimer() {
    if (store.getState().isPlaying || fixEmitter.getListenerCount() > 0) {
      cancelTicks ??= clock.setInterval(handleTick, FIX_INTERVAL_MS);
    } else {
      cancelTicks?.();
      cancelTicks = null;
    }
  }

  store.subscribe(updateTimer);
  updateTimer();

  return {
    store,
    seekTo,
    watchPosition(onFix) {
      const unsubscribe = fixEmitter.subscribe(onFix);
      const cancelFirstFix = clock.setTimeout(() => {
        if (!store.getState().isPlaying) emitFix(getParkedFix());
      }, 0);
      updateTimer();
      return () => {
        unsubscribe();
        cancelFirstFix();
        updateTimer();
      };
    },
    loadDrive(drive) {
      track = createTrack(drive);
      if (!isRecordedDrive(drive)) store.setState({ speedKmh: drive.speedKmh });
      store.setState({ drive, isPlaying: false });
      seekTo(0);
    },
    play() {
      if (store.getState().progress === 1) seekTo(0);
      store.setState({ isPlaying: track !== null });
    },
    pause: () => store.setState({ isPlaying: false }),
    setSpeed: speedKmh => store.setState({ speedKmh }),
    setAccuracy: accuracyM => store.setState({ accuracyM }),
    setSignalLost: isSignalLost => store.setState({ isSignalLost }),
    placeCar(position, headingDeg = null) {
      track = null;
      store.setState({ ...PARKED_STATE, position, headingDeg });
    },
  };
}
