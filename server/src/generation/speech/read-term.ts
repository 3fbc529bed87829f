import { isAbstractNoun, isDefinableNoun } from '../grammar/general-vocabulary';
import type { Captures } from '../grammar/token-pattern';
import { renderTokens } from '../grammar/tokens';
import { createWordSet } from '../text/words';
import type { SpokenTerm } from './types';

/** Words with which a speaker judges, counts or points, and that belong to no term. */
const NON_TERM_WORDS = createWordSet(`
  actual additional amazing bad best better biggest bottom bunch certain cool couple different easy
  easiest entire everybody example favorite final following folks guy guys important
  interesting key kind last latter little lot lots main next nice obvious ok okay one only original
  other overall own part particular previous question reason right same similar sort stuff thing
  things today top trick useful way ways whole yeah`);

const ORDINALS = createWordSet('first second third fourth fifth');
const CONTRACTION = /'(?:ll|d|re|ve)$/;
const MAX_WORD_COUNT = 4;

/** Returns the captured `term`, or null if its words cannot name a concept. */
export function readTerm({ article = [], term: tokens = [] }: Captures): SpokenTerm | null {
  const linkIndex = tokens.findIndex(({ word, tag }) => word === 'of' || tag === 'LINK');
  const head = tokens.at(linkIndex < 0 ? -1 : linkIndex - 1);
  if (!head || tokens.length > MAX_WORD_COUNT) return null;
  const text = renderTokens(tokens);
  const isVague =
    ORDINALS.has(head.word) ||
    (isAbstractNoun(head) && !isDefinableNoun(head) && tokens[0] === head);
  if (
    isVague ||
    tokens[0]?.word === 'good' ||
    text.length < 3 ||
    tokens.some(({ word }) => NON_TERM_WORDS.has(word) || CONTRACTION.test(word))
  )
    return null;
  return { text, tokens, article: renderTokens(article), isPlural: head.tag === 'PLURAL' };
}
