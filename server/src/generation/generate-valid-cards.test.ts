import { describe, expect, it, vi } from 'vitest';

import { buildGeneratedCard } from '../../test/generation';
import { generateValidCards } from './generate-valid-cards';
import type { GenerateCards, GeneratedCard } from './types';

const SOURCE = { kind: 'note', text: 'A lever multiplies force.' } as const;

function buildCards(...concepts: string[]): GeneratedCard[] {
  return concepts.map((concept) => buildGeneratedCard({ concept, prompt: `What is ${concept}?` }));
}

describe('generateValidCards', () => {
  it('does not retry when 5 cards are valid', async () => {
    const generateCards = vi
      .fn<GenerateCards>()
      .mockResolvedValue(buildCards('v', 'w', 'x', 'y', 'z'));

    await generateValidCards(generateCards, SOURCE);

    expect(generateCards.mock.calls).toEqual([[{ ...SOURCE, attempt: 1 }]]);
  });

  it('combines the valid cards of the first call and the retry', async () => {
    const generateCards = vi
      .fn<GenerateCards>()
      .mockResolvedValueOnce(buildCards('v', 'w', 'x'))
      .mockResolvedValueOnce(buildCards('x', 'y', 'z'));

    const cards = await generateValidCards(generateCards, SOURCE);

    expect(cards.map(({ concept }) => concept)).toEqual(['v', 'w', 'x', 'y', 'z']);
  });

  it('fails after two calls that return only invalid cards', async () => {
    const generateCards = vi
      .fn<GenerateCards>()
      .mockResolvedValue([buildGeneratedCard({ prompt: '' })]);

    await expect(generateValidCards(generateCards, SOURCE)).rejects.toMatchObject({
      code: 'insufficient_cards',
    });
    expect(generateCards).toHaveBeenCalledTimes(2);
  });
});
