import { getClue } from '../candidates/get-clue';
import type { Candidate, KeyTerm, Material, Term } from '../candidates/types';
import { removeInflection } from '../concept-key';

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

const MIN_CONFIDENCE = 0.5;
const MIN_IMPORTANCE = 0.08;
const MIN_PART_IMPORTANCE = 0.4;
const MIN_SUBTYPE_COUNT = 2;
const MIN_POOL_SIZE = 6;
const MAX_POOL_SIZE = 300;

/** Returns the term that answers the candidate's card, or null if the answer is not a term. */
export function createPoolTerm(
  { fact, rule, passage }: Candidate,
  material: Material,
): PoolTerm | null {
  if (fact.kind === 'open-question' || fact.kind === 'quotation') return null;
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

function createKeyPoolTerm(key: string, { term, mentions }: KeyTerm): PoolTerm {
  const { passage } = mentions.reduce((best, mention) =>
    mention.probability > best.probability ? mention : best,
  ).clause;
  const { offset, excerpt } = passage;
  return {
    term,
    key,
    rule: 'key term',
    offset,
    excerpt,
    clue: '',
    definition: '',
    genus: '',
    isClass: false,
  };
}

/** Lists the most important key terms, without those that are only a piece of a longer phrase. */
function listKeyTerms({ keyTerms }: Material): [string, KeyTerm][] {
  return [...keyTerms]
    .filter(
      ([, { mentions, importance }]) =>
        importance >= MIN_PART_IMPORTANCE || mentions.some(({ isCompound }) => isCompound),
    )
    .sort(([, first], [, second]) => second.importance - first.importance)
    .filter(([, { term, importance }], index) => {
      const isFullName = term.category === 'person' && term.text.includes(' ');
      return importance >= MIN_IMPORTANCE || index < MIN_POOL_SIZE || isFullName;
    });
}

/** Collects the terms that the layout of the source marks, followed by its key terms. */
export function collectTermPool(candidates: Candidate[], material: Material): PoolTerm[] {
  const pool = new Map<string, PoolTerm>();
  const definedTerms = new Map<string, PoolTerm>();
  for (const candidate of candidates) {
    const poolTerm = createPoolTerm(candidate, material);
    if (!poolTerm) continue;
    const isMarked = 'confidence' in candidate && candidate.confidence >= MIN_CONFIDENCE;
    const isPlainKeyword = candidate.rule === 'keyword' && !candidate.concept.includes(' ');
    if ((isMarked || isPlainKeyword) && !pool.has(poolTerm.key)) pool.set(poolTerm.key, poolTerm);
    if (poolTerm.definition && !definedTerms.has(poolTerm.key))
      definedTerms.set(poolTerm.key, poolTerm);
  }
  for (const [key, keyTerm] of listKeyTerms(material)) {
    if (!pool.has(key)) pool.set(key, definedTerms.get(key) ?? createKeyPoolTerm(key, keyTerm));
  }
  const keys = [...pool.keys()];
  return [...pool.values()]
    .slice(0, MAX_POOL_SIZE)
    .map((poolTerm) => ({ ...poolTerm, isClass: isClass(poolTerm, keys, material) }));
}
