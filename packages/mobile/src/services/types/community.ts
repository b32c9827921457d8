// Services for accounts, reports, votes and moderation.

import type {
  Camera,
  CameraStatus,
  LatLng,
  ModerationCamera,
  ProblemKind,
  ReportType,
  TargetKind,
  User,
  VoteValue,
} from '@highbeam/shared';
import type { Unsubscribe } from '../../platform/types';
import type { ApiError } from '../apiError';
import type { ReadonlyStore } from './store';

interface Credentials {
  email: string;
  password: string;
}

/** Asynchronous methods reject with `ApiError`. */
export interface SessionService {
  store: ReadonlyStore<{ user: User | null }>;
  signUp(
    input: Credentials & { nickname: string; inviteCode?: string }
  ): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  signOut(): Promise<void>;
  requestResetCode(email: string): Promise<void>;
  resetPassword(input: Credentials & { code: string }): Promise<void>;
  deleteAccount(): Promise<void>;
  refreshUser(signal?: AbortSignal): Promise<void>;
  /**
   * Fires after a 401 response has cleared the token. With no listener then,
   * as during start-up, it fires when the first one subscribes.
   */
  onSessionExpired(listener: () => void): Unsubscribe;
}

export interface InviteService {
  /** `receivedCode` is set by an invite link that opened the app. */
  store: ReadonlyStore<{ receivedCode: string | null }>;
  clearReceivedCode(): void;
  shareInvite(inviteCode: string): Promise<void>;
  copyInviteCode(inviteCode: string): Promise<void>;
}

/**
 * The result of a write's first attempt. Writes never reject. A refusal that
 * is returned here is the caller's to show; a later one becomes a `FailedWrite`.
 */
export type WriteOutcome =
  | { status: 'sent' }
  | { status: 'queued' }
  | { status: 'refused'; error: ApiError };

export interface ReportDraft extends LatLng {
  type: ReportType;
  /** Always null for an event. */
  limitKmh: number | null;
  directionDeg: number | null;
  note: string | null;
}

export interface NewReport extends ReportDraft {
  /** A UUID made on the phone, so that a resend stores the report once. */
  id: string;
  seenAtMs: number;
}

export interface OwnReport extends ReportDraft {
  id: string;
  kind: TargetKind;
  /** `waiting` means not yet sent. `live` and `ended` apply to events. */
  status: CameraStatus | 'waiting' | 'live' | 'ended';
  hasQueuedEdit: boolean;
  isEditable: boolean;
  upVotes: number;
  downVotes: number;
  createdAtMs: number;
  expiresAtMs: number | null;
}

/** A queued write that was refused. It is kept until it is dismissed. */
export interface FailedWrite {
  id: string;
  /** What was attempted, such as "Police report". */
  title: string;
  reason: string;
  failedAtMs: number;
  /** Set when a report was refused because `camera` already exists. */
  duplicate: { camera: Camera; reportedDirectionDeg: number | null } | null;
}

/** The signed-in user's data, with queued writes already applied. */
export interface ContributionState {
  /** Newest first. */
  reports: OwnReport[];
  votesByTargetId: Record<string, VoteValue | undefined>;
  failedWrites: FailedWrite[];
  queuedWriteCount: number;
}

export interface ContributionService {
  store: ReadonlyStore<ContributionState>;
  /** Reloads reports and votes from the server. Rejects with `ApiError`. */
  refreshContributions(): Promise<void>;
  /** With `holdMs`, saves now, resolves `queued` and sends after the delay. */
  submitReport(
    report: NewReport,
    options?: { holdMs: number }
  ): Promise<WriteOutcome>;
  editReport(id: string, changes: Partial<ReportDraft>): Promise<WriteOutcome>;
  deleteReport(id: string): Promise<WriteOutcome>;
  castVote(
    target: { id: string; kind: TargetKind },
    value: VoteValue
  ): Promise<WriteOutcome>;
  reportProblem(
    cameraId: string,
    problem: { kind: ProblemKind; limitKmh?: number }
  ): Promise<WriteOutcome>;
  dismissFailedWrite(id: string): void;
}

/** Moderation is never queued. Methods reject with `ApiError`. */
export interface ModerationService {
  fetchQueue(): Promise<ModerationCamera[]>;
  hideCamera(id: string): Promise<void>;
  restoreCamera(id: string): Promise<void>;
  correctCamera(
    id: string,
    changes: { limitKmh?: number | null; directionDeg?: number | null }
  ): Promise<void>;
}
