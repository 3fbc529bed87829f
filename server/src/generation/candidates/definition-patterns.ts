export interface SentencePattern {
  name: string;
  example: string;
  /** In the syntax of `compilePattern`. */
  source: string;
  confidence: number;
}

const TERM = '(?<article> #ARTICLE)? (?<term> TERM)';
const NAMED_TERM = '(?<article> #ARTICLE)? (?<term> LONG_TERM) (or (?<alias> TERM))?';
const SUBJECT = `^ (in PHRASE ,)? (the (term | word))? ${TERM} (, or #ARTICLE? (?<alias> TERM) ,)?
  (?<qualifier> of #ARTICLE? COMPOUND)?`;
const CALLED = '(called | termed | (known | referred to) as)';
const MODIFIED_PHRASE = 'PHRASE (#RELATIVE | #PREPOSITION | #LINK | #PAST | #GERUND | #ADJECTIVE)';

/** Each captures a `term` and its `definition`, which is a noun phrase. */
export const DEFINITION_PATTERNS: SentencePattern[] = [
  {
    name: 'defined as',
    example: 'Pressure is defined as the force that acts on a unit of area.',
    source: `${SUBJECT} #ADVERB? (#BE | #AUXILIARY #ADVERB? be) #ADVERB? (defined | described | understood) as
      (?<definition> ANY+)`,
    confidence: 1.1,
  },
  {
    name: 'refers to',
    example: 'The term albedo refers to the share of sunlight that a surface reflects.',
    source: `${SUBJECT} #ADVERB? (refers to | refer to | means (?! that) | denotes
      | is #ARTICLE #ADJECTIVE? (term | name | word) (for | given to | (that refers | used to refer) to | used to describe))
      (?<definition> ANY+)`,
    confidence: 1.05,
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
    source: `^ (?<definition> (?! #SUBORDINATOR | #PREPOSITION) (WORD | ,){3,}?) (?<verb> #BE) #ADVERB? ${CALLED} ${NAMED_TERM}
      (?= $ | #PUNCTUATION | and | because)`,
    confidence: 1.1,
  },
  {
    name: 'we call',
    example: 'Sailors call the left side of a moving ship the port side.',
    source: `^ (we | #PLURAL) #ADVERB? (call | refer to) (?<definition> (#ARTICLE | #RELATIVE) WORD{3,}?)
      (as | (?<! #PREPOSITION) (?= #ARTICLE)) ${NAMED_TERM} $`,
    confidence: 1.05,
  },
  {
    name: 'copula',
    example: 'A glacier is a mass of ice that moves under its own weight.',
    source: `${SUBJECT} (?<verb> #BE) (simply | essentially | just)?
      (?<definition> (${MODIFIED_PHRASE} | anything | something | someone) ANY+)`,
    confidence: 0.85,
  },
  {
    name: 'short copula',
    example: 'Stomata are microscopic leaf pores.',
    source: `${SUBJECT} (?<verb> #BE) (?<definition> PHRASE) ($ | ,)`,
    confidence: 0.7,
  },
  {
    name: 'inverted copula',
    example: 'The distance between two crests of a wave is the wavelength.',
    source: `^ (?<definition> #ARTICLE? ${MODIFIED_PHRASE} WORD{2,}) (?<verb> is | are) ${TERM} $`,
    confidence: 0.65,
  },
  {
    name: 'which is',
    example: 'Bakers rely on gluten, which is a network of proteins that traps gas.',
    source: `(^ | (?<= #PREPOSITION | FINITE | #GERUND)) ${TERM} , which (?<verb> #BE)
      (?<definition> ${MODIFIED_PHRASE} ANY+)`,
    confidence: 0.85,
  },
  {
    name: 'apposition',
    example: 'Light then reaches the retina, the layer of cells that lines the back of the eye.',
    source: `(?<= FINITE WORD{0,12} | ^ WORD{0,6}) (?<! , WORD{0,3}) ${TERM} (, | —)
      (?<definition> ((?= #ARTICLE) | (?= MODIFIER* #PLURAL)) ${MODIFIED_PHRASE} WORD+ (, WORD{1,2} ,? (and | or) WORD+)?) (?= $ | , | —)`,
    confidence: 0.8,
  },
  {
    name: 'noun called',
    example: 'This gas forms a thin layer of charged particles called the ionosphere.',
    source: `(?<definition> (?= a | an) PHRASE OF_PHRASE{1,2}) ,? ${CALLED} ${NAMED_TERM} (?= $ | #PUNCTUATION)`,
    confidence: 0.9,
  },
  {
    name: 'noun called, with relative clause',
    example: 'These roots host soil bacteria called rhizobia that fix nitrogen from the air.',
    source: `(?<definition> PHRASE (of PHRASE)?) ,? ${CALLED} ${NAMED_TERM} ,? (?<continuation> (that | which) FINITE ANY+)`,
    confidence: 1.05,
  },
];

/** Each captures a `term` that the rest of the clause identifies, and yields a cloze. */
export const NAMING_PATTERNS: SentencePattern[] = [
  {
    name: 'called',
    example: 'Bees store nectar in a pouch called the crop before they return to the hive.',
    source: `${CALLED} ${NAMED_TERM}`,
    confidence: 1,
  },
  {
    name: 'what we call',
    example: 'When warm air rises over cold air, the result is what forecasters call a warm front.',
    source: `(what | which) (we | #PLURAL) #ADVERB? call ${NAMED_TERM}`,
    confidence: 1,
  },
  {
    name: 'or',
    example: 'The windpipe, or trachea, carries air from the throat to the lungs.',
    source: `(?<! , WORD{0,3}) HEAD , or (?<article> #ARTICLE)? (?<term> TERM) ,`,
    confidence: 0.6,
  },
  {
    name: 'in which',
    example: 'Ponds can suffer eutrophication, in which excess nutrients feed a bloom of algae.',
    source: `${TERM} , (in which | whereby)`,
    confidence: 0.7,
  },
  {
    name: 'in a process',
    example: 'In photosynthesis, plants use sunlight to turn water and carbon dioxide into sugar.',
    source: `^ (in | during) ${TERM} , (?= PHRASE)`,
    confidence: 0.45,
  },
];
