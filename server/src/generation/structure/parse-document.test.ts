import { describe, expect, it } from 'vitest';

import { parseDocument } from './parse-document';

function listSentences(...parameters: Parameters<typeof parseDocument>): string[] {
  return parseDocument(...parameters).sentences.map(({ text }) => text);
}

describe('parseDocument', () => {
  it('splits Japanese sentences at 。', () => {
    expect(listSentences('葉は緑である。根は水を吸う。', 'note')).toEqual([
      '葉は緑である。',
      '根は水を吸う。',
    ]);
  });

  it('does not split after an abbreviation or an initial', () => {
    expect(listSentences('Dr. J. Snow left the U.S. Army. He went home.', 'note')).toEqual([
      'Dr. J. Snow left the U.S. Army.',
      'He went home.',
    ]);
  });

  it('does not split between an abbreviation and its number', () => {
    expect(listSentences('Dive to max. 20 metres.', 'note')).toEqual(['Dive to max. 20 metres.']);
  });

  it('reads simple inline mathematics as text', () => {
    expect(listSentences('Burning $\\to$ more $CO_2$.', 'note')).toEqual(['Burning → more CO2.']);
  });

  it.each(['==quota==', '<b>quota</b>', '<u>quota</u>'])('takes %s for a bold term', (term) => {
    const [sentence] = parseDocument(`A ${term} limits trade.`, 'note').sentences;

    expect(sentence?.boldTerms).toEqual(['quota']);
  });

  it.each([
    ['a definition list', 'Tides\n: the rise and fall of the sea'],
    ['a heading inside a list', '1. ### Tides\n   - the rise and fall of the sea'],
    ['underlined headings', 'Tides\n=====\nSpring tides\n-----'],
  ])('finds the parent in %s', (_, text) => {
    expect(parseDocument(text, 'note').blocks[1]?.parent?.text).toBe('Tides');
  });

  it('joins the lines of a wrapped sentence', () => {
    const text = 'A glacier is a mass of ice that moves under its own\nweight.';

    expect(listSentences(text, 'note')).toEqual([
      'A glacier is a mass of ice that moves under its own weight.',
    ]);
  });

  it('removes markup from a sentence and keeps it in the excerpt', () => {
    const [sentence] = parseDocument('- A **quota** limits [trade](a.md).', 'note').sentences;

    expect(sentence).toMatchObject({
      text: 'A quota limits trade.',
      excerpt: 'A **quota** limits [trade](a.md).',
      boldTerms: ['quota'],
    });
  });

  it('reads notes that are fenced like code', () => {
    const lines = ['Ebb - the tide falls', 'Flood - the tide rises', 'Slack - the tide turns'];

    expect(listSentences(['```', ...lines, '```'].join('\n'), 'note')).toEqual(lines);
  });

  it('leaves out code and the list of references', () => {
    const text = 'Loops repeat work.\n```\nx is a list.\n```\n# References\nSmith wrote a book.';

    expect(listSentences(text, 'pdf')).toEqual(['Loops repeat work.']);
  });

  it.each([
    ['front matter', '---\ntitle: Week 3\ntags: [tides]\n---\nTides rise twice a day.'],
    ['a comment', '<!--\nCheck this later.\n-->\nTides rise twice a day.'],
    ['a displayed formula', '$$\nF = m a\n$$\nTides rise twice a day.'],
    ['a picture credit', 'Photo by A. Keller.\n\nTides rise twice a day.'],
    ['office hours', 'Office hours are on Monday.\n\nTides rise twice a day.'],
    ['announcements', '# Announcements\nThe quiz is online.\n# Tides\nTides rise twice a day.'],
    ['a task', '- [ ] Read about tides.\n\nTides rise twice a day.'],
    ['a footnote mark', 'Tides rise twice a day.[^moon]'],
    ['wiki markup', '> [!note] [[Ocean tides|Tides]] rise ==twice==&nbsp;a day. ^a1b2'],
  ])('leaves out %s', (_, text) => {
    expect(listSentences(text, 'note')).toEqual(['Tides rise twice a day.']);
  });

  it('joins the parts of a bullet that a blank line separates', () => {
    const text = '- A glacier is a large mass of ice that moves slowly\n\nunder its own weight';

    expect(listSentences(text, 'pdf')).toEqual([
      'A glacier is a large mass of ice that moves slowly under its own weight',
    ]);
  });

  it.each([
    ['an unindented sublist', '- Kinds of tide:\n1. Spring tide'],
    ['an indented line', '- Kinds of tide:\n  Spring tide'],
  ])('makes %s a child of the item above it', (_, text) => {
    expect(parseDocument(text, 'note').blocks[1]?.parent?.text).toBe('Kinds of tide:');
  });

  it('removes filler from speech', () => {
    expect(listSentences('So, um, the the tide is basically a wave, right?', 'audio')).toEqual([
      'the tide is a wave.',
    ]);
  });

  it('splits unpunctuated speech at a pause', () => {
    expect(listSentences('tides rise twice\na day\n\nwaves come from wind', 'video')).toEqual([
      'tides rise twice a day',
      'waves come from wind',
    ]);
  });

  it.each([
    [true, 'Ludwig Boltzmann and Josiah Gibbs founded statistical mechanics.'],
    [false, 'Die Sonne ist ein Stern und besteht aus heißem Gas.'],
  ])('sets isEnglish to %s for "%s"', (expectedResult, text) => {
    expect(parseDocument(text, 'note').isEnglish).toBe(expectedResult);
  });
});
