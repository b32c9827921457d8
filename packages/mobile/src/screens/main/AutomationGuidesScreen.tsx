// The steps that start and stop drive mode with the car, for this phone's system.

import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { RowGroup } from '../../components/common/RowGroup';
import { ScrollScreen } from '../../components/common/Screen';
import { AUTOMATION_GUIDES } from '../../config/automationGuides';
import { useRuntime } from '../../context/RuntimeContext';
import { spacing } from '../../theme/theme';

export function AutomationGuidesScreen() {
  const { os } = useRuntime().platform.device;
  const guides = AUTOMATION_GUIDES.filter(guide => guide.os === os);
  return (
    <ScrollScreen title="Automation guides">
      {guides.map(guide => (
        <View key={guide.id} style={styles.guide}>
          <AppText role="heading" variant="header">
            {guide.title}
          </AppText>
          <AppText color="textSecondary">{guide.summary}</AppText>
          <RowGroup>
            {guide.steps.map((step, index) => (
              <View key={step} style={styles.step}>
                <Badge label={String(index + 1)} tone="accent" />
                <AppText selectable style={styles.stepText}>
                  {step}
                </AppText>
              </View>
            ))}
          </RowGroup>
        </View>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  guide: { gap: spacing.sm },
  step: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
  },
  stepText: { flex: 1 },
});
