import type { Fact, Material, Term } from '../candidates/types';
import { removeInflection } from '../concept-key';
import type { RankedCandidate } from '../ranking/rank-candidates';

/** A term that can be an option, with what the source says about it. */
export interface PoolTerm {
  term: Term;
  key: string;
  rule: string;
  offset: number;
  excerpt: string;
  /** The words from which a card asks for the term. */
  clue: string;
  /** The clue if it is a definition, or an empty string. */
  definition: string;
  genus: string;
  /** Whether the term covers other terms of the source, as "cell" covers "nerve cell". */
  isClass: boolean;
}

const MIN_SCORE = 1;
const MIN_IMPORTANCE = 0.5;
const MIN_SUBTYPE_COUNT = 3;
const MIN_POOL_SIZE = 6;
const MAX_POOL_SIZE = 300;

function getClue(fact: Exclude<Fact, { kind: 'open-question' }>): string {
  switch (fact.kind) {
    case 'definition':
      return fact.definition;
    case 'description':
      return fact.description;
    case 'statement':
      return fact.predicate;
    case 'cloze':
      return `${fact.before} ${fact.after}`;
    case 'term-question':
      return fact.prompt;
  }
}

/** Returns the term that answers the candidate's card, or null if the answer is not a term. */
export function createPoolTerm(
  { fact, rule, passage }: RankedCandidate,
  material: Material,
): PoolTerm | null {
  if (fact.kind === 'open-question') return null;
  return {
    term: fact.term,
    key: material.resolveConceptKey(fact.term.text),
    rule,
    offset: passage.offset,
    excerpt: passage.excerpt,
    clue: getClue(fact),
    definition: fact.kind === 'definition' ? fact.definition : '',
    genus: fact.kind === 'definition' ? removeInflection(fact.genus) : '',
    isClass: false,
  };
}

function isClass(
  { key, term, definition }: PoolTerm,
  keys: string[],
  { resolveConceptKey }: Material,
): boolean {
  const members = definition.split(/,? and |, /);
  const isDefinedByMembers =
    members.length > 1 && members.every((member) => keys.includes(resolveConceptKey(member)));
  const subtypeCount = keys.filter((otherKey) => otherKey.endsWith(` ${key}`)).length;
  return term.category === 'common' && (isDefinedByMembers || subtypeCount >= MIN_SUBTYPE_COUNT);
}

/** Collects the terms that the source teaches, followed by its other key terms. */
export function collectTermPool(candidates: RankedCandidate[], material: Material): PoolTerm[] {
  const pool = new Map<string, PoolTerm>();
  for (const candidate of candidates) {
    const isTaught =
      candidate.score >= MIN_SCORE || (pool.size < MIN_POOL_SIZE && candidate.rule !== 'mention');
    const isPlainKeyword = candidate.rule === 'keyword' && !candidate.concept.includes(' ');
    const poolTerm = (isTaught || isPlainKeyword) && createPoolTerm(candidate, material);
    if (!poolTerm) continue;
    const { genus = '' } = pool.get(poolTerm.key) ?? {};
    pool.set(poolTerm.key, {
      ...(pool.get(poolTerm.key) ?? poolTerm),
      genus: genus || poolTerm.genus,
    });
  }
  for (const [key, { term, importance, offsets }] of material.keyTerms) {
    const isFullName = term.category === 'person' && term.text.includes(' ');
    if (pool.has(key) || (importance < MIN_IMPORTANCE && !isFullName)) continue;
    pool.set(key, {
      term,
      key,
      rule: 'key term',
      offset: offsets[0] ?? 0,
      excerpt: '',
      clue: '',
      definition: '',
      genus: '',
      isClass: false,
    });
  }
  const keys = [...material.keyTerms.keys()];
  return [...pool.values()]
    .slice(0, MAX_POOL_SIZE)
    .map((poolTerm) => ({ ...poolTerm, isClass: isClass(poolTerm, keys, material) }));
}
