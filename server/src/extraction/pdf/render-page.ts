import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { withPdfDocument } from './pdf-document';

type Canvas = Parameters<PDFPageProxy['render']>[0]['canvas'] & {
  encode(format: 'png'): Promise<Buffer>;
};

/** The part of pdf.js's canvas factory for Node that is used here; pdf.js types it as `Object`. */
interface CanvasFactory {
  create(width: number, height: number): { canvas: Canvas };
  destroy(surface: { canvas: Canvas }): void;
}

/** About 220 dpi for an A4 page. */
const LONG_EDGE_PIXELS = 2_600;
/** Admits an A4 scan at 600 dpi. */
const MAX_IMAGE_PIXEL_COUNT = 36_000_000;

/** Renders one page as a PNG image for text recognition. */
export function renderPdfPage(input: {
  filePath: string;
  pageNumber: number;
}): Promise<Uint8Array> {
  const options = { filePath: input.filePath, maxImagePixelCount: MAX_IMAGE_PIXEL_COUNT };
  return withPdfDocument(options, async (document) => {
    const page = await document.getPage(input.pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: LONG_EDGE_PIXELS / Math.max(width, height) });
    const canvasFactory = document.canvasFactory as CanvasFactory;
    const surface = canvasFactory.create(Math.ceil(viewport.width), Math.ceil(viewport.height));
    try {
      await page.render({ canvas: surface.canvas, viewport }).promise;
      return await surface.canvas.encode('png');
    } finally {
      canvasFactory.destroy(surface);
    }
  });
}
