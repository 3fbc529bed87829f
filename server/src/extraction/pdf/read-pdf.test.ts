import { describe, expect, it } from 'vitest';

import {
  buildBlankImage,
  buildPdf,
  type DrawPage,
  drawScan,
  drawText,
  withSampleFile,
} from '../../../test/sample-files';
import { composeDocument } from '../document/compose-document';
import { inspectPdf } from './inspect-pdf';
import { readPdf } from './read-pdf';

type PlacedText = [text: string, x: number, y: number, fontSize?: number, font?: string];

const SLIDE = { size: [720, 405], margin: 0 };
const BODY = 'A river carries sediment from the mountains down to the sea.';

function drawAt(...texts: PlacedText[]): DrawPage {
  return (document) => {
    for (const [text, x, y, fontSize = 11, font = 'Helvetica'] of texts) {
      document.font(font).fontSize(fontSize).text(text, x, y, { lineBreak: false });
    }
  };
}

/** Draws one line under the other, at the left margin. */
function drawLines(...lines: string[]): DrawPage {
  return drawAt(...lines.map((line, index): PlacedText => [line, 72, 200 + index * 13]));
}

async function readPages(pages: DrawPage[], options = {}) {
  const pageRange = { firstPage: 1, lastPage: pages.length };
  return withSampleFile(await buildPdf(pages, options), (filePath) =>
    readPdf({ filePath, pageRange }),
  );
}

async function extractText(pages: DrawPage[], options = {}): Promise<string> {
  return composeDocument((await readPages(pages, options)).pages).text;
}

describe('structure', () => {
  it('ranks headings by their size', async () => {
    const page = drawAt(['Rivers', 72, 150, 24], ['Deltas', 72, 200, 16], [BODY, 72, 240]);

    expect(await extractText([page])).toBe(`# Rivers\n\n## Deltas\n\n${BODY}`);
  });

  it('marks bold terms', async () => {
    const page: DrawPage = (document) => {
      document.text('A ', 72, 200, { continued: true });
      document.font('Helvetica-Bold').text('river delta', { continued: true });
      document.font('Helvetica').text(' is built from sediment.');
    };

    expect(await extractText([page])).toBe('A **river delta** is built from sediment.');
  });

  it('nests bullets by their indent', async () => {
    const page = drawAt(
      ['• Erosion', 72, 200],
      ['• cuts valleys', 90, 213],
      ['• Deposition', 72, 226],
    );

    expect(await extractText([page])).toBe('- Erosion\n  - cuts valleys\n- Deposition');
  });

  it('keeps the lines of a list without bullets apart', async () => {
    const page = drawLines('Mitosis produces two cells', 'Meiosis produces four cells');

    expect(await extractText([page])).toBe(
      'Mitosis produces two cells\n\nMeiosis produces four cells',
    );
  });

  it('keeps the cells of a table row together', async () => {
    const page = drawAt(
      ['Term', 72, 200],
      ['Meaning', 200, 200],
      ['Levee', 72, 220],
      ['A raised bank', 200, 220],
    );

    expect(await extractText([page])).toBe(
      '| Term | Meaning |\n| --- | --- |\n| Levee | A raised bank |',
    );
  });

  it('keeps an exponent apart from its base', async () => {
    const page = drawAt(
      ['The load is 10', 72, 200],
      ['6', 140, 198, 7],
      ['tonnes a year.', 147, 200],
    );

    expect(await extractText([page])).toBe('The load is 10⁶ tonnes a year.');
  });

  it('keeps the indentation of code', async () => {
    const page = drawAt(
      [BODY, 72, 170],
      ['if wet:', 72, 200, 11, 'Courier'],
      ['flow()', 98, 213, 11, 'Courier'],
    );

    expect(await extractText([page])).toBe(`${BODY}\n\n\`\`\`\nif wet:\n    flow()\n\`\`\``);
  });
});

