import { addSentence, createBlock } from '../structure/create-block';
import { slicePassage, splitSentences } from '../structure/split-sentences';
import type { Block, Passage } from '../structure/types';

/** A longer sentence is a run of unpunctuated speech. */
const MAX_SENTENCE_LENGTH = 320;

/** Words with which a speaker starts a new thought. */
const THOUGHT_BOUNDARY =
  /\s(?=(?:and\s+so|and\s+then|you\s+know|right\s+(?:and|so)|but|ok|okay|all\s+right|so\s+(?:the|this|what|if|we|now|a|an)|now\s+(?:the|if|we|let))\s)/gi;

const FILLER_REPLACEMENTS: [RegExp, string][] = [
  [/\[[^\]]{0,40}\]|>>|^- /g, ' '],
  [/\s+/g, ' '],
  [
    /,? ?\b(?:u+[mh]+|erm?|you know|i mean|basically|actually|pretty|effectively|literally|really)\b,?/gi,
    '',
  ],
  [/(?<!\b(?:a|the|this|that|what|any|some|one|same|each|every)) (?:sort|kind) of\b/gi, ''],
  [/\b(\p{L}{1,4}(?: \p{L}{1,4})?)(?:,? \1\b)+/giu, '$1'],
  [/^(?:\s*(?:and|so|but|now|well|ok|okay|all right|right|then|again|remember)\b,?)+/i, ''],
  [/,? (?:right|ok|okay)[.?]?$/i, '.'],
  [/--/g, '—'],
  [/\b(that|it|there|what)['’]s\b/gi, '$1 is'],
  [/\b(they)['’]re\b/gi, '$1 are'],
  [/\b(?:kinda|sorta) /gi, ''],
  [/\ba (?=[aeio][a-z]{2})(?!one|onc|eu)/g, 'an '],
];

function removeFiller(speech: string): string {
  return FILLER_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    speech,
  ).trim();
}

function splitPassage(passage: Passage, boundary: RegExp): Passage[] {
  const starts = [0, ...[...passage.excerpt.matchAll(boundary)].map(({ index }) => index)];
  return starts.map((start, index) => slicePassage(passage, start, starts[index + 1]));
}

/** Parses a transcript into one block for each stretch of speech between long pauses. */
export function parseSpeech(text: string): Block[] {
  const transcript = { offset: 0, excerpt: text };
  // In a punctuated transcript, a pause inside a sentence is a hesitation.
  const isPunctuated = text.length / (text.match(/[.!?。]/g)?.length ?? 0) < MAX_SENTENCE_LENGTH;
  const pause = isPunctuated ? /(?<=[.!?。])\n\n/g : /\n\n/g;
  return splitPassage(transcript, pause).map((passage) => {
    const block = createBlock('paragraph', passage);
    const utterances = splitSentences(passage).flatMap((sentence) =>
      !isPunctuated || sentence.excerpt.length > MAX_SENTENCE_LENGTH
        ? splitPassage(sentence, THOUGHT_BOUNDARY)
        : [sentence],
    );
    for (const utterance of utterances) {
      const sentenceText = removeFiller(utterance.excerpt);
      if (sentenceText !== '') addSentence(block, utterance, sentenceText);
    }
    return block;
  });
}
