// The top of a detail page: what the report is, where it is, and its note.

import { StyleSheet, View } from 'react-native';
import { useContributions } from '../../hooks/useStores';
import { radii, spacing } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Surface } from '../common/Surface';
import { createPinMarkers, type PinSource } from '../map/markers';
import { MiniMap } from '../map/MiniMap';
import { ReportSummary } from '../report/ReportSummary';
import type { ReportStatus } from '../report/StatusBadge';

interface ReportOverviewProps {
  report: PinSource & { limitKmh?: number | null };
  status: ReportStatus;
  /** The server's note. While the report is waiting, the queued one is shown. */
  note: string | null | undefined;
}

export function ReportOverview({ report, status, note }: ReportOverviewProps) {
  const ownNote = useContributions(
    state => state.reports.find(({ id }) => id === report.id)?.note
  );
  const displayedNote = status === 'waiting' ? ownNote : note;
  return (
    <View style={styles.overview}>
      <MiniMap center={report} markers={createPinMarkers(report)} />
      <ReportSummary report={report} status={status} />
      {displayedNote ? (
        <Surface color="accentSoft" style={styles.note}>
          <AppText>{displayedNote}</AppText>
        </Surface>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.lg },
  note: { padding: spacing.md, borderRadius: radii.lg },
});
