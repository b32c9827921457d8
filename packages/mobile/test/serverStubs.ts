// Responses and stubs for the fake server.

import {
  ERROR_STATUSES,
  type ErrorBody,
  type ErrorCode,
} from '@highbeam/shared';
import type { FakeServer } from './fakeServer';
import type { RequestHandler, TestResponse } from './testNetwork';

export const PORTAL_PAGE =
  '<!doctype html><title>Hotel Wi-Fi</title><form>Room number</form>';

export function buildErrorResponse(
  code: ErrorCode,
  overrides: Partial<ErrorBody> = {}
): TestResponse {
  return {
    status: ERROR_STATUSES[code],
    body: { code, message: `Message for ${code}.`, ...overrides },
  };
}

export const dropRequest: RequestHandler = () =>
  Promise.reject(new Error('The connection was reset.'));

export const ignoreRequest: RequestHandler = () => new Promise(() => {});

/** Makes the server store each report that it is sent, without applying any rule. */
export function acceptReports(server: FakeServer): void {
  server.stubRoute('POST /cameras', ({ body }) => ({
    status: 201,
    body: { camera: server.addCamera({ ...body, status: 'pending' }) },
  }));
  server.stubRoute('POST /events', ({ body }) => ({
    status: 201,
    body: { event: server.addEvent(body) },
  }));
}

/**
 * Handles the next request to `route` at once but withholds its response until
 * the returned function is called.
 */
export function delayNextResponse(
  server: FakeServer,
  route: string
): () => void {
  let releaseResponse = () => {};
  const release = new Promise<void>(resolve => {
    releaseResponse = resolve;
  });
  const removeStub = server.stubRoute(route, async request => {
    removeStub();
    const response = await server.handleRequest(request);
    await release;
    return response;
  });
  return releaseResponse;
}
