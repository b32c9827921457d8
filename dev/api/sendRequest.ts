// Sends one request to the HTTP API, for tests and benchmarks.

export interface RequestOptions {
  token?: string;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as it is, in place of `body`. */
  rawBody?: string;
  headers?: Record<string, string>;
}

/** `requestLine` is a method and a path, such as "POST /votes". */
export async function sendRequest(
  baseUrl: string,
  requestLine: string,
  { token, body, rawBody, headers }: RequestOptions = {}
) {
  const [method, path] = requestLine.split(' ');
  const response = await fetch(baseUrl + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: rawBody ?? JSON.stringify(body),
  });
  return {
    status: response.status,
    headers: response.headers,
    body: response.status === 204 ? undefined : await response.json(),
  };
}
