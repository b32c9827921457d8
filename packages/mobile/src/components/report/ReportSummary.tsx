// A report's icon, name, status and limit on one line.

import {
  findCountryCode,
  getCameraLimit,
  type LatLng,
  type ReportType,
} from '@highbeam/shared';
import { StyleSheet, View } from 'react-native';
import { REPORT_TYPE_LABELS } from '../../helpers/format';
import { spacing } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { LimitSign } from '../common/LimitSign';
import { ReportIcon } from '../common/ReportIcon';
import { StatusBadge, type ReportStatus } from './StatusBadge';

interface ReportSummaryProps {
  report: LatLng & { type: ReportType; limitKmh?: number | null };
  status: ReportStatus;
  caption?: string;
}

export function ReportSummary({ report, status, caption }: ReportSummaryProps) {
  const limit = getCameraLimit({
    ...report,
    limitKmh: report.limitKmh ?? null,
  });
  return (
    <View style={styles.summary}>
      <ReportIcon type={report.type} size={48} />
      <View style={styles.texts}>
        <AppText variant="rowStrong">{REPORT_TYPE_LABELS[report.type]}</AppText>
        <View style={styles.status}>
          <StatusBadge status={status} />
          {caption !== undefined && (
            <AppText
              variant="secondary"
              color="textSecondary"
              style={styles.caption}
            >
              {caption}
            </AppText>
          )}
        </View>
      </View>
      {limit && (
        <LimitSign
          limit={limit}
          countryCode={findCountryCode(report)}
          size={48}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  caption: { flexShrink: 1 },
});
