import * as tf from '@tensorflow/tfjs-core';
import { beforeAll, describe, expect, it } from 'vitest';

import { analyzeSentences } from '../grammar/analyze-sentences';
import { renderTokens } from '../grammar/tokens';
import { parseDocument } from '../structure/parse-document';
import { rateClauses } from './rate-clauses';
import { backendReady } from './tensor-operations';

const DEFINITION =
  'The quorum, the smallest number of members who can hold a vote, is fixed by law.';

/** Returns the rating of each span of the first clause, by its text. */
function rateFirstClause(text: string) {
  const document = parseDocument(text, 'note');
  const [spans] = rateClauses(document.blocks, analyzeSentences(document).clauses).values();
  return new Map(
    spans.map(({ clause, start, end, rating }) => [
      renderTokens(clause.tokens.slice(start, end)),
      rating,
    ]),
  );
}

beforeAll(() => backendReady);

describe('rateClauses', () => {
  it('rates the defined term as more probably explained than any other span', () => {
    const ratings = [...rateFirstClause(DEFINITION)];

    const [bestText] = ratings.sort(
      ([, first], [, second]) => second.explanation - first.explanation,
    )[0];
    expect(bestText).toBe('quorum');
  });

  it('finds the words that explain a term', () => {
    const { explanations } = rateFirstClause(DEFINITION).get('quorum');

    expect(explanations.map(({ form, tokens }) => [form, renderTokens(tokens)])).toContainEqual([
      'phrase',
      'the smallest number of members who can hold a vote',
    ]);
  });

  it('rates a clause the same when a longer one in its batch pads it', () => {
    const longSentence = `Sailors ${'rig masts and '.repeat(10)}scrub decks.`;

    expect(
      rateFirstClause(`${DEFINITION}\n\n${longSentence}`).get('quorum').explanation,
    ).toBeCloseTo(rateFirstClause(DEFINITION).get('quorum').explanation, 4);
  });

  it('leaves no tensor in memory', () => {
    const tensorCount = tf.memory().numTensors;

    rateFirstClause(DEFINITION);

    expect(tf.memory().numTensors).toBe(tensorCount);
  });
});
