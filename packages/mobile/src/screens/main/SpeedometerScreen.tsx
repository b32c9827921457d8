// A full-screen speed readout that turns red over the limit, upright or on its side.

import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  ChevronLeftIcon,
  FlipVerticalIcon,
} from '../../components/common/icons';
import { RoundButton } from '../../components/common/RoundButton';
import { Surface } from '../../components/common/Surface';
import { ActiveLimitSign } from '../../components/drive/ActiveLimitSign';
import { DrivePrompts } from '../../components/drive/DrivePrompts';
import { DriveToggle } from '../../components/drive/DriveToggle';
import { HeadUpDisplay } from '../../components/drive/HeadUpDisplay';
import { SectionCard } from '../../components/drive/SectionCard';
import { SpeedReadout } from '../../components/drive/SpeedReadout';
import { StatusCard } from '../../components/drive/StatusCard';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useDriveState } from '../../hooks/useStores';
import { radii, spacing } from '../../theme/theme';
import type { ScreenProps } from '../types';

/** Three digits at this share of the dial's shorter side fill its width. */
const SPEED_FONT_SHARE = 0.4;

export function SpeedometerScreen({ navigation }: ScreenProps<'Speedometer'>) {
  const { width, height } = useWindowDimensions();
  const status = useDriveState(state => state.readout.status);
  const isSpeeding = status === 'red';
  const hasAlert = isSpeeding || status === 'amber';
  const [isHeadUp, setIsHeadUp] = useState(false);
  const isLandscape = width > height;
  const dialWidth = isLandscape ? width / 2 : width;
  const speedFontSize = Math.min(dialWidth, height) * SPEED_FONT_SHARE;
  const signSize = speedFontSize * (isLandscape ? 0.6 : 0.7);
  const statusCards = (
    <View style={styles.cards}>
      <SectionCard />
      <StatusCard />
    </View>
  );

  useAndroidBack(isHeadUp, () => setIsHeadUp(false));

  if (isHeadUp)
    return (
      <HeadUpDisplay
        speedFontSize={speedFontSize * 1.15}
        isLandscape={isLandscape}
        onExit={() => setIsHeadUp(false)}
      />
    );
  return (
    <Surface color="page" style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <View style={[styles.layout, isLandscape && styles.sideBySide]}>
          <Surface
            testID="speedometer"
            color={isSpeeding ? 'red' : 'grouped'}
            style={styles.dial}
          >
            <SpeedReadout
              fontSize={speedFontSize}
              color={isSpeeding ? 'white' : 'text'}
            />
            <ActiveLimitSign size={signSize} />
          </Surface>
          <View style={[styles.details, isLandscape && styles.fill]}>
            {hasAlert ? (
              statusCards
            ) : (
              <DrivePrompts>{statusCards}</DrivePrompts>
            )}
            <View style={styles.controls}>
              <RoundButton
                isLarge
                icon={ChevronLeftIcon}
                label="Back"
                onPress={navigation.goBack}
              />
              <View style={styles.fill}>
                <DriveToggle />
              </View>
              <RoundButton
                isLarge
                icon={FlipVerticalIcon}
                label="Head-up mode"
                onPress={() => setIsHeadUp(true)}
              />
            </View>
          </View>
        </View>
      </SafeAreaView>
    </Surface>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layout: { flex: 1, gap: spacing.md, padding: spacing.lg },
  sideBySide: { flexDirection: 'row' },
  dial: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    borderRadius: radii.xl,
  },
  details: { minWidth: 244, justifyContent: 'space-between', gap: spacing.md },
  cards: { gap: spacing.sm },
  controls: { flexDirection: 'row', gap: spacing.md },
});
