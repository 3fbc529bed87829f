import {
  ANTECEDENT,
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
    source: `${SUBJECT} #ADVERB? (#BE | #AUXILIARY #ADVERB? be) (#ADVERB | best)?
      (defined to be | (defined | understood | described | thought of) as)
      (?<definition> ANY+)`,
    construction: 'announced',
  },
  {
    name: 'refers to',
    example: 'The term albedo refers to the share of sunlight that a surface reflects.',
    source: `${SUBJECT} #ADVERB? (refers #ADVERB? to (?! ANY+ as #ARTICLE? TERM $) | refer to (?! ANY+ (?<! such) as)
      | means (?! that | PHRASE FINITE) | denotes
      | is (#ARTICLE #ADJECTIVE? | another) (term | name | word | label)
        (for | given to | that refers to | used to describe))
      (?<definition> ANY+)`,
    construction: 'announced',
  },
  {
    name: 'use the term',
    example: 'Geologists use the term magma to describe molten rock below the surface.',
    source: `(use | uses) the (term | word) (?<term> LONG_TERM)
      (for | to (describe | mean | refer to)) (?<definition> ANY+)`,
    construction: 'announced',
  },
  {
    name: 'define as',
    example: 'Ecologists define a niche as the role that a species plays in its habitat.',
    source: `(?<! #SUBORDINATOR ANY*) (define | defines | defined) (the term)? ${TERM} as
      (?<definition> (#ARTICLE | PHRASE) ANY+)`,
    construction: 'announced',
  },
  {
    name: 'they mean',
    example: 'When sailors talk about draft, they mean the depth of a hull below the waterline.',
    source: `^ (by | when (we | #PLURAL) (talk about | speak of | refer to)) ${TERM} ,? (we | they | #PLURAL) mean
      (?<definition> #ARTICLE ANY+)`,
    construction: 'announced',
  },
  {
    name: 'is called',
    example: 'The point on which a lever turns is called the fulcrum.',
    source: `^ (?! #SUBORDINATOR | #PREPOSITION | where | that | those who #PAST)
      (?<definition> ((?! #BE CALLED) WORD | ,){3,}?)
      (?<! #RELATIVE | and | ,) ((?<verb> #BE) | became | came to be | can be) #ADVERB*
      (CALLED | what we call | (described | defined) as (?= TERM $)) ${NAMED_TERM}
      (?! HEAD | FINITE | that | (and | , (?! #ARTICLE)) (#ARTICLE | #ADJECTIVE | HEAD))`,
    construction: 'named',
  },
  {
    name: 'also called',
    example: 'The voice box, also called the larynx, sits above the windpipe.',
    source: `(?<! MODIFIER | #ARTICLE | #LINK | of | outside | inside) (?<definition> #ARTICLE? TERM)
      (, | (?<= ^ #ARTICLE? COMPOUND) #BE)
      (also | sometimes | #ADVERB? commonly) CALLED ${ANTECEDENT} (?= $ | #PUNCTUATION | or)`,
    construction: 'announced',
  },
  {
    name: 'we call',
    example: 'Sailors call the rope that raises a sail a halyard.',
    source: `^ (we | #PLURAL) #ADVERB? (call | refer to)
      (?<definition> (#ARTICLE | #DEMONSTRATIVE) ANY{3,})
      (as | (?<= HEAD | #PAST | #PUNCTUATION) (?= #ARTICLE | #ADJECTIVE)) ${NAMED_TERM}
      ($ | , (because | #RELATIVE))`,
    construction: 'named',
  },
  {
    name: 'noun called, with a relative clause',
    example: 'These roots form swellings called nodules that house nitrogen-fixing bacteria.',
    source: `${UNATTACHED} (?<definition> PHRASE (of PHRASE)?) (, (?! ANY* , that))? CALLED ${NAMED_TERM} ,?
      (?<continuation> (that | which) FINITE ${PHRASE_REST} | #GERUND PHRASE)`,
    construction: 'named',
  },
  {
    name: 'noun called',
    example: 'This gas forms a thin layer of charged particles called the ionosphere.',
    source: `((?<! #PREPOSITION | #LINK | MODIFIER | #ARTICLE | , #PAST) | (?= the #NAME{2}))
      (?= DETERMINER | WORD* #PLURAL) (?<definition> PHRASE ((of | between) (?! #ARTICLE) PHRASE)?) (, | —)? #ADVERB* CALLED ${NAMED_TERM}
      (?= $ | #PUNCTUATION | #SUBORDINATOR) (?! , (that | which | #GERUND | HEAD))`,
    construction: 'apposed',
  },
  {
    name: 'copula',
    example: 'A glacier is a mass of ice that moves under its own weight.',
    source: `${SUBJECT} (?<verb> #BE) (what (is called | we call) | simply | essentially | just | typically | generally | usually | basically)?
      (?<definition> (#ARTICLE ANY{2} | (these | those | that)? ${MODIFIED_PHRASE} | anything | something | someone
        | (one | those) (#RELATIVE | in which | with)) ANY+)`,
    construction: 'equated',
  },
  {
    name: 'short copula',
    example: 'Stomata are microscopic leaf pores.',
    source: `${SUBJECT} (?<verb> #BE) (?<definition> PHRASE) ($ | ,)`,
    construction: 'equated',
  },
  {
    name: 'inverted copula',
    example: 'The distance between two crests of a wave is the wavelength.',
    source: `^ (?<definition> ${MODIFIED_PHRASE} ((?! #BE | #PRESENT that) WORD | , (?! #PREPOSITION | #RELATIVE)){2,}) (?<! #RELATIVE | ,)
      (?<verb> is (?= #ARTICLE) | are (?= ANY* #PLURAL)) ${TERM} (of the #NOUN)? $`,
    construction: 'equated',
  },
  {
    name: 'which is',
    example: 'Bakers rely on gluten, which is a network of proteins that traps gas.',
    source: `(?! (?<= and | or) #KEY_TERM , which are) ${ANTECEDENT} , (which ((?<verb> #BE) simply? | refers to | means) | (which is)? #ADVERB? defined as | meaning)
      (?<definition> (#ARTICLE WORD | ${MODIFIED_PHRASE}) ${PHRASE_REST})`,
    construction: 'apposed',
  },
  {
    name: 'apposition',
    example: 'Light then reaches the retina, the layer of cells that lines the back of the eye.',
    source: `${COMMENTED_TERM} , ${NOT_LISTED}
      (?= #ARTICLE | MODIFIER* HEAD OF_PHRASE? (that | who | with | to? whom | #PAST #PREPOSITION))
      (?<definition> (#ARTICLE WORD | ${MODIFIED_PHRASE}) ${PHRASE_REST})`,
    construction: 'apposed',
  },
  {
    name: 'apposition after a dash, a colon or "or"',
    example: 'Deserts suffer salinization—the build-up of salt in irrigated soil.',
    source: `${ANTECEDENT} (— | (?<! (of the | HEAD in) WORD+) : (?= #ARTICLE | #PLURAL that | HEAD (of | #LINK)) ${NOT_LISTED}
        | , (?= that is)
        | (?<! or WORD* | either ANY* | HEAD , WORD{1,3}) , (?= or (?! an? WORD+ #GERUND | WORD ,))) (or | that is ,)?
      (?<definition> (#ARTICLE WORD | (?<= , or | —) #GERUND WORD | those WORD | (?! #GERUND) ${MODIFIED_PHRASE})
        ${PHRASE_REST})`,
    construction: 'apposed',
  },
];
