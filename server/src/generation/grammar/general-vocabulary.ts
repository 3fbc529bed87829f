import { removeInflection } from '../concept-key';
import { createWordSet } from '../text/words';
import type { Token } from './types';

/** Nouns that organize an explanation in any subject, and name nothing by themselves. */
const ABSTRACT_NOUNS = new Set(
  [
    ...createWordSet(`
      ability activity advantage amount answer approach area aspect attempt basis beginning benefit
      bit book case category cause challenge change chapter characteristic choice class combination
      concept conclusion condition consequence context course day definition degree detail
      development diagram difference difficulty disadvantage discussion effect end event example
      exception explanation fact factor feature figure finding focus form function goal group half
      idea illustration image impact importance increase instance issue item job key kind lecture
      lesson level list lot majority matter meaning means mechanism method moment name note notion
      number object option outcome page part pattern people percent period person phenomenon picture
      piece place point possibility problem process purpose question reason relationship rest result
      role section sense series set side situation slide solution sort stage step story study stuff
      subject summary system table task term theme thing time topic trick type use value variety
      version view way week word work world year`),
  ].map(removeInflection),
);

/** Adjectives that judge, or that refer to the surrounding text, and belong to no term. */
const SUBJECTIVE_ADJECTIVES = createWordSet(`
  above actual additional amazing bad basic best better big certain clever common cool crucial
  current different difficult earlier easy entire essential excellent familiar famous final following
  former fundamental further given good great greater hard huge important interesting key last
  latter little main major new next nice notable numerous obvious only original overall own
  particular popular possible previous real recent remarkable resulting same serious significant
  similar simple so-called special specific substantial super true typical unique useful usual whole`);

export function isAbstractNoun({ word }: Pick<Token, 'word'>): boolean {
  return ABSTRACT_NOUNS.has(removeInflection(word));
}

export function isSubjectiveAdjective({ word, tag }: Token): boolean {
  return tag !== 'NAME' && SUBJECTIVE_ADJECTIVES.has(word);
}
