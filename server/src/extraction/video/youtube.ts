import { DomUtils, parseDocument } from 'htmlparser2';
import { z } from 'zod';

import { parseJson } from '../../parse-json';
import { ExtractionError } from '../extraction-error';
import type { Cue, VideoTranscript } from '../types';
import { cleanCues, decodeCueText } from './captions';
import { requireSuccess, selectTrack } from './responses';
import type { FetchText } from './web-fetcher';

export interface YouTubeClient {
  clientName: string;
  clientVersion: string;
}

const ORIGIN = 'https://www.youtube.com';
const HOST_PATTERN = /(?:^|\.)(?:youtube\.com|youtube-nocookie\.com|youtu\.be)$/;
const VIDEO_ID_PATTERN = /^(?!videoseries|live_stream)[\w-]{11}$/;
/** Skips the consent page that European addresses get. */
const CONSENT_HEADERS = { cookie: 'SOCS=CAI' };

const trackSchema = z.object({
  baseUrl: z.url(),
  languageCode: z.string(),
  kind: z.string().optional(),
});
const playerSchema = z.object({
  playabilityStatus: z.object({ status: z.string(), reason: z.string().default('') }),
  videoDetails: z.object({ title: z.string() }).optional(),
  captions: z
    .object({
      playerCaptionsTracklistRenderer: z.object({
        captionTracks: z.array(trackSchema).default([]),
      }),
    })
    .optional(),
});
type Player = z.output<typeof playerSchema>;

export function isYouTubeUrl(url: URL): boolean {
  return HOST_PATTERN.test(url.hostname);
}

/** Returns null for a page that is not one video, such as a playlist or a channel. */
export function findYouTubeVideoId(url: URL): string | null {
  const pathId = url.hostname.endsWith('youtu.be')
    ? url.pathname.split('/')[1]
    : /^\/(?:shorts|live|embed|v)\/([^/]+)/.exec(url.pathname)?.[1];
  const videoId = pathId ?? url.searchParams.get('v') ?? '';
  return VIDEO_ID_PATTERN.test(videoId) ? videoId : null;
}

async function fetchPlayer(
  fetchText: FetchText,
  videoId: string,
  client: YouTubeClient,
): Promise<Player> {
  const watchPage = requireSuccess(
    await fetchText(`${ORIGIN}/watch?v=${videoId}`, { headers: CONSENT_HEADERS }),
  );
  const apiKey = /"INNERTUBE_API_KEY":\s*"([\w-]+)"/.exec(watchPage.text)?.[1];
  if (!apiKey) throw new ExtractionError('video_blocked', 'The watch page has no API key');

  const response = requireSuccess(
    await fetchText(`${ORIGIN}/youtubei/v1/player?key=${apiKey}`, {
      method: 'POST',
      headers: { ...CONSENT_HEADERS, 'content-type': 'application/json' },
      body: JSON.stringify({ videoId, context: { client } }),
    }),
  );
  const player = parseJson(playerSchema, response.text);
  if (!player)
    throw new ExtractionError('video_blocked', 'The player response has an unknown shape');

  const { status, reason } = player.playabilityStatus;
  if (status === 'OK') return player;
  const code = /\bbot\b/i.test(reason) ? 'video_blocked' : 'video_unavailable';
  throw new ExtractionError(code, `The video has playability status ${status}`);
}

/** Prefers the spoken language, which the automatic track reveals, and then human captions. */
function selectCaptionUrl(player: Player): URL | undefined {
  const tracks = player.captions?.playerCaptionsTracklistRenderer.captionTracks ?? [];
  const automaticTrack = tracks.find((track) => track.kind === 'asr');
  const spokenLanguage = automaticTrack?.languageCode.split('-')[0] ?? '';
  const humanTracks = tracks
    .filter((track) => track.kind !== 'asr' && track.languageCode.startsWith(spokenLanguage))
    .map((track) => ({ ...track, language: track.languageCode }));
  const track = selectTrack(humanTracks) ?? automaticTrack;
  return track && new URL(track.baseUrl);
}

function parseTimedText(xml: string): Cue[] {
  const elements = DomUtils.getElementsByTagName('text', parseDocument(xml, { xmlMode: true }));
  return cleanCues(
    elements.map((element) => {
      const startSeconds = Number(element.attribs.start);
      const endSeconds = startSeconds + Number(element.attribs.dur ?? 0);
      // The text is escaped twice: once as HTML and once as XML.
      return { startSeconds, endSeconds, text: decodeCueText(DomUtils.textContent(element)) };
    }),
  );
}

export async function fetchYouTubeTranscript(
  fetchText: FetchText,
  url: URL,
  client: YouTubeClient,
): Promise<VideoTranscript> {
  const videoId = findYouTubeVideoId(url);
  if (!videoId) throw new ExtractionError('video_unavailable', 'The URL has no video id');
  const player = await fetchPlayer(fetchText, videoId, client);
  const title = player.videoDetails?.title ?? null;
  const captionUrl = selectCaptionUrl(player);
  if (!captionUrl) return { title, cues: [] };

  captionUrl.searchParams.delete('fmt');
  const { text } = requireSuccess(await fetchText(captionUrl.href));
  if (text === '') {
    throw new ExtractionError('video_blocked', 'The caption URL requires a proof-of-origin token');
  }
  return { title, cues: parseTimedText(text) };
}
