import { getWordRarity } from '../text/word-rarity';
import { invertClause } from './invert-clause';
import { compilePattern, hasMatch, matchFirst } from './token-pattern';
import { renderTokens } from './tokens';
import type { Token } from './types';

/** Verbs whose object is what an author wants known about the subject. */
const OBJECT_VERB = compilePattern(`
  ^ #ADVERB? (?<verb> measures | measure | shows | show | describes | describe | represents | represent
    | involves | involve | entails | entail | emphasizes | studies | examines | indicates | (focuses | focus | relies | rely) on
    | contains | contain | produces | produce | regulates | regulate
    | controls | control | secretes | secrete | protects | protect | (consists | consist) of
    | #BE (responsible for | (composed | made up?) of | used for | based on
      | (characterized | determined | driven | motivated | controlled | produced) by))
  (?<object> (?! that | #POSSESSIVE | #PREPOSITION | #CONJUNCTION | #QUANTIFIER | #PRONOUN | the HEAD $)
    (?! WORD* and (#VERB | #PRESENT)) ANY{2,})`);

/** Verbs that introduce the purpose of the subject. */
const FUNCTION_VERB = compilePattern(`
  ^ #ADVERB? (?<verb> (acts | act | serves | serve | functions | function) as | allows | allow | enables
    | enable | gives | give | prevents | prevent | converts | convert | carries | carry | connects | connect | provides | provide | limits | limit) ANY{3}`);

/** Verbs for what a law, a treaty or a programme did. */
const PROVISION_VERB = compilePattern(`
  ^ #ADVERB? (banned | prohibited | outlawed | abolished | required | granted | guaranteed | provided
    | established | created | allowed | authorized | declared | stated | extended | ended | resolved
    | gave | offered | promised | pledged | called for | aimed) ANY{3}`);

const ACTION_VERB = compilePattern(`
  ^ #ADVERB? (?! becomes | become | happens | occurs | occur | remains | remain | seems | seem | includes
    | include | means | depends | depend | lasts | needs | need | requires | require | call
    | tend | tends | comes | come | takes | take)
  (?<verb> #PRESENT | #VERB) (?! #PREPOSITION (?<! as) | #ADJECTIVE $) ANY{2}`);

interface ReverseQuestion {
  prompt: string;
  answer: string;
}

/** Asks for the whole of a predicate that is an action: "What does the heart do?" */
export function askAboutAction(subject: Token[], predicate: Token[]): ReverseQuestion | null {
  // "What do the media do?" has many answers, whereas a technical term has few functions.
  if (!subject.some(({ word, tag }) => tag !== 'NAME' && getWordRarity(word) > 1)) return null;
  const verb = matchFirst(ACTION_VERB, predicate)?.verb?.[0];
  if (!verb || (verb.tag === 'PRESENT' && subject.at(-1)?.tag === 'PLURAL')) return null;
  const [auxiliary, pronoun] = verb.tag === 'PRESENT' ? ['does', 'it'] : ['do', 'they'];
  return {
    prompt: `What ${auxiliary} ${renderTokens(subject)} do?`,
    answer: `${pronoun} ${renderTokens(predicate)}`,
  };
}

/** Asks for what a characterizing predicate says: "What does a barometer measure?" */
export function askAboutPredicate(subject: Token[], predicate: Token[]): ReverseQuestion | null {
  const { verb, object } = matchFirst(OBJECT_VERB, predicate) ?? {};
  const question = verb && invertClause([...subject, ...verb]);
  if (question && object) return { prompt: `What ${question}?`, answer: renderTokens(object) };

  if (
    subject[0]?.word === 'the' &&
    subject.length > 2 &&
    /^\p{Lu}.*[^s]$|^\d/u.test(subject.at(-1)?.text ?? '') &&
    subject[1]?.tag === 'NAME' &&
    hasMatch(PROVISION_VERB, predicate)
  ) {
    return { prompt: `What did ${renderTokens(subject)} do?`, answer: renderTokens(predicate) };
  }
  return hasMatch(FUNCTION_VERB, predicate) ? askAboutAction(subject, predicate) : null;
}
