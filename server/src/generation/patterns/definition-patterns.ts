import {
  COMMENTED_TERM,
  MODIFIED_PHRASE,
  NAMED_TERM,
  NOT_LISTED,
  PHRASE_REST,
  SUBJECT,
  TERM,
} from './fragments';
import type { TermPattern } from './types';

/** In "a protein in the blood called albumin", the name may belong to either noun. */
const UNATTACHED = '(?<! HEAD #PREPOSITION | #LINK | at | in | on | MODIFIER | DETERMINER)';

/** Each captures a `term` and its `definition`, which is a noun phrase. */
export const DEFINITION_PATTERNS: TermPattern[] = [
  {
    name: 'defined as',
    example: 'Pressure is defined as the force that acts on a unit of area.',
    source: `${SUBJECT} #ADVERB? (#BE | #AUXILIARY #ADVERB? be) #ADVERB? (defined | understood) as
      (?<definition> ANY+)`,
    construction: 'announced',
    confidence: 1.15,
  },
  {
    name: 'refers to',
    example: 'The term albedo refers to the share of sunlight that a surface reflects.',
    source: `${SUBJECT} #ADVERB? (refers to (?! ANY+ as #ARTICLE? TERM $) | refer to (?! ANY+ (?<! such) as)
      | means (?! that | PHRASE FINITE) | denotes
      | is (#ARTICLE #ADJECTIVE? | another) (term | name | word | label)
        (for | given to | that refers to | used to describe))
      (?<definition> ANY+)`,
    construction: 'announced',
    confidence: 1.15,
  },
  {
    name: 'use the term',
    example: 'Geologists use the term magma to describe molten rock below the surface.',
    source: `(use | uses) the (term | word) (?<term> LONG_TERM)
      (for | to (describe | mean | refer to)) (?<definition> ANY+)`,
    construction: 'announced',
    confidence: 1.15,
  },
  {
    name: 'define as',
    example: 'Ecologists define a niche as the role that a species plays in its habitat.',
    source: `(?<! #SUBORDINATOR ANY*) (define | defines | defined) (the term)? ${TERM} as
      (?<definition> (#ARTICLE | PHRASE) ANY+)`,
    construction: 'announced',
    confidence: 1.05,
  },
  {
    name: 'they mean',
    example: 'When sailors talk about draft, they mean the depth of a hull below the waterline.',
    source: `^ (by | when (we | #PLURAL) (talk about | speak of | refer to)) ${TERM} ,? (we | they | #PLURAL) mean
      (?<definition> #ARTICLE ANY+)`,
    construction: 'announced',
    confidence: 1.05,
  },
  {
    name: 'is called',
    example: 'The point on which a lever turns is called the fulcrum.',
    source: `^ (?! #SUBORDINATOR | #PREPOSITION | where | that | those who #PAST)
      (?<definition> (WORD | ,){3,}?)
      (?<! #RELATIVE | and | ,) ((?<verb> #BE) | became | came to be | can be) #ADVERB*
      (CALLED | what we call | (described | defined) as (?= TERM $)) ${NAMED_TERM}
      (?! HEAD | FINITE | that | (and | ,) (#ARTICLE | #ADJECTIVE | HEAD))`,
    construction: 'named',
    confidence: 1.1,
  },
  {
    name: 'we call',
    example: 'Sailors call the rope that raises a sail a halyard.',
    source: `^ (we | #PLURAL) #ADVERB? (call | refer to)
      (?<definition> (#ARTICLE | #DEMONSTRATIVE) ANY{3,})
      (as | (?<= HEAD | #PAST | #PUNCTUATION) (?= #ARTICLE | #ADJECTIVE)) ${NAMED_TERM}
      ($ | , (because | #RELATIVE))`,
    construction: 'named',
    confidence: 1.05,
  },
  {
    name: 'noun called, with a relative clause',
    example: 'These roots form swellings called nodules that house nitrogen-fixing bacteria.',
    source: `${UNATTACHED} (?<definition> PHRASE (of PHRASE)?) (, (?! ANY* , that))? CALLED ${NAMED_TERM} ,?
      (?<continuation> (that | which) FINITE ${PHRASE_REST} | #GERUND PHRASE)`,
    construction: 'named',
    confidence: 0.95,
  },
  {
    name: 'noun called',
    example: 'This gas forms a thin layer of charged particles called the ionosphere.',
    source: `((?<! #PREPOSITION | #LINK | MODIFIER | #ARTICLE | , #PAST) | (?= the #NAME{2}))
      (?= DETERMINER | WORD* #PLURAL) (?<definition> PHRASE ((of | between) (?! #ARTICLE) PHRASE)?) (, | —)? #ADVERB* CALLED ${NAMED_TERM}
      (?= $ | #PUNCTUATION | #SUBORDINATOR) (?! , (that | which | #GERUND | HEAD))`,
    construction: 'apposed',
    confidence: 0.7,
  },
  {
    name: 'copula',
    example: 'A glacier is a mass of ice that moves under its own weight.',
    source: `${SUBJECT} (?<verb> #BE) (what (is called | we call) | simply | essentially | just | typically | generally)?
      (?<definition> (#ARTICLE ANY{2} | (these | that)? ${MODIFIED_PHRASE} | anything | something | someone) ANY+)`,
    construction: 'equated',
    confidence: 0.85,
  },
  {
    name: 'short copula',
    example: 'Stomata are microscopic leaf pores.',
    source: `${SUBJECT} (?<verb> #BE) (?<definition> PHRASE) ($ | ,)`,
    construction: 'equated',
    confidence: 0.75,
  },
  {
    name: 'inverted copula',
    example: 'The distance between two crests of a wave is the wavelength.',
    source: `^ (?<definition> ${MODIFIED_PHRASE} ((?! #BE) WORD | , (?! #PREPOSITION | #RELATIVE)){2,}) (?<! #RELATIVE | ,)
      (?<verb> is (?= #ARTICLE) | are (?= ANY* #PLURAL)) ${TERM} (of the #NOUN)? $`,
    construction: 'equated',
    confidence: 0.65,
  },
  {
    name: 'which is',
    example: 'Bakers rely on gluten, which is a network of proteins that traps gas.',
    source: `${COMMENTED_TERM} , which ((?<verb> #BE) | refers to)
      (?<definition> ${MODIFIED_PHRASE} ${PHRASE_REST})`,
    construction: 'apposed',
    confidence: 0.85,
  },
  {
    name: 'apposition',
    example: 'Light then reaches the retina, the layer of cells that lines the back of the eye.',
    source: `(^ | (?<= FINITE ANY*)) ${COMMENTED_TERM} , ${NOT_LISTED}
      (?= #ARTICLE | MODIFIER* #PLURAL (that | who | with | used))
      (?<definition> ${MODIFIED_PHRASE} ${PHRASE_REST})`,
    construction: 'apposed',
    confidence: 0.8,
  },
  {
    name: 'apposition after a dash, a colon or "or"',
    example: 'Deserts suffer salinization—the build-up of salt in irrigated soil.',
    source: `${COMMENTED_TERM} (— | (?<! of the WORD+) : (?= #ARTICLE | #PLURAL that) ${NOT_LISTED}
        | , (?= that is)
        | (?<! or ANY* | , WORD{1,5}) , (?= or (?! an? WORD+ #GERUND | WORD ,))) (or | that is ,)?
      (?<definition> (#ARTICLE WORD | (?<= , or) #GERUND WORD | (?! #GERUND) ${MODIFIED_PHRASE})
        ${PHRASE_REST})`,
    construction: 'apposed',
    confidence: 0.85,
  },
];
