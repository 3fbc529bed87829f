import { invertClause } from './invert-clause';
import { compilePattern, hasMatch, matchFirst } from './token-pattern';
import { renderTokens } from './tokens';
import type { Token } from './types';

/** Verbs whose object is what an author wants known about the subject. */
const OBJECT_VERB = compilePattern(`
  ^ #ADVERB? (?<verb> measures | measure | shows | show | describes | describe | represents | represent
    | involves | involve | contains | contain | produces | produce | regulates | regulate
    | controls | control | secretes | secrete | protects | protect | (consists | consist) of
    | #BE (responsible for | (composed | made up?) of | used for | based on
      | (characterized | determined | driven | motivated | produced) by))
  (?<object> (?! #RELATIVE | #PREPOSITION | #CONJUNCTION) ANY{2,})`);

/** Verbs that introduce the purpose of the subject. */
const FUNCTION_VERB = compilePattern(`
  ^ #ADVERB? (?<verb> (acts | act | serves | serve | functions | function) as | allows | allow | enables
    | enable | gives | give | prevents | prevent | converts | convert | carries | carry | connects | connect) ANY{3}`);

/** Verbs for what a law, a treaty or a programme did. */
const PROVISION_VERB = compilePattern(`
  ^ #ADVERB? (banned | prohibited | outlawed | abolished | required | granted | guaranteed | provided
    | established | created | allowed | authorized | declared | stated | extended | ended | resolved
    | gave | offered | promised | pledged | called for | aimed) ANY{3}`);

/** Asks for what a characterizing predicate says: "What does a barometer measure?" */
export function askAboutPredicate(
  subject: Token[],
  predicate: Token[],
): { prompt: string; answer: string } | null {
  const { verb, object } = matchFirst(OBJECT_VERB, predicate) ?? {};
  const question = verb && invertClause([...subject, ...verb]);
  if (question && object) return { prompt: `What ${question}?`, answer: renderTokens(object) };

  if (
    subject[0]?.word === 'the' &&
    subject.length > 2 &&
    subject[1]?.tag === 'NAME' &&
    hasMatch(PROVISION_VERB, predicate)
  ) {
    return { prompt: `What did ${renderTokens(subject)} do?`, answer: renderTokens(predicate) };
  }
  const functionVerb = matchFirst(FUNCTION_VERB, predicate)?.verb?.[0];
  if (!functionVerb) return null;
  if (functionVerb.word.endsWith('s') === (subject.at(-1)?.tag === 'PLURAL')) return null;
  const [auxiliary, pronoun] = functionVerb.word.endsWith('s') ? ['does', 'it'] : ['do', 'they'];
  return {
    prompt: `What ${auxiliary} ${renderTokens(subject)} do?`,
    answer: `${pronoun} ${renderTokens(predicate)}`,
  };
}
