// The route preview while it has no route: waiting, without location, or failed.

import { ROUTE_UNAVAILABLE_MESSAGE } from '@highbeam/shared';
import { ScrollView } from 'react-native';
import { useLocationProblem } from '../../hooks/useLocationProblem';
import { useDriveState, useIsOnline } from '../../hooks/useStores';
import { ApiError } from '../../services/apiError';
import { LocateOffIcon, RouteIcon } from '../common/icons';
import { EmptyState, LoadingState } from '../common/StateMessage';
import { RouteEndpoints } from './RouteEndpoints';

interface RoutePlaceholderProps {
  destinationLabel: string;
  error: Error | null;
}

function explainFailure(error: Error, isOnline: boolean): string {
  if (error instanceof ApiError && error.code === 'no_route')
    return 'No road was found between you and this place.';
  return isOnline
    ? 'Alerts also work without a route.'
    : 'Planning a route needs a connection. Alerts work without one.';
}

export function RoutePlaceholder({
  destinationLabel,
  error,
}: RoutePlaceholderProps) {
  const locationProblem = useLocationProblem();
  const hasPosition = useDriveState(state => state.position !== null);
  const isOnline = useIsOnline();

  function renderState() {
    if (error)
      return (
        <EmptyState
          icon={RouteIcon}
          title={ROUTE_UNAVAILABLE_MESSAGE}
          message={explainFailure(error, isOnline)}
        />
      );
    if (locationProblem)
      return (
        <EmptyState
          icon={LocateOffIcon}
          title={locationProblem.title}
          message="A route starts from where you are."
          action={locationProblem.fixAction}
        />
      );
    return (
      <LoadingState
        label={
          hasPosition
            ? 'Finding the route and its cameras'
            : 'Waiting for your position'
        }
      />
    );
  }

  return (
    <ScrollView>
      <RouteEndpoints destinationLabel={destinationLabel} />
      {renderState()}
    </ScrollView>
  );
}
