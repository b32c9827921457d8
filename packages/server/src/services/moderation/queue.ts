// The moderation queue: disputed cameras, those with a standing problem, and
// hidden ones, in that order.

import {
  MAX_MODERATION_SECTION_LENGTH,
  type ModerationCamera,
} from '@highbeam/shared';
import { and, count, desc, eq, ne, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../db/client';
import { cameras, isDisputed, problems } from '../../db/schema';
import { selectCamerasWithSubmitter } from '../reports/cameraRows';
import { serializeCameraDetail } from '../reports/serializers';

/** Matches one problem per camera, so that a section's limit counts cameras. */
function isNewestProblem(database: Queryable) {
  const newer = alias(problems, 'newer');
  return notExists(
    database
      .select()
      .from(newer)
      .where(
        and(
          eq(newer.cameraId, problems.cameraId),
          sql`(${newer.createdAt}, ${newer.userId}) > (${problems.createdAt}, ${problems.userId})`
        )
      )
  );
}

/** A camera that changes between the queries can occur in two sections. */
async function selectQueueRows(database: Queryable) {
  const sections = await Promise.all([
    selectCamerasWithSubmitter(database)
      .where(isDisputed(cameras))
      .orderBy(desc(cameras.createdAt))
      .limit(MAX_MODERATION_SECTION_LENGTH),
    selectCamerasWithSubmitter(database)
      .innerJoin(problems, eq(problems.cameraId, cameras.id))
      .where(
        and(
          ne(cameras.status, 'hidden'),
          sql`not (${isDisputed(cameras)})`,
          isNewestProblem(database)
        )
      )
      .orderBy(desc(problems.createdAt))
      .limit(MAX_MODERATION_SECTION_LENGTH),
    selectCamerasWithSubmitter(database)
      .where(eq(cameras.status, 'hidden'))
      .orderBy(desc(cameras.hiddenAt))
      .limit(MAX_MODERATION_SECTION_LENGTH),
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
