import {
  AGREEING,
  DOUBTFUL_NOUN,
  OBJECT,
  endsInIng,
  isAlwaysVerb,
  isNotNounElsewhere,
  mayBeVerb,
  type TagRule,
} from './conditions';

/** Verbs that the tagger takes for nouns. */
export const VERB_RULES: TagRule[] = [
  {
    example: 'Gates open, [allowing] positive ions in.',
    source: `((?= ANY ${OBJECT}) | (?<= ,) (?= ANY #ADJECTIVE)) (?<word> #NOUN)`,
    conditions: [endsInIng],
    tag: 'GERUND',
  },
  {
    example: 'The heart [pumps] the blood.',
    source: `${AGREEING} ${DOUBTFUL_NOUN} (?= ${OBJECT})`,
    conditions: [mayBeVerb],
    tag: 'verb',
  },
  {
    example: 'The axle on which a wheel [turns] is fixed.',
    source: '(?<= (a | an | each) #ADJECTIVE* #NOUN) (?<word> #PLURAL) (?! #NOUN | of)',
    conditions: [mayBeVerb],
    tag: 'verb',
  },
  {
    example: 'Absolute threshold [refers] to a minimum.',
    source: `${AGREEING} ${DOUBTFUL_NOUN}`,
    conditions: [mayBeVerb, isAlwaysVerb, isNotNounElsewhere],
    tag: 'verb',
  },
  {
    example: 'They are proteins that [change] shape.',
    source: `((?<= #PLURAL ,? (that | which | who)) (?= #NOUN) | (?<= (#NOUN | #NAME) ,? (that | which | who)) (?= #PLURAL)
      | (?<= HEAD ,? (that | which | who)) (?= ANY HEAD) (?! ANY* FINITE)) ${DOUBTFUL_NOUN}`,
    conditions: [mayBeVerb],
    tag: 'verb',
  },
  {
    example: 'One test, called an assay, [measures] the dose.',
    source: `(?<= #PUNCTUATION) (?<word> #PLURAL) (?= ${OBJECT} | #DEMONSTRATIVE | #ADJECTIVE)`,
    conditions: [mayBeVerb],
    tag: 'verb',
  },
  {
    example: 'Pumps work to [cool] the core.',
    source: `(?<= to) (?<word> #NOUN) (?= ${OBJECT})`,
    conditions: [mayBeVerb],
    tag: 'verb',
  },
  {
    example: 'Authors tend to [refer] to it.',
    source: `(?<= to) (?= #NOUN) ${DOUBTFUL_NOUN}`,
    conditions: [mayBeVerb, isAlwaysVerb],
    tag: 'verb',
  },
  {
    example: 'The food [passes] through the gut.',
    source: `${AGREEING} (?= #NOUN | (?<! FINITE ANY*) #PLURAL #PREPOSITION) ${DOUBTFUL_NOUN}`,
    conditions: [mayBeVerb, isNotNounElsewhere],
    tag: 'verb',
  },
  {
    example: 'Some [offer] material incentives, which attract members.',
    source: `^ (some | many | others) (?= #NOUN) ${DOUBTFUL_NOUN} (?= WORD) (?! WORD* FINITE)`,
    conditions: [mayBeVerb],
    tag: 'verb',
  },
  {
    example: 'They are numbers that [separate] the data into quarters.',
    source: `((?<= #PLURAL (that | which | who) | #AUXILIARY | to) (?= ANY ${OBJECT}) | (?<= ^ ((?! FINITE) ANY)* #PLURAL) (?! ANY* FINITE))
      (?<word> #ADJECTIVE)`,
    conditions: [mayBeVerb, ({ token }) => !token.word.endsWith('ed')],
    tag: 'verb',
  },
  {
    example: 'Myelin [speeds] signals.',
    source: `^ (?! ANY* FINITE) ANY+? ${AGREEING} ${DOUBTFUL_NOUN} (?= ANY)`,
    conditions: [mayBeVerb],
    tag: 'verb',
  },
];