describe('reading order', () => {
  it('reads two columns one after the other, even when they are drawn row by row', async () => {
    const page = drawAt(
      ['Water that falls on the hills runs off', 72, 200],
      ['Sand settles where the current slows', 320, 200],
      ['into streams that join to form a river.', 72, 213],
      ['down and builds a bar across the bay.', 320, 213],
    );

    expect(await extractText([page])).toBe(
      'Water that falls on the hills runs off into streams that join to form a river.\n\n' +
        'Sand settles where the current slows down and builds a bar across the bay.',
    );
  });

  it('continues a paragraph across a page break and locates its second half', async () => {
    const { pages } = await readPages([
      drawLines('A river carries'),
      drawLines('sand to the sea.'),
    ]);

    expect(composeDocument(pages)).toEqual({
      text: 'A river carries sand to the sea.',
      segments: [
        { offset: 0, pageNumber: 1, seconds: null },
        { offset: 16, pageNumber: 2, seconds: null },
      ],
    });
  });

  it.each([
    ['Rivers carry sedi-', 'ment away.', 'Rivers carry sediment away.'],
    ['Floods are life-', 'threatening events.', 'Floods are life-threatening events.'],
    ['It forms an ox-', 'bow. An ox-bow is a lake.', 'It forms an ox-bow. An ox-bow is a lake.'],
  ])('joins "%s" and "%s"', async (firstLine, secondLine, expectedText) => {
    expect(await extractText([drawLines(firstLine, secondLine)])).toBe(expectedText);
  });
});

describe('what is left out', () => {
  it('drops running headers and page numbers', async () => {
    const page: DrawPage = (document, pageIndex) => {
      drawAt(
        ['Earth Science', 72, 30],
        [BODY, 72, 200],
        [`${pageIndex + 14}`, 300, 750],
      )(document, 0);
    };

    expect(await extractText([page, page, page])).toBe([BODY, BODY, BODY].join('\n\n'));
  });

  it('drops headers that differ but carry the page number', async () => {
    const pages = ['14 Rivers', 'Deltas 15', '16 Glaciers'].map((header) =>
      drawAt([header, 72, 30], [BODY, 72, 200]),
    );

    expect(await extractText(pages)).toBe([BODY, BODY, BODY].join('\n\n'));
  });

  it('drops a table of contents', async () => {
    const contents = drawLines('Contents', 'Rivers 1', 'Deltas 9', 'Glaciers 17');

    expect(await extractText([contents, drawLines(BODY)])).toBe(BODY);
  });

  it('drops a list of references', async () => {
    const references = drawAt(['References', 72, 150, 16], ['1. Ames B: Rivers. 2004.', 72, 200]);

    expect(await extractText([drawLines(BODY), references])).toBe(BODY);
  });

  it('keeps a section that teaches references', async () => {
    const page = drawAt(
      ['References', 72, 150, 16],
      ['A reference is an alias for a variable.', 72, 200],
    );

    expect(await extractText([page])).toBe(
      '# References\n\nA reference is an alias for a variable.',
    );
  });

  it('keeps only the last step of a slide that is revealed in steps', async () => {
    const title: PlacedText = ['Rivers', 40, 30, 36];
    const bullets: PlacedText[] = [
      ['• They erode valleys', 40, 120, 20],
      ['• They build deltas', 40, 160, 20],
    ];

    const text = await extractText([drawAt(title, bullets[0]!), drawAt(...bullets, title)], SLIDE);

    expect(text).toBe('# Rivers\n\n- They erode valleys\n- They build deltas');
  });
});

