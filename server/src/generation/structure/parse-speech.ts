import { addSentence, createBlock } from './create-block';
import { slicePassage, splitSentences } from './split-sentences';
import type { Block, Passage } from './types';
import { rateBoundary, toSpokenWord } from './sentence-boundaries';
import { toWrittenWording } from './written-wording';

/** A longer sentence is a run of unpunctuated speech. */
const MAX_SENTENCE_LENGTH = 320;
const MIN_BOUNDARY_PROBABILITY = 0.3;

export function hasPunctuation(text: string): boolean {
  return text.length / (text.match(/[.!?。]/g)?.length ?? 0) < MAX_SENTENCE_LENGTH;
}

function splitPassage(passage: Passage, offsets: number[]): Passage[] {
  return [0, ...offsets].map((start, index) => slicePassage(passage, start, offsets[index]));
}

function splitAtPauses(text: string, isPunctuated: boolean): Passage[] {
  // In a punctuated transcript, a pause inside a sentence is a hesitation.
  const pauses = text.matchAll(isPunctuated ? /(?<=[.!?。])\n\n/g : /\n\n/g);
  return splitPassage(
    { offset: 0, excerpt: text },
    [...pauses].map(({ index }) => index),
  );
}

function splitAtBoundaries(passage: Passage): Passage[] {
  const matches = [...passage.excerpt.matchAll(/\S+/g)];
  const words = matches.map(([word]) => toSpokenWord(word));
  const sentenceStarts = matches.filter(
    (_, index) => index > 0 && rateBoundary(words, index) >= MIN_BOUNDARY_PROBABILITY,
  );
  return splitPassage(
    passage,
    sentenceStarts.map(({ index }) => index),
  );
}

/** Parses a transcript into one block for each stretch of speech between long pauses. */
export function parseSpeech(text: string): Block[] {
  const isPunctuated = hasPunctuation(text);
  return splitAtPauses(text, isPunctuated).map((passage) => {
    const block = createBlock('paragraph', passage);
    const utterances = splitSentences(passage).flatMap((sentence) =>
      !isPunctuated || sentence.excerpt.length > MAX_SENTENCE_LENGTH
        ? splitAtBoundaries(sentence)
        : [sentence],
    );
    for (const utterance of utterances) {
      const sentenceText = toWrittenWording(utterance.excerpt);
      if (sentenceText !== '') addSentence(block, utterance, sentenceText);
    }
    return block;
  });
}
