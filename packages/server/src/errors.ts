// The error that services and routes throw to refuse a request.

import {
  ERROR_STATUSES,
  type ErrorBody,
  type ErrorCode,
} from '@highbeam/shared';

export interface ServiceErrorExtras extends Pick<
  ErrorBody,
  'field' | 'camera'
> {
  /** Sent as the Retry-After header. */
  retryAfterS?: number;
  /** Logged for a 5xx status; never sent to the client. */
  cause?: unknown;
}

export class ServiceError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly extras: ServiceErrorExtras;

  /** `message` is shown to the driver. */
  constructor(
    code: ErrorCode,
    message: string,
    extras: ServiceErrorExtras = {}
  ) {
    super(message, { cause: extras.cause });
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.extras = extras;
  }
}
