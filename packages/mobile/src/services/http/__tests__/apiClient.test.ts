import { z } from 'zod';
import {
  buildErrorResponse,
  dropRequest,
  ignoreRequest,
  PORTAL_PAGE,
} from '../../../../test/serverStubs';
import { flushPromises } from '../../../../test/testClock';
import { createTestPlatform } from '../../../../test/testPlatform';
import { getErrorMessage, isRefusal } from '../../apiError';
import { createApiClient } from '../apiClient';

const countSchema = z.object({ count: z.number() });

function createClient(response) {
  const platform = createTestPlatform();
  platform.server.stubRoute('*', response);
  const api = createApiClient(platform, () => 'secret');
  const reachability = [];
  const rejectedTokens = [];
  api.onReachability(isReachable => reachability.push(isReachable));
  api.onTokenRejected(token => rejectedTokens.push(token));
  const requestCount = signal =>
    api.requestData({ path: '/count', signal }, countSchema);
  return { api, platform, reachability, rejectedTokens, requestCount };
}

test('a request carries the bearer token', async () => {
  const { platform, requestCount } = createClient({
    status: 200,
    body: { count: 1 },
  });
  await requestCount();
  expect(platform.network.requests[0].headers.authorization).toBe(
    'Bearer secret'
  );
});

test('a finished request leaves no timer', async () => {
  const { platform, requestCount } = createClient({
    status: 200,
    body: { count: 1 },
  });
  await requestCount();
  expect(platform.clock.getTimerCount()).toBe(0);
});

test('a request times out at 15 seconds', async () => {
  const { platform, requestCount } = createClient(ignoreRequest);
  const errorCodes = [];
  requestCount().catch(error => errorCodes.push(error.code));

  await platform.clock.advanceTime(14_999);
  expect(errorCodes).toEqual([]);
  await platform.clock.advanceTime(1);
  expect(errorCodes).toEqual(['timeout']);
});

test('a cancelled request says nothing about reachability', async () => {
  const { reachability, requestCount } = createClient(ignoreRequest);
  const controller = new AbortController();
  const result = requestCount(controller.signal);
  await flushPromises();

  controller.abort();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(reachability).toEqual([]);
});

test('a server error keeps its code, message and field', async () => {
  const body = {
    code: 'taken',
    message: 'That nickname is taken.',
    field: 'nickname',
  };
  await expect(
    createClient({ status: 409, body }).requestCount()
  ).rejects.toMatchObject(body);
});

test('a 401 from the server names the rejected token', async () => {
  const { rejectedTokens, requestCount } = createClient(
    buildErrorResponse('unauthorized')
  );
  await requestCount().catch(() => {});
  expect(rejectedTokens).toEqual(['secret']);
});

describe.each([200, 201, 204, 302, 304, 401, 403, 404, 429, 502, 511])(
  'a portal page with status %i',
  status => {
    test.each([
      ['data', api => api.requestData({ path: '/count' }, countSchema)],
      [
        'no content',
        api => api.requestNoContent({ method: 'DELETE', path: '/count' }),
      ],
      [
        'a revalidation',
        api => api.requestIfChanged({ path: '/count' }, countSchema, '"1"'),
      ],
    ])(
      'in place of %s means only that the server is unreachable',
      async (_name, sendRequest) => {
        const { api, reachability, rejectedTokens } = createClient({
          status,
          body: PORTAL_PAGE,
        });
        await expect(sendRequest(api)).rejects.toMatchObject({
          code: 'network',
        });
        expect({ reachability, rejectedTokens }).toEqual({
          reachability: [false],
          rejectedTokens: [],
        });
      }
    );
  }
);

test('JSON of another shape is a network error', async () => {
  const { requestCount } = createClient({
    status: 200,
    body: { captive: true },
  });
  await expect(requestCount()).rejects.toMatchObject({ code: 'network' });
});

test.each([
  ['a lost request', dropRequest, false],
  ['internal', buildErrorResponse('internal'), false],
  ['unavailable', buildErrorResponse('unavailable'), false],
  ['throttled', buildErrorResponse('throttled'), false],
  ['daily_limit', buildErrorResponse('daily_limit'), true],
  ['not_covered', buildErrorResponse('not_covered'), true],
])('whether %s is a refusal', async (_name, response, expected) => {
  const error = await createClient(response)
    .requestCount()
    .catch(reason => reason);
  expect(isRefusal(error)).toBe(expected);
});

test('the text of an unexpected error is not shown to the user', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.'
  );
});
