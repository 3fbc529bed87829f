import { ExtractionError, type FailureCode } from '../extraction-error';
import type { Cue } from '../types';
import { parseCaptions } from './captions';
import type { FetchText, WebResponse } from './web-fetcher';

const FAILURE_CODE_BY_STATUS: Partial<Record<number, FailureCode>> = {
  401: 'video_unavailable',
  403: 'video_blocked',
  404: 'video_unavailable',
  410: 'video_unavailable',
  429: 'video_blocked',
  451: 'video_blocked',
};

export function requireSuccess(response: WebResponse): WebResponse {
  const { status } = response;
  if (status >= 200 && status < 300) return response;
  const code = FAILURE_CODE_BY_STATUS[status] ?? 'video_unreachable';
  throw new ExtractionError(code, `The site responded with status ${status}`);
}

/** Prefers English, which the built-in generator analyses best, and otherwise the first track. */
export function selectTrack<Track extends { language: string }>(
  tracks: Track[],
): Track | undefined {
  return tracks.find((track) => /^en\b/i.test(track.language)) ?? tracks[0];
}

/** Downloads the preferred track. Track URLs may be relative to `baseUrl`. */
export async function fetchTrackCues(
  fetchText: FetchText,
  tracks: { url: string; language: string }[],
  baseUrl: string,
): Promise<Cue[]> {
  const track = selectTrack(tracks.filter(({ url }) => url !== '' && URL.canParse(url, baseUrl)));
  if (!track) return [];
  const response = requireSuccess(await fetchText(new URL(track.url, baseUrl).href));
  return parseCaptions(response.text);
}
