import type { PageLine } from '../src/extraction/document/types';
import { ExtractionError } from '../src/extraction/extraction-error';
import type { ContentProcessor, Cue, SpeechRecognizer } from '../src/extraction/types';
import type { GeneratedCard } from '../src/generation/types';

const FACTS = [
  ['Nucleus', 'the organelle that stores the genetic material of a cell'],
  ['Ribosome', 'the structure that assembles proteins from amino acids'],
  ['Mitochondrion', 'the organelle that releases energy from sugar'],
  ['Chloroplast', 'the organelle that captures light in a plant cell'],
  ['Lysosome', 'the vesicle that digests worn-out parts of a cell'],
  ['Vacuole', 'the sac that holds water and nutrients in a plant cell'],
] as const;
const SENTENCES = FACTS.map(([term, definition]) => `The ${term.toLowerCase()} is ${definition}.`);
const SECONDS_PER_SENTENCE = 5;
const EXCERPT_LENGTH = 80;

const CUES: Cue[] = SENTENCES.map((text, index) => ({
  text,
  startSeconds: index * SECONDS_PER_SENTENCE,
  endSeconds: (index + 1) * SECONDS_PER_SENTENCE,
}));

const LINES: PageLine[] = SENTENCES.map((text, index) => ({
  text,
  relativeY: 0.2 + index / 10,
  fontScale: 1,
  indent: 0,
  isMonospace: false,
  startsParagraph: true,
}));

/** Returns the same six cards for any text. */
export function buildFixedCards(text: string): GeneratedCard[] {
  return FACTS.map(([term, definition]) => ({
    type: 'flash',
    prompt: `What is ${definition}?`,
    options: [],
    correctIndex: null,
    answer: term,
    explanation: null,
    concept: term,
    excerpt: text.slice(0, EXCERPT_LENGTH),
  }));
}

export const fakeSpeechRecognizer: SpeechRecognizer = {
  splitRecording: async () => [{ startSeconds: 0, endSeconds: CUES.length * SECONDS_PER_SENTENCE }],
  transcribeRecording: async () => ({ cues: CUES, rejectedWordCount: 0 }),
};

/** Gives fixed text and cards at once. A URL that contains `without-captions` has no transcript. */
export const fakeContentProcessor: ContentProcessor = {
  ...fakeSpeechRecognizer,
  recognizeText: async () => ({ lines: LINES, rejectedWordCount: 0 }),
  async fetchTranscript(videoUrl) {
    if (videoUrl.includes('without-captions')) {
      throw new ExtractionError('no_transcript', 'No transcript available');
    }
    return { title: 'Parts of the cell', cues: CUES };
  },
  generateCards: async ({ text }) => buildFixedCards(text),
};
