// Sends the load's requests, and records their statuses and durations.

import { REQUEST_TIMEOUT_MS } from '../../packages/mobile/src/services/http/apiClient';

/** The status of a request that failed or timed out before a response. */
export const NO_RESPONSE = 0;

export type HttpClient = ReturnType<typeof createHttpClient>;

export interface RequestSample {
  status: number;
  durationMs: number;
}

export function createHttpClient() {
  const samples: RequestSample[] = [];

  /** Sends a GET, or a POST when `write` is given. Never rejects. */
  async function sendRequest(
    url: string,
    write?: { token: string; body: object }
  ) {
    const startMs = performance.now();
    const result = await fetch(url, {
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      ...(write && {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${write.token}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify(write.body),
      }),
    })
      .then(async response => ({
        status: response.status,
        text: await response.text(),
      }))
      .catch(() => ({ status: NO_RESPONSE, text: '' }));
    const durationMs = performance.now() - startMs;
    samples.push({ status: result.status, durationMs });
    return result;
  }

  return { sendRequest, takeSamples: () => samples.splice(0) };
}
