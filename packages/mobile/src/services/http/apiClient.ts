// The app's one HTTP client. Only a response that matches the API's schemas
// counts as the server's; anything else, such as a captive portal's page, is a
// network error whatever its status.

import { errorBodySchema } from '@highbeam/shared';
import axios, { type AxiosResponse } from 'axios';
import type { z } from 'zod';
import type { Platform, Unsubscribe } from '../../platform/types';
import { ApiError, createClientError } from '../apiError';
import { createEmitter } from '../emitter';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  /** Defaults to GET. */
  method?: 'POST' | 'PATCH' | 'DELETE';
  path: string;
  params?: Record<string, string | number | undefined>;
  body?: object;
  /** Replaces the session's token; null sends none. */
  token?: string | null;
  signal?: AbortSignal;
}

/** Methods reject with `ApiError`. */
export interface ApiClient {
  requestData<Data>(
    request: ApiRequest,
    schema: z.ZodType<Data>
  ): Promise<Data>;
  requestNoContent(request: ApiRequest): Promise<void>;
  /** Resolves null when the resource still matches `etag`. */
  requestIfChanged<Data>(
    request: ApiRequest,
    schema: z.ZodType<Data>,
    etag: string | undefined
  ): Promise<{ data: Data; etag: string | undefined } | null>;
  /** Fires after each request that was not cancelled. */
  onReachability(listener: (isReachable: boolean) => void): Unsubscribe;
  onTokenRejected(listener: (token: string) => void): Unsubscribe;
}

export function createApiClient(
  { clock, network }: Pick<Platform, 'clock' | 'network'>,
  getSessionToken: () => string | null
): ApiClient {
  const reachability = createEmitter<boolean>();
  const rejectedTokens = createEmitter<string>();
  const http = axios.create({
    baseURL: network.serverUrl,
    adapter: network.httpAdapter,
    validateStatus: () => true,
  });

  async function fetchResponse(
    request: ApiRequest,
    etag?: string
  ): Promise<AxiosResponse> {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const cancelTimeout = clock.setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    request.signal?.addEventListener('abort', abortRequest);
    if (request.signal?.aborted) abortRequest();
    try {
      return await http.request({
        method: request.method,
        url: request.path,
        params: request.params,
        data: request.body,
        signal: controller.signal,
        headers: {
          Authorization: request.token ? `Bearer ${request.token}` : undefined,
          'If-None-Match': etag,
        },
      });
    } catch {
      if (request.signal?.aborted) throw createClientError('cancelled');
      reachability.emit(false);
      throw createClientError(
        controller.signal.aborted ? 'timeout' : 'network'
      );
    } finally {
      cancelTimeout();
      request.signal?.removeEventListener('abort', abortRequest);
    }
  }

  /** `parseResult` returns undefined for any response but the expected one. */
  async function sendRequest<Result>(
    request: ApiRequest,
    parseResult: (response: AxiosResponse) => Result | undefined,
    etag?: string
  ): Promise<Result> {
    const { token = getSessionToken() } = request;
    const response = await fetchResponse({ ...request, token }, etag);
    const result = parseResult(response);
    const serverError = parseServerError(response);
    if (token && serverError?.code === 'unauthorized')
      rejectedTokens.emit(token);
    reachability.emit(result !== undefined || serverError !== null);
    if (result !== undefined) return result;
    throw serverError ?? createClientError('network');
  }

  return {
    requestData: (request, schema) =>
      sendRequest(request, response => parseBody(response, schema)),
    async requestNoContent(request) {
      await sendRequest(request, response =>
        isEmptyResponse(response, 204) ? null : undefined
      );
    },
    requestIfChanged: (request, schema, etag) =>
      sendRequest(
        request,
        response => {
          if (etag && isEmptyResponse(response, 304)) return null;
          const data = parseBody(response, schema);
          if (data === undefined) return undefined;
          return { data, etag: response.headers.etag?.toString() };
        },
        etag
      ),
    onReachability: reachability.subscribe,
    onTokenRejected: rejectedTokens.subscribe,
  };
}

function isEmptyResponse(response: AxiosResponse, status: number): boolean {
  return response.status === status && !response.data;
}

function parseBody<Data>(
  { status, data }: AxiosResponse,
  schema: z.ZodType<Data>
): Data | undefined {
  return status === 200 || status === 201
    ? schema.safeParse(data).data
    : undefined;
}

function parseServerError({
  status,
  data,
  headers,
}: AxiosResponse): ApiError | null {
  const body = status >= 400 && errorBodySchema.safeParse(data).data;
  if (!body) return null;
  const retryAfterS = Number(headers['retry-after']) || 0;
  return new ApiError(body, { status, retryAfterMs: retryAfterS * 1000 });
}
