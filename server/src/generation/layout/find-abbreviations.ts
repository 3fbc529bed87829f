import type { LayoutCandidate, Material } from '../candidates/types';
import type { Block } from '../structure/types';

/** Spelling out initials teaches less than any other card, so a deck gets few of these. */
const MAX_ABBREVIATION_COUNT = 3;
/** Bounds the time spent on counting mentions. */
const MAX_CANDIDATE_COUNT = 60;
const MAX_LONG_FORM_LENGTH = 80;

const ABBREVIATION_AFTER = /\(([A-Z]{2,6})s?\)/g;
const ABBREVIATION_BEFORE = /\b([A-Z]{2,6}) \(([A-Za-z -]{6,80})\)/g;
const LINKING_WORD = '(?:(?:of|and|for|the|to|in|on) ){0,2}';

/** Returns the words at the end of `text` whose initials are `abbreviation`. */
function findLongForm(abbreviation: string, text: string): string | undefined {
  const words = abbreviation.split('').map((letter) => `${letter}[a-z]+`);
  return new RegExp(`\\b${words.join(`[ -]${LINKING_WORD}`)}$`, 'i').exec(text.trim())?.[0];
}

function findInBlock(block: Block): LayoutCandidate[] {
  const passages = block.kind === 'heading' ? [block] : block.sentences;
  return passages.flatMap((passage) => {
    const { text } = passage;
    const matches = [...text.matchAll(ABBREVIATION_AFTER), ...text.matchAll(ABBREVIATION_BEFORE)];
    return matches.flatMap(({ 1: abbreviation = '', 2: aside, index }): LayoutCandidate[] => {
      const precedingText = text.slice(Math.max(index - MAX_LONG_FORM_LENGTH, 0), index);
      const answer = findLongForm(abbreviation, aside ?? precedingText);
      if (!answer) return [];
      const prompt = `What does ${abbreviation} stand for?`;
      const fact = { kind: 'open-question', prompt, answer } as const;
      return [{ concept: abbreviation, fact, confidence: 0.6, passage, rule: 'abbreviation' }];
    });
  });
}

/** Finds the most used abbreviations that a heading or a bullet spells out: "sea level (SL)". */
export function findAbbreviations(blocks: Block[], material: Material): LayoutCandidate[] {
  const notes = blocks.filter(({ kind }) => material.isEnglish && kind !== 'paragraph');
  const candidates = new Map(notes.flatMap(findInBlock).map((found) => [found.concept, found]));
  return [...candidates.values()]
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((candidate) => ({ candidate, useCount: material.text.split(candidate.concept).length }))
    .sort((first, second) => second.useCount - first.useCount)
    .slice(0, MAX_ABBREVIATION_COUNT)
    .map(({ candidate }) => candidate);
}
