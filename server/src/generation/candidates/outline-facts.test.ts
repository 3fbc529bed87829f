import { describe, expect, it } from 'vitest';

import { listQuestions } from '../../../test/generation';

describe('facts in the layout of notes', () => {
  it('gives each bullet the subject of its own heading', () => {
    const text = '# Mitosis\n- produces two cells\n\n# Meiosis\n- produces four cells';

    expect(listQuestions(text, 'bullet')).toEqual([
      ['mitosis', 'What produces two cells?', 'mitosis'],
      ['meiosis', 'What produces four cells?', 'meiosis'],
    ]);
  });

  it('reads a "term: definition" line', () => {
    const text = 'Tariff: a tax on imported goods\nQuota: a limit on the volume of imports';

    expect(listQuestions(text, 'labelled line')[1]).toEqual([
      'quota',
      'What is meant by “quota”?',
      'A limit on the volume of imports.',
    ]);
  });

  it('reads a "term: definition" line in another language', () => {
    const text = '- Zoll: eine Abgabe auf eingeführte Waren\n- Quote: eine Grenze für Einfuhren';

    expect(listQuestions(text, 'labelled line')[0]).toEqual([
      'Zoll',
      'Zoll',
      'eine Abgabe auf eingeführte Waren',
    ]);
  });

  it('does not take an editorial label for a term', () => {
    const text = 'Example: a tax on imported steel\nNote: a quota raises no revenue at all';

    expect(listQuestions(text, 'labelled line')).toEqual([]);
  });

  it('asks for the long form of an abbreviation', () => {
    const text = 'GDP: Gross Domestic Product\nCPI: Consumer Price Index';

    expect(listQuestions(text, 'labelled line')[0]).toEqual([
      'GDP',
      'What does GDP stand for?',
      'Gross Domestic Product',
    ]);
  });

  it('keeps the subject of a label that recurs under several headings', () => {
    const text =
      '# Liver\n- Location: upper abdomen\n- Secretion: bile\n# Thyroid\n- Location: neck\n- Secretion: thyroxine';

    expect(listQuestions(text, 'attribute')[3]).toEqual([
      'Thyroid: Secretion',
      'Thyroid — Secretion?',
      'thyroxine',
    ]);
  });

  it('asks for the year of a timeline entry', () => {
    expect(listQuestions('1066: Battle of Hastings', 'date')).toEqual([
      ['Battle of Hastings', 'Which year goes with “Battle of Hastings”?', '1066'],
    ]);
  });

  it('keeps a written question with its answer', () => {
    const text = 'Q: Why do leaves look green?\nA: Chlorophyll reflects green light.';

    expect(listQuestions(text, 'written question')[0]?.slice(1)).toEqual([
      'Why do leaves look green?',
      'Chlorophyll reflects green light.',
    ]);
  });

  it.each([
    '1. What is a delta?\n   - A kind of cloud\n   - A fan of sediment\n   - A deep trench',
    'What is a delta?\na) A kind of cloud\nb) A fan of sediment',
  ])('does not take the options of an exercise for its answer: %j', (text) => {
    expect(listQuestions(text, 'written question')).toEqual([]);
  });

  it('asks for numbered steps in order', () => {
    const text = 'Stages of sleep:\n1. Light sleep\n2. Deep sleep\n3. Dreaming';

    expect(listQuestions(text, 'steps')[0]?.slice(1)).toEqual([
      'What are the stages of sleep, in order?',
      '1. Light sleep\n2. Deep sleep\n3. Dreaming',
    ]);
  });

  it('asks for a table cell by its row and column', () => {
    const text = '| Organ | Main secretion |\n|---|---|\n| Liver | Bile |\n| Stomach | Acid |';

    expect(listQuestions(text, 'table cell')[0]).toEqual([
      'Liver',
      'What is the main secretion of liver?',
      'Bile',
    ]);
  });

  it('does not pair the cells of two separate lists', () => {
    const text = '| Solids | Gases |\n|---|---|\n| Iron | Neon |\n| Salt | |';

    expect(listQuestions(text, 'table cell')).toEqual([]);
  });
});
