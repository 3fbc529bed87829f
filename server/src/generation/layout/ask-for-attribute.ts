import { compilePattern, hasMatch } from '../grammar/token-pattern';
import { listSenses } from '../text/lexicon';
import { hasPluralEnding } from '../text/words';
import { formatSubject } from './labels';
import { isModifier } from './rate-entry';
import type { Material, Term } from '../candidates/types';

/** WordNet's categories of animals, food, persons, plants and substances, which are no properties. */
const CONCRETE_CATEGORIES = [5, 13, 18, 20, 27];

const ATTRIBUTE_NAME = compilePattern('^ the #GERUND? COMPOUND (and COMPOUND)? $');

/** Returns the question for one property of `subject`, or null if `attribute` is not a noun. */
export function askForAttribute(
  subject: Term,
  attribute: string,
  material: Material,
): string | null {
  if (!material.isEnglish) return `${subject.text} — ${attribute}?`;
  const name = attribute.replace(/\b\p{Lu}(?=\p{Ll}{2})/gu, (letter) => letter.toLowerCase());
  if (/^examples?$/.test(name)) return `Give an example of “${subject.text}”.`;
  if (name === 'formation') return `Describe the formation of ${formatSubject(subject)}.`;
  const head = name.split(' ').at(-1) ?? '';
  const sense = listSenses(head).find(({ wordClass }) => wordClass === 'noun');
  // "the length of nuclear" would need the noun that the adjective belongs to.
  if (!sense || isModifier(subject) || CONCRETE_CATEGORIES.includes(sense.category)) return null;
  if (!hasMatch(ATTRIBUTE_NAME, material.tokenize(`the ${name}`))) return null;
  return `What ${hasPluralEnding(name) ? 'are' : 'is'} the ${name} of ${formatSubject(subject)}?`;
}
