// What floats above the detector panel: one card at a time, otherwise the buttons.

import type { LatLng } from '@highbeam/shared';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useOpenReport } from '../../hooks/useOpenReport';
import { useDriveState, useUser } from '../../hooks/useStores';
import { spacing } from '../../theme/theme';
import { LocateFixedIcon, PlusIcon } from '../common/icons';
import { RoundButton } from '../common/RoundButton';
import { DrivePrompts } from '../drive/DrivePrompts';
import { QuickReportCard, type Sighting } from '../drive/QuickReportCard';

/** A two-tap report that gets no second tap closes, to uncover the map. */
const QUICK_REPORT_TIMEOUT_MS = 30_000;

interface MapControlsProps {
  isFollowing: boolean;
  /** Where a report starts when the user's position is unknown. */
  getMapCenter: () => LatLng;
  onRecenter: () => void;
}

export function MapControls({
  isFollowing,
  getMapCenter,
  onRecenter,
}: MapControlsProps) {
  const { drive, platform, services } = useRuntime();
  const user = useUser();
  const openReport = useOpenReport();
  const isDriving = useDriveState(state => state.isActive);
  const [sighting, setSighting] = useState<Sighting | null>(null);

  useEffect(() => {
    if (!sighting) return;
    return platform.clock.setTimeout(
      () => setSighting(null),
      QUICK_REPORT_TIMEOUT_MS
    );
  }, [platform, sighting]);

  useAndroidBack(sighting !== null, () => setSighting(null));

  function beginReport() {
    const { position, readout } = drive.store.getState();
    if (!isDriving || !user || !position) {
      openReport(position ?? getMapCenter());
    } else if (readout.status === 'noGps' && !readout.isEstimated) {
      // A two-tap report cannot be moved, and the last position may be far behind.
      services.toasts.showToast({
        message: 'No GPS. Press and hold the map to place a report.',
        tone: 'error',
      });
    } else {
      setSighting({ position, seenAtMs: platform.clock.now() });
    }
  }

  if (sighting)
    return (
      <QuickReportCard sighting={sighting} onClose={() => setSighting(null)} />
    );
  return (
    <DrivePrompts>
      <View style={styles.buttons}>
        {!isFollowing && (
          <RoundButton
            isFloating
            isLarge={isDriving}
            icon={LocateFixedIcon}
            iconColor="accent"
            label="Recentre"
            onPress={onRecenter}
          />
        )}
        <RoundButton
          isFloating
          isLarge
          color="amber"
          icon={PlusIcon}
          iconColor="ink"
          label="Report"
          onPress={beginReport}
        />
      </View>
    </DrivePrompts>
  );
}

const styles = StyleSheet.create({
  buttons: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
});
