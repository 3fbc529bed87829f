export interface SentencePattern {
  name: string;
  example: string;
  /** In the syntax of `compilePattern`. */
  source: string;
  confidence: number;
}

const TERM = '(?<article> #ARTICLE)? (?<term> TERM)';
export const NAMED_TERM = `(?<article> #ARTICLE)? (?<term> LONG_TERM) (,? or #ARTICLE? (?<alias> TERM) (?! #PREPOSITION))?`;
const SUBJECT = `^ (in PHRASE ,)? (the (term | word))? ${TERM}
  ((, or #ARTICLE? | or | , #ADVERB* CALLED #ARTICLE?) (?<alias> TERM) ,?)? (?<qualifier> of #ARTICLE? COMPOUND)?`;
const MODIFIED_PHRASE = 'PHRASE (#RELATIVE | #PREPOSITION | #LINK | #PAST | #GERUND | #ADJECTIVE)';
/** Not the first phrase of "In Rome, the senate ...", and not an item of a list. */
const NOT_INTRODUCTORY = `(?<! ^ (#PREPOSITION | #SUBORDINATOR | #GERUND | #PAST | #ADVERB) WORD*)
  (?<! (, | and | or | such as | like) #ARTICLE?)`;
/** In "the erosion of the coast, a slow loss of land", the comment is about the erosion. */
const COMMENTED_TERM = `${NOT_INTRODUCTORY} (?<! MODIFIER | #LINK) (?<! HEAD (of | in) #ARTICLE) (?<! HEAD (of | in) (?= #ARTICLE)) ${TERM} (of the COMPOUND)?`;

/** Each captures a `term` and its `definition`, which is a noun phrase. */
export const DEFINITION_PATTERNS: SentencePattern[] = [
  {
    name: 'defined as',
    example: 'Pressure is defined as the force that acts on a unit of area.',
    source: `${SUBJECT} #ADVERB? (#BE | #AUXILIARY #ADVERB? be) #ADVERB? (defined | understood) as
      (?<definition> ANY+)`,
    confidence: 1.15,
  },
  {
    name: 'refers to',
    example: 'The term albedo refers to the share of sunlight that a surface reflects.',
    source: `${SUBJECT} #ADVERB? (refers to | refer to | means (?! that) | denotes
      | is #ARTICLE #ADJECTIVE? (term | name | word) (for | given to | that refers to | (used to describe)))
      (?<definition> ANY+)`,
    confidence: 1.1,
  },
  {
    name: 'use the term',
    example: 'Geologists use the term magma to describe molten rock below the surface.',
    source: `(use | uses) the (term | word) (?<term> LONG_TERM) (for | to (describe | mean | refer to))
      (?<definition> ANY+)`,
    confidence: 1.1,
  },
  {
    name: 'is called',
    example: 'The point on which a lever turns is called the fulcrum.',
    source: `^ (?<definition> (?! #SUBORDINATOR | #PREPOSITION) (WORD | ,){3,}?) (?<! #RELATIVE | and | ,)
      ((?<verb> #BE) | became | came to be | can be) #ADVERB* CALLED ${NAMED_TERM} (?! HEAD | FINITE)`,
    confidence: 1.1,
  },
  {
    name: 'we call',
    example: 'Sailors call the left side of a moving ship the port side.',
    source: `^ (we | #PLURAL) #ADVERB? (call | refer to) (?<definition> (#ARTICLE | #DEMONSTRATIVE) (WORD | ,){3,})
      (as | (?<! #PREPOSITION | #CONJUNCTION) (?= #ARTICLE | #ADJECTIVE) (?<= HEAD | #PAST)) ${NAMED_TERM} ($ | , because | , (?= #RELATIVE))`,
    confidence: 1.05,
  },
  {
    name: 'copula',
    example: 'A glacier is a mass of ice that moves under its own weight.',
    source: `${SUBJECT} (?<verb> #BE) (simply | essentially | just)?
      (?<definition> (#ARTICLE ANY{2} | ${MODIFIED_PHRASE} | anything | something | someone) ANY+)`,
    confidence: 0.85,
  },
  {
    name: 'short copula',
    example: 'Stomata are microscopic leaf pores.',
    source: `${SUBJECT} (?<verb> #BE) (?<definition> PHRASE) ($ | ,)`,
    confidence: 0.8,
  },
  {
    name: 'inverted copula',
    example: 'The distance between two crests of a wave is the wavelength.',
    source: `^ (?<definition> ${MODIFIED_PHRASE} (WORD | ,){2,}) (?<! #RELATIVE | ,) (?<verb> is | are) ${TERM} (of the #NOUN)? $`,
    confidence: 0.65,
  },
  {
    name: 'which is',
    example: 'Bakers rely on gluten, which is a network of proteins that traps gas.',
    source: `${COMMENTED_TERM} , which (?<verb> #BE) (?<definition> ${MODIFIED_PHRASE} WORD+)`,
    confidence: 0.85,
  },
  {
    name: 'apposition',
    example: 'Light then reaches the retina, the layer of cells that lines the back of the eye.',
    source: `(^ | (?<= FINITE ANY*) | (?= #ARTICLE? TERM (— | , or))) ${COMMENTED_TERM} (, | —) (or | that is ,)? (?! #GERUND | #ADJECTIVE ,)
      (?<definition> ((?<= —) #ARTICLE WORD | (?= #ARTICLE | (?<= — | or) | MODIFIER* #PLURAL (that | who | with)) ${MODIFIED_PHRASE}) WORD+ (, WORD{1,2} ,? (and | or) WORD+)?)
      (?! , (and | or) PHRASE | WORD)`,
    confidence: 0.85,
  },
  {
    name: 'noun called',
    example: 'This gas forms a thin layer of charged particles called the ionosphere.',
    source: `(?<! #PREPOSITION | #LINK | MODIFIER | #ARTICLE) (?<definition> PHRASE ((of | between) PHRASE){0,2}) (, | —)? #ADVERB* CALLED ${NAMED_TERM}
      (?= $ | #PUNCTUATION | #SUBORDINATOR) (?! , (that | which | #GERUND | HEAD))`,
    confidence: 0.8,
  },
  {
    name: 'noun called, with a relative clause',
    example: 'These roots host soil bacteria called rhizobia that fix nitrogen from the air.',
    source: `(?<definition> PHRASE (of PHRASE)?) ,? CALLED ${NAMED_TERM} ,? (?<continuation> (that | which) FINITE ANY+ | #GERUND PHRASE)`,
    confidence: 0.95,
  },
];

