import { invertClause } from '../grammar/invert-clause';
import type { Captures } from '../grammar/token-pattern';
import { renderTokens } from '../grammar/tokens';
import type { Token } from '../grammar/types';
import { formatSentence } from '../text/words';
import { createCloze } from '../candidates/cloze';
import type { QuestionPattern } from './types';
import { createLiteralTerm } from '../candidates/terms';
import type { Fact } from '../candidates/types';

const COUNT = '(?<count> two | three | four | five | six | seven | #NUMBER)';
const THEORY_NOUN = '(law | theory | hypothesis | principle | rule | model | theorem | doctrine)';
const THEORY = `(the? MODIFIER{1,4} ${THEORY_NOUN} (of COMPOUND)? | the ${THEORY_NOUN} of COMPOUND)`;
/** A hedged, negated or partial claim is about the case that the paragraph discusses. */
const GENERAL_CLAIM = `(?! ((?! because | due) WORD)*
  (may | might | could | would | had | have | has | not | also | some | many | example))`;
const LIST = '(?<list> (?! #PAST | #ADVERB) WORD{1,7} (, WORD{1,7})* ,? (and | or) WORD{1,7}) $';

function renderCapture(tokens: Token[] | undefined): string {
  return renderTokens(tokens ?? []);
}

/** Returns null when the clause cannot be put in question order. */
function askAbout(questionWord: string, clause: Token[] | undefined, answer: string): Fact | null {
  const question = invertClause(clause ?? []);
  if (!question) return null;
  return {
    kind: 'open-question',
    prompt: `${questionWord} ${question}?`,
    answer: formatSentence(answer),
  };
}

function askForClaim({ topic, claim = [] }: Captures): Fact {
  return {
    kind: 'open-question',
    prompt: `What does ${renderCapture(topic)} state?`,
    answer: formatSentence(renderCapture(claim)),
  };
}

