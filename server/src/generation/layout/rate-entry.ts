import { countUses, listSenses } from '../text/lexicon';
import { getWordRarity } from '../text/word-rarity';
import { splitWords } from '../text/words';
import { type Signal, sumSignals } from './sum-signals';
import type { Fact, Material, Term } from '../candidates/types';

const CONFIDENCE_BY_PRECISION = { unique: 0.72, distinctive: 0.68, loose: 0.56 };
/** WordNet's categories of animals, artifacts, food, natural objects, persons and plants. */
const CONCRETE_CATEGORIES = [5, 6, 13, 17, 18, 20];
/** In characters. A script without spaces or vowels says as much in fewer. */
const MIN_DESCRIPTION_LENGTH = { alphabetic: 25, other: 8 };

/** Such a term is explained by a whole sentence. */
const NAMED_CLAIM =
  /. (?:law|theorem|principle|rule|hypothesis|theory|effect)$|^(?:law|principle) of /i;

function rateWording(fact: Fact, isEnglish: boolean): number {
  switch (fact.kind) {
    case 'definition':
      return CONFIDENCE_BY_PRECISION[fact.precision] - (fact.isFragment ? 0.04 : 0);
    case 'description': {
      if (isEnglish) return 0.4;
      const script = /\p{Lo}/u.test(fact.description) ? 'other' : 'alphabetic';
      return fact.description.length >= MIN_DESCRIPTION_LENGTH[script] ? 0.62 : 0.45;
    }
    // After a plural term, an instruction such as "check the units" reads like a predicate.
    case 'statement':
      return fact.term.isPlural ? 0.58 : 0.64;
    default:
      return 0.64;
  }
}

/** Whether anything but its position shows that the label is a term and not a passing phrase. */
function isEstablishedTerm({ text, aliases }: Term, material: Material): boolean {
  const words = splitWords(text);
  if (aliases.length > 0 || words.some((word) => getWordRarity(word) >= 2)) return true;
  if (words.length > 1 && listSenses(text).length > 0) return true;
  // The first letter is left out, since it may be a capital in one mention only.
  const ending = text.slice(1);
  return material.text.includes(ending, material.text.indexOf(ending) + 1);
}

/** "Physical" under "Kinds of weathering" is half of a term. */
export function isModifier({ text }: Term): boolean {
  return !text.includes(' ') && countUses(text, 'adjective') > countUses(text, 'noun');
}

/** Whether the term is one uncommon word for something other than an everyday object. */
export function isTechnicalWord({ text }: Term): boolean {
  const word = text.toLowerCase();
  const category = listSenses(word)[0]?.category ?? 0;
  return (
    /^[a-z]{7,}$/.test(word) && getWordRarity(word) > 0 && !CONCRETE_CATEGORIES.includes(category)
  );
}

/** A phrase with no article and no relative clause is as often a subtopic as a definition. */
export function isBarePhrase(fact: Fact): boolean {
  return (
    fact.kind === 'definition' &&
    fact.isFragment &&
    !/ (?:that|which|who|where) /.test(fact.definition)
  );
}

/** Returns the confidence that a note is an entry for `term`. */
export function rateEntry(
  term: Term,
  fact: Fact,
  layoutSignals: Signal[],
  material: Material,
): number {
  return sumSignals(rateWording(fact, material.isEnglish), [
    [material.isEnglish && isEstablishedTerm(term, material), 0.08],
    [material.isEnglish && isModifier(term), -0.15],
    [material.isEnglish && fact.kind === 'description' && NAMED_CLAIM.test(term.text), 0.18],
    ...layoutSignals,
  ]);
}
