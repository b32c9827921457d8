// Edits one of the user's pending reports.

import { CAMERA_TYPES } from '@highbeam/shared';
import { ReportForm } from '../../components/report/ReportForm';
import { useRuntime } from '../../context/RuntimeContext';
import { pickChangedFields } from '../../helpers/pickChangedFields';
import type { ScreenProps } from '../types';

export function EditReportScreen({ route }: ScreenProps<'EditReport'>) {
  const { report } = route.params;
  const { contributions } = useRuntime().services;
  return (
    <ReportForm
      title="Edit report"
      notice={
        report.upVotes > 0
          ? 'Changing anything but the note clears this report’s up-votes.'
          : undefined
      }
      submitLabel="Save changes"
      sentMessage="Report updated"
      types={report.kind === 'camera' ? CAMERA_TYPES : [report.type]}
      headingDeg={report.directionDeg}
      initialDraft={report}
      onSubmit={draft =>
        contributions.editReport(report.id, pickChangedFields(report, draft))
      }
    />
  );
}
