// The notices over the map: the connection, and the most pressing location problem.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useGrantPermission } from '../../hooks/useGrantPermission';
import { useLocationProblem } from '../../hooks/useLocationProblem';
import { useDriveState, usePermissionStatus } from '../../hooks/useStores';
import { Banner } from '../common/Banner';
import { LocateOffIcon, LockIcon, ZoomInIcon } from '../common/icons';
import { OfflineBanner } from '../common/OfflineBanner';

interface MapNoticesProps {
  isZoomedOut: boolean;
}

function LocationNotice({ isZoomedOut }: MapNoticesProps) {
  const navigation = useNavigation();
  const { drive } = useRuntime();
  const status = usePermissionStatus();
  const locationProblem = useLocationProblem();
  const grantPermission = useGrantPermission();
  const isDriving = useDriveState(state => state.isActive);
  const interruption = useDriveState(state => state.interruption);
  const [isBackgroundHintDismissed, setIsBackgroundHintDismissed] =
    useState(false);
  const allowAlways = {
    label: 'Allow all the time',
    onPress: () => grantPermission('backgroundLocation'),
  };
  const isForegroundOnly = status.backgroundLocation !== 'granted';

  if (locationProblem) {
    const { title, message, fixAction } = locationProblem;
    const chooseCountry = {
      label: 'Choose country',
      onPress: () => navigation.navigate('CountryPicker'),
    };
    return (
      <Banner
        isFloating
        tone="amber"
        icon={LocateOffIcon}
        title={interruption ? 'Drive mode stopped' : title}
        message={message}
        actions={[fixAction, chooseCountry]}
      />
    );
  }
  if (interruption) {
    const hasLeftScreen = interruption === 'leftScreen';
    return (
      <Banner
        isFloating
        tone="amber"
        title="Drive mode stopped"
        message={
          hasLeftScreen
            ? 'Highbeam left the screen, and it may only use your location while open.'
            : 'Your location was unavailable. Start drive mode again to hear alerts.'
        }
        actions={hasLeftScreen && isForegroundOnly ? [allowAlways] : []}
        onDismiss={drive.dismissInterruption}
      />
    );
  }
  if (isDriving && isForegroundOnly && !isBackgroundHintDismissed) {
    return (
      <Banner
        isFloating
        tone="amber"
        icon={LockIcon}
        message="Drive mode stops when you lock the phone or leave Highbeam."
        actions={[allowAlways]}
        onDismiss={() => setIsBackgroundHintDismissed(true)}
      />
    );
  }
  if (isZoomedOut)
    return (
      <Banner isFloating icon={ZoomInIcon} message="Zoom in to load cameras" />
    );
  return null;
}

export function MapNotices({ isZoomedOut }: MapNoticesProps) {
  return (
    <>
      <OfflineBanner isFloating />
      <LocationNotice isZoomedOut={isZoomedOut} />
    </>
  );
}
