import { HEAD_RULES, NOUN_RULES } from './noun-rules';
import { TERM_RULES } from './term-rules';
import { VERB_RULES } from './verb-rules';

/** Corrections of the tagger's usual errors on technical prose, in the order of application. */
export const TAG_RULES = [...NOUN_RULES, ...HEAD_RULES, ...VERB_RULES, ...TERM_RULES];
