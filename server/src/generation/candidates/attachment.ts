import { compilePattern, hasMatch } from '../grammar/token-pattern';
import { hasTag, isNoun } from '../grammar/tokens';
import { measureOverlap } from '../text/stems';
import { getWordRarity } from '../text/word-rarity';
import type { Reading, TermMatch } from './term-match';
import { isBold } from './terms';
import type { Material } from './types';

/** The usual form of a definition: "a branch of logic that ...", "people who ...". */
const CLASS_WITH_RESTRICTION = compilePattern(`
  ^ ( (?! the) PHRASE (of PHRASE)? (that | who | in which)
    | the (ability | tendency | process | study | practice | belief) (to | of | that | by) ) ANY{3}`);

const TRANSPARENT_PREPOSITION = /^(?:of|in|to|by|with|through|into|on)$/;

/** An author explains in passing a technical word, or a phrase that is new and then recurs. */
export function deservesComment(
  { captures, term, clause }: TermMatch,
  { fact, content }: Reading,
  material: Material,
): boolean {
  if (isBold(term, clause) || term.category !== 'common') return true;
  const { offsets = [], importance = 0 } =
    material.keyTerms.get(material.resolveConceptKey(term.text)) ?? {};
  if (offsets.filter((offset) => offset < clause.passage.offset).length > 1) return false;

  const tokens = captures.term ?? [];
  const isTechnical = tokens.some(
    ({ word, tag }) => tag !== 'NAME' && getWordRarity(word) >= (tokens.length > 1 ? 3 : 2),
  );
  const sharesGenus = fact.kind === 'definition' && measureOverlap(fact.genus, term.text) === 1;
  const isIntroduced = term.article !== 'the' && hasMatch(CLASS_WITH_RESTRICTION, content);
  return isTechnical || sharesGenus || isIntroduced || (offsets.length > 1 && importance >= 0.45);
}

/** In "the validity of IQ tests, the degree to which ...", the comment may be about either noun. */
function hasRivalAntecedent({ captures, clause: { tokens } }: TermMatch): boolean {
  const { article, term = [], owner = [] } = captures;
  const start = tokens.findIndex((token) => token === (article ?? term)[0]);
  const termRarity = Math.max(...term.map(({ word }) => getWordRarity(word)));
  if (owner.some(({ word, tag }) => tag === 'NAME' || getWordRarity(word) >= termRarity))
    return true;

  const [rival, preposition] = [tokens[start - 2], tokens[start - 1]];
  if (!rival || !isNoun(rival) || !hasTag(preposition, 'PREPOSITION')) return false;
  // "protection against flooding, or insurance": the phrase means something else than its end.
  if (!TRANSPARENT_PREPOSITION.test(preposition?.word ?? '')) return true;
  if (article) return false;
  // Otherwise the comment is about the noun that needs explaining: the rarer one.
  if (term.at(-1)?.tag === 'NAME' || (term.length === 1 && termRarity < 2)) return true;
  return getWordRarity(rival.word) >= Math.max(termRarity, 1);
}

/** Whether words set beside a term may be about something else, so that a card would be false. */
export function isMisattached(match: TermMatch, reading: Reading, material: Material): boolean {
  const { pattern } = match;
  if (pattern.construction !== 'apposed') return false;
  const isPunctuationOnly = pattern.name.startsWith('apposition');
  return (
    hasRivalAntecedent(match) || (isPunctuationOnly && !deservesComment(match, reading, material))
  );
}
