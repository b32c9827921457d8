// Reports a new camera or road event.

import { REPORT_TYPES } from '@highbeam/shared';
import { ReportForm } from '../../components/report/ReportForm';
import { useRuntime } from '../../context/RuntimeContext';
import type { ScreenProps } from '../types';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { position, headingDeg, seenAtMs } = route.params;
  const { platform, services } = useRuntime();
  return (
    <ReportForm
      title="New report"
      submitLabel="Send report"
      sentMessage="Report sent. Thank you!"
      types={REPORT_TYPES}
      headingDeg={headingDeg}
      initialDraft={{
        ...position,
        type: 'fixed',
        limitKmh: null,
        directionDeg: null,
        note: null,
      }}
      onSubmit={draft =>
        services.contributions.submitReport({
          ...draft,
          id: platform.device.createUuid(),
          seenAtMs,
        })
      }
    />
  );
}
