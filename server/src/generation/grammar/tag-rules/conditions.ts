import { FUNCTION_WORD_TAGS } from '../function-words';
import { canBeVerb, isOnlyVerb } from '../inflection';
import type { Tag, Token } from '../types';
import { countPhrase, isUsedAsNoun, type WordUsage } from '../word-usage';

interface TagContext {
  token: Token;
  previous: Token | undefined;
  next: Token | undefined;
  usage: WordUsage;
}

type Condition = (context: TagContext) => boolean;

export interface TagRule {
  /** The word that gets the tag is in brackets. */
  example: string;
  /** In the syntax of `compilePattern`; captures one `word`. */
  source: string;
  /** What must also hold for the word. */
  conditions?: Condition[];
  /** `noun` and `verb` take the number that the word's ending shows. */
  tag: Tag | 'noun' | 'verb';
}

export const isNounElsewhere: Condition = ({ token, usage }) => isUsedAsNoun(token, usage);
export const isNotNounElsewhere: Condition = (context) => !isNounElsewhere(context);
export const isAlwaysVerb: Condition = ({ token }) => isOnlyVerb(token.word);
export const mayBeNoun: Condition = (context) => !isAlwaysVerb(context) || isNounElsewhere(context);
export const mayBeVerb: Condition = ({ token }) =>
  !token.word.endsWith('ing') && canBeVerb(token.word);
export const isOpenClass: Condition = ({ token }) =>
  !FUNCTION_WORD_TAGS.has(token.word) && !token.word.endsWith('ly');
export const endsInIng: Condition = ({ token }) => token.word.endsWith('ing');
export const endsCompound: Condition = ({ previous, token, usage }) =>
  countPhrase(usage, previous, token) > 0;
export const isNotNamingVerb: Condition = ({ token }) =>
  !/^(?:called|termed|named|known|considered)$/.test(token.word);

export const OBJECT = '(#ARTICLE | #POSSESSIVE)';
export const AFTER_DETERMINER = '(?<= (#ARTICLE | #POSSESSIVE | #GENITIVE) #ADJECTIVE*)';
export const AFTER_NAMING = '(?<= (CALLED | said to be) #ARTICLE?)';
/** The next word would agree in number with the noun before it, if it were a verb. */
export const AGREEING =
  '((?<= #PLURAL #ADVERB*) (?= #NOUN) | (?<= (#NOUN | #NAME) #ADVERB*) (?= #PLURAL))';

export const DOUBTFUL_VERB = `(?<! to) (?<word> #VERB | #PRESENT) (?! ${OBJECT})`;
export const DOUBTFUL_HEAD = `(?<word> #ADJECTIVE | #GERUND | #ADVERB) (?! HEAD | #ADJECTIVE | #GERUND | ${OBJECT})`;
export const DOUBTFUL_NOUN = '(?<word> #NOUN | #PLURAL) (?! #BE | #AUXILIARY | of)';
export const DOUBTFUL_MODIFIER = '(?<word> #PAST | #GERUND | #VERB) (?= HEAD | #ADJECTIVE)';
