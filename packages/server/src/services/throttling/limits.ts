// Request limits. Those per address allow for the many drivers behind one
// carrier's address, and those per account for a phone that empties its queue.

export const THROTTLE_LIMITS = {
  // Per client address.
  signUp: { requestCount: 600, windowS: 3600 },
  signIn: { requestCount: 600, windowS: 600 },
  reset: { requestCount: 300, windowS: 3600 },
  search: { requestCount: 12_000, windowS: 60 },
  route: { requestCount: 3000, windowS: 60 },
  // Per account.
  write: { requestCount: 3000, windowS: 600 },
  // Per email and client address. Its hourly total is below `passwordAttempt`,
  // so that one address cannot lock the owner out.
  passwordAttemptByAddress: { requestCount: 10, windowS: 900 },
  // Per email, over all addresses.
  passwordAttempt: { requestCount: 100, windowS: 3600 },
} as const;

export type ThrottleName = keyof typeof THROTTLE_LIMITS;
