// Implements `MapHandle` on a native map, and reports its viewport.

import type MapView from 'react-native-maps';
import type { MapHandle, MapViewport } from '../../mapTypes';
import {
  convertToCameraUpdate,
  convertToCoordinate,
  convertToViewport,
} from './mapConversions';

type NativeMap = Pick<
  MapView,
  | 'animateCamera'
  | 'setCamera'
  | 'fitToCoordinates'
  | 'getCamera'
  | 'getMapBoundaries'
>;
type CameraCommand = (map: NativeMap) => void;

export interface CameraController extends MapHandle {
  /** Call each time `map` has loaded. It must have a non-zero size. */
  attachMap(map: NativeMap): void;
  handleCameraIdle(): void;
  handleGesture(): void;
}

export function createCameraController(
  onViewportChange: (viewport: MapViewport) => void
): CameraController {
  /**
   * The commands that `attachMap` runs. Android recreates the map when its screen
   * is uncovered, and loses each command sent until then, so the latest is kept.
   */
  let retainedCommands: CameraCommand[] = [];
  let attachedMap: NativeMap | null = null;
  let isAnimating = false;

  function runCommand(command: CameraCommand): void {
    if (attachedMap) {
      retainedCommands = [command];
      command(attachedMap);
    } else {
      retainedCommands.push(command);
    }
  }

  function reportViewport(map: NativeMap): void {
    Promise.all([map.getCamera(), map.getMapBoundaries()]).then(
      ([camera, boundaries]) =>
        onViewportChange(convertToViewport(camera, boundaries)),
      // Both calls reject once the native view is unmounted.
      () => {}
    );
  }

  return {
    attachMap(map) {
      attachedMap = map;
      for (const command of retainedCommands) command(map);
      reportViewport(map);
    },
    handleCameraIdle() {
      isAnimating = false;
      if (attachedMap) reportViewport(attachedMap);
    },
    handleGesture() {
      retainedCommands = [];
    },
    moveCamera(camera, durationMs) {
      runCommand(map => {
        // `animateCamera` replaces a duration of 0 with 500 ms.
        if (durationMs === 0) {
          map.setCamera(convertToCameraUpdate(camera));
          return;
        }
        // While following the car, animations overlap and the map is never idle.
        if (isAnimating) reportViewport(map);
        isAnimating = true;
        map.animateCamera(convertToCameraUpdate(camera), {
          duration: durationMs,
        });
      });
    },
    fitPoints(points, marginPt) {
      // The Android SDK throws on empty bounds.
      if (points.length === 0) return;
      runCommand(map =>
        map.fitToCoordinates(points.map(convertToCoordinate), {
          edgePadding: {
            top: marginPt,
            right: marginPt,
            bottom: marginPt,
            left: marginPt,
          },
        })
      );
    },
  };
}
