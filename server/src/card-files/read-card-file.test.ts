import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ApiError } from '../http/api-error';
import { readCardFile } from './read-card-file';

function readText(text, layout = {}) {
  return readCardFile({ file: { text }, layout });
}

function readBytes(bytes, layout = {}) {
  return readCardFile({ file: { base64: bytes.toString('base64') }, layout });
}

function listSides(file) {
  return file.cards.map((card) => [card.prompt, card.answer]);
}

describe('separators and quoting', () => {
  it('splits at the comma although every row has a colon', () => {
    expect(listSides(readText('Noon,12:00\nScale,1:50'))).toEqual([
      ['Noon', '12:00'],
      ['Scale', '1:50'],
    ]);
  });

  it('keeps commas, quotes and line breaks of quoted fields under a padded header', () => {
    const file = readText('\uFEFF#separator:Comma,,\r\n"a, b","say ""hi""\nagain"');

    expect(listSides(file)).toEqual([['a, b', 'say "hi"\nagain']]);
  });

  it('continues a Quizlet answer on a line without a tab', () => {
    const file = readText('States\tsolid; liquid\ngas\nIon\tcharged atom');

    expect(listSides(file)).toEqual([
      ['States', 'solid; liquid\ngas'],
      ['Ion', 'charged atom'],
    ]);
  });

  it('treats the quotation marks of a Quizlet export as text', () => {
    const file = readText('Hamlet\t"To be" or not\nMacbeth\tThane');

    expect(listSides(file)).toEqual([
      ['Hamlet', '"To be" or not'],
      ['Macbeth', 'Thane'],
    ]);
  });

  it('prefers the semicolon to decimal commas', () => {
    expect(listSides(readText('pi;3,14\ne;2,72'))).toEqual([
      ['pi', '3,14'],
      ['e', '2,72'],
    ]);
  });

  it('keeps the rest of an answer after an unquoted comma', () => {
    const file = readText('Ion,charged\nAtom,neutral\nStates,solid, liquid');

    expect(listSides(file)[2]).toEqual(['States', 'solid, liquid']);
  });

  it('names the row of an unclosed quote', () => {
    expect(() => readText('a,b\nc,d\ne,"f\ng,h')).toThrow('Row 3');
  });
});

describe('rows and columns', () => {
  it.each([
    ['a title row', 'Biology,\n\nIon,charged\nAtom,neutral'],
    ['a header row', 'Term,Definition\nIon,charged\nAtom,neutral'],
    ['the answers first', 'Answer,Question\ncharged,Ion\nneutral,Atom'],
    ['a code fence', '```csv\nIon,charged\nAtom,neutral\n```\n'],
    ['an outdated separator header', '#separator:tab,\nIon,charged\nAtom,neutral'],
    ['empty rows', 'Ion,charged\n,\n\nAtom,neutral\n,'],
    ['carriage returns', 'Ion,charged\rAtom,neutral\r'],
    ['an empty first column', ',Ion,charged\n,Atom,neutral'],
    ['a column of row numbers', 'id,Term,Definition\n1,Ion,charged\n2,Atom,neutral'],
  ])('reads a file with %s like a clean one', (_description, text) => {
    expect(listSides(readText(text))).toEqual([
      ['Ion', 'charged'],
      ['Atom', 'neutral'],
    ]);
  });

  it('skips the metadata columns of an Anki export', () => {
    const text =
      '#separator:tab\n#notetype column:1\n#deck column:2\n#tags column:5\nBasic\tBio\tIon\tcharged\tweek1';

    expect(listSides(readText(text))).toEqual([['Ion', 'charged']]);
  });

  it('uses the chosen front and back columns', () => {
    const file = readText('Ion,noun,charged', { frontColumn: 2, backColumn: 0 });

    expect(listSides(file)).toEqual([['charged', 'Ion']]);
  });

  it('reports a row without a back', () => {
    expect(readText('Ion,charged\nAtom,').skippedRows).toEqual([
      { rowNumber: 2, reason: 'incomplete' },
    ]);
  });

  it('refuses 10,001 cards', () => {
    expect(() => readText('a,b\n'.repeat(10_001))).toThrow('the limit is 10000');
  });
});

describe('markup', () => {
  it('converts HTML to text', () => {
    expect(listSides(readText('#html:true\n<b>R&amp;D</b>\tone<br>two'))).toEqual([
      ['R&D', 'one\ntwo'],
    ]);
  });

  it('keeps angle brackets in a file without markup', () => {
    expect(listSides(readText('List<String>,a list'))).toEqual([['List<String>', 'a list']]);
  });

  it('turns an Anki cloze deletion into a blank', () => {
    const file = readText('#separator:tab\nRNA is made in the {{c1::nucleolus::organelle}}.\t');

    expect(listSides(file)).toEqual([['RNA is made in the _____.', 'nucleolus']]);
  });
});

describe('encodings', () => {
  it('reads UTF-16 with a byte order mark', () => {
    expect(listSides(readBytes(Buffer.from('\uFEFFcafé\tcoffee', 'utf16le')))).toEqual([
      ['café', 'coffee'],
    ]);
  });

  it('reports bytes that are not UTF-8', () => {
    expect(readBytes(Buffer.from('café,coffee', 'latin1')).hasEncodingErrors).toBe(true);
  });

  it('decodes with the chosen encoding', () => {
    const file = readBytes(Buffer.from('café,coffee', 'latin1'), { encoding: 'windows-1252' });

    expect(listSides(file)).toEqual([['café', 'coffee']]);
  });

  it('refuses a binary file', () => {
    expect(() => readBytes(Buffer.from('PK\x03\x04\x00\x00'))).toThrow('NUL');
  });
});

it('throws only ApiError for arbitrary text', () => {
  const token = fc.constantFrom(
    'a',
    ',',
    ';',
    '\t',
    '\n',
    '"',
    '#html:true\n',
    '#deck column:x\n',
    '<br>',
    '<',
    '{{c1::',
    '}}',
  );
  function captureError(tokens) {
    try {
      return void readText(tokens.join(''));
    } catch (error) {
      return error instanceof ApiError ? undefined : error;
    }
  }

  fc.assert(
    fc.property(fc.array(token, { maxLength: 40 }), (tokens) => {
      expect(captureError(tokens)).toBeUndefined();
    }),
    { seed: 1, numRuns: 500 },
  );
});