export const QUESTION_PATTERNS: QuestionPattern[] = [
  {
    name: 'occurs when',
    example: 'Condensation occurs when humid air cools below its dew point.',
    source: `^ (?<topic> #ARTICLE? TERM) (occurs | can? occur | happens | happen | arises | arise | exists | exist | results | result | takes place)
      (?<condition> (when | whenever | where) ANY{5,})`,
    createFact: ({ condition }, clause) =>
      askAbout(
        condition?.[0]?.word === 'where' ? 'Where' : 'When',
        clause.slice(0, -(condition?.length ?? 0)),
        renderCapture(condition),
      ),
  },
  {
    name: 'because',
    example: 'Sea ice floats on the ocean because frozen water is less dense than liquid water.',
    source: `^ (?! #ADVERB) ${GENERAL_CLAIM} (?<topic> ((?! #RELATIVE | #BE #ARTICLE | CALLED) WORD){4,})
      (?<! only | mostly | partly | largely | part) ,? (?<cause> (because | due to) ANY{4,})`,
    createFact: ({ topic, cause }) => askAbout('Why', topic, renderCapture(cause)),
  },
  {
    name: 'leading because',
    example: 'Because warm air holds more moisture, tropical storms bring heavy rain.',
    source: `^ (?<cause> because WORD{4,}) , ${GENERAL_CLAIM} (?<topic> WORD{4,}) $`,
    createFact: ({ topic, cause }) => askAbout('Why', topic, renderCapture(cause)),
  },
  {
    name: 'caused by',
    example: 'Ocean tides are caused by the gravitational pull of the Moon.',
    source:
      '^ (?<topic> PHRASE OF_PHRASE?) (is | are) (?! not | never | rarely) #ADVERB? caused by (?<cause> ANY{2,})',
    createFact: ({ topic, cause }) => ({
      kind: 'open-question',
      prompt: `What causes ${renderCapture(topic)}?`,
      answer: formatSentence(renderCapture(cause)),
    }),
  },
  {
    name: 'there are',
    example: 'There are three types of rock: igneous, sedimentary, and metamorphic.',
    source: `^ there (?<verb> #BE) ${COUNT} (?<topic> PHRASE OF_PHRASE{1,2}) (: | —) ${LIST}`,
    createFact: ({ verb, count, topic, list }) => ({
      kind: 'open-question',
      prompt: `What ${renderCapture(verb)} the ${renderCapture(count)} ${renderCapture(topic)}?`,
      answer: formatSentence(renderCapture(list)),
    }),
  },
  {
    name: 'the three are',
    example: 'The three branches of government are the legislature, the executive and the courts.',
    source: `^ the ${COUNT} (?! #ADJECTIVE? HEAD #BE) (?<topic> PHRASE OF_PHRASE{0,2}) (?<verb> #BE) :? ${LIST}`,
    createFact: ({ verb, count, topic, list }) => ({
      kind: 'open-question',
      prompt: `What ${renderCapture(verb)} the ${renderCapture(count)} ${renderCapture(topic)}?`,
      answer: formatSentence(renderCapture(list)),
    }),
  },
  {
    name: 'has parts',
    example: 'An insect body is divided into three segments: the head, the thorax and the abdomen.',
    source: `^ (?<topic> PHRASE OF_PHRASE?) (has | have | contains | (consists | consist) of
      | #BE (divided into | separated into | (composed | made up) of)) ${COUNT} (?<parts> MODIFIER* #PLURAL) (: | — | ,) ${LIST}`,
    createFact: ({ topic, count, parts, list }) => ({
      kind: 'open-question',
      prompt: `What are the ${renderCapture(count)} ${renderCapture(parts)} of ${renderCapture(topic)}?`,
      answer: formatSentence(renderCapture(list)),
    }),
  },
  {
    name: 'function of',
    example: 'The main function of the xylem is to carry water from the roots to the leaves.',
    source: `^ (?<role> the #ADJECTIVE? (function | purpose | role | goal | job | aim) of) (?<topic> PHRASE)
      (?<verb> #BE) (?<purpose> ((?! , but) ANY){4,})`,
    createFact: ({ role, topic, verb, purpose }) => ({
      kind: 'open-question',
      prompt: `What ${renderCapture(verb)} ${renderCapture(role)} ${renderCapture(topic)}?`,
      answer: formatSentence(renderCapture(purpose)),
    }),
  },
  {
    name: 'stands for',
    example: 'DNA stands for deoxyribonucleic acid.',
    source:
      '(?<topic> #NAME) (,? which)? (stands | stand) for (?<longForm> WORD{2,6}) (?= $ | #PUNCTUATION)',
    createFact: ({ topic, longForm }) => ({
      kind: 'open-question',
      prompt: `What does ${renderCapture(topic)} stand for?`,
      answer: formatSentence(renderCapture(longForm)),
    }),
  },
  {
    name: 'states that',
    example: 'Boyle’s law states that the pressure of a gas rises as its volume falls.',
    source: `(?<! a | an | one | another | MODIFIER) (?<topic> ${THEORY} | ^ (?! (the HEAD | #NAME) FINITE) #ARTICLE? TERM (?= states | asserts | posits)) (, which | (?<! of WORD+) (that | which))?
      (states | says | holds | asserts | proposes | predicts | posits | suggests | argues | maintains | assumes | contends)
      (that | (?= PHRASE FINITE)) (?<claim> ANY{4,})`,
    createFact: askForClaim,
  },
  {
    name: 'according to',
    example: 'According to the germ theory, microorganisms cause many infectious diseases.',
    source: `^ according to (?<topic> ${THEORY}) , (?<claim> (?! #PRONOUN) ANY{5,})`,
    createFact: askForClaim,
  },
  {
    name: 'quantity',
    example: 'An adult human skeleton contains about 206 bones.',
    source: `^ (in PHRASE ,)? (?! #GENITIVE) (?<topic> PHRASE OF_PHRASE?) #ADVERB? (is | are | (has | have) (?! #PAST) | #PRESENT | #VERB) WORD{0,4}?
      (?<! #NUMBER ANY?) (?<amount> (?! one | two | three | four | five) #NUMBER) (?= HEAD | (?<= #NOUN ANY) $) (?! ANY* #NUMBER)`,
    createFact: ({ amount = [] }, clause) => {
      const term = createLiteralTerm(renderCapture(amount), 'quantity');
      const cloze = createCloze(clause, amount);
      return (
        cloze && {
          kind: 'cloze',
          term,
          before: cloze.before,
          after: cloze.after,
          isUnambiguous: true,
        }
      );
    },
  },
];
