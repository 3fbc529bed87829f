import { z } from 'zod';

import { parseJson } from '../../parse-json';
import type { VideoTranscript } from '../types';
import { fetchTrackCues } from './responses';
import type { FetchText } from './web-fetcher';

const VIDEO_PATH_PATTERN = /^\/(?:w|videos\/(?:watch|embed))\/([\w-]+)\/?$/;

const videoSchema = z.object({ name: z.string() });
const captionListSchema = z.object({
  data: z.array(
    z.object({
      language: z.object({ id: z.string() }),
      fileUrl: z.string().nullish(),
      /** Servers before version 7.1 have only this. */
      captionPath: z.string().nullish(),
    }),
  ),
});

/** Returns null when the site is not a PeerTube server; any host can be one. */
export async function fetchPeerTubeTranscript(
  fetchText: FetchText,
  url: URL,
): Promise<VideoTranscript | null> {
  const videoId = VIDEO_PATH_PATTERN.exec(url.pathname)?.[1];
  if (!videoId) return null;
  const videoUrl = `${url.origin}/api/v1/videos/${videoId}`;
  const captionList = parseJson(captionListSchema, (await fetchText(`${videoUrl}/captions`)).text);
  if (!captionList) return null;

  const tracks = captionList.data.map((caption) => ({
    url: caption.fileUrl ?? caption.captionPath ?? '',
    language: caption.language.id,
  }));
  const cues = await fetchTrackCues(fetchText, tracks, url.origin);
  const video = parseJson(videoSchema, (await fetchText(videoUrl)).text);
  return { title: video?.name ?? null, cues };
}
