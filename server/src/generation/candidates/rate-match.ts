import { countVagueReferences, measureSpecificity } from '../grammar/context-dependence';
import { isNarrative } from '../grammar/tokens';
import { deservesComment } from './attachment';
import { countMentions } from './key-terms';
import type { Reading, TermMatch } from './term-match';
import { isBold, isMinorName } from './terms';
import type { Material } from './types';

/** Returns the confidence in one match: that of its pattern, less what casts doubt on it. */
export function rateMatch(match: TermMatch, reading: Reading, material: Material): number {
  const { pattern, term, clause } = match;
  const { fact, content } = reading;
  const isExplicit = pattern.construction === 'announced' || pattern.construction === 'named';
  const isApposed = pattern.construction === 'apposed';
  const isOfficeHolder =
    term.category === 'person' && term.text.includes(' ') && content[0]?.word === 'the';
  const isPassingName =
    term.category !== 'common' && !isBold(term, clause) && countMentions(term, material) < 2;
  const isLoose = fact.kind === 'definition' && fact.precision === 'loose' && !isBold(term, clause);
  const adjustments: [boolean, number][] = [
    [fact.kind === 'statement' && fact.reverse !== null, 0.15],
    [fact.kind === 'statement' && fact.reverse === null && isNarrative(content), -0.25],
    [isLoose, isExplicit ? -0.3 : -0.1],
    [isMinorName(term), isExplicit || isOfficeHolder ? -0.22 : -0.4],
    [isPassingName && (isMinorName(term) || !isExplicit), -0.25],
    [!isExplicit && term.category === 'common' && isNarrative(clause.tokens), -0.15],
    [!isExplicit && term.category === 'abbreviation', -0.1],
    [
      isApposed &&
        pattern.name !== 'noun called' &&
        fact.kind !== 'term-question' &&
        !deservesComment(match, reading, material),
      match.captures.verb ? -0.1 : -0.5,
    ],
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
