import { CLOZE_BLANK, type CardType } from '@riffle/domain';

import type { Fact, Term } from '../candidates/types';
import { capitalizeText, formatSentence } from '../text/words';

/** The wording of a card. The answer of an `mcq` or `short` question is the fact's term. */
export interface Question {
  type: CardType;
  prompt: string;
  answer: string;
}

type FactOfKind<Kind extends Fact['kind']> = Extract<Fact, { kind: Kind }>;

function askForTerm(term: Term, prompt: string, types: CardType[]): Question[] {
  return types.map((type) => ({ type, prompt, answer: term.text }));
}

function conjugateBe({ isPlural }: Term, isPast: boolean): string {
  if (isPast) return isPlural ? 'were' : 'was';
  return isPlural ? 'are' : 'is';
}

function askForMeaning(term: Term, isPast = false, qualifier = ''): string {
  if (term.article === null) return `What is meant by “${term.text}”?`;
  const subject = [term.article, term.text, qualifier].filter(Boolean).join(' ');
  return `What ${conjugateBe(term, isPast)} ${subject}?`;
}

function writeDefinitionQuestions(fact: FactOfKind<'definition'>): Question[] {
  const { term, definition, qualifier, isPast, isUnambiguous } = fact;
  const be = conjugateBe(term, isPast);

  const answer = formatSentence(definition);
  if (term.category === 'person') return askForTerm(term, `Who ${be} ${definition}?`, ['mcq']);

  const prompt = askForMeaning(term, isPast, qualifier);
  const flash: Question = { type: 'flash', prompt, answer };
  // Without its qualifier, the definition may not make sense: "the space that it occupies".
  if (qualifier !== '' && /\b(?:it|its|they|their)\b/.test(definition)) return [flash];
  if (term.category === 'name' || term.category === 'place') {
    return [
      flash,
      ...askForTerm(
        term,
        `What ${isPast ? 'was' : 'is'} the name of ${definition}?`,
        isUnambiguous ? ['mcq', 'short'] : ['mcq'],
      ),
    ];
  }
  return [
    flash,
    ...askForTerm(term, `Which term refers to ${definition}?`, ['mcq']),
    ...askForTerm(term, `What is the term for ${definition}?`, isUnambiguous ? ['short'] : []),
  ];
}

function writeDescriptionQuestions(
  fact: FactOfKind<'description'>,
  isEnglish: boolean,
): Question[] {
  const { term, description, topic } = fact;
  const prefix = topic === '' ? '' : `${topic}\n`;
  if (!isEnglish) {
    return [
      { type: 'flash', prompt: `${prefix}${term.text}`, answer: description },
      ...askForTerm(term, `${prefix}${CLOZE_BLANK}: ${description}`, ['mcq', 'short']),
    ];
  }
  const prompt = `Which term matches the description “${capitalizeText(description)}”?`;
  const meaningPrompt =
    topic === '' ? askForMeaning({ ...term, article: null }) : `${topic}: explain “${term.text}”.`;
  return [
    { type: 'flash', prompt: meaningPrompt, answer: formatSentence(description) },
    ...askForTerm(term, prompt, ['mcq']),
  ];
}

function writeClozeQuestions(fact: FactOfKind<'cloze'>, isEnglish: boolean): Question[] {
  const { term, before, after, isUnambiguous } = fact;
  // "an" would reveal the answer's first letter.
  const prompt = isEnglish
    ? formatSentence(`${before.replace(/\ban? $/, 'a(n) ')}${CLOZE_BLANK}${after}`)
    : `${before}${CLOZE_BLANK}${after}`;
  return askForTerm(term, prompt, isUnambiguous ? ['mcq', 'short', 'flash'] : ['mcq']);
}

/** Stage 4, question writing: returns each way in which a card can ask for the fact. */
export function writeQuestions(fact: Fact, isEnglish: boolean): Question[] {
  switch (fact.kind) {
    case 'definition':
      return writeDefinitionQuestions(fact);
    case 'description':
      return writeDescriptionQuestions(fact, isEnglish);
    case 'statement': {
      const subject = fact.term.category === 'person' ? 'Who' : 'Which of the following';
      const choices = askForTerm(fact.term, `${subject} ${fact.predicate}?`, ['mcq']);
      const { reverse } = fact;
      return reverse
        ? [
            ...choices,
            { type: 'flash', prompt: reverse.prompt, answer: formatSentence(reverse.answer) },
          ]
        : choices;
    }
    case 'cloze':
      return writeClozeQuestions(fact, isEnglish);
    case 'term-question':
      return askForTerm(fact.term, fact.prompt, ['mcq', 'short', 'flash']);
    case 'open-question':
      return [{ type: 'flash', prompt: fact.prompt, answer: fact.answer }];
  }
}

/** Returns a cloze that needs no options, for a fact that has too few distractors. */
export function writeFallbackQuestions(fact: Fact): Question[] {
  if (fact.kind === 'cloze') return writeClozeQuestions({ ...fact, isUnambiguous: true }, true);
  if (fact.kind !== 'statement') return [];
  const before = fact.term.article ? `${fact.term.article} ` : '';
  return writeFallbackQuestions({
    kind: 'cloze',
    term: fact.term,
    before,
    after: ` ${fact.predicate}`,
    isUnambiguous: true,
  });
}
