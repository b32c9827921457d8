// The conditions under which services may use timers and the network.

import type { Clock, Lifecycle } from '../../platform/types';
import { createEmitter } from '../emitter';
import type { ConnectionService, SettingsService } from '../types';

/** An observable condition. */
export interface Gate {
  isOpen(): boolean;
  onChange(listener: () => void): void;
}

function createGate(
  isOpen: () => boolean,
  sources: ((listener: () => void) => unknown)[]
): Gate {
  const changes = createEmitter();
  let wasOpen = isOpen();
  for (const subscribe of sources) {
    subscribe(() => {
      if (isOpen() === wasOpen) return;
      wasOpen = !wasOpen;
      changes.emit();
    });
  }
  return { isOpen, onChange: changes.subscribe };
}

/** Open while the app is in the foreground or drive mode is on. */
export function createActivityGate(
  lifecycle: Lifecycle,
  settings: SettingsService
): Gate {
  return createGate(
    () => lifecycle.isForeground() || settings.store.getState().driveMode,
    [
      listener => lifecycle.onForegroundChange(listener),
      settings.store.subscribe,
    ]
  );
}

/** Open while `activityGate` is open and the server is reachable. */
export function createNetworkGate(
  activityGate: Gate,
  connection: ConnectionService
): Gate {
  return createGate(
    () => activityGate.isOpen() && connection.store.getState().isOnline,
    [activityGate.onChange, connection.store.subscribe]
  );
}

/** Calls `callback` each time `gate` opens, and at an interval while it is open. */
export function repeatWhileOpen(
  gate: Gate,
  clock: Clock,
  intervalMs: number,
  callback: () => void
): void {
  const startInterval = () => clock.setInterval(callback, intervalMs);
  let cancelInterval = gate.isOpen() ? startInterval() : null;
  gate.onChange(() => {
    cancelInterval?.();
    if (!gate.isOpen()) return;
    cancelInterval = startInterval();
    callback();
  });
}
