import { CLOZE_BLANK, type CardType } from '@riffle/domain';

import type { Fact, Term } from '../candidates/types';
import { containsPhrase } from '../text/contains-phrase';
import { capitalizeText, countWords, formatSentence } from '../text/words';

/** The wording of a card. The answer of an `mcq` or `short` question is the fact's term. */
export interface Question {
  type: CardType;
  prompt: string;
  answer: string;
}

type FactOfKind<Kind extends Fact['kind']> = Extract<Fact, { kind: Kind }>;

const MAX_EMBEDDED_WORD_COUNT = 10;
const MIN_CLUE_WORD_COUNT = 6;
/** Notes leave out articles and verbs. */
const MIN_NOTE_CLUE_WORD_COUNT = 4;

const TYPES_BY_PRECISION: Record<FactOfKind<'definition'>['precision'], CardType[]> = {
  unique: ['mcq', 'short'],
  distinctive: ['mcq'],
  loose: [],
};

function askForTerm(term: Term, prompt: string, types: CardType[]): Question[] {
  return types.map((type) => ({ type, prompt, answer: term.text }));
}

function conjugateBe({ isPlural }: Term, isPast: boolean): string {
  if (isPast) return isPlural ? 'were' : 'was';
  return isPlural ? 'are' : 'is';
}

function askForMeaning(term: Term, isPast = false, qualifier = ''): string {
  if (term.article === null && term.category !== 'person')
    return `What is meant by “${term.text}”?`;
  const isPluralName = term.category === 'name' && term.isPlural && term.text.includes(' ');
  const article = isPluralName ? 'the' : term.article;
  const subject = [article, term.text, qualifier].filter(Boolean).join(' ');
  return `${term.category === 'person' ? 'Who' : 'What'} ${conjugateBe(term, isPast)} ${subject}?`;
}

function askByDescription(description: string): string {
  return `Which term matches the description “${capitalizeText(description)}”?`;
}

function askForDefinedTerm(
  { term, definition, isPast, isFragment, genusQuestion }: FactOfKind<'definition'>,
  type: CardType,
): string {
  if (term.category === 'person') return `Who ${conjugateBe(term, isPast)} ${definition}?`;
  if (genusQuestion) return genusQuestion;
  if (isFragment) return askByDescription(definition);
  if (term.category === 'name' || term.category === 'place')
    return `What ${isPast ? 'was' : 'is'} the name of ${definition}?`;
  if (type === 'mcq') return `Which term refers to ${definition}?`;
  return countWords(definition) <= MAX_EMBEDDED_WORD_COUNT
    ? `What do we call ${definition}?`
    : `What is the term for ${definition}?`;
}

function writeDefinitionQuestions(fact: FactOfKind<'definition'>): Question[] {
  const { term, definition, qualifier, isPast, precision } = fact;
  const flash: Question = {
    type: 'flash',
    prompt: askForMeaning(term, isPast, qualifier),
    answer: formatSentence(definition),
  };
  // Without its qualifier, the definition may not make sense: "the space that it occupies".
  const types = (qualifier === '' ? TYPES_BY_PRECISION[precision] : []).filter(
    (type) => type !== 'short' || term.category !== 'person',
  );
  return [
    flash,
    ...types.map((type) => ({ type, prompt: askForDefinedTerm(fact, type), answer: term.text })),
  ];
}

function writeDescriptionQuestions(
  { term, description, topic, isRemark }: FactOfKind<'description'>,
  isEnglish: boolean,
): Question[] {
  const prefix = topic === '' || containsPhrase(topic, term.text) ? '' : `${topic}\n`;
  if (!isEnglish) {
    return [
      { type: 'flash', prompt: `${prefix}${term.text}`, answer: description },
      ...askForTerm(term, `${prefix}${CLOZE_BLANK}: ${description}`, ['mcq', 'short']),
    ];
  }
  const request = isRemark ? `Describe “${term.text}”.` : askForMeaning({ ...term, article: null });
  const isClue =
    countWords(description) >= (isRemark ? MIN_NOTE_CLUE_WORD_COUNT : MIN_CLUE_WORD_COUNT);
  return [
    { type: 'flash', prompt: prefix + request, answer: formatSentence(description) },
    ...askForTerm(term, prefix + askByDescription(description), isClue ? ['mcq'] : []),
  ];
}

function writeStatementQuestions({
  term,
  predicate,
  reverse,
}: FactOfKind<'statement'>): Question[] {
  // "What" takes a singular verb.
  const thingPronoun =
    term.isPlural || term.category === 'name' ? 'Which of the following' : 'What';
  const choices = askForTerm(
    term,
    `${term.category === 'person' ? 'Who' : thingPronoun} ${predicate}?`,
    ['mcq'],
  );
  return reverse
    ? [
        ...choices,
        { type: 'flash', prompt: reverse.prompt, answer: formatSentence(reverse.answer) },
      ]
    : choices;
}

function writeClozePrompt({ before, after }: { before: string; after: string }): string {
  // "an" would reveal the answer's first letter.
  return formatSentence(`${before.replace(/\ban? $/, 'a(n) ')}${CLOZE_BLANK}${after}`);
}

function writeClozeQuestions(fact: FactOfKind<'cloze'>, isEnglish: boolean): Question[] {
  const prompt = isEnglish ? writeClozePrompt(fact) : `${fact.before}${CLOZE_BLANK}${fact.after}`;
  return askForTerm(fact.term, prompt, fact.isUnambiguous ? ['mcq', 'short', 'flash'] : ['mcq']);
}

/** Stage 3, question writing: returns each way in which a card can ask for the fact. */
export function writeQuestions(fact: Fact, isEnglish: boolean): Question[] {
  switch (fact.kind) {
    case 'definition':
      return writeDefinitionQuestions(fact);
    case 'description':
      return writeDescriptionQuestions(fact, isEnglish);
    case 'statement':
      return writeStatementQuestions(fact);
    case 'cloze':
      return writeClozeQuestions(fact, isEnglish);
    case 'term-question':
      // A name can be typed in too many forms.
      return askForTerm(
        fact.term,
        fact.prompt,
        fact.term.category === 'person' ? ['mcq', 'flash'] : ['mcq', 'short', 'flash'],
      );
    case 'quotation':
      return [
        { type: 'flash', prompt: askForMeaning(fact.term, fact.isPast), answer: fact.quotation },
      ];
    case 'open-question':
      return [{ type: 'flash', prompt: fact.prompt, answer: fact.answer }];
  }
}
