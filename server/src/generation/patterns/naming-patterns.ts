import { NAMED_TERM, TERM } from './fragments';
import type { TermPattern } from './types';

/** Each captures a `term` that the rest of the clause identifies, and yields a cloze. */
export const NAMING_PATTERNS: TermPattern[] = [
  {
    name: 'called',
    example: 'Bees store nectar in a pouch called the crop before they return to the hive.',
    // As the only verb of its clause, "called" names nothing: "The referee called a foul".
    source: `(?<! who | that | #PRONOUN | #AUXILIARY #ADVERB*)
      ((?<= FINITE ANY* | , | —) | (?= CALLED #ARTICLE? TERM FINITE)) CALLED
      ${NAMED_TERM} (?! , #ARTICLE? (HEAD | #ADJECTIVE) , | and #ADJECTIVE $ | and the (HEAD | #ADJECTIVE) (?! WORD* FINITE))`,
    construction: 'named',
  },
  {
    name: 'what we call',
    example: 'When warm air slides over cold air, the result is what forecasters call a front.',
    source: `(what | which | HEAD) (we | #PLURAL) #ADVERB? (call | refer to as) ${NAMED_TERM}
      (?! and)`,
    construction: 'named',
  },
  {
    name: 'name after a dash',
    example:
      'Reformers from several states united to form a new political party—the Populist Party.',
    source: `(a | an) MODIFIER+ #NOUN (— | :) (?<article> the) (?<term> MODIFIER+ HEAD) (?= $ | #PUNCTUATION)`,
    construction: 'named',
  },
  {
    name: 'which is, with the term last',
    example: 'Navigation depends on one fixed reference line, which is the prime meridian.',
    source: `FINITE WORD{2,} HEAD , which is (?= #ARTICLE) ${TERM} $`,
    construction: 'equated',
  },
  {
    name: 'we say',
    example: 'When a solution can dissolve no more sugar, we say that it has reached saturation.',
    source: `^ (when | if) ANY+ , ((we | #PLURAL) (say WORD+? | call (it | this)) | WORD+ #BE said to (be | have)) ${TERM}
      (?= $ | (in | for) (that | the) HEAD $)`,
    construction: 'named',
  },
  {
    name: 'in a process',
    example: 'In photosynthesis, plants use sunlight to turn water and carbon dioxide into sugar.',
    source: `^ (in | during | under) (?! #PLURAL) ${TERM} ,
      (?= PHRASE OF_PHRASE? (#PRESENT | #VERB | is | are) | (?<= ^ under ANY+))`,
    construction: 'equated',
  },
];
