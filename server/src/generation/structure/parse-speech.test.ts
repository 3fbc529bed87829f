import { describe, expect, it } from 'vitest';

import { parseSpeech } from './parse-speech';

function listSentences(speech: string): string[] {
  return parseSpeech(speech).flatMap(({ sentences }) => sentences.map(({ text }) => text));
}

describe('parseSpeech', () => {
  it('finds the sentences of unpunctuated speech without pauses', () => {
    expect(
      listSentences("the moon pulls on the ocean so the water rises now let's look at the wind"),
    ).toEqual(['the moon pulls on the ocean', 'the water rises', "let's look at the wind"]);
  });

  it('keeps the filler in the excerpt', () => {
    const speech = 'So, um, lava is, you know, molten rock.';

    expect(parseSpeech(speech)[0]?.sentences[0]?.excerpt).toBe(speech);
  });

  it.each([
    ["That's what we call a delta.", 'That is called a delta.'],
    ['The rock is known as basalt.', 'The rock is called basalt.'],
    ['The pressure is going to be higher.', 'The pressure is higher.'],
    ['The balloon is gonna rise.', 'The balloon will rise.'],
    ['A reef is kind of a wall of coral.', 'A reef is a wall of coral.'],
    ['A reef is a kind of wall.', 'A reef is a kind of wall.'],
    ['If you know the mass, divide it.', 'If you know the mass, divide it.'],
    ['Retinol is vitamin A, a soluble vitamin.', 'Retinol is vitamin A, a soluble vitamin.'],
    ['A bat is not really a bird.', 'A bat is not really a bird.'],
  ])('writes "%s" as "%s"', (speech, expectedSentence) => {
    expect(listSentences(speech)).toEqual([expectedSentence]);
  });
});
