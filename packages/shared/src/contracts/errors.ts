// Error codes of the HTTP API, each with its status.

export const ERROR_STATUSES = {
  invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  own_report: 403,
  not_found: 404,
  no_route: 404,
  duplicate_camera: 409,
  taken: 409,
  not_pending: 409,
  too_large: 413,
  not_covered: 422,
  expired: 422,
  daily_limit: 429,
  throttled: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const NOT_COVERED_MESSAGE = 'Not yet covered here';
export const ROUTE_UNAVAILABLE_MESSAGE = 'Route unavailable, try again';
