import { canStartTerm } from '../general-vocabulary';
import { countPhrase } from '../word-usage';
import {
  AFTER_NAMING,
  DOUBTFUL_MODIFIER,
  OBJECT,
  isNotNamingVerb,
  type TagRule,
} from './conditions';

/** Words that belong inside a term. */
export const TERM_RULES: TagRule[] = [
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
        /..(?:mata|[lrt]ae|illi|eoli|uli|chi|teria|ndria|ilia|nglia|ctra|[dglmnprt]s)$/.test(
          token.word,
        ) && token.word !== 'lens',
    ],
    tag: 'PLURAL',
  },
  {
    example: 'The [pancreas] is a gland.',
    source: '(?<word> #PLURAL)',
    conditions: [
      ({ token, usage }) =>
        usage.singularWords.has(token.word) ||
        (/umen$|(?:ne|ma|li|s)tics$|(?:[mhs]|an)ics$/.test(token.word) &&
          token.word !== 'characteristics'),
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
