import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from '@/lib/api-error';

import type { paths } from './generated/schema';
import { createResponseError } from './response-error';

const REQUEST_TIMEOUT_MS = 15_000;
/** Enough for the largest card file, 14 MB as base64, at 400 kbit/s. */
const FILE_REQUEST_TIMEOUT_MS = 300_000;
/** The routes whose request or response holds a whole file. */
const FILE_PATH_PATTERN = /\/(card-files|card-files\/preview|export)$/;
/** Its response can exceed the phone's memory, so the caller reads it with `parseAs: 'stream'`. */
const STREAMED_PATH_PATTERN = /\/me\/export$/;
const SESSION_REJECTED_CODE = 'unauthenticated';

/** Every method rejects with an `ApiError` unless the server answers with a 2xx status. */
export type ApiClient = Client<paths>;
export type SendRequest = (url: string, init: RequestInit) => Promise<Response>;

interface ApiClientOptions {
  apiUrl: string;
  fetch: SendRequest;
  token?: string;
  /** Called when the server no longer accepts `token`. */
  onSessionRejected?: () => void;
}

/** Reads the whole response unless it is streamed, so that the timeout also covers a body that stalls. */
async function sendWithTimeout(request: Request, sendRequest: SendRequest): Promise<Response> {
  const { pathname } = new URL(request.url);
  const requestLine = `${request.method} ${pathname}`;
  const timeoutMs = FILE_PATH_PATTERN.test(pathname) ? FILE_REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), timeoutMs);

  try {
    const response = await sendRequest(request.url, {
      method: request.method,
      headers: request.headers,
      body: (await request.text()) || undefined,
      signal: timeoutController.signal,
    });
    if (response.ok && STREAMED_PATH_PATTERN.test(pathname)) return response;
    const { status, headers } = response;
    return new Response((await response.text()) || null, { status, headers });
  } catch (cause) {
    throw timeoutController.signal.aborted
      ? new ApiError('timeout', `${requestLine} exceeded ${timeoutMs} ms`, { cause })
      : new ApiError('offline', `${requestLine} did not reach the server`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Creates a client for JSON requests. File uploads have their own transport. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendOrThrow(request: Request): Promise<Response> {
    const response = await sendWithTimeout(request, options.fetch);
    if (response.ok) return response;

    const retryAfterHeader = response.headers.get('Retry-After');
    const error = createResponseError(response.status, await response.text(), retryAfterHeader);
    if (error.code === SESSION_REJECTED_CODE) options.onSessionRejected?.();
    throw error;
  }

  return createClient<paths>({
    baseUrl: options.apiUrl,
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
    fetch: sendOrThrow,
  });
}

/** Returns the body of a successful response. A failure has already rejected `pendingResult`. */
export async function unwrapResponse<Body>(pendingResult: Promise<{ data?: Body }>): Promise<Body> {
  const { data } = await pendingResult;
  return data as Body;
}
