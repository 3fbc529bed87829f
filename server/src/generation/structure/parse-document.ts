import type { SourceKind } from '@riffle/domain';

import { isDictionaryWord } from '../text/word-rarity';

import { createWordSet } from '../text/words';
import { isApparatus } from './apparatus';
import { addSentence } from './create-block';
import { removeMarkup } from './inline-markup';
import { linkBlocks } from './link-blocks';
import { parseLines } from './parse-lines';
import { parseSpeech } from './parse-speech';
import { splitSentences } from './split-sentences';
import type { Block, SourceDocument } from './types';

const LANGUAGE_SAMPLE_LENGTH = 20_000;
const MIN_ENGLISH_LETTER_SHARE = 0.6;

/** Technical English has few dictionary words, but as many of these as any English. */
const ENGLISH_MARKERS = createWordSet('the and for that with are from by which');
const MIN_ENGLISH_MARKER_SHARE = 0.1;

function isEnglishText(blocks: Block[]): boolean {
  const sample = blocks
    .map(({ text }) => text)
    .join(' ')
    .slice(0, LANGUAGE_SAMPLE_LENGTH);
  // Capitalized words are left out, since names are in no dictionary.
  const words = sample.match(/(?<![\p{L}\p{M}])[\p{Ll}\p{Lo}\p{M}]{2,}/gu) ?? [];
  const englishWords = words.filter(isDictionaryWord);
  const markerCount = words.filter((word) => ENGLISH_MARKERS.has(word)).length;
  return (
    englishWords.join('').length >= words.join('').length * MIN_ENGLISH_LETTER_SHARE ||
    markerCount >= words.length * MIN_ENGLISH_MARKER_SHARE
  );
}

function parseWrittenText(text: string): Block[] {
  const allBlocks = parseLines(text);
  linkBlocks(allBlocks);
  const blocks = allBlocks.filter((block) => !isApparatus(block));
  for (const block of blocks) {
    if (block.kind === 'heading' || block.kind === 'row') continue;
    for (const sentence of splitSentences(block)) {
      const plainText = removeMarkup(sentence.excerpt);
      if (plainText !== '') addSentence(block, sentence, plainText);
    }
  }
  return blocks;
}

/** Stage 1, structure: parses the text into an outline of blocks and their sentences. */
export function parseDocument(text: string, kind: SourceKind): SourceDocument {
  const isSpeech = kind === 'video' || kind === 'audio';
  const blocks = isSpeech ? parseSpeech(text) : parseWrittenText(text);
  const sentences = blocks.flatMap((block) => block.sentences);
  return { text, blocks, sentences, isEnglish: isEnglishText(blocks), isSpeech };
}
