// Performs random user actions on the phone's services, and keeps a model of
// what the database must hold once every one of them has arrived.

import {
  CAMERA_TYPES,
  DAILY_REPORT_LIMIT,
  isCameraType,
  roundCoordinate,
  type VoteValue,
} from '@highbeam/shared';
import { randomUUID } from 'node:crypto';
import type {
  ReportDraft,
  WriteOutcome,
} from '../../packages/mobile/src/services/types';
import { TEST_POSITION } from '../../packages/mobile/test/fixtures';
import type { TestApp } from '../../packages/mobile/test/testServices';
import type { Random } from '../random';

/** The two event types outlive a run, so no report is refused for its age. */
const LONG_LIVED_TYPES = [...CAMERA_TYPES, 'crash', 'hazard'] as const;
/** About 110 m, so that no camera duplicates another. */
const POSITION_SPACING_DEG = 0.001;

/** Votes and problems are keyed by "userId targetId". */
export interface DatabaseState {
  reports: Record<string, ReportDraft & { createdBy: string | null }>;
  votes: Record<string, VoteValue>;
  problems: Record<string, { kind: string; limitKmh: number | null }>;
}

type Action = (app: TestApp, userId: string) => Promise<WriteOutcome>;

/** `publicCameraIds` are cameras that none of the users reported. */
export function createRandomActions(random: Random, publicCameraIds: string[]) {
  const expectedState: DatabaseState = { reports: {}, votes: {}, problems: {} };
  const reportCountsByUserId = new Map<string, number>();
  let positionCount = 0;

  const pickLimitKmh = () => random.pickItem([30, 70, 80, 100]);
  const pickNote = () => `Note ${random.nextIndex(1_000_000)}`;

  function pickUnusedPosition() {
    positionCount += 1;
    return {
      lat: roundCoordinate(
        TEST_POSITION.lat - positionCount * POSITION_SPACING_DEG
      ),
      lng: TEST_POSITION.lng,
    };
  }

  /** Picks among the newest reports, which are the likeliest to be still queued. */
  function pickOwnReportId({ contributions }: TestApp): string | undefined {
    return random.pickItem(contributions.store.getState().reports.slice(0, 2))
      ?.id;
  }

  const castVote: Action = ({ contributions }, userId) => {
    const id = random.pickItem(publicCameraIds);
    const value = random.pickItem<VoteValue>([1, -1]);
    expectedState.votes[`${userId} ${id}`] = value;
    return contributions.castVote({ id, kind: 'camera' }, value);
  };

  const reportProblem: Action = ({ contributions }, userId) => {
    const id = random.pickItem(publicCameraIds);
    const kind = random.pickItem([
      'gone',
      'wrong_position',
      'wrong_limit',
    ] as const);
    const limitKmh = kind === 'wrong_limit' ? pickLimitKmh() : undefined;
    expectedState.problems[`${userId} ${id}`] = {
      kind,
      limitKmh: limitKmh ?? null,
    };
    if (kind !== 'wrong_limit') expectedState.votes[`${userId} ${id}`] = -1;
    return contributions.reportProblem(id, { kind, limitKmh });
  };

  const submitReport: Action = (app, userId) => {
    const reportCount = reportCountsByUserId.get(userId) ?? 0;
    if (reportCount === DAILY_REPORT_LIMIT) return castVote(app, userId);
    reportCountsByUserId.set(userId, reportCount + 1);
    const id = randomUUID();
    const type = random.pickItem(LONG_LIVED_TYPES);
    const draft = {
      type,
      ...pickUnusedPosition(),
      limitKmh: isCameraType(type) ? pickLimitKmh() : null,
      directionDeg: random.nextIndex(360),
      note: pickNote(),
    };
    expectedState.reports[id] = { ...draft, createdBy: userId };
    return app.contributions.submitReport({
      ...draft,
      id,
      seenAtMs: app.platform.clock.now(),
    });
  };

  const editReport: Action = (app, userId) => {
    const id = pickOwnReportId(app);
    if (!id) return submitReport(app, userId);
    const changes = random.pickItem<Partial<ReportDraft>>([
      { note: pickNote() },
      { directionDeg: random.nextIndex(360) },
      pickUnusedPosition(),
    ]);
    Object.assign(expectedState.reports[id], changes);
    return app.contributions.editReport(id, changes);
  };

  const deleteReport: Action = (app, userId) => {
    const id = pickOwnReportId(app);
    if (!id) return submitReport(app, userId);
    delete expectedState.reports[id];
    return app.contributions.deleteReport(id);
  };

  const weightedActions = [
    submitReport,
    submitReport,
    editReport,
    editReport,
    deleteReport,
    castVote,
    castVote,
    reportProblem,
  ];
  const performAction: Action = (app, userId) =>
    random.pickItem(weightedActions)(app, userId);

  return { expectedState, performAction };
}
