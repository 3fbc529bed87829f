import { describe, expect, it } from 'vitest';

import { listQuestions } from '../../../test/generation';
import { TECTONICS_TEXT } from '../../../test/study-texts';
import { generateBuiltInCards } from '../built-in-generator';
import { analyzeText } from '../candidates/find-candidates';
import { getImportance } from '../candidates/key-terms';

async function listConcepts(text: string): Promise<string[]> {
  const cards = await generateBuiltInCards({ kind: 'note', text, attempt: 1 });
  return cards.map(({ concept }) => concept);
}

describe('the importance of a term', () => {
  it('is higher for a defined term than for a passing phrase', () => {
    expect(getImportance('liquefaction', analyzeText(TECTONICS_TEXT, 'note'))).toBeGreaterThan(
      getImportance('wet soil', analyzeText(TECTONICS_TEXT, 'note')),
    );
  });

  it('is higher in bold type', () => {
    const boldText = TECTONICS_TEXT.replace('continental drift', '**continental drift**');

    expect(getImportance('continental drift', analyzeText(boldText, 'note'))).toBeGreaterThan(
      getImportance('continental drift', analyzeText(TECTONICS_TEXT, 'note')),
    );
  });
});

describe('the selection of cards', () => {
  it('leaves out a remark when the source has enough definitions', async () => {
    const text = `${TECTONICS_TEXT} Field trips are an exciting part of any geology course.`;

    expect(await listConcepts(text)).not.toContain('field trips');
  });

  it('does not ask for a misread word', async () => {
    const text = 'The settlers sold their tobacco to merchants from Dut before the first frost.';

    expect(listQuestions(text, 'mention').map(([concept]) => concept)).not.toContain('Dut');
  });

  it('keeps the loosely worded line of a glossary', async () => {
    const text = `osmosis - movement of water across a membrane
enzyme - protein that speeds up reactions
vacuole - stores water and nutrients
nucleus - contains the genetic material
chloroplast - site of photosynthesis
diffusion - particles move from high to low concentration`;

    expect(await listConcepts(text)).toContain('diffusion');
  });
});

describe('a quotation', () => {
  it('answers with a clause that no pattern reads', () => {
    const text = 'Some farmers adopted intercropping, sowing beans between their rows of maize.';

    expect(listQuestions(text, 'quotation')).toContainEqual([
      'intercropping',
      'What is intercropping?',
      text,
    ]);
  });

  it('includes the sentence that the clause refers to', () => {
    const text =
      'Some birds lay their eggs in the nests of other species. Such behavior is known as brood parasitism.';

    expect(listQuestions(text, 'quotation with the previous clause')).toContainEqual([
      'brood parasitism',
      'What is brood parasitism?',
      text,
    ]);
  });

  it('includes the sentence that continues the clause', () => {
    const text = 'Smiths also use annealing. It softens metal by heating and slow cooling.';

    expect(listQuestions(text, 'quotation with the next clause')).toContainEqual([
      'annealing',
      'What is annealing?',
      text,
    ]);
  });

  it('is not made of a clause that points to a figure', () => {
    expect(listQuestions('The diagram traces annealing in a furnace.', 'quotation')).toEqual([]);
  });
});
