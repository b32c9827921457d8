// The reports nearest to the user: the map's pins as a list.

import { getDistanceM, type LatLng } from '@highbeam/shared';
import { useCallback, useState } from 'react';
import {
  formatDirection,
  formatDistance,
  REPORT_TYPE_LABELS,
} from '../../helpers/format';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { useDistanceUnit, useDriveState } from '../../hooks/useStores';
import { useTargetQuery } from '../../hooks/useTargetQuery';
import type { TargetService } from '../../services/types';
import { AppText } from '../common/AppText';
import { ReportIcon } from '../common/ReportIcon';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

const RADIUS_M = 5000;
const MAX_ROW_COUNT = 12;

function findNearestTargets(targets: TargetService, position: LatLng) {
  return targets
    .findInRadius(position, RADIUS_M)
    .map(target => ({ target, distanceM: getDistanceM(position, target) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_ROW_COUNT);
}

export function NearbyList() {
  const distanceUnit = useDistanceUnit();
  const openTarget = useOpenTarget();
  // The first known position is kept, so rows don't reorder under the user's finger.
  const [position, setPosition] = useState<LatLng | null>(null);
  const firstPosition = useDriveState(state => position ?? state.position);
  if (firstPosition !== position) setPosition(firstPosition);
  const rows = useTargetQuery(
    useCallback(
      targets => (position ? findNearestTargets(targets, position) : []),
      [position]
    )
  );

  return (
    <Section title="Around you">
      {rows.length === 0 && (
        <AppText color="textSecondary">
          {position
            ? 'No reports to show here. Press and hold the map to add one.'
            : 'Reports around you appear here once your position is known.'}
        </AppText>
      )}
      <RowGroup>
        {rows.map(({ target, distanceM }) => (
          <Row
            key={target.id}
            leading={<ReportIcon type={target.type} />}
            title={REPORT_TYPE_LABELS[target.type]}
            subtitle={`${formatDistance(distanceM, distanceUnit)} · ${formatDirection(target.directionDeg)}`}
            onPress={() => openTarget(target)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
