// One of the user's reports, with Edit and Delete while it is pending.

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDialog } from '../../context/DialogContext';
import { useRuntime } from '../../context/RuntimeContext';
import { formatRelativeTime } from '../../helpers/dates';
import { REPORT_TYPE_LABELS } from '../../helpers/format';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import type { OwnReport } from '../../services/types';
import { spacing } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { PencilIcon, TrashIcon } from '../common/icons';
import { PressableSurface } from '../common/PressableSurface';
import { RoundButton } from '../common/RoundButton';
import { ReportSummary } from './ReportSummary';

export function OwnReportRow({ report }: { report: OwnReport }) {
  const navigation = useNavigation();
  const { platform, services } = useRuntime();
  const openTarget = useOpenTarget();
  const showDialog = useDialog();
  const showOutcome = useOutcomeToast();

  async function confirmDelete() {
    const actionId = await showDialog({
      title: 'Delete this report?',
      message: 'It will be removed from every driver’s map.',
      actions: [
        { id: 'delete', label: 'Delete report', variant: 'destructive' },
      ],
    });
    if (actionId)
      showOutcome(
        await services.contributions.deleteReport(report.id),
        'Report deleted'
      );
  }

  const nowMs = platform.clock.now();
  const reportName = `${REPORT_TYPE_LABELS[report.type].toLowerCase()} report`;
  const isOnMap = report.status !== 'hidden' && report.status !== 'ended';
  const summary = (
    <ReportSummary
      report={report}
      status={report.hasQueuedEdit ? 'waiting' : report.status}
      caption={formatRelativeTime(Math.min(report.createdAtMs, nowMs), nowMs)}
    />
  );
  return (
    <View testID="own-report" style={styles.row}>
      {isOnMap ? (
        <PressableSurface onPress={() => openTarget(report)}>
          {summary}
        </PressableSurface>
      ) : (
        summary
      )}
      <View style={styles.details}>
        <View style={styles.texts}>
          {report.note !== null && (
            <AppText numberOfLines={2}>{report.note}</AppText>
          )}
          <AppText variant="secondary" color="textSecondary">
            {report.upVotes} up · {report.downVotes} down
          </AppText>
        </View>
        {report.isEditable && (
          <>
            <RoundButton
              icon={PencilIcon}
              iconColor="accent"
              label={`Edit ${reportName}`}
              onPress={() => navigation.navigate('EditReport', { report })}
            />
            <RoundButton
              icon={TrashIcon}
              iconColor="redText"
              label={`Delete ${reportName}`}
              onPress={confirmDelete}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
