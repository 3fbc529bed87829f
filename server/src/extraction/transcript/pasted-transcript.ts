import type { Cue } from '../types';
import { cleanCues, isCaptionFile, parseCaptions } from '../video/captions';

const TIMESTAMP_PATTERN = /^(?:(\d{1,2}):)?(\d{1,2}):([0-5]\d)(?:\s+|$)/;
const MIN_TIMESTAMP_COUNT = 3;

/** Reads the text of a video site's transcript panel, where a time precedes each line. */
function parseTimestampedLines(text: string): Cue[] {
  const cues: Cue[] = [];
  for (const line of text.split('\n').map((rawLine) => rawLine.trim())) {
    const match = TIMESTAMP_PATTERN.exec(line);
    const cue = cues.at(-1);
    if (match) {
      const [timestamp, hours = '0', minutes, seconds] = match;
      const startSeconds = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
      if (cue) cue.endSeconds = startSeconds;
      cues.push({ startSeconds, endSeconds: startSeconds, text: line.slice(timestamp.length) });
    } else if (cue) {
      cue.text += ` ${line}`;
    } else if (line !== '') {
      cues.push({ startSeconds: 0, endSeconds: 0, text: line });
    }
  }
  return cues.length > MIN_TIMESTAMP_COUNT ? cleanCues(cues) : [];
}

/** Returns the cues of a pasted caption file or transcript panel, or none for plain text. */
export async function parsePastedTranscript(text: string): Promise<Cue[]> {
  return isCaptionFile(text) ? parseCaptions(text) : parseTimestampedLines(text);
}
