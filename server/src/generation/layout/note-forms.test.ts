import { describe, expect, it } from 'vitest';

import { listQuestions } from '../../../test/generation';
import { analyzeText, findCandidates } from '../candidates/find-candidates';
import { isNoteFragment } from './is-note-fragment';
import { measureLayoutMargin } from './layout-margin';
import { AUTHORED_CONFIDENCE } from './sum-signals';

function listPrompts(text: string, rule: string): string[] {
  return listQuestions(text, rule).map(([, prompt]) => prompt);
}

describe('descriptions', () => {
  it('puts the title before a label that is an everyday word', () => {
    const text = '# Sailing rigs\n- Main: the sail behind the mast\n- Head: a sail at the bow';

    expect(listPrompts(text, 'labelled line')).toContain('Sailing rigs\nDescribe “head”.');
  });

  it('skips a title that names no subject when it looks for the topic', () => {
    const text = '# Sailing rigs\n## Overview\n- Head: a sail at the bow of a boat';

    expect(listPrompts(text, 'labelled line')).toEqual(['Sailing rigs\nDescribe “head”.']);
  });

  it('leaves out the part of a note that points to something else', () => {
    const text = '- Neap tide: weak, twice monthly - see this chart';

    expect(listQuestions(text, 'labelled line')[0]?.[2]).toBe('Weak, twice monthly.');
  });

  it('joins the first bullets under a title', () => {
    const text = '## Tundra\n- Frozen subsoil all year\n- Short summers';

    expect(listQuestions(text, 'summary')).toEqual([
      ['tundra', 'Describe “tundra”.', 'Frozen subsoil all year; short summers.'],
    ]);
  });

  it('does not join bullets that are the members of a list', () => {
    expect(listQuestions('## Tundra\n- Arctic foxes\n- Snowy owls', 'summary')).toEqual([]);
  });

  it('reads a term with its gloss in parentheses', () => {
    expect(listQuestions('- Ablation (loss of ice from a glacier)', 'labelled line')[0]?.[2]).toBe(
      'Loss of ice from a glacier.',
    );
  });

  it('reads a quoted definition without its author', () => {
    const text = '# Estuary\n- “A body of water where a river meets the sea” (Keller, 1990)';

    expect(listQuestions(text, 'bullet')[0]?.[2]).toBe(
      'A body of water where a river meets the sea.',
    );
  });

  it('does not take an example for a description', () => {
    expect(listQuestions('- Rift valley: e.g. the lakes of East Africa', 'labelled line')).toEqual(
      [],
    );
  });

  it('rates a label under "Uses" below the same label under a neutral title', () => {
    const [underUses, underNeutralTitle] = ['Uses of drones', 'Drones'].map((title) =>
      findCandidates(
        analyzeText(`# ${title}\n- Farming: spraying crops from the air`, 'note'),
      ).find(({ rule }) => rule === 'labelled line'),
    );

    expect(underUses.confidence).toBeLessThan(underNeutralTitle.confidence);
  });

  it('takes every entry of a section of definitions for a card', () => {
    const text = '# Definitions\n- Fetch: open water, windward\n- Swash: surf, uphill';

    const entries = findCandidates(analyzeText(text, 'note')).filter(
      ({ rule }) => rule === 'labelled line',
    );

    expect(entries.map(({ confidence }) => confidence)).toEqual([
      AUTHORED_CONFIDENCE,
      AUTHORED_CONFIDENCE,
    ]);
  });

  it('accepts a label with a judging adjective that the source repeats', () => {
    const text = '- Main sail: the sail behind the mast\n- Main sail up\n- Main sail down';

    expect(listQuestions(text, 'labelled line')[0]?.[0]).toBe('main sail');
  });

  it.each([
    [true, 'A norm is a function that gives the length of a vector in $\\mathbb{R}$.'],
    [false, 'A norm is a function that gives the length of a vector.'],
  ])('sets isNoteFragment to %s for %j', (expectedResult, text) => {
    const [candidate] = findCandidates(analyzeText(text, 'note'));

    expect(isNoteFragment(candidate)).toBe(expectedResult);
  });
});

describe('abbreviations', () => {
  it.each(['# Sea Surface Temperature (SST)', '- SST (Sea Surface Temperature) is rising'])(
    'asks for the long form in %j',
    (text) => {
      expect(listQuestions(text, 'abbreviation')).toEqual([
        ['SST', 'What does SST stand for?', 'Sea Surface Temperature'],
      ]);
    },
  );

  it('keeps the three abbreviations that the notes use most', () => {
    const text =
      '- Wind Speed (WS)\n- Sea Level (SL)\n- Air Mass (AM)\n- Dew Point (DP)\n- DP, AM and SL vary';

    expect(listQuestions(text, 'abbreviation').map(([concept]) => concept)).toEqual([
      'SL',
      'AM',
      'DP',
    ]);
  });

  it('ignores capitals that are not the initials of the words before them', () => {
    expect(listQuestions('- Readings from the buoys (SST)', 'abbreviation')).toEqual([]);
  });
});

describe('formulas', () => {
  it('asks for a formula in words', () => {
    expect(listQuestions('- Density = mass / volume', 'formula')).toEqual([
      ['density', 'What is the formula for density?', 'mass / volume'],
    ]);
  });

  it('ignores a calculation', () => {
    expect(listQuestions('- Density = 54 grams / twenty litres', 'formula')).toEqual([]);
  });
});

