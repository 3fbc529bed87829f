import { invertClause } from '../grammar/invert-clause';
import { compilePattern, hasMatch, matchAll, matchFirst } from '../grammar/token-pattern';
import { isNarrative, renderTokens } from '../grammar/tokens';
import type { Token } from '../grammar/types';
import { containsPhrase } from '../text/contains-phrase';
import { formatSentence } from '../text/words';
import { canStandAlone } from './can-stand-alone';
import { cutPhrase } from './cut-phrase';
import { CALLED, POINTER, SPEAKER, SUBJECT, TERM } from './fragments';
import { listClauses } from './list-clauses';
import { readTerm } from './read-term';
import type { SpokenClause, SpokenFact } from './types';
import { writeClozeQuestions, writeNamingQuestions } from './write-spoken-questions';

const MIN_STATEMENT_TOKEN_COUNT = 6;

/** A subject that is no pronoun for something earlier, and its verb, perhaps after a condition. */
const STATEMENT = compilePattern(`
  ^ ((if | when | whenever | as) (?! it | they | he | she) ANY{3,} | (in | for | during) PHRASE ,)?
  (PHRASE OF_PHRASE{0,2} (and PHRASE)? (#RELATIVE ANY+)? | #GERUND ANY* | we | you
  | (?<= ANY) there | (?<= ,) (it | they | that)) #ADVERB? (?! called) FINITE ANY`);

const SUBJECT_TERM = compilePattern(`${SUBJECT} #ADVERB? FINITE`);
const NAMED_TERM = compilePattern(`(called | ${SPEAKER} call (it | that | them)) ${TERM}`);
const OBJECT_TERM = compilePattern(`(?<! ^ (we | you) ANY*) (?<= #PREPOSITION | FINITE) ${TERM} $`);

/** "That is called deposition." */
const BACKWARD_NAMING = compilePattern(`
  ^ (${POINTER} (process | phenomenon)? ${CALLED}
    | ${SPEAKER} (call | refer to) (${POINTER} | them) (process
    | phenomenon)? as?) ${TERM} (?! of)`);
/** "it" and "these" name one noun of the description, not what it says. */
const CLAUSE_POINTER = compilePattern('^ ANY{0,4} (this | that)');
const TRAILING_LINKS = compilePattern('(?<links> (#PUNCTUATION | and | so | then)*) $');
const CONDITION = compilePattern('^ (if | when | whenever) (?! it | they) WORD{4,} $');

/** Wording for a case at hand, a guess or an opinion. */
const PARTICULAR_CLAIM = compilePattern(`
  would | might | could | should | maybe | probably | now | then | still | our | we
  | #BE #ADVERB? #GERUND
  | #BE #ADVERB* (#ADJECTIVE | #NUMBER) $ | the only | (wasn't | weren't | didn't) | think
  | interesting | good | great | nice`);
const SYMBOL = /^(?:[b-zB-Z]|sub)$|[=+$]|^\d{1,3}$/;

const OPENING_DATE = compilePattern('^ in (?<year> #NUMBER) ,? (?<event> ANY{4,}) $');
const FINAL_DATE = compilePattern('^ (?<event> ANY{3,}) in (?<year> #NUMBER) $');
const YEAR = /^(?:1\d|20)\d\d$/;

function isStatement(tokens: Token[]): boolean {
  return (
    tokens.length >= MIN_STATEMENT_TOKEN_COUNT &&
    hasMatch(STATEMENT, tokens) &&
    canStandAlone(tokens)
  );
}

function isGeneralClaim(tokens: Token[]): boolean {
  const isAnecdote = isNarrative(tokens) && !tokens.some(({ tag }) => tag === 'NAME');
  const isCalculation = tokens.some(({ text }) => SYMBOL.test(text));
  return !isAnecdote && !isCalculation && !hasMatch(PARTICULAR_CLAIM, tokens);
}

function isBareCondition(tokens: Token[]): boolean {
  return hasMatch(CONDITION, tokens) && canStandAlone(tokens);
}

