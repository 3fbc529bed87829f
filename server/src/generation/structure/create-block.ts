import { findBoldTerms, removeMarkup } from './inline-markup';
import type { Block, Passage } from './types';

export function createBlock(kind: Block['kind'], passage: Passage, fields?: Partial<Block>): Block {
  return {
    kind,
    ...passage,
    level: 0,
    marker: null,
    text: removeMarkup(passage.excerpt),
    cells: [],
    sentences: [],
    parent: null,
    children: [],
    ...fields,
  };
}

export function addSentence(block: Block, passage: Passage, text: string): void {
  block.sentences.push({ ...passage, text, boldTerms: findBoldTerms(passage.excerpt), block });
}
