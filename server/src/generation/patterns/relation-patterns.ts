import type { TermPattern } from './types';

/**
 * Each captures a `term`, and a `claim` whose place or agent the term is. The claim becomes a
 * question: "Where is bile stored?", "What is the heartbeat regulated by?"
 */
export const RELATION_PATTERNS: TermPattern[] = [
  {
    name: 'place, where',
    example: 'Blood flows to the alveoli, where carbon dioxide is exchanged for oxygen.',
    source: `(?<! on) (?<article> the) (?<term> TERM) ,
      (?<place> where) (?= WORD* (is | are | #PRESENT | #VERB)) (?! WORD* #BE #ARTICLE)
      (?<claim> (?! #PRONOUN) WORD{3,}? (, WORD{1,2} ,? and WORD{1,2})?)
      (?= $ | , | before | after)`,
    construction: 'apposed',
  },
  {
    name: 'occurs in',
    example: 'Gas exchange between leaf tissue and air takes place in the stomata.',
    source: `^ (?<claim> WORD{2,} (occurs | occur | takes place | take place | happens
        | (is | are) (produced | made | stored | formed | synthesized | absorbed)))
      (?<place> in) (?<article> the) (?<term> TERM) $`,
    construction: 'equated',
  },
  {
    name: 'done by',
    example: 'The rhythm of the heartbeat is regulated by the sinoatrial node.',
    source: `^ (?<claim> WORD{2,} (is | are) (regulated | controlled | produced | secreted | carried out) by)
      (?<article> #ARTICLE)? (?<term> TERM) $`,
    construction: 'equated',
  },
];
