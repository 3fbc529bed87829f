import { createLiteralTerm, createTerm } from '../candidates/terms';
import type { Fact } from '../candidates/types';
import { isSubjectiveAdjective } from '../grammar/general-vocabulary';
import { invertClause } from '../grammar/invert-clause';
import type { Captures } from '../grammar/token-pattern';
import { renderTokens } from '../grammar/tokens';
import { formatSentence } from '../text/words';
import type { QuestionPattern } from './types';

/** Verbs that bring a thing into being, whose author and date are worth knowing. */
const CREATION_VERB = `(founded | established | created | formed | passed | enacted | signed | ratified
  | adopted | issued | announced | proclaimed | launched | discovered | invented | published | isolated
  | proposed | introduced | developed | wrote | built | organized | approved | authorized)`;

const EVENT_VERB = `(${CREATION_VERB} | declared | invaded | began | ended | elected | abolished
  | carried out | defeated | surrendered | fell | won | broke out | took place | opened | attacked | captured
  | annexed | assassinated | collapsed | crossed | first)`;

const PROVIDING_VERB = `(stating | declaring | promising | requiring | banning | prohibiting | granting
  | providing | allowing | guaranteeing | outlawing | abolishing | authorizing)`;

const PROPER_NAME = 'the #NUMBER? #NAME+ (#LINK (#NAME+ | #NUMBER))? (?! HEAD | #LINK)';
const YEAR = /^(?:1\d|20)\d\d$/;

/** The year may date such a word's phrase instead of the event: "ruled until her death in 1603". */
const TIME_WORD = /^(?:to|until|since|before|after|when|that|which|who|where|\d{4})$/;

function askForYear({ topic = [], year = [] }: Captures): Fact | null {
  const term = createLiteralTerm(renderTokens(year), 'year');
  const question = invertClause(topic);
  const isDated = YEAR.test(term.text) && !topic.some(({ word }) => TIME_WORD.test(word));
  // "a new proposal" does not say which event is meant.
  if (topic.some(isSubjectiveAdjective)) return null;
  return isDated && question && /^(?:did|was|were) /.test(question)
    ? { kind: 'term-question', term, prompt: `In what year ${question}?` }
    : null;
}

/** Each captures a `topic` whose last term is what the event is about. */
export const EVENT_PATTERNS: QuestionPattern[] = [
  {
    name: 'year at the end',
    example: 'Alexander Fleming discovered penicillin in 1928.',
    source: `^ (?= WORD* #NAME) (?= WORD* ${EVENT_VERB}) (?<topic> WORD{3,})
      in #NAME? (?<year> #NUMBER) (?= $ | , | by | and)`,
    createFact: askForYear,
  },
  {
    name: 'year at the start',
    example: 'In 1869, Dmitri Mendeleev published the periodic table.',
    source: `^ (in #NAME? | on #NAME #NUMBER ,) (?<year> #NUMBER) ,? (?= WORD* #NAME) (?= WORD* ${EVENT_VERB})
      (?<topic> WORD{4,}) (?= $ | — | , (which | #GERUND | #ARTICLE))`,
    createFact: askForYear,
  },
  {
    name: 'author',
    example: 'Clara Barton founded the American Red Cross in Washington.',
    source: `^ (in #NAME? #NUMBER ,)? ((?! FINITE | #PREPOSITION) WORD){0,5}? (?<author> #NAME{2,3})
      (?<deed> ${CREATION_VERB} (?<topic> the TERM) (in (#NAME+ | #NUMBER))?) (?= $ | , | and | to #VERB)`,
    createFact: ({ author = [], deed = [] }) => {
      const term = createTerm(author, '');
      const prompt = `Who ${renderTokens(deed)}?`;
      return term.category === 'person' ? { kind: 'term-question', term, prompt } : null;
    },
  },
  {
    name: 'purpose',
    example: 'Congress created the Federal Reserve to stabilize the banking system.',
    source: `(^ | (?<= ${CREATION_VERB})) (?<topic> ${PROPER_NAME})
      (#BE (designed | intended | ${CREATION_VERB}) | (?<= ${CREATION_VERB} the WORD+))
      (in #NUMBER)? (in order)? (?<purpose> to (?= #VERB) (?! WORD* but) WORD{3,})`,
    createFact: ({ topic = [], purpose = [] }) => ({
      kind: 'open-question',
      prompt: `What was the purpose of ${renderTokens(topic)}?`,
      answer: formatSentence(renderTokens(purpose)),
    }),
  },
  {
    name: 'provision',
    example: 'Parliament passed the Stamp Act, requiring colonists to pay a tax on printed paper.',
    source: `(?<topic> ${PROPER_NAME} | (?<= CALLED) #GENITIVE #NAME+) ,
      (?<verb> ${PROVIDING_VERB}) (?! WORD* and (#GERUND | ${PROVIDING_VERB})) (?<provision> WORD{4,})`,
    createFact: ({ topic = [], verb = [], provision = [] }) => ({
      kind: 'open-question',
      prompt: `What did ${renderTokens(topic)} do?`,
      answer: formatSentence(
        `it ${renderTokens(verb).replace(/e?ing$/, 'ed')} ${renderTokens(provision)}`,
      ),
    }),
  },
];