describe('slides', () => {
  const TITLE: PlacedText = ['Rivers', 40, 30, 36];

  function extractSlide(...texts: PlacedText[]): Promise<string> {
    return extractText([drawAt(TITLE, ...texts)], SLIDE);
  }

  it('reads a letter in another font at the start of a line as a bullet', async () => {
    const text = await extractSlide(
      ['v', 40, 120, 20, 'Times-Roman'],
      ['Rivers erode their valleys', 60, 120, 20],
    );

    expect(text).toBe('# Rivers\n\n- Rivers erode their valleys');
  });

  it('keeps a variable at the start of a line', async () => {
    const text = await extractSlide(
      ['n', 40, 120, 20, 'Times-Italic'],
      ['number of tributaries', 56, 120, 20],
    );

    expect(text).toBe('# Rivers\n\nn number of tributaries');
  });

  it('keeps a centred header above the list of its column', async () => {
    const text = await extractSlide(
      ['Upper course', 140, 100, 20],
      ['• Steep valleys', 40, 140, 20],
      ['• Fast water', 40, 170, 20],
      ['Lower course', 490, 100, 20],
      ['• Wide plains', 390, 140, 20],
      ['• Slow water', 390, 170, 20],
    );

    expect(text).toMatch(
      /Upper course\n\n- Steep valleys\n- Fast water\n\nLower course\n\n- Wide plains/,
    );
  });

  it('reads a small digit at the start of a line as the number of an item', async () => {
    const text = await extractSlide(
      ['1', 40, 126, 11, 'Times-Roman'],
      ['Rivers erode their valleys', 60, 120, 20],
    );

    expect(text).toBe('# Rivers\n\n1. Rivers erode their valleys');
  });

  it('reads indented lines without bullets as a list', async () => {
    const text = await extractSlide(
      ['Upper course', 40, 120, 20],
      ['Steep and narrow valleys', 70, 145, 20],
      ['Rapids and waterfalls', 70, 170, 20],
    );

    expect(text).toBe(
      '# Rivers\n\nUpper course\n\n- Steep and narrow valleys\n- Rapids and waterfalls',
    );
  });

  it('joins the widely spaced lines of a bullet', async () => {
    const text = await extractSlide(
      ['• They carry sediment from the', 40, 120, 20],
      ['Alps to the sea', 54, 158, 20],
    );

    expect(text).toBe('# Rivers\n\n- They carry sediment from the Alps to the sea');
  });

  it('moves the label of a picture below the outline', async () => {
    const text = await extractSlide(
      ['River', 600, 90, 20],
      ['Mouth', 596, 112, 20],
      ['• They carry sediment from the mountains down to the sea, far away', 40, 200, 20],
    );

    expect(text).toMatch(/far away\n\nRiver Mouth$/);
  });

  it('removes a banner that is larger than the titles', async () => {
    const slides = ['Source', 'Gorge', 'Meander', 'Levee', 'Delta', 'Estuary'].map((title) =>
      drawAt(
        ['College of Geography', 40, 10, 40],
        [title, 40, 70, 30],
        [`• The ${title} is one part of a long river`, 40, 150, 20],
      ),
    );

    expect(await extractText(slides, SLIDE)).toMatch(/^# Source\n\n- The Source .*\n\n# Gorge/);
  });

  it('puts an accent that is drawn separately on its letter', async () => {
    expect(await extractSlide(['• Le d´ebit de la Loire varie', 40, 120, 20])).toContain('débit');
  });
});

describe('scanned pages', () => {
  it('lists pages that are a picture, stamped or not, but no blank or text page', async () => {
    const scan = drawScan(await buildBlankImage());
    const stampedScan: DrawPage = (document) => {
      scan(document, 0);
      document.text('Scanned with a phone');
    };

    const content = await readPages([drawText(BODY), scan, drawAt(), stampedScan]);

    expect(content.scannedPageNumbers).toEqual([2, 4]);
  });
});

describe('inspectPdf', () => {
  async function findChapters(pageCount: number, drawPage: DrawPage) {
    const pdf = await buildPdf(Array(pageCount).fill(drawPage));
    return (await withSampleFile(pdf, inspectPdf)).chapters;
  }

  it('takes chapters from the outline, without front and back matter', async () => {
    const titles: Record<number, string> = {
      0: 'Contents',
      1: 'Rivers',
      5: 'Glaciers',
      9: 'Index',
    };

    const chapters = await findChapters(10, (document, pageIndex) => {
      if (titles[pageIndex]) document.outline.addItem(titles[pageIndex]);
    });

    expect(chapters).toEqual([
      { title: 'Rivers', firstPage: 2, lastPage: 5 },
      { title: 'Glaciers', firstPage: 6, lastPage: 9 },
    ]);
  });

  it('takes chapters from the headings of a PDF without an outline', async () => {
    const titles: Record<number, string> = { 0: 'Chapter 1 Rivers', 3: 'Chapter 2 Glaciers' };

    const chapters = await findChapters(6, (document, pageIndex) => {
      drawAt([titles[pageIndex] ?? '', 72, 150, 24], [BODY, 72, 200])(document, 0);
    });

    expect(chapters).toEqual([
      { title: 'Chapter 1 Rivers', firstPage: 1, lastPage: 3 },
      { title: 'Chapter 2 Glaciers', firstPage: 4, lastPage: 6 },
    ]);
  });

  it('finds a chapter heading late in a long PDF', async () => {
    const titles = { 0: 'Chapter 1 Rivers', 54: 'Chapter 2 Glaciers' };

    const chapters = await findChapters(60, (document, pageIndex) => {
      drawAt([titles[pageIndex] ?? '', 72, 150, 24], [BODY, 72, 200])(document, 0);
    });

    expect(chapters.map(({ firstPage }) => firstPage)).toEqual([1, 55]);
  });

  it('offers no chapters for an outline that lists every slide', async () => {
    const chapters = await findChapters(6, (document, pageIndex) => {
      document.outline.addItem(`Slide ${pageIndex + 1}`);
    });

    expect(chapters).toEqual([]);
  });
});
