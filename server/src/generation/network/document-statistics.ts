import { removeInflection } from '../concept-key';
import type { Clause, Token } from '../grammar/types';
import type { Block } from '../structure/types';
import { memoizeResults } from '../text/memoize';
import { splitWords } from '../text/words';
import { listSpans } from './spans';

/** How a whole document uses its words and phrases. */
export interface DocumentStatistics {
  /** For each phrase key, the clause of each of its occurrences, in source order. */
  clausesByKey: Map<string, Clause[]>;
  /** The key of each heading, between spaces and on a line of its own. */
  headingKeys: string;
}

const getWordKey = memoizeResults(removeInflection);

/** Equal for phrases that differ only in case and number. */
export function getSpanKey(tokens: Pick<Token, 'word'>[]): string {
  return tokens.map(({ word }) => getWordKey(word)).join(' ');
}

export const getHeadingKey = memoizeResults((heading): string => {
  const words = splitWords(heading.replace(/^the /i, ''));
  return ` ${getSpanKey(words.map((word) => ({ word })))} `;
});

export function measureDocument(blocks: Block[], clauses: Clause[]): DocumentStatistics {
  const clausesByKey = new Map<string, Clause[]>();
  for (const clause of clauses) {
    for (const { start, end } of listSpans(clause.tokens)) {
      const key = getSpanKey(clause.tokens.slice(start, end));
      const keyClauses = clausesByKey.get(key);
      if (keyClauses) keyClauses.push(clause);
      else clausesByKey.set(key, [clause]);
    }
  }
  const headings = blocks.filter(({ kind }) => kind === 'heading');
  const headingKeys = headings.map(({ text }) => `\n${getHeadingKey(text)}\n`).join('');
  return { clausesByKey, headingKeys };
}
