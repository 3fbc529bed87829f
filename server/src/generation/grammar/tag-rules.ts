import { FUNCTION_WORD_TAGS } from './function-words';
import { canStartTerm } from './general-vocabulary';
import { canBeVerb, isOnlyVerb } from './inflection';
import type { Tag, Token } from './types';
import { countPhrase, isUsedAsNoun, type WordUsage } from './word-usage';

export interface TagContext {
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

const isNounElsewhere: Condition = ({ token, usage }) => isUsedAsNoun(token, usage);
const isNotNounElsewhere: Condition = (context) => !isNounElsewhere(context);
const isAlwaysVerb: Condition = ({ token }) => isOnlyVerb(token.word);
const mayBeNoun: Condition = (context) => !isAlwaysVerb(context) || isNounElsewhere(context);
const mayBeVerb: Condition = ({ token }) => !token.word.endsWith('ing') && canBeVerb(token.word);
const isOpenClass: Condition = ({ token }) =>
  !FUNCTION_WORD_TAGS.has(token.word) && !token.word.endsWith('ly');
const endsInIng: Condition = ({ token }) => token.word.endsWith('ing');
const endsCompound: Condition = ({ previous, token, usage }) =>
  countPhrase(usage, previous, token) > 0;
const isNotNamingVerb: Condition = ({ token }) =>
  !/^(?:called|termed|named|known|considered)$/.test(token.word);

const OBJECT = '(#ARTICLE | #POSSESSIVE)';
const AFTER_DETERMINER = '(?<= (#ARTICLE | #POSSESSIVE | #GENITIVE) #ADJECTIVE*)';
const AFTER_NAMING = '(?<= (CALLED | said to be) #ARTICLE?)';
/** The next word would agree in number with the noun before it, if it were a verb. */
const AGREEING =
  '((?<= #PLURAL #ADVERB*) (?= #NOUN) | (?<= (#NOUN | #NAME) #ADVERB*) (?= #PLURAL))';

const DOUBTFUL_VERB = `(?<! to) (?<word> #VERB | #PRESENT) (?! ${OBJECT})`;
const DOUBTFUL_HEAD = `(?<word> #ADJECTIVE | #GERUND | #ADVERB) (?! HEAD | #ADJECTIVE | #GERUND | ${OBJECT})`;
const DOUBTFUL_NOUN = '(?<word> #NOUN | #PLURAL) (?! #BE | #AUXILIARY | of)';
const DOUBTFUL_MODIFIER = '(?<word> #PAST | #GERUND | #VERB) (?= HEAD | #ADJECTIVE)';

/** Nouns that the tagger takes for verbs. */
const NOUN_RULES: TagRule[] = [
  {
    example: 'Sales vary at each [price].',
    source: '(such | each | every | any | no | another) (?<word> #VERB)',
    tag: 'noun',
  },
  {
    example: 'Prices rise in a free [market].',
    source: `(${AFTER_DETERMINER} | (?<= #PREPOSITION)) ${DOUBTFUL_VERB}`,
    tag: 'noun',
  },
  {
    example: 'Sodium [channels] are closed.',
    source: `${DOUBTFUL_VERB} (?= #BE | #AUXILIARY)`,
    tag: 'noun',
  },
  {
    example: 'The Krebs [cycle] uses oxygen.',
    source: `(^ | (?<= #NAME | #NOUN) (?= #VERB #PRESENT)) ${DOUBTFUL_VERB} (?= #PRESENT | #PAST)`,
    tag: 'noun',
  },
  {
    example: 'Cells have many [forms] of defence.',
    source: `${DOUBTFUL_VERB} (?= of)`,
    conditions: [mayBeNoun],
    tag: 'noun',
  },
  {
    example: 'Ion [channels] in nerves open. Ion channels are small.',
    source: `(?<= HEAD) ${DOUBTFUL_VERB}`,
    conditions: [endsCompound, mayBeNoun],
    tag: 'noun',
  },
  {
    example: 'Later, [water] from the soil rises. The water is cold.',
    source: `(^ | (?<= #ADJECTIVE) | (?<= ,) (?= #VERB #PREPOSITION)) ${DOUBTFUL_VERB}`,
    conditions: [isNounElsewhere],
    tag: 'noun',
  },
  {
    example: 'They are political [moderates], in short.',
    source: `(?<= #ADJECTIVE) ${DOUBTFUL_VERB} (?= #PUNCTUATION)`,
    tag: 'noun',
  },
  {
    example: 'It is a symbol or [name] for a good.',
    source: `(?<= #CONJUNCTION) (?= #VERB) (?<! (#VERB | #NONFINITE | #AUXILIARY | are) ANY*) ${DOUBTFUL_VERB}`,
    tag: 'noun',
  },
];

/** Nouns that the tagger takes for adjectives, adverbs or gerunds. */
const HEAD_RULES: TagRule[] = [
  {
    example: 'Here a [firm] uses the threat.',
    source: `(?<= a | an) (?<word> #ADJECTIVE) (?= #PLURAL ${OBJECT})`,
    tag: 'NOUN',
  },
  {
    example: 'Top-down [processing] refers to inference.',
    source: '(?<word> #ADJECTIVE | #GERUND) (?= WORD)',
    conditions: [endsInIng, ({ next }) => isOnlyVerb(next?.word ?? '')],
    tag: 'NOUN',
  },
  {
    example: 'An action [potential] travels. The action potential is brief.',
    source: `(?<= HEAD) ${DOUBTFUL_HEAD}`,
    conditions: [isOpenClass, endsCompound],
    tag: 'NOUN',
  },
  {
    example: 'It has a membrane [potential]. The potential is small.',
    source: `(?<= HEAD) (?= #ADJECTIVE) ${DOUBTFUL_HEAD}`,
    conditions: [isOpenClass, isNounElsewhere],
    tag: 'NOUN',
  },
  {
    example: 'Courts punish predatory [pricing].',
    source: `((?<= #ADJECTIVE) | (?= ANY (#BE | #AUXILIARY | #PRESENT | $)) | (?<= #PREPOSITION | #VERB) (?= ANY ,)) ${DOUBTFUL_HEAD}`,
    conditions: [isOpenClass, endsInIng],
    tag: 'NOUN',
  },
  {
    example: 'Owners have a legal [right] to sell.',
    source: `${AFTER_DETERMINER} (?! #ADJECTIVE (#PUNCTUATION | #CONJUNCTION) (#ADJECTIVE | #ADVERB | #NOUN)) ${DOUBTFUL_HEAD}`,
    conditions: [isOpenClass],
    tag: 'NOUN',
  },
  {
    example: 'Such molecules are called [hydrophobic].',
    source: `(^ (?= ANY (#BE | #AUXILIARY | #PRESENT)) | ${AFTER_NAMING}) ${DOUBTFUL_HEAD}`,
    conditions: [isOpenClass],
    tag: 'NOUN',
  },
];

/** Verbs that the tagger takes for nouns. */
const VERB_RULES: TagRule[] = [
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
    example: 'Myelin [speeds] signals.',
    source: `^ (?! ANY* FINITE) ANY+? ${AGREEING} ${DOUBTFUL_NOUN} (?= ANY)`,
    conditions: [mayBeVerb],
    tag: 'verb',
  },
];

