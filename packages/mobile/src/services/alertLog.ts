// The recent alerts, persisted so that a restart repeats none of them.

import type { PhoneStorage } from './storage/phoneStorage';
import type { AlertLogEntry, AlertLogService } from './types';

export function createAlertLogService(storage: PhoneStorage): AlertLogService {
  const row = storage.getRow('alertLog');
  let entries: readonly AlertLogEntry[] = row.readValue();
  return {
    getEntries: () => entries,
    saveEntries(nextEntries) {
      entries = nextEntries;
      void row.writeValue([...entries]);
    },
  };
}
