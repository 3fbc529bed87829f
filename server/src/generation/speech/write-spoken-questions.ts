import { CLOZE_BLANK, type CardType } from '@riffle/domain';

import { type Captures, compilePattern, hasMatch } from '../grammar/token-pattern';
import { renderTokens } from '../grammar/tokens';
import type { Token } from '../grammar/types';
import type { Question } from '../questions/write-questions';
import { capitalizeText, formatSentence } from '../text/words';
import type { SpokenTerm } from './types';

/** Such a meaning cannot follow "the term for". */
const CLAUSAL_MEANING = compilePattern(
  '^ (that | when | where | how | if | to | #PRONOUN (?<! something | anything | everything | someone))',
);

function askForTerm(term: SpokenTerm, prompt: string, types: CardType[]): Question[] {
  return types.map((type) => ({ type, prompt, answer: term.text }));
}

function renderSubject(term: SpokenTerm, { qualifier = [] }: Captures): string {
  return [term.article, term.text, renderTokens(qualifier)].filter(Boolean).join(' ');
}

/** Replaces `{subject}`, `{be}`, `{do}` and the names of `captures` in `template`. */
export function fillPrompt(template: string, term: SpokenTerm, captures: Captures): string {
  const words: Partial<Record<string, string>> = {
    subject: renderSubject(term, captures),
    be: renderTokens(captures.verb ?? []) || (term.isPlural ? 'are' : 'is'),
    do: term.isPlural ? 'do' : 'does',
  };
  return template.replace(
    /\{(\w+)\}/g,
    (_, name: string) => words[name] ?? renderTokens(captures[name] ?? []),
  );
}

export function writeDefinitionQuestions(
  term: SpokenTerm,
  meaning: Token[],
  captures: Captures,
): Question[] {
  const text = renderTokens(meaning);
  const isClausal = hasMatch(CLAUSAL_MEANING, meaning);
  // Only the subject of "is" shows which article the term takes.
  const isSubject = captures.verb !== undefined || captures.qualifier !== undefined;
  const template =
    (isSubject || /^an?$/.test(term.article)) && !isClausal
      ? 'What {be} {subject}?'
      : `What is meant by “${captures.qualifier ? '{subject}' : '{term}'}”?`;
  const flash: Question = {
    type: 'flash',
    prompt: fillPrompt(template, term, captures),
    answer: formatSentence(text),
  };
  // Without its qualifier, the meaning may not make sense: "the time that it takes to swing".
  if (captures.qualifier) return [flash];
  const description = `Which term matches the description “${capitalizeText(text)}”?`;
  return [
    flash,
    ...askForTerm(term, isClausal ? description : `Which term refers to ${text}?`, ['mcq']),
    ...askForTerm(term, isClausal ? description : `What is the term for ${text}?`, ['short']),
  ];
}

function renderBlank({ article }: SpokenTerm): string {
  // "an" would reveal the answer's first letter.
  return `${article.replace(/^an?$/, 'a(n)')} ${CLOZE_BLANK}`.trim();
}

export function writeClozeQuestions(
  term: SpokenTerm,
  statement: Token[],
  isUnambiguous: boolean,
): Question[] {
  const start = statement.findIndex((token) => token === term.tokens[0]);
  const before = renderTokens(statement.slice(0, start - (term.article ? 1 : 0)));
  const rest = statement.slice(start + term.tokens.length);
  const after = `${rest[0]?.word === ',' ? ',' : ''} ${renderTokens(rest)}`;
  const prompt = formatSentence(`${before} ${renderBlank(term)}${after}`.trim());
  return askForTerm(term, prompt, isUnambiguous ? ['mcq', 'short'] : ['mcq']);
}

export function writeNamingQuestions(
  term: SpokenTerm,
  description: Token[],
  isCondition: boolean,
): Question[] {
  const text = capitalizeText(renderTokens(description));
  const prompt = `${text}${isCondition ? ', this' : '. This'} is called ${renderBlank(term)}.`;
  return askForTerm(term, prompt, ['mcq', 'short']);
}
