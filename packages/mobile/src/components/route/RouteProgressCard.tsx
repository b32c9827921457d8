// The active route over the map: arrival, distance and cameras to come.

import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { formatClockTime } from '../../helpers/dates';
import {
  formatCount,
  formatDistance,
  formatDuration,
} from '../../helpers/format';
import {
  useDistanceUnit,
  useDriveState,
  useIsOnline,
} from '../../hooks/useStores';
import type { Route } from '../../services/types';
import { MAX_DRIVING_FONT_SCALE, radii, spacing } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { XIcon } from '../common/icons';
import { RoundButton } from '../common/RoundButton';
import { Surface } from '../common/Surface';

function useProgressText(route: Route): { title: string; subtitle: string } {
  const { clock } = useRuntime().platform;
  const progress = useDriveState(state => state.readout.routeProgress);
  const distanceUnit = useDistanceUnit();
  const isOnline = useIsOnline();

  if (!progress)
    return {
      title: route.destination.label,
      subtitle: 'Waiting for your position',
    };
  if (progress.isOffRoute) {
    return {
      title: 'Off the route',
      subtitle: isOnline
        ? `Heading for ${route.destination.label}`
        : 'Alerts go on without it',
    };
  }
  const arrivalTime = formatClockTime(clock.now() + progress.remainingS * 1000);
  return {
    title: `${formatDuration(progress.remainingS)} · ${formatDistance(progress.remainingM, distanceUnit)}`,
    subtitle: `Arrive ${arrivalTime} · ${formatCount(progress.remainingCameraCount, 'camera')}`,
  };
}

export function RouteProgressCard({ route }: { route: Route }) {
  const { routes } = useRuntime().services;
  const { title, subtitle } = useProgressText(route);
  return (
    <Surface
      testID="route-progress"
      color="accentFill"
      isRaised
      style={styles.card}
    >
      <View style={styles.texts}>
        <AppText
          variant="header"
          color="white"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_DRIVING_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color="white"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_DRIVING_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      </View>
      <RoundButton
        isLarge
        icon={XIcon}
        label="End route"
        color="transparent"
        iconColor="white"
        onPress={() => routes.setActiveRoute(null)}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.xl,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
});
