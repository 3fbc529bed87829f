import { z } from 'zod';

import { parseJson } from '../../parse-json';
import { ExtractionError } from '../extraction-error';
import type { VideoTranscript } from '../types';
import { fetchTrackCues, requireSuccess } from './responses';
import type { FetchText } from './web-fetcher';

const HOST_PATTERN = /(?:^|\.)vimeo\.com$/;
const VIDEO_PATH_PATTERN = /\/(\d+)(?:\/([\da-f]{10}))?\/?$/;
const CONFIG_START_PATTERN = /(?<=playerConfig\s{0,9}=\s{0,9})\{/;
const CONFIG_PATTERN = /^(\{.*?\})\s*(?:;\s*(?:var\b|\n)|;?\s*<\/script>)/;

const playerConfigSchema = z.object({
  video: z.object({ title: z.string() }).optional(),
  request: z.object({
    text_tracks: z.array(z.object({ lang: z.string(), url: z.string() })).default([]),
  }),
});

export function isVimeoUrl(url: URL): boolean {
  return HOST_PATTERN.test(url.hostname);
}

export async function fetchVimeoTranscript(
  fetchText: FetchText,
  url: URL,
): Promise<VideoTranscript> {
  const [, videoId, pathHash] = VIDEO_PATH_PATTERN.exec(url.pathname) ?? [];
  if (!videoId) throw new ExtractionError('video_unavailable', 'The URL has no video id');
  const playerUrl = new URL(`https://player.vimeo.com/video/${videoId}`);
  const unlistedHash = pathHash ?? url.searchParams.get('h');
  if (unlistedHash) playerUrl.searchParams.set('h', unlistedHash);

  const page = requireSuccess(await fetchText(playerUrl.href));
  const script = page.text.slice(page.text.search(CONFIG_START_PATTERN));
  const config = parseJson(playerConfigSchema, CONFIG_PATTERN.exec(script)?.[1] ?? '');
  if (!config) throw new ExtractionError('video_blocked', 'The player page has no configuration');
  const tracks = config.request.text_tracks.map(({ lang, url }) => ({ language: lang, url }));
  const cues = await fetchTrackCues(fetchText, tracks, page.url);
  return { title: config.video?.title ?? null, cues };
}
