// Handles a tap on a marker: zooms into a cluster, or opens a report.

import { getDistanceM, type LatLng, type Target } from '@highbeam/shared';
import { useCallback } from 'react';
import { useDialog } from '../../context/DialogContext';
import { useRuntime } from '../../context/RuntimeContext';
import { REPORT_TYPE_LABELS } from '../../helpers/format';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import type { MapCamera } from '../../platform/mapTypes';
import type { ClusteredMarkers } from './clusterTargets';
import { USER_MARKER_ID } from './markers';

export const ZOOM_DURATION_MS = 350;

/** Markers this close cover each other at street zoom. */
const OVERLAP_RADIUS_M = 25;

function findTargetsAt(
  { subjectsByMarkerId }: ClusteredMarkers,
  position: LatLng
): Target[] {
  const targets = new Set<Target>();
  for (const subject of subjectsByMarkerId.values()) {
    if (
      subject.kind === 'target' &&
      getDistanceM(position, subject.target) <= OVERLAP_RADIUS_M
    )
      targets.add(subject.target);
  }
  return [...targets];
}

export function useMarkerPress(
  clustered: ClusteredMarkers,
  onZoomIn: (camera: Partial<MapCamera>) => void
) {
  const { drive } = useRuntime();
  const openTarget = useOpenTarget();
  const showDialog = useDialog();

  return useCallback(
    async (markerId: string) => {
      const subject = clustered.subjectsByMarkerId.get(markerId);
      if (subject?.kind === 'cluster') {
        onZoomIn({ center: subject.center, zoom: subject.expansionZoom + 1 });
        return;
      }
      // The user's marker covers a report made at the user's position.
      const position =
        markerId === USER_MARKER_ID
          ? drive.store.getState().position
          : subject?.target;
      const targets = position ? findTargetsAt(clustered, position) : [];
      const targetId =
        targets.length > 1
          ? await showDialog({
              title: 'Which report?',
              actions: targets.map(({ id, type }) => ({
                id,
                label: REPORT_TYPE_LABELS[type],
                variant: 'secondary',
              })),
            })
          : targets.at(0)?.id;
      const chosenTarget = targets.find(target => target.id === targetId);
      if (chosenTarget) openTarget(chosenTarget);
    },
    [clustered, drive, onZoomIn, openTarget, showDialog]
  );
}
