import { CLOZE_BLANK, type SourceKind } from '@riffle/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { INFLATION_TRANSCRIPT, SLEEP_TEXT, TECTONICS_TEXT } from '../../test/study-texts';
import { generateBuiltInCards } from './built-in-generator';
import { generateValidCards } from './generate-valid-cards';
import type { GeneratedCard } from './types';

const JAPANESE_TEXT =
  '光合成は植物が光を使って養分を作る働きである。葉緑体には緑色の色素が含まれている。植物は気孔から二酸化炭素を取り入れる。根から吸収された水は道管を通って葉に運ばれる。ミトコンドリアは呼吸によって力を取り出す器官である。';

const ORGAN_TEXT = `The liver is an organ that produces bile for the digestion of fat. The spleen is an organ that filters old cells from the blood. The kidney is an organ that removes urea from the blood. The thyroid is an organ that regulates metabolism with hormones. An organ is a group of tissues that perform one function. Digestion is the breakdown of food into absorbable molecules.`;

function generateDeck(text: string, kind: SourceKind = 'note'): Promise<GeneratedCard[]> {
  return generateValidCards(generateBuiltInCards, { kind, text });
}

function buildGlossary(entryCount: number): string {
  return Array.from(
    { length: entryCount },
    (_, index) => `- Alloy ${index}: a metal that melts at ${900 + index} degrees in a furnace`,
  ).join('\n');
}

describe('generateBuiltInCards', () => {
  it('makes the defined terms of a text its concepts', async () => {
    const cards = await generateDeck(TECTONICS_TEXT);

    expect(cards.map(({ concept }) => concept)).toEqual(
      expect.arrayContaining([
        'lithosphere',
        'asthenosphere',
        'subduction',
        'seafloor spreading',
        'seismograph',
        'tsunami',
        'liquefaction',
      ]),
    );
  });

  it('mixes the three card types', async () => {
    const cards = await generateDeck(TECTONICS_TEXT);

    expect(new Set(cards.map(({ type }) => type))).toEqual(new Set(['mcq', 'short', 'flash']));
  });

  it('explains a card with the sentence that follows its fact', async () => {
    const cards = await generateDeck(TECTONICS_TEXT);

    expect(cards.find(({ concept }) => concept === 'liquefaction')?.explanation).toBe(
      'It can tilt whole buildings.',
    );
  });

  it('offers terms of the same kind as options, and not their class', async () => {
    const cards = await generateDeck(ORGAN_TEXT);

    const organQuestion = cards.find(
      ({ type, prompt }) => type === 'mcq' && prompt.startsWith('Which organ'),
    );
    expect(organQuestion?.options).toEqual(['Kidney', 'Liver', 'Spleen', 'Thyroid']);
  });

  it('yields 5 cards from prose that defines nothing', async () => {
    expect(await generateDeck(SLEEP_TEXT)).toHaveLength(5);
  });

  it('does not pair a heading with the bullet of another heading', async () => {
    const text = 'Mitosis\n- produces two cells\n\nMeiosis\n- produces four cells';

    const cards = await generateBuiltInCards({ kind: 'note', text, attempt: 1 });

    expect(cards.map(({ prompt, answer }) => [prompt, answer])).toEqual([
      ['What does mitosis do?', 'It produces two cells.'],
      ['What does meiosis do?', 'It produces four cells.'],
    ]);
  });

  it('finds the definitions in unpunctuated captions', async () => {
    const cards = await generateDeck(INFLATION_TRANSCRIPT, 'video');

    expect(cards.map(({ concept }) => concept)).toEqual([
      'inflation',
      'consumer price index',
      'deflation',
      'demand-pull inflation',
      'cost-push inflation',
      'stagflation',
    ]);
  });

  it('makes clozes that restore to their sentences from a Japanese note', async () => {
    const cards = await generateDeck(JAPANESE_TEXT);

    expect(cards.map(({ prompt, answer }) => prompt.replace(CLOZE_BLANK, answer)).join('')).toBe(
      JAPANESE_TEXT,
    );
  });

  it('takes 4 cards from each tenth of a long source', async () => {
    const text = buildGlossary(300);

    const cards = await generateDeck(text);

    const tenths = cards.map(({ excerpt }) =>
      Math.floor((10 * text.indexOf(excerpt)) / text.length),
    );
    expect(tenths.join('')).toBe('0000111122223333444455556666777788889999');
  });

  it('fails for text that teaches nothing', async () => {
    await expect(generateDeck('ha '.repeat(200))).rejects.toMatchObject({
      code: 'insufficient_cards',
    });
  });

  it('quotes the source verbatim for any mix of words and markup', async () => {
    const pieces = [
      ...new Set(TECTONICS_TEXT.split(/(?<= )/)),
      ' is a ',
      '. ',
      ', ',
      ': ',
      '\n',
      '\r\n\r\n',
      '\n- ',
      '\n# ',
      '**',
      '(',
      ')',
      '|',
      '\t',
      '。',
      '😀',
    ];
    const texts = fc
      .array(fc.constantFrom(...pieces), { minLength: 40, maxLength: 120 })
      .map((parts) => parts.join(''));

    await fc.assert(
      fc.asyncProperty(texts, fc.constantFrom<SourceKind>('note', 'audio'), async (text, kind) => {
        const cards = await generateBuiltInCards({ kind, text, attempt: 2 });
        expect(cards.filter(({ excerpt }) => !text.includes(excerpt))).toEqual([]);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});
