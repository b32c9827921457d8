// Plans a new route after the car has left the old one, and ends it on arrival.

import { getDistanceM } from '@highbeam/shared';
import type { Route } from '../../services/types';
import { isFixPrecise } from '../engine/motion';
import type { EngineStep } from '../engine/types';
import type { UserPosition } from '../types';
import { onDriveModeChange, type DriveContext } from './context';
import { attemptCall } from './platformCalls';

// A request needs both time and movement since the car left the route, or since
// the last request, so that neither an outlier nor a parked car causes one.
const INITIAL_DELAY_MS = 3000;
const MAX_DELAY_MS = 60_000;
const MIN_MOVEMENT_M = 30;
/** Leaving the route this close to the destination, as into a car park, is arrival. */
const OFF_ROUTE_ARRIVAL_DISTANCE_M = 100;

interface Deviation {
  /** Position and time of the last request, or of leaving the route. */
  position: UserPosition;
  elapsedMs: number;
  delayMs: number;
}

export function createRerouting(context: DriveContext) {
  const { services, store } = context;
  let deviation: Deviation | null = null;
  let pendingRequest: AbortController | null = null;

  function resetDeviation(): void {
    pendingRequest?.abort();
    pendingRequest = null;
    deviation = null;
  }

  function finishRoute({ destination }: Route): void {
    services.routes.setActiveRoute(null);
    services.toasts.showToast({
      message: `You have arrived at ${destination.label}`,
      tone: 'success',
    });
  }

  async function requestRoute(
    origin: UserPosition,
    { destination }: Route
  ): Promise<void> {
    const request = new AbortController();
    const { signal } = request;
    pendingRequest = request;
    await attemptCall(async () => {
      const plan = await services.routes.planRoute(origin, destination, signal);
      if (!signal.aborted) services.routes.setActiveRoute(plan.route);
    });
    if (pendingRequest === request) pendingRequest = null;
  }

  function handleOffRoute(
    route: Route,
    position: UserPosition,
    elapsedMs: number
  ): void {
    deviation ??= { position, elapsedMs, delayMs: INITIAL_DELAY_MS };
    if (
      getDistanceM(position, route.destination) <= OFF_ROUTE_ARRIVAL_DISTANCE_M
    ) {
      if (elapsedMs - deviation.elapsedMs >= INITIAL_DELAY_MS)
        finishRoute(route);
      return;
    }
    const isRequestDue =
      !pendingRequest &&
      elapsedMs - deviation.elapsedMs >= deviation.delayMs &&
      getDistanceM(deviation.position, position) >= MIN_MOVEMENT_M;
    if (!isRequestDue) return;
    const delayMs = Math.min(2 * deviation.delayMs, MAX_DELAY_MS);
    deviation = { position, elapsedMs, delayMs };
    void requestRoute(position, route);
  }

  function handleStep({ hasArrived, readout, state }: EngineStep): void {
    const route = services.routes.store.getState().activeRoute;
    if (!route || !store.getState().isActive) return;
    if (hasArrived) {
      finishRoute(route);
    } else if (!readout.routeProgress?.isOffRoute) {
      resetDeviation();
    } else if (state.motion && isFixPrecise(state.motion.fix)) {
      handleOffRoute(route, state.motion.position, state.elapsedMs);
    }
  }

  onDriveModeChange(context, resetDeviation);
  services.routes.store.subscribe(({ activeRoute }, previous) => {
    // A reroute keeps the back-off, in case the new line also misses the car.
    if (activeRoute?.destination !== previous.activeRoute?.destination) {
      resetDeviation();
    }
  });
  services.connection.store.subscribe(({ isOnline }, previous) => {
    if (deviation && isOnline && !previous.isOnline) {
      deviation = { ...deviation, delayMs: INITIAL_DELAY_MS };
    }
  });

  return { handleStep };
}
