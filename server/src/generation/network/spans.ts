import { hasTag, isContentWord } from '../grammar/tokens';
import type { Token } from '../grammar/types';

/** A run of tokens in a clause. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

const MAX_SPAN_LENGTH = 5;
const LINKING_WORD = /^(?:of|the|and|for|to|by|in|on)$/;

/** "publicly" starts "publicly held corporation". */
function canModify(token: Token): boolean {
  return isContentWord(token) || (token.tag === 'ADVERB' && token.word.endsWith('ly'));
}

/** Returns each phrase that could be a term, even where a word of it has the wrong tag. */
export function listSpans(tokens: Token[]): Span[] {
  const spans: Span[] = [];
  for (const [start, first] of tokens.entries()) {
    if (!canModify(first)) continue;
    for (const [offset, last] of tokens.slice(start, start + MAX_SPAN_LENGTH).entries()) {
      if (isContentWord(last) || hasTag(last, 'NUMBER'))
        spans.push({ start, end: start + offset + 1 });
      else if (last !== first && !LINKING_WORD.test(last.word)) break;
    }
  }
  return spans;
}
