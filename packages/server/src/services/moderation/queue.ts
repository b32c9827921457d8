// The moderation queue: disputed cameras, those with a standing problem, and
// hidden ones, in that order.

import type { ModerationCamera } from '@highbeam/shared';
import { count, desc, eq, ne, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { cameras, isDisputed, problems } from '../../db/schema';
import { selectCamerasWithSubmitter } from '../reports/cameraRows';
import { serializeCameraDetail } from '../reports/serializers';

/** Bounds the response. Further cameras appear as these are dealt with. */
const MAX_SECTION_LENGTH = 200;

/** A camera can occur more than once in the result. */
async function selectQueueRows(database: Queryable) {
  const sections = await Promise.all([
    selectCamerasWithSubmitter(database)
      .where(isDisputed(cameras))
      .orderBy(desc(cameras.createdAt))
      .limit(MAX_SECTION_LENGTH),
    selectCamerasWithSubmitter(database)
      .innerJoin(problems, eq(problems.cameraId, cameras.id))
      .where(ne(cameras.status, 'hidden'))
      .orderBy(desc(problems.createdAt))
      .limit(MAX_SECTION_LENGTH),
    selectCamerasWithSubmitter(database)
      .where(eq(cameras.status, 'hidden'))
      .orderBy(desc(cameras.hiddenAt))
      .limit(MAX_SECTION_LENGTH),
  ]);
  return sections.flat();
}

/** Looks up each camera by index; `= any(cameraIds)` would scan the table. */
function countProblems(database: Queryable, cameraIds: string[]) {
  const { kind, limitKmh } = problems;
  const cameraId = sql<string>`queued.id`;
  const groups = database
    .select({ kind, limitKmh, count: count().as('problem_count') })
    .from(problems)
    .where(eq(problems.cameraId, cameraId))
    .groupBy(kind, limitKmh)
    .as('problem_groups');
  return database
    .select({
      cameraId,
      kind: groups.kind,
      limitKmh: groups.limitKmh,
      count: groups.count,
    })
    .from(sql`unnest(${sql.param(cameraIds)}::uuid[]) as queued (id)`)
    .crossJoinLateral(groups)
    .orderBy(desc(groups.count), groups.kind, groups.limitKmh);
}

export async function listModerationQueue(
  database: Queryable
): Promise<ModerationCamera[]> {
  const camerasById = new Map<string, ModerationCamera>();
  for (const row of await selectQueueRows(database)) {
    camerasById.set(row.id, { ...serializeCameraDetail(row), problems: [] });
  }
  const problemCounts = await countProblems(database, [...camerasById.keys()]);
  for (const { cameraId, ...problem } of problemCounts) {
    camerasById.get(cameraId)?.problems.push(problem);
  }
  return [...camerasById.values()];
}
