import { resolveDeckTarget, suggestFileTitle, suggestNoteTitle } from './deck-target';

it('names a note after its heading', () => {
  expect(suggestNoteTitle('\n# **Cell Biology**\nCells divide.')).toBe('Cell Biology');
});

it('names a note without a heading after its first words', () => {
  expect(suggestNoteTitle('All living things are made of cells, which divide to grow.')).toBe(
    'All living things are',
  );
});

it('names a file without its extension', () => {
  expect(suggestFileTitle('chapter_4.pdf')).toBe('Chapter 4');
});

it('keeps the spelling of a file name that starts with a mixed-case word', () => {
  expect(suggestFileTitle('mRNA.pdf')).toBe('mRNA');
});

it('skips a date above the heading of a note', () => {
  expect(suggestNoteTitle('# 12/9/13\n\n1. Economics\n---------')).toBe('1. Economics');
});

it('uses the suggestion when the chosen title is blank', () => {
  expect(resolveDeckTarget({ deckTitle: ' ' }, 'Genetics')).toEqual({ deckTitle: 'Genetics' });
});
