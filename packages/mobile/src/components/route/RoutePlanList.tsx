// A planned route's figures and its cameras in driving order.

import { getCameraLimit } from '@highbeam/shared';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { formatClockTime } from '../../helpers/dates';
import {
  formatCount,
  formatDistance,
  formatDuration,
  REPORT_TYPE_LABELS,
} from '../../helpers/format';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { useDistanceUnit } from '../../hooks/useStores';
import type { RouteCamera, RoutePlan } from '../../services/types';
import { radii, spacing } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { CloudOffIcon } from '../common/icons';
import { LimitSign } from '../common/LimitSign';
import { ReportIcon } from '../common/ReportIcon';
import { Row } from '../common/Row';
import { Separator } from '../common/Separator';
import { Surface } from '../common/Surface';
import { RouteEndpoints } from './RouteEndpoints';

interface RoutePlanListProps {
  plan: RoutePlan;
  onRetry: () => void;
}

function CameraRow({
  camera,
  distanceFromStartM,
  checksRouteDirection,
}: RouteCamera) {
  const distanceUnit = useDistanceUnit();
  const openTarget = useOpenTarget();
  const limit = getCameraLimit(camera);
  const distanceText = `${formatDistance(distanceFromStartM, distanceUnit)} from the start`;
  return (
    <Row
      leading={<ReportIcon type={camera.type} />}
      title={REPORT_TYPE_LABELS[camera.type]}
      color={checksRouteDirection ? 'text' : 'textSecondary'}
      subtitle={
        checksRouteDirection
          ? distanceText
          : `${distanceText} · Faces the other way`
      }
      trailing={
        limit && (
          <LimitSign limit={limit} countryCode={camera.countryCode} size={40} />
        )
      }
      onPress={() => openTarget(camera)}
    />
  );
}

function getCameraHeading({ cameras, unloadedStretches }: RoutePlan): string {
  if (unloadedStretches.length > 0)
    return `${formatCount(cameras.length, 'known camera')} on this route`;
  return cameras.length === 0
    ? 'No cameras reported on this route'
    : `${formatCount(cameras.length, 'camera')} on this route`;
}

function PlanSummary({ plan, onRetry }: RoutePlanListProps) {
  const { clock } = useRuntime().platform;
  const distanceUnit = useDistanceUnit();
  const { destination, distanceM, durationS } = plan.route;
  const figures = {
    Duration: formatDuration(durationS),
    Distance: formatDistance(distanceM, distanceUnit),
    Arrival: formatClockTime(clock.now() + durationS * 1000),
  };
  const stretches = plan.unloadedStretches.map(
    ({ fromM, toM }) =>
      `from ${formatDistance(fromM, distanceUnit)} to ${formatDistance(toM, distanceUnit)}`
  );
  return (
    <>
      <RouteEndpoints destinationLabel={destination.label} />
      <View style={styles.summary}>
        <Surface color="grouped" style={styles.figures}>
          {Object.entries(figures).map(([label, value]) => (
            <View key={label} accessible>
              <AppText variant="header" align="center">
                {value}
              </AppText>
              <AppText variant="secondary" color="textSecondary" align="center">
                {label}
              </AppText>
            </View>
          ))}
        </Surface>
        {stretches.length > 0 && (
          <Banner
            tone="amber"
            icon={CloudOffIcon}
            message={`Cameras could not be loaded ${stretches.join(' and ')}.`}
            actions={[{ label: 'Try again', onPress: onRetry }]}
          />
        )}
        <AppText role="heading" variant="label">
          {getCameraHeading(plan)}
        </AppText>
      </View>
    </>
  );
}

export function RoutePlanList({ plan, onRetry }: RoutePlanListProps) {
  return (
    <FlatList
      testID="route-plan"
      data={plan.cameras}
      keyExtractor={({ camera, distanceFromStartM }) =>
        `${camera.id}:${distanceFromStartM}`
      }
      renderItem={({ item }) => <CameraRow {...item} />}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={<PlanSummary plan={plan} onRetry={onRetry} />}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
  },
});
