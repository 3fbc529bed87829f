import { memoizeResults } from '../text/memoize';
import { createWordSet, hasNoun } from '../text/words';
import type { Token } from './types';

/** Nouns that organize an explanation in any subject, and name nothing by themselves. */
const ABSTRACT_NOUNS = createWordSet(`
  ability activity advantage amount answer approach area aspect attempt basis beginning benefit
  bit book case category cause challenge change chapter characteristic choice class combination
  concept conclusion condition consequence context course day definition degree detail
  development diagram difference difficulty disadvantage discussion effect end event example
  exception explanation fact factor feature figure finding folk form function goal group guy half
  idea illustration image impact importance increase instance issue item job key kind lecture
  lesson level list lot majority matter meaning means mechanism method moment name note notion
  number object option order outcome page part pattern people percent period person phenomenon picture
  piece place point possibility problem process purpose question reason relationship rest result
  role section sense series set side situation slide solution sort stage step story study stuff
  subject summary system table task term theme thing time tool topic trick type use value variety
  version view way week word work world year`);

/** Abstract nouns that some subject defines as a term: "A function is a rule that ...". */
const DEFINABLE_NOUNS = createWordSet(`
  class fact function group image method object period process role series set solution system
  table type value work`);

export function isDefinableNoun({ word }: Pick<Token, 'word'>): boolean {
  return hasNoun(DEFINABLE_NOUNS, word);
}

/** Adjectives that judge, or that refer to the surrounding text, and belong to no term. */
const SUBJECTIVE_ADJECTIVES = createWordSet(`
  above actual additional amazing bad best better certain clever cool crucial different difficult
  earlier early easy entire excellent familiar famous following former further future given good greater huge
  important interesting key last latter little main next nice notable numerous obvious only overall
  own particular possible previous recent remarkable resulting same serious similar single so-called
  substantial super typical unique useful usual`);

/** Adjectives that usually judge, but belong to a term where the source repeats the phrase. */
const AMBIGUOUS_ADJECTIVES = createWordSet(`
  basic big common current essential final fundamental great hard major new original popular real
  significant simple special specific true whole`);

export function canStartTerm({ word }: Token): boolean {
  return AMBIGUOUS_ADJECTIVES.has(word);
}

const isAbstractWord = memoizeResults((word) => hasNoun(ABSTRACT_NOUNS, word));

export function isAbstractNoun({ word }: Pick<Token, 'word'>): boolean {
  return isAbstractWord(word);
}

export function isSubjectiveAdjective({ word, tag }: Token): boolean {
  return (
    (tag !== 'NAME' && SUBJECTIVE_ADJECTIVES.has(word)) ||
    (tag === 'ADJECTIVE' && AMBIGUOUS_ADJECTIVES.has(word))
  );
}
