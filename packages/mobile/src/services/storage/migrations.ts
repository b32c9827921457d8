// The versioned text form of a row. Each row carries its own version and is
// migrated when it is read, so an interrupted upgrade cannot corrupt storage.

import { z } from 'zod';
import { parseJson } from '../parseJson';
import type { RowName } from './schema';

/** Converts the value of each named row to the next version's format. */
export type Migration = Partial<Record<RowName, (value: unknown) => unknown>>;

/** Append only. The entry at index N converts version N + 1 to version N + 2. */
export const MIGRATIONS: readonly Migration[] = [];

const envelopeSchema = z.object({
  version: z.int().min(1),
  value: z.unknown(),
});

export function encodeRow(
  value: unknown,
  migrations: readonly Migration[]
): string {
  return JSON.stringify({ version: migrations.length + 1, value });
}

/** Returns the value in the current format, or undefined when `text` is damaged. */
export function decodeRow(
  name: RowName,
  text: string,
  migrations: readonly Migration[]
): unknown {
  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) return undefined;
  let { value } = envelope.data;
  try {
    for (const migration of migrations.slice(envelope.data.version - 1)) {
      const migrateValue = migration[name];
      if (migrateValue) value = migrateValue(value);
    }
    return value;
  } catch {
    return undefined;
  }
}