describe('table headers', () => {
  it.each([
    ['a substance', '| Metal | Water |\n|-|-|\n| Sodium | reacts at once |', 'Sodium — Water?'],
    [
      'the property of an adjective',
      '| Force | Range |\n|-|-|\n| Nuclear | short |',
      'Nuclear — Range?',
    ],
  ])('asks tersely for %s', (_, text, expectedPrompt) => {
    expect(listPrompts(text, 'table cell')).toEqual([expectedPrompt]);
  });
});

describe('comparisons', () => {
  it('asks for the difference between the sides of a title', () => {
    const text =
      '# Weather vs. climate\n- Weather changes from hour to hour\n- Climate is an average over decades';

    expect(listQuestions(text, 'comparison')[0]?.slice(1)).toEqual([
      'Weather vs. climate: what is the difference?',
      '• Weather changes from hour to hour\n• Climate is an average over decades',
    ]);
  });

  it('needs a line about each side', () => {
    const text = '# Weather vs. climate\n- Weather changes from hour to hour\n- Both need records';

    expect(listQuestions(text, 'comparison')).toEqual([]);
  });
});

describe('list titles', () => {
  it.each([
    ['list', '# Wind power: advantages', 'What are the advantages of wind power?'],
    ['aspect', '# Purpose of a dam', 'What is the purpose of a dam?'],
    ['aspect', '# Formation of a delta', 'Describe the formation of a delta.'],
    ['open sentence', 'Fertile soil consists of:', 'Fertile soil consists of: _____, _____'],
  ])('has a %s rule for %j', (rule, title, expectedPrompt) => {
    expect(listPrompts(`${title}\n- fine silt\n- slow water`, rule)).toEqual([expectedPrompt]);
  });

  it('asks for a list on one line', () => {
    expect(listQuestions('- Three states of matter: solid, liquid and gas', 'list')[0]).toEqual([
      'three states of matter',
      'What are the three states of matter?',
      '• solid\n• liquid\n• gas',
    ]);
  });

  it('does not take long sentences under a plural term for its members', () => {
    const text =
      '# Sand dunes\n- Wind piles up loose sand wherever a plant or a rock slows it down enough\n- They drift';

    expect(listQuestions(text, 'list')).toEqual([]);
  });
});

describe('written questions', () => {
  it('reads a question and its answer in one bullet', () => {
    const text = '- Why does ice float? Because it is less dense than water.';

    expect(listQuestions(text, 'written question')[0]?.slice(1)).toEqual([
      'Why does ice float?',
      'Because it is less dense than water.',
    ]);
  });

  it.each([
    [AUTHORED_CONFIDENCE, 0],
    [0.9, -0.55],
  ])(
    'gives a fact of confidence %d and low usability a margin of %d',
    (confidence, expectedMargin) => {
      expect(measureLayoutMargin({ confidence }, 0.1)).toBeCloseTo(expectedMargin);
    },
  );
});

describe('other languages', () => {
  it.each([
    ['erosión', 'La erosión es un proceso que desgasta las rocas de la superficie.'],
    ['Gletscher', 'Ein Gletscher ist eine Masse aus Eis, die langsam talwärts fließt.'],
    ['marée', '# Marée\nLa marée soulève deux fois par jour le niveau de la mer.'],
    ['delta', 'Ese depósito de arena junto al mar se llama **delta** en geografía.'],
  ])('leaves a blank for the term %s that a sentence defines', (term, text) => {
    expect(listQuestions(text, 'defined word')[0]?.[2]).toBe(term);
  });

  it('does not take a pronoun for a defined term', () => {
    const text = 'Dieses Gestein ist ein Beleg für die frühere Lage der Küste.';

    expect(listQuestions(text, 'defined word')).toEqual([]);
  });

  it('leaves no blank inside a word', () => {
    const text = 'Im Winter wächst der **Gletscher**rand durch neuen Schnee um einige Meter.';

    expect(listQuestions(text, 'keyword').map(([concept]) => concept)).not.toContain('Gletscher');
  });

  it('gives a bullet the subject of its heading', () => {
    const text = '# Moräne\n- Wall aus Schutt, den ein Gletscher ablagert';

    expect(listQuestions(text, 'bullet')).toEqual([
      ['Moräne', 'Moräne', 'Wall aus Schutt, den ein Gletscher ablagert'],
    ]);
  });

  it('takes the subject of a "Definition" label from its heading', () => {
    const text = '# Morrena\n- Definición: depósito de rocas que deja un glaciar';

    expect(listQuestions(text, 'labelled line')[0]?.[0]).toBe('Morrena');
  });

  it.each(['Beispiel', 'Vorteile', 'Bei Frost', 'Fall 2'])(
    'does not take %j for a term',
    (label) => {
      expect(listQuestions(`- ${label}: das Gestein zerfällt schneller`, 'labelled line')).toEqual(
        [],
      );
    },
  );
});

describe('a line that only looks like a form of note', () => {
  it.each([
    [
      'formula',
      'a definition with a dash',
      '- Osmosis = movement of water across a membrane - no energy needed',
    ],
    ['labelled line', 'a ratio', '- Carbon:nitrogen ratio controls the speed of decomposition'],
    ['labelled line', 'a reminder', '- Chloroplast (will be on the exam)'],
    [
      'comparison',
      'a court case',
      '## Miranda vs. Arizona\n- Miranda confessed without being told of his rights\n- Arizona courts convicted him using the confession',
    ],
  ])('"%s" does not match %s', (rule, _description, text) => {
    expect(listQuestions(text, rule)).toEqual([]);
  });

  it('keeps the last member of a list whole when the title gives no count', () => {
    expect(listQuestions('- Types of joints: hinge, pivot, ball and socket', 'list')[0]?.[2]).toBe(
      '• hinge\n• pivot\n• ball and socket',
    );
  });
});
