// The origin and destination of a route.

import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import { AppText } from '../common/AppText';

export function RouteEndpoints({
  destinationLabel,
}: {
  destinationLabel: string;
}) {
  return (
    <View style={styles.endpoints}>
      <AppText variant="secondary" color="textSecondary">
        From your location to
      </AppText>
      <AppText role="heading" variant="header">
        {destinationLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  endpoints: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
