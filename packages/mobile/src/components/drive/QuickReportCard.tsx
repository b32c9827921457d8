// The second tap of a two-tap report: the type. The report can be undone briefly.

import { roundBearing, type ReportType } from '@highbeam/shared';
import { useRuntime } from '../../context/RuntimeContext';
import type { UserPosition } from '../../drive/types';
import { REPORT_TYPE_LABELS } from '../../helpers/format';
import { TypeGrid } from '../report/TypeGrid';
import { PromptCard } from './PromptCard';

const UNDO_WINDOW_MS = 5000;

/** Where and when the first tap happened. */
export interface Sighting {
  position: UserPosition;
  seenAtMs: number;
}

interface QuickReportCardProps {
  sighting: Sighting;
  onClose: () => void;
}

export function QuickReportCard({ sighting, onClose }: QuickReportCardProps) {
  const {
    platform,
    services: { contributions, toasts },
  } = useRuntime();

  async function submitReport(type: ReportType) {
    const { lat, lng, headingDeg } = sighting.position;
    const id = platform.device.createUuid();
    const directionDeg = headingDeg === null ? null : roundBearing(headingDeg);
    onClose();
    const outcome = await contributions.submitReport(
      {
        id,
        type,
        lat,
        lng,
        directionDeg,
        limitKmh: null,
        note: null,
        seenAtMs: sighting.seenAtMs,
      },
      { holdMs: UNDO_WINDOW_MS }
    );
    if (outcome.status === 'refused') {
      toasts.showToast({ message: outcome.error.message, tone: 'error' });
      return;
    }
    toasts.showToast({
      message: `${REPORT_TYPE_LABELS[type]} reported`,
      tone: 'success',
      durationMs: UNDO_WINDOW_MS,
      action: { label: 'Undo', onPress: () => contributions.deleteReport(id) },
    });
  }

  return (
    <PromptCard title="What did you see?" onClose={onClose}>
      <TypeGrid onSelect={submitReport} />
    </PromptCard>
  );
}
