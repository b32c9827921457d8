// A route from the user's position, with the cameras along it, before driving it.

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/common/Button';
import { ChevronLeftIcon, NavigationIcon } from '../../components/common/icons';
import { RoundButton } from '../../components/common/RoundButton';
import { Surface } from '../../components/common/Surface';
import { HandoffRow } from '../../components/route/HandoffRow';
import { RouteMap } from '../../components/route/RouteMap';
import { RoutePlaceholder } from '../../components/route/RoutePlaceholder';
import { RoutePlanList } from '../../components/route/RoutePlanList';
import { useRuntime } from '../../context/RuntimeContext';
import { useRoutePlan } from '../../hooks/useRoutePlan';
import { useStartDrive } from '../../hooks/useStartDrive';
import { radii, spacing } from '../../theme/theme';
import type { ScreenProps } from '../types';

export function RoutePreviewScreen({
  navigation,
  route,
}: ScreenProps<'RoutePreview'>) {
  const { destination } = route.params;
  const { routes } = useRuntime().services;
  const insets = useSafeAreaInsets();
  const startDrive = useStartDrive();
  const { plan, error, refetch } = useRoutePlan(destination);
  const mapPadding = useMemo(
    () => ({ top: insets.top, right: 0, bottom: radii.xl, left: 0 }),
    [insets.top]
  );

  async function startRoute() {
    if (!plan || !(await startDrive())) return;
    routes.setActiveRoute(plan.route);
    navigation.popTo('Map');
  }

  return (
    <Surface color="grouped" style={styles.screen}>
      <View style={styles.map}>
        <RouteMap destination={destination} plan={plan} padding={mapPadding} />
        <View style={[styles.back, { top: insets.top + spacing.sm }]}>
          <RoundButton
            isFloating
            icon={ChevronLeftIcon}
            label="Back"
            onPress={navigation.goBack}
          />
        </View>
      </View>
      <Surface
        color="page"
        isRaised
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        {plan ? (
          <RoutePlanList plan={plan} onRetry={refetch} />
        ) : (
          <RoutePlaceholder
            destinationLabel={destination.label}
            error={error}
          />
        )}
        <View style={styles.footer}>
          <HandoffRow destination={destination}>
            {error ? (
              <Button label="Try again" onPress={refetch} />
            ) : (
              <Button
                icon={NavigationIcon}
                label="Start"
                isDisabled={!plan}
                onPress={startRoute}
              />
            )}
          </HandoffRow>
        </View>
      </Surface>
    </Surface>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  map: { flex: 3 },
  back: { position: 'absolute', left: spacing.lg },
  sheet: {
    flex: 4,
    marginTop: -radii.xl,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
