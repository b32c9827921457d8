// First launch: what Highbeam does, what it costs, and each permission in turn.

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import {
  findNextStep,
  ONBOARDING_STEPS,
} from '../../components/onboarding/onboardingSteps';
import { CountryList } from '../../components/settings/CountryList';
import { useRuntime } from '../../context/RuntimeContext';
import { spacing } from '../../theme/theme';

export function OnboardingScreen() {
  const { permissions, settings } = useRuntime().services;
  const [step, setStep] = useState(ONBOARDING_STEPS[0]);
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);

  function finishOnboarding() {
    settings.updateSettings({ hasCompletedOnboarding: true });
  }

  function advanceStep() {
    const status = permissions.store.getState();
    const nextStep = findNextStep(step, status);
    if (nextStep) setStep(nextStep);
    else if (status.location === 'granted') finishOnboarding();
    else setIsChoosingCountry(true);
  }

  const permissionRequest = useMutation({
    mutationFn: permissions.requestPermission,
    onSettled: advanceStep,
  });

  function acceptStep() {
    if (step.permission) permissionRequest.mutate(step.permission);
    else advanceStep();
  }

  if (!isChoosingCountry)
    return (
      <OnboardingPage
        key={step.title}
        step={step}
        isRequesting={permissionRequest.isPending}
        onAccept={acceptStep}
        onSkip={advanceStep}
      />
    );
  return (
    <Screen
      footer={
        <Button label="Not now" variant="plain" onPress={finishOnboarding} />
      }
    >
      <View style={styles.introduction}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
          Choose your country
        </AppText>
        <AppText color="textSecondary" maxFontSizeMultiplier={1.5}>
          Without your location, the map opens there and alerts are off.
        </AppText>
      </View>
      <CountryList onSelected={finishOnboarding} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, padding: spacing.lg },
});
