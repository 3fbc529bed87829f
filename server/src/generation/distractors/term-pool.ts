import type { Material, Term } from '../candidates/types';
import type { RankedCandidate } from '../ranking/rank-candidates';

/** A term that can serve as a wrong option. */
export interface PoolTerm {
  term: Term;
  key: string;
  offset: number;
  /** What the source says the term is; empty when it does not say. */
  definition: string;
  rule: string;
}

const MIN_IMPORTANCE = 0.4;
const MIN_SCORE = 1;
const MAX_POOL_SIZE = 500;

/** Collects the terms that the source defines, followed by its other key terms. */
export function collectTermPool(candidates: RankedCandidate[], material: Material): PoolTerm[] {
  const pool = new Map<string, PoolTerm>();
  for (const { fact, score, passage, rule } of candidates) {
    if (fact.kind === 'open-question' || (score < MIN_SCORE && material.isEnglish)) continue;
    const key = material.resolveConceptKey(fact.term.text);
    const definition = fact.kind === 'definition' ? fact.definition : '';
    if (!pool.has(key))
      pool.set(key, { term: fact.term, key, offset: passage.offset, definition, rule });
  }
  for (const [key, { term, importance, offsets }] of material.keyTerms) {
    const isNamed = term.category !== 'common' && term.text.includes(' ');
    if (pool.has(key) || (importance < MIN_IMPORTANCE && !isNamed)) continue;
    pool.set(key, { term, key, offset: offsets[0] ?? 0, definition: '', rule: 'key term' });
  }
  return [...pool.values()].slice(0, MAX_POOL_SIZE);
}
