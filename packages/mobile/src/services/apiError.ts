// The error that services reject with, and its text for the user.

import type { Camera, ErrorBody } from '@highbeam/shared';

/** Failures that arise on the phone. The server words its own. */
const CLIENT_ERROR_MESSAGES = {
  network: 'Can’t reach Highbeam. Check your connection and try again.',
  timeout: 'Highbeam is taking too long to answer. Try again.',
  cancelled: 'Cancelled.',
  signed_out: 'Sign in to continue.',
  storage_full:
    'Your phone’s storage is full. Free up some space and try again.',
  own_report: 'You can’t vote on your own report.',
  unknown_report: 'This report is no longer available.',
  navigator_unavailable: 'That app couldn’t be opened.',
};

interface ResponseDetails {
  status: number;
  retryAfterMs: number;
}

/** `code` is an API error code or a key of `CLIENT_ERROR_MESSAGES`. */
export class ApiError extends Error {
  readonly code: string;
  readonly field?: string;
  readonly camera?: Camera;
  /** Undefined when the server did not answer. */
  readonly response?: ResponseDetails;

  constructor(body: ErrorBody, response?: ResponseDetails) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.field = body.field;
    this.camera = body.camera;
    this.response = response;
  }
}

export function createClientError(
  code: keyof typeof CLIENT_ERROR_MESSAGES
): ApiError {
  return new ApiError({ code, message: CLIENT_ERROR_MESSAGES[code] });
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Tells whether the server refused the request, so that a retry cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.response !== undefined &&
    error.response.status < 500 &&
    error.code !== 'throttled'
  );
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? error.message
    : 'Something went wrong. Please try again.';
}
