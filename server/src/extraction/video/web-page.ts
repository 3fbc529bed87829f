import { Parser } from 'htmlparser2';

import type { VideoTranscript } from '../types';
import { isCaptionFile, parseCaptions } from './captions';
import { fetchTrackCues, requireSuccess } from './responses';
import type { FetchText } from './web-fetcher';

interface VideoPage {
  title: string;
  tracks: { url: string; language: string }[];
}

const SPOKEN_TRACK_KINDS = ['subtitles', 'captions'];

function parseVideoPage(html: string): VideoPage {
  const page: VideoPage = { title: '', tracks: [] };
  let isInTitle = false;
  const parser = new Parser({
    onopentag(name, { src, srclang = '', kind = 'subtitles' }) {
      isInTitle = name === 'title' && page.title === '';
      if (name === 'track' && src && SPOKEN_TRACK_KINDS.includes(kind.toLowerCase())) {
        page.tracks.push({ url: src, language: srclang });
      }
    },
    ontext(text) {
      if (isInTitle) page.title += text;
    },
    onclosetag() {
      isInTitle = false;
    },
  });
  parser.end(html);
  return page;
}

/** Reads a caption file, or the `<track>` of a page with a video. */
export async function fetchWebPageTranscript(
  fetchText: FetchText,
  url: URL,
): Promise<VideoTranscript> {
  const response = requireSuccess(await fetchText(url.href));
  if (isCaptionFile(response.text))
    return { title: null, cues: await parseCaptions(response.text) };
  const { title, tracks } = parseVideoPage(response.text);
  return {
    title: title.trim() || null,
    cues: await fetchTrackCues(fetchText, tracks, response.url),
  };
}
