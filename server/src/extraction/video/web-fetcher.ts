import fetch from 'node-fetch';
import { useAgent } from 'request-filtering-agent';

import { ExtractionError } from '../extraction-error';

export interface WebResponse {
  /** The address after redirects. */
  url: string;
  status: number;
  /** Empty for a video or audio file, which is not downloaded. */
  text: string;
}

export interface WebRequest {
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: string;
}

export type FetchText = (url: string, request?: WebRequest) => Promise<WebResponse>;

const TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 4 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 5;
const DEFAULT_HEADERS = {
  'user-agent': 'Mozilla/5.0 (compatible; Riffle)',
  'accept-language': 'en',
};

function toExtractionError(cause: unknown): ExtractionError {
  // The filtering agent marks its refusals by their message alone.
  if (cause instanceof Error && cause.message.includes('is not allowed')) {
    return new ExtractionError('url_not_allowed', 'The URL leads to a private address');
  }
  return new ExtractionError('video_unreachable', 'The request to the site failed', { cause });
}

/**
 * Returns a fetcher for addresses that users supply. It checks the IP address of every connection,
 * including those of redirects, and refuses private ones unless their origin is in `trustedOrigins`.
 */
export function createWebFetcher(trustedOrigins: string[]): FetchText {
  return async (url, request) => {
    if (!/^https?:\/\//i.test(url)) {
      throw new ExtractionError('url_not_allowed', 'Expected an http or https URL');
    }
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(url, {
        ...request,
        headers: { ...DEFAULT_HEADERS, ...request?.headers },
        agent: ({ origin, href }) => (trustedOrigins.includes(origin) ? false : useAgent(href)),
        follow: MAX_REDIRECT_COUNT,
        size: MAX_RESPONSE_BYTES,
        signal: controller.signal,
      });
      const isMediaFile = /^(?:video|audio)\//.test(response.headers.get('content-type') ?? '');
      const text = isMediaFile ? '' : await response.text();
      return { url: response.url, status: response.status, text };
    } catch (error) {
      throw toExtractionError(error);
    } finally {
      clearTimeout(timer);
      controller.abort();
    }
  };
}
