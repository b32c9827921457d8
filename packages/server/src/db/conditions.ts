// Query conditions that Drizzle does not provide.

import { sql, type Column, type SQL } from 'drizzle-orm';

/** Like `inArray`, but binds one array, so `values` may be of any length. */
export function equalsAny(column: Column, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
