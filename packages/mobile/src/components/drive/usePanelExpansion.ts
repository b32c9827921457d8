// Whether the detector panel is expanded. It collapses when the drive needs the map.

import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useEffect, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import type { DriveState } from '../../drive/types';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useOnDriveStart } from '../../hooks/useOnDriveStart';
import { useDriveState } from '../../hooks/useStores';

function hasAlertOrPrompt(state: DriveState): boolean {
  return (
    (state.isActive && state.readout.targetAhead?.isInRange === true) ||
    state.confirmationPrompt !== null ||
    state.legalNoticeCountryCode !== null
  );
}

/** Requires a `BottomSheet` parent. */
export function usePanelExpansion() {
  const { animatedIndex, collapse, expand } = useBottomSheet();
  const [isExpanded, setIsExpanded] = useState(false);
  const shouldUncoverMap = useDriveState(hasAlertOrPrompt);

  // The sheet's `onChange` does not fire for a drag that is released at the top.
  useAnimatedReaction(
    () => animatedIndex.get() > 0.5,
    (isPastHalfway, wasPastHalfway) => {
      if (isPastHalfway !== wasPastHalfway)
        scheduleOnRN(setIsExpanded, isPastHalfway);
    },
    [animatedIndex]
  );

  const collapsePanel = useLatestCallback(() => {
    if (isExpanded) collapse();
  });
  useAndroidBack(isExpanded, collapsePanel);
  useOnDriveStart(collapsePanel);
  useEffect(() => {
    if (shouldUncoverMap) collapsePanel();
  }, [collapsePanel, shouldUncoverMap]);

  return { isExpanded, togglePanel: isExpanded ? collapse : expand };
}
