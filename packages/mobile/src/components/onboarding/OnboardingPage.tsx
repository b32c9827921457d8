// One onboarding step: a picture, an explanation and its buttons.

import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ScrollScreen } from '../common/Screen';
import { Surface } from '../common/Surface';
import { ONBOARDING_STEPS, type OnboardingStep } from './onboardingSteps';
import { RoadIllustration } from './RoadIllustration';

interface OnboardingPageProps {
  step: OnboardingStep;
  /** True while the step's permission request is open. */
  isRequesting: boolean;
  onAccept: () => void;
  onSkip: () => void;
}

export function OnboardingPage({
  step,
  isRequesting,
  onAccept,
  onSkip,
}: OnboardingPageProps) {
  useAnnouncement(step.title);
  const footer = (
    <>
      <Button
        label={step.acceptLabel}
        isDisabled={isRequesting}
        onPress={onAccept}
      />
      {step.permission !== undefined && (
        <Button
          label="Not now"
          variant="plain"
          isDisabled={isRequesting}
          onPress={onSkip}
        />
      )}
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <RoadIllustration>
        <Surface color="white" isRaised style={styles.emblem}>
          <Icon icon={step.icon} color="brand" size={44} />
        </Surface>
      </RoadIllustration>
      <View style={styles.texts}>
        <View aria-hidden style={styles.progress}>
          {ONBOARDING_STEPS.map(other => (
            <Surface
              key={other.title}
              color={other === step ? 'accent' : 'control'}
              style={[styles.dot, other === step && styles.currentDot]}
            />
          ))}
        </View>
        <AppText role="heading" variant="title">
          {step.title}
        </AppText>
        <AppText color="textSecondary">{step.message}</AppText>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  texts: { gap: spacing.sm },
  progress: { flexDirection: 'row', gap: 6, marginBottom: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: radii.round },
  currentDot: { width: 22 },
});
