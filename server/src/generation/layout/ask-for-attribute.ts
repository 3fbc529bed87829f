import { compilePattern, hasMatch } from '../grammar/token-pattern';
import { countUses } from '../text/lexicon';
import { hasPluralEnding } from '../text/words';
import { formatSubject } from './labels';
import type { Material, Term } from '../candidates/types';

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
  const head = name.split(' ').at(-1) ?? '';
  if (countUses(head, 'noun') === 0) return null;
  if (!hasMatch(ATTRIBUTE_NAME, material.tokenize(`the ${name}`))) return null;
  return `What ${hasPluralEnding(name) ? 'are' : 'is'} the ${name} of ${formatSubject(subject)}?`;
}
