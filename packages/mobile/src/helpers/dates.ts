// Display text for dates and times, in the phone's time zone.

import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

export function formatDate(timestampMs: number): string {
  return dayjs(timestampMs).format('D MMM YYYY');
}

export function formatClockTime(timestampMs: number): string {
  return dayjs(timestampMs).format('HH:mm');
}

/** Returns text such as "in 2 hours" or "5 minutes ago". */
export function formatRelativeTime(timestampMs: number, nowMs: number): string {
  return dayjs(timestampMs).from(nowMs);
}
