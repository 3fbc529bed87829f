import { describe, expect, it } from 'vitest';

import { parseDocument } from '../structure/parse-document';
import type { GeneratedCard } from '../types';
import { generateSpokenCards } from './generate-spoken-cards';

const RIVER_TALK = `Okay, so today we're going to talk about rivers. A watershed is basically the area
of land that drains into a river. Now, a tributary is a stream that flows into a larger river, right?
And I'm sure you've seen a few. So what is an estuary? Well, it's a body of water where a river meets
the sea. Sediment is, um, the solid material that is carried by water. A floodplain is just an area of
flat land that is covered during a flood. And an aquifer is a layer of rock that holds groundwater.
Again, an aquifer is a layer of porous rock that stores water. The homework is due next week.`;

function generateCards(text: string): GeneratedCard[] {
  return generateSpokenCards(parseDocument(text, 'video'));
}

describe('generateSpokenCards', () => {
  it('writes one card for each term that the speaker defines', () => {
    const concepts = generateCards(RIVER_TALK).map(({ concept }) => concept.toLowerCase());

    expect(concepts.sort()).toEqual([
      'aquifer',
      'estuary',
      'floodplain',
      'sediment',
      'tributary',
      'watershed',
    ]);
  });

  it('mixes the three card types', () => {
    expect(new Set(generateCards(RIVER_TALK).map(({ type }) => type)).size).toBe(3);
  });

  it('quotes the question with its answer', () => {
    const card = generateCards(RIVER_TALK).find(({ concept }) => concept === 'estuary');

    expect(card?.excerpt).toBe(
      "So what is an estuary? Well, it's a body of water where a river meets\nthe sea.",
    );
  });

  it('explains a card with another statement about its term', () => {
    const cards = generateCards(`${RIVER_TALK} An estuary is a nursery for many species of fish.`);

    expect(cards.find(({ concept }) => concept === 'estuary')?.explanation).toBe(
      'An estuary is a nursery for many species of fish.',
    );
  });

  it('takes its options from the other terms of the talk', () => {
    const options = generateCards(RIVER_TALK).flatMap((card) => card.options);

    expect(options).not.toEqual([]);
    expect(
      options.filter((option) => !RIVER_TALK.toLowerCase().includes(option.toLowerCase())),
    ).toEqual([]);
  });

  it('writes no card for small talk', () => {
    const speech = `Hi everyone. The weather is a bit better today. My dog is a very good swimmer.
      The parking is a real problem. Lunch is a great way to meet people. See you next week.`;

    expect(generateCards(speech)).toEqual([]);
  });
});
