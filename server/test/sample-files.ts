import { writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';
import sharp from 'sharp';

import { renderPdfPage } from '../src/extraction/pdf/render-page';
import { withTemporaryFile } from '../src/storage/local-files';

export type DrawPage = (document: PDFKit.PDFDocument, pageIndex: number) => void;

/** About 2,000 characters that define enough terms for a deck. */
export const SAMPLE_NOTE = `# Plate tectonics

The lithosphere is the rigid outer shell of the Earth, made of the crust and the top of the mantle. The asthenosphere is the hot, slowly flowing layer of the mantle on which the plates ride. Alfred Wegener proposed continental drift in 1912, but he could not explain what moved the continents.

## Plate boundaries

A divergent boundary is a zone where two plates move apart and new crust forms. A convergent boundary is a zone where two plates collide. A transform fault is a fracture along which two plates slide past each other. Subduction is the process in which a dense oceanic plate sinks beneath a lighter plate. An ocean trench is a long, deep depression in the sea floor above a sinking plate. Seafloor spreading is the creation of new oceanic crust at a mid-ocean ridge.

## Earthquakes

An earthquake is a sudden release of energy stored in strained rock. The focus is the point underground at which the rock first breaks. The epicenter is the point on the surface directly above that break. A seismograph is an instrument that records the shaking of the ground. A tsunami is a series of long sea waves caused by a sudden movement of the sea floor. Liquefaction is the loss of strength in wet, loose soil during strong shaking.

## Volcanoes

Magma is molten rock that lies beneath the surface. Lava is molten rock that has erupted onto the surface. A hotspot is a place where a plume of hot mantle melts through the middle of a plate. A caldera is a large basin that forms when a volcano collapses into its emptied chamber. A shield volcano is a broad, gently sloping mountain built by runny eruptions. A stratovolcano is a steep cone built from alternating layers of ash and hardened flows. Viscosity is the resistance of a liquid to flowing, and it decides how violent an eruption is. A lahar is a fast mudflow of ash and water that runs down a river valley. Pumice is a pale rock so full of gas bubbles that it floats on water.`;

/** Builds a PDF with one page per function, on Letter paper unless `options` says otherwise. */
export function buildPdf(
  pages: DrawPage[],
  options: PDFKit.PDFDocumentOptions = {},
): Promise<Buffer> {
  const document = new PDFDocument({ ...options, autoFirstPage: false });
  pages.forEach((drawPage, pageIndex) => {
    document.addPage().font('Helvetica').fontSize(11);
    drawPage(document, pageIndex);
  });
  document.end();
  return buffer(document);
}

export function drawText(text: string): DrawPage {
  return (document) => document.text(text);
}

/** Fills the page with a picture, as a scanner does. */
export function drawScan(image: Buffer): DrawPage {
  return (document) => document.image(image, 0, 0, { width: 612, height: 792 });
}

export function withSampleFile<Result>(
  content: Uint8Array,
  read: (filePath: string) => Promise<Result>,
): Promise<Result> {
  return withTemporaryFile('sample', async (filePath) => {
    await writeFile(filePath, content);
    return read(filePath);
  });
}

/** Returns a JPEG of a printed page. It uses pdf.js's own fonts, and none of the system's. */
export async function buildPagePhoto(drawPage: DrawPage): Promise<Buffer> {
  const pdf = await buildPdf([drawPage]);
  const png = await withSampleFile(pdf, (filePath) => renderPdfPage({ filePath, pageNumber: 1 }));
  return sharp(png).jpeg().toBuffer();
}

export function buildBlankImage(width = 60, height = 80): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}

/** Returns a silent 8 kHz, 8-bit mono WAV file. */
export function buildSilentRecording(durationSeconds: number): Buffer {
  const sampleRate = 8_000;
  const samples = Buffer.alloc(durationSeconds * sampleRate, 128);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // format chunk length
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate, 28); // bytes per second
  header.writeUInt16LE(1, 32); // bytes per frame
  header.writeUInt16LE(8, 34); // bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}
