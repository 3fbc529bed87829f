import { askByGenus } from '../grammar/ask-by-genus';
import { measureSpecificity } from '../grammar/context-dependence';
import { isSubjectiveAdjective } from '../grammar/general-vocabulary';
import { renderTokens } from '../grammar/tokens';
import type { Token } from '../grammar/types';
import { measureOverlap } from '../text/stems';
import { findHeadIndex } from './definition-phrase';
import type { Fact, Term } from './types';

type Definition = Extract<Fact, { kind: 'definition' }>;

/** "the" claims that only one thing fits, so it needs fewer words than "a" does. */
const UNIQUE_SPECIFICITY = { definite: 1.5, indefinite: 3.75 };
const DISTINCTIVE_SPECIFICITY = { definite: 1, indefinite: 2 };

function ratePrecision(term: Term, phrase: Token[]): Definition['precision'] {
  const kind = phrase[0]?.word === 'the' ? 'definite' : 'indefinite';
  const specificity = measureSpecificity(
    phrase.filter(
      (token) => !isSubjectiveAdjective(token) && measureOverlap(token.text, term.text) === 0,
    ),
  );
  const isVague = phrase.some(({ word }) => word === 'important');
  if (isVague) return 'loose';
  if (specificity >= UNIQUE_SPECIFICITY[kind]) return 'unique';
  return specificity >= DISTINCTIVE_SPECIFICITY[kind] ? 'distinctive' : 'loose';
}

/** A passing remark such as "a disease of the tropics" may fit other terms, so it needs options. */
export function limitPrecision(fact: Definition): Definition {
  const isIndefinite = /^an? /.test(fact.definition);
  return isIndefinite && fact.precision === 'unique' ? { ...fact, precision: 'distinctive' } : fact;
}

export function createDefinition(
  term: Term,
  phrase: Token[],
  { qualifier = '', isPast = false, isFragment = false } = {},
): Definition {
  // "What are X?" would not fit a definition in the singular.
  const isNumberMismatch = term.isPlural && /^an?$/.test(phrase[0]?.word ?? '');
  return {
    kind: 'definition',
    term: isNumberMismatch ? { ...term, article: null } : term,
    definition: renderTokens(phrase),
    qualifier,
    isPast,
    isFragment,
    genus: phrase[findHeadIndex(phrase)]?.word ?? '',
    precision: ratePrecision(term, phrase),
    genusQuestion: askByGenus(term.text, phrase, isPast),
  };
}
