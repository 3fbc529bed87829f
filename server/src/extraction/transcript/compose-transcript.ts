import type { ExtractedText, TextSegment } from '../../generation/types';
import type { Cue } from '../types';

const MIN_LONG_PAUSE_SECONDS = 1.5;
/** Locators are this coarse, which keeps the segments of a two-hour lecture few. */
const MIN_SEGMENT_SECONDS = 5;

/** Writes one line per cue and a blank line at each long pause, with time locators. */
export function composeTranscript(cues: Cue[]): ExtractedText {
  let text = '';
  const segments: TextSegment[] = [];
  cues.forEach((cue, index) => {
    const previous = cues[index - 1];
    if (previous) {
      text += cue.startSeconds - previous.endSeconds >= MIN_LONG_PAUSE_SECONDS ? '\n\n' : '\n';
    }
    const seconds = Math.floor(cue.startSeconds);
    if (seconds - (segments.at(-1)?.seconds ?? -Infinity) >= MIN_SEGMENT_SECONDS) {
      segments.push({ offset: text.length, pageNumber: null, seconds });
    }
    text += cue.text;
  });
  return { text, segments };
}
