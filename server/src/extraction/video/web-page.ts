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
/** The HTML parser's time is quadratic in the depth of nesting, so reading stops here. */
const MAX_HTML_DEPTH = 5_000;

function parseVideoPage(html: string): VideoPage {
  const page: VideoPage = { title: '', tracks: [] };
  let isInTitle = false;
  let depth = 0;
  const parser = new Parser({
    onopentag(name, { src, srclang = '', kind = 'subtitles' }) {
      depth += 1;
      if (depth > MAX_HTML_DEPTH) parser.pause();
      isInTitle = name === 'title' && page.title === '';
      if (name === 'track' && src && SPOKEN_TRACK_KINDS.includes(kind.toLowerCase())) {
        page.tracks.push({ url: src, language: srclang });
      }
    },
    ontext(text) {
      if (isInTitle) page.title += text;
    },
    onclosetag() {
      depth -= 1;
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