/** Finds the clauses that can be asked with a blank for one of their terms. */
export function findSpokenClozes(clause: SpokenClause): SpokenFact[] {
  const statement = cutPhrase(clause.tokens, clause.utterance);
  if (!isStatement(statement)) return [];
  const namings = matchAll(NAMED_TERM, statement);
  if (namings.length === 0 && !isGeneralClaim(statement)) return [];
  const matches =
    namings.length > 0
      ? namings.map((captures) => ({ rule: 'called', captures }))
      : [
          { rule: 'subject', captures: matchFirst(SUBJECT_TERM, statement) },
          { rule: 'object', captures: matchFirst(OBJECT_TERM, statement) },
        ];
  return matches.flatMap(({ rule, captures = {} }): SpokenFact[] => {
    const term = readTerm(captures);
    if (!term) return [];
    const kind = rule === 'called' ? 'naming' : 'statement';
    const content = statement.filter((token) => !term.tokens.includes(token));
    const questions = writeClozeQuestions(term, statement, kind === 'naming');
    return [{ rule, kind, term, content, clause, firstUtterance: clause.utterance, questions }];
  });
}

/** Finds a name that the speaker gives to what the words before it describe. */
export function findSpokenNaming(clause: SpokenClause): SpokenFact[] {
  const term = readTerm(matchFirst(BACKWARD_NAMING, clause.tokens) ?? {});
  const { utterance, lead } = clause;
  const firstUtterance = lead.length > 0 ? utterance : utterance.previous;
  if (!term || !firstUtterance) return [];
  const tokens = lead.length > 0 ? lead : firstUtterance.tokens;
  const end = tokens.length - (matchFirst(TRAILING_LINKS, tokens)?.links?.length ?? 0);
  const content = listClauses(firstUtterance)
    .map((description) => tokens.slice(description.lead.length, end))
    .find(
      (phrase) =>
        isBareCondition(phrase) || (hasMatch(CLAUSE_POINTER, clause.tokens) && isStatement(phrase)),
    );
  if (!content || containsPhrase(renderTokens(content), term.text)) return [];
  const isCondition = isBareCondition(content);
  const rule = isCondition ? 'condition is called' : 'that is called';
  const questions = writeNamingQuestions(term, content, isCondition);
  return [{ rule, kind: 'naming', term, content, clause, firstUtterance, questions }];
}

/** "Ice floats because it is less dense than water." */
export function findSpokenReason(clause: SpokenClause): SpokenFact[] {
  const effect = cutPhrase(clause.tokens, clause.utterance);
  const rest = clause.tokens.slice(
    effect.length + (clause.tokens[effect.length]?.word === ',' ? 1 : 0),
  );
  if (rest[0]?.word !== 'because') return [];
  const term = readTerm(matchFirst(SUBJECT_TERM, effect) ?? {});
  const content = cutPhrase(rest.slice(1), clause.utterance);
  const question = invertClause(effect);
  if (
    !term ||
    !question ||
    isNarrative(effect) ||
    !canStandAlone(effect) ||
    !canStandAlone(content)
  )
    return [];
  const answer = formatSentence(`because ${renderTokens(content)}`);
  const questions = [{ type: 'flash' as const, prompt: `Why ${question}?`, answer }];
  const firstUtterance = clause.utterance;
  return [
    { rule: 'because', kind: 'explanation', term, content, clause, firstUtterance, questions },
  ];
}

/** "In 1869, Mendeleev published the periodic table." */
export function findSpokenDate(clause: SpokenClause): SpokenFact[] {
  const statement = cutPhrase(clause.tokens, clause.utterance);
  const { year = [], event: content = [] } =
    matchFirst(OPENING_DATE, statement) ?? matchFirst(FINAL_DATE, statement) ?? {};
  const text = renderTokens(year);
  const question = YEAR.test(text) && canStandAlone(content) && invertClause(content);
  if (!question) return [];
  const term = { text, tokens: year, article: '', isPlural: false };
  const questions = [{ type: 'short' as const, prompt: `In what year ${question}?`, answer: text }];
  const firstUtterance = clause.utterance;
  return [{ rule: 'year', kind: 'explanation', term, content, clause, firstUtterance, questions }];
}