/** Each captures a `term` and a `description` of it, which is a clause, or its `predicate`. */
export const DESCRIPTION_PATTERNS: SentencePattern[] = [
  {
    name: 'in which',
    example: 'Ponds can suffer eutrophication, in which excess nutrients feed a bloom of algae.',
    source: `${COMMENTED_TERM} , (in which | during which | whereby) (?<description> ANY{6,})`,
    confidence: 0.8,
  },
  {
    name: 'called, with a predicate',
    example: 'One such instrument, called a barometer, measures the pressure of the atmosphere.',
    source: `^ WORD+ , #ADVERB* CALLED ${NAMED_TERM} , (?<predicate> #ADVERB? FINITE ANY{3,})`,
    confidence: 0.85,
  },
  {
    name: 'which does',
    example: 'The signal reaches the pineal gland, which releases melatonin during darkness.',
    source: `${COMMENTED_TERM} , which (?<predicate> #ADVERB? (#PRESENT | #VERB | #PAST) ANY{3,})`,
    confidence: 0.55,
  },
];

/** Each captures a `term` that the rest of the clause identifies, and yields a cloze. */
export const NAMING_PATTERNS: SentencePattern[] = [
  {
    name: 'called',
    example: 'Bees store nectar in a pouch called the crop before they return to the hive.',
    source: `(?<! who | that | #PRONOUN | #AUXILIARY) CALLED ${NAMED_TERM} (?! , (HEAD | #ADJECTIVE) ,)`,
    confidence: 0.95,
  },
  {
    name: 'what we call',
    example: 'When warm air rises over cold air, the result is what forecasters call a warm front.',
    source: `(what | which | HEAD) (we | #PLURAL) #ADVERB? (call | refer to as) ${NAMED_TERM}`,
    confidence: 0.95,
  },
  {
    name: 'in a process',
    example: 'In photosynthesis, plants use sunlight to turn water and carbon dioxide into sugar.',
    source: `^ (in | during) ${TERM} , (?= PHRASE OF_PHRASE? (#PRESENT | #VERB | is | are))`,
    confidence: 0.5,
  },
];
