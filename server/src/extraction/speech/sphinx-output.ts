import type { Cue, RecognizedSpeech, TimeRange } from '../types';

interface TimedWord extends TimeRange {
  text: string;
  confidence: number;
}

/** A word, its pronunciation variant, its times and its posterior. Silence is `<sil>` or `[NOISE]`. */
const WORD_LINE_PATTERN = /^([^\s<[(]+)(?:\(\d+\))? (\d+\.\d+) (\d+\.\d+) (\d+\.\d+)$/gm;
const MIN_UTTERANCE_PAUSE_SECONDS = 0.15;
/** PocketSphinx writes no punctuation. A shorter pause is usually a comma or a breath. */
const MIN_SENTENCE_PAUSE_SECONDS = 0.45;
const MIN_UTTERANCE_CONFIDENCE = 0.45;
/** Below this mean, most words are wrong, including those of confident utterances. */
const MIN_RANGE_CONFIDENCE = 0.45;

function parseWords(output: string, offsetSeconds: number): TimedWord[] {
  return [...output.matchAll(WORD_LINE_PATTERN)].map(([, text = '', start, end, confidence]) => ({
    text,
    startSeconds: offsetSeconds + Number(start),
    endSeconds: offsetSeconds + Number(end),
    confidence: Number(confidence),
  }));
}

function calculateMeanConfidence(words: TimedWord[]): number {
  return words.reduce((total, word) => total + word.confidence, 0) / words.length;
}

function groupIntoUtterances(words: TimedWord[]): (TimeRange & { words: TimedWord[] })[] {
  const utterances: (TimeRange & { words: TimedWord[] })[] = [];
  for (const word of words) {
    const utterance = utterances.at(-1);
    if (utterance && word.startSeconds - utterance.endSeconds < MIN_UTTERANCE_PAUSE_SECONDS) {
      utterance.words.push(word);
      utterance.endSeconds = word.endSeconds;
    } else {
      utterances.push({ ...word, words: [word] });
    }
  }
  return utterances;
}

function isSentenceBoundary(earlier: TimeRange | undefined, next: TimeRange | undefined): boolean {
  return !earlier || !next || next.startSeconds - earlier.endSeconds >= MIN_SENTENCE_PAUSE_SECONDS;
}

/** Adds the capitals and full stops that the speaker's pauses imply. */
function punctuateCues(cues: Cue[]): Cue[] {
  return cues.map((cue, index) => {
    const initial = cue.text.charAt(0);
    const start = isSentenceBoundary(cues[index - 1], cue) ? initial.toUpperCase() : initial;
    const end = isSentenceBoundary(cue, cues[index + 1]) ? '.' : '';
    return { ...cue, text: `${start}${cue.text.slice(1)}${end}` };
  });
}

/**
 * Parses the output of `pocketsphinx_continuous -time yes` for audio that starts at
 * `offsetSeconds`, and keeps the confident utterances among the words that start within `range`.
 */
export function parseSphinxOutput(
  output: string,
  offsetSeconds: number,
  range: TimeRange,
): RecognizedSpeech {
  const words = parseWords(output, offsetSeconds).filter(
    ({ startSeconds }) => startSeconds >= range.startSeconds && startSeconds < range.endSeconds,
  );
  if (calculateMeanConfidence(words) < MIN_RANGE_CONFIDENCE) {
    return { cues: [], rejectedWordCount: words.length };
  }
  const utterances = groupIntoUtterances(words).filter(
    (utterance) => calculateMeanConfidence(utterance.words) >= MIN_UTTERANCE_CONFIDENCE,
  );
  return {
    cues: punctuateCues(
      utterances.map((utterance) => ({
        startSeconds: utterance.startSeconds,
        endSeconds: utterance.endSeconds,
        text: utterance.words.map((word) => word.text).join(' '),
      })),
    ),
    rejectedWordCount: words.length - utterances.flatMap((utterance) => utterance.words).length,
  };
}