/** Words that belong inside a term. */
const TERM_RULES: TagRule[] = [
  {
    example: 'It has a [charged] membrane.',
    source: `(${AFTER_NAMING} | (?<= ${OBJECT} | #GENITIVE | #ADJECTIVE)
      | (?= #PAST) (^ | (?<= #PREPOSITION | — | : | (#ARTICLE | #BE) #ADVERB))) ${DOUBTFUL_MODIFIER}`,
    conditions: [isNotNamingVerb],
    tag: 'ADJECTIVE',
  },
  {
    example: 'Air fills the [alveoli].',
    source: '(?<word> #NOUN)',
    conditions: [
      ({ token }) =>
        /..(?:mata|[lrt]ae|illi|eoli|uli|chi|teria|ndria|ilia|nglia|ctra)$/.test(token.word),
    ],
    tag: 'PLURAL',
  },
  {
    example: 'The [pancreas] is a gland.',
    source: '(?<word> #PLURAL)',
    conditions: [
      ({ token, usage }) => usage.singularWords.has(token.word) || token.word.endsWith('umen'),
    ],
    tag: 'NOUN',
  },
  {
    example:
      'The heat [gained] is large. The heat gained is small. Heat gained is low. Heat gained is high.',
    source: `(?<= #NOUN) (?<word> #PAST) ((?= ANY* (#BE | #AUXILIARY | #PRESENT | #VERB)) | (?<= (#BE | #AUXILIARY | #PRESENT | #VERB) ANY+))`,
    conditions: [
      isNotNamingVerb,
      ({ previous, token, usage }) => countPhrase(usage, previous, token) >= 4,
    ],
    tag: 'NOUN',
  },
  {
    example: '[Special] relativity is exact. Clocks obey special relativity.',
    source: '(?<word> #ADJECTIVE) (?= HEAD)',
    conditions: [
      ({ token, next, usage }) => canStartTerm(token) && countPhrase(usage, token, next) > 1,
    ],
    tag: 'NOUN',
  },
  {
    example: 'This is called [real] income.',
    source: `${AFTER_NAMING} (?<word> #ADJECTIVE)`,
    conditions: [({ token }) => canStartTerm(token)],
    tag: 'NOUN',
  },
  {
    example: 'They signed the Treaty [of] Paris.',
    source: `(?<= #NAME) (?= of (#NAME | #NUMBER) | (?<= committee | commission | council | association | conference | convention | organization) (on | for) #NAME) (?<word> ANY)`,
    tag: 'LINK',
  },
  {
    example: 'Barriers [to] entry persist. Patents are barriers to entry.',
    source: '(?<= HEAD) (?<word> of | to) (?= HEAD)',
    conditions: [
      ({ previous, token, next, usage }) => countPhrase(usage, previous, token, next) > 1,
    ],
    tag: 'LINK',
  },
];

/** Corrections of the tagger's usual errors on technical prose, in the order of application. */
export const TAG_RULES = [...NOUN_RULES, ...HEAD_RULES, ...VERB_RULES, ...TERM_RULES];
