// The status of a report as a badge.

import type { OwnReport } from '../../services/types';
import { Badge, type BadgeProps } from '../common/Badge';

export type ReportStatus = OwnReport['status'];

const STATUS_BADGES: Record<ReportStatus, BadgeProps> = {
  waiting: { label: 'Waiting to send', tone: 'accent' },
  pending: { label: 'Pending', tone: 'amber' },
  active: { label: 'Active', tone: 'green' },
  hidden: { label: 'Hidden', tone: 'red' },
  live: { label: 'Live', tone: 'green' },
  ended: { label: 'Ended', tone: 'neutral' },
};

export function StatusBadge({ status }: { status: ReportStatus }) {
  return <Badge {...STATUS_BADGES[status]} />;
}
