// Reports a new camera or road event.

import { REPORT_TYPES } from '@highbeam/shared';
import { useState } from 'react';
import { ReportForm } from '../../components/report/ReportForm';
import { useRuntime } from '../../context/RuntimeContext';
import type { ScreenProps } from '../types';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { position, headingDeg, seenAtMs } = route.params;
  const { drive, platform, services } = useRuntime();
  // One id for the form, so that the report is stored once however often it is sent.
  const [id] = useState(() => platform.device.createUuid());
  const [hasLocation] = useState(drive.store.getState().position !== null);
  return (
    <ReportForm
      title="New report"
      notice={
        hasLocation
          ? undefined
          : 'Your location is not known. Check that the pin is on the right road.'
      }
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
        services.contributions.submitReport({ ...draft, id, seenAtMs })
      }
    />
  );
}
