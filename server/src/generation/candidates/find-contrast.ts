import { isSelfContained } from '../grammar/context-dependence';
import { compilePattern, matchFirst } from '../grammar/token-pattern';
import { renderTokens } from '../grammar/tokens';
import type { Clause } from '../grammar/types';
import { containsPhrase } from '../text/contains-phrase';
import { formatSentence } from '../text/words';
import { isTermLike } from './terms';
import type { SentenceCandidate } from './types';

const MAX_ANSWER_LENGTH = 280;

const SUBJECT = compilePattern(
  '^ (?<subject> #ARTICLE? (?<term> TERM)) #ADVERB? (?<verb> FINITE) ANY{2}',
);

/** Finds two terms that one sentence opposes: "Arteries ..., whereas veins ...". */
export function findContrast(clause: Clause): SentenceCandidate[] {
  const { tokens, previous, passage, isContrast } = clause;
  if (!isContrast || !previous) return [];
  const [first, second] = [previous.tokens, tokens].map((clause) => matchFirst(SUBJECT, clause));
  if (!first?.term || !second?.term || !isTermLike(first.term) || !isTermLike(second.term))
    return [];
  const [firstName, secondName] = [first, second].map(({ subject = [] }) => renderTokens(subject));
  const answer = formatSentence(
    `${renderTokens(previous.tokens)}, whereas ${renderTokens(tokens)}`,
  );
  if (firstName === secondName || answer.length > MAX_ANSWER_LENGTH) return [];
  // A concession picks up a noun of its first clause: "While ads annoy voters, voters watch them".
  if (containsPhrase(renderTokens(previous.tokens), renderTokens(second.term))) return [];
  // Figures belong to a worked example.
  if ([...previous.tokens, ...tokens].some(({ text }) => /^\$?\d/.test(text))) return [];
  if (!isSelfContained([...previous.tokens, ...tokens])) return [];

  const isPast =
    first.verb?.[0]?.tag === 'PAST' || /^(?:was|were)$/.test(first.verb?.[0]?.word ?? '');
  const fact = {
    kind: 'open-question',
    prompt: `How ${isPast ? 'did' : 'do'} ${firstName} and ${secondName} differ?`,
    answer,
  } as const;
  const content = [...previous.tokens, ...tokens];
  return [
    { concept: renderTokens(first.term), clause: previous },
    { concept: renderTokens(second.term), clause },
  ].map((side) => ({ ...side, fact, content, passage, rule: 'contrast' }));
}
