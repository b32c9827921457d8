// The error that services reject with, and its text for the user.

import type { Camera, ErrorBody } from '@highbeam/shared';

/** `code` is an API error code, or `network` or `timeout` with no response. */
export class ApiError extends Error {
  readonly code: string;
  readonly field?: string;
  readonly camera?: Camera;

  constructor(body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.field = body.field;
    this.camera = body.camera;
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? error.message
    : 'Something went wrong. Please try again.';
}
