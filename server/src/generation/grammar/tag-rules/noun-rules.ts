import { countUses } from '../../text/lexicon';
import { isOnlyVerb } from '../inflection';
import {
  AFTER_DETERMINER,
  AFTER_NAMING,
  DOUBTFUL_HEAD,
  DOUBTFUL_VERB,
  OBJECT,
  endsCompound,
  endsInIng,
  isNounElsewhere,
  isOpenClass,
  mayBeNoun,
  type TagRule,
} from './conditions';

/** Nouns that the tagger takes for verbs. */
export const NOUN_RULES: TagRule[] = [
  {
    example: 'Sales vary at each [price].',
    source: '(such | each | every | any | no | another) (?<word> #VERB)',
    tag: 'noun',
  },
  {
    example: 'Prices rise in a free [market].',
    source: `(${AFTER_DETERMINER} | (?<= #PREPOSITION | ^ PHRASE , or MODIFIER*)) ${DOUBTFUL_VERB}`,
    tag: 'noun',
  },
  {
    example: 'Sodium [channels] are closed.',
    source: `${DOUBTFUL_VERB} (?= #BE | #AUXILIARY)`,
    tag: 'noun',
  },
  {
    example: 'Leases are [contracts] that grant the use of land.',
    source: `((?<= #BE) | (?<= have | has | (#BE | or) DETERMINER? MODIFIER+) (?= #PRESENT (#RELATIVE | #CONJUNCTION | #PUNCTUATION | $)))
      ${DOUBTFUL_VERB}`,
    tag: 'noun',
  },
  {
    example: 'The Krebs [cycle] uses oxygen.',
    source: `(^ | (?<= #NAME | #NOUN) (?= #VERB #PRESENT)) ${DOUBTFUL_VERB} (?= #PRESENT | #PAST)`,
    tag: 'noun',
  },
  {
    example: 'Cells have many [forms] of defence.',
    source: `(?<! #AUXILIARY | #PRONOUN) (?! consist | consists) ${DOUBTFUL_VERB} (?= of)`,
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
export const HEAD_RULES: TagRule[] = [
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
    source: `((?<= #ADJECTIVE) | (?= ANY (#BE | #AUXILIARY | #PRESENT | $)) | (?<= #PREPOSITION | #VERB | #PAST | #NOUN) (?= ANY (#PUNCTUATION | $))) ${DOUBTFUL_HEAD}`,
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
    example: 'Bile aids the digestion of [fat].',
    source:
      '(?<= of | with | for | from) (?<word> #ADJECTIVE) (?= $ | #PREPOSITION | #BE | #RELATIVE)',
    conditions: [({ token }) => countUses(token.word, 'noun') > 0],
    tag: 'NOUN',
  },
  {
    example: 'Such molecules are called [hydrophobic].',
    source: `(^ (?= ANY (#BE | #AUXILIARY | #PRESENT)) | ${AFTER_NAMING}) ${DOUBTFUL_HEAD}`,
    conditions: [isOpenClass],
    tag: 'NOUN',
  },
];
