import { countVagueReferences, measureSpecificity } from '../grammar/context-dependence';
import { isNarrative } from '../grammar/tokens';
import { measureOverlap } from '../text/stems';
import { getWordRarity } from '../text/word-rarity';
import { countMentions } from './key-terms';
import type { Reading, TermMatch } from './term-match';
import { isBold, isMinorName } from './terms';
import type { Material } from './types';

/** An author explains in passing a technical word, or a phrase that is new and then recurs. */
function deservesComment(
  { captures, term, clause }: TermMatch,
  { fact }: Reading,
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
  return isTechnical || sharesGenus || (offsets.length > 1 && importance >= 0.45);
}

/** In "the validity of IQ tests, the degree to which ...", the comment may be about either noun. */
function hasRivalAntecedent({ captures, clause: { tokens } }: TermMatch): boolean {
  const { article, term = [], owner = [] } = captures;
  const start = tokens.findIndex((token) => token === (article ?? term)[0]);
  const rival = !article && tokens[start - 1]?.word === 'of' ? tokens[start - 2] : undefined;
  const termRarity = Math.max(...term.map(({ word }) => getWordRarity(word)));
  return (
    (rival !== undefined && getWordRarity(rival.word) > 0) ||
    owner.some(({ word }) => getWordRarity(word) >= termRarity)
  );
}

/** Returns the confidence in one match: that of its pattern, less what casts doubt on it. */
export function rateMatch(match: TermMatch, reading: Reading, material: Material): number {
  const { pattern, term, clause } = match;
  const { fact, content } = reading;
  const isExplicit = pattern.construction === 'announced' || pattern.construction === 'named';
  const isApposed = pattern.construction === 'apposed';
  const isOfficeHolder =
    term.category === 'person' && term.text.includes(' ') && content[0]?.word === 'the';
  const isLoose = fact.kind === 'definition' && fact.precision === 'loose' && !isBold(term, clause);
  const adjustments: [boolean, number][] = [
    [fact.kind === 'statement' && fact.reverse !== null, 0.15],
    [isLoose, isExplicit ? -0.3 : -0.1],
    [isMinorName(term), isExplicit || isOfficeHolder ? -0.22 : -0.4],
    [isMinorName(term) && !isOfficeHolder && countMentions(term, material) < 2, -0.25],
    [!isExplicit && term.category === 'common' && isNarrative(clause.tokens), -0.15],
    [!isExplicit && term.category === 'abbreviation', -0.1],
    [
      isApposed &&
        pattern.name !== 'noun called' &&
        fact.kind !== 'term-question' &&
        !deservesComment(match, reading, material),
      match.captures.verb ? -0.1 : -0.5,
    ],
    [isApposed && hasRivalAntecedent(match), -0.4],
    // A speaker's commas mark pauses rather than appositions.
    [isApposed && material.isSpeech, -0.7],
  ];
  return (
    pattern.confidence +
    (Math.min(measureSpecificity(content), 5) - 2.5) * 0.05 -
    0.06 * countVagueReferences(content) +
    adjustments.reduce((sum, [applies, adjustment]) => sum + (applies ? adjustment : 0), 0)
  );
}
