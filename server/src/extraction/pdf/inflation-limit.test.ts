import { deflateSync } from 'node:zlib';

import { expect, it } from 'vitest';

import { buildPdf, withSampleFile } from '../../../test/sample-files';
import { inspectPdf } from './inspect-pdf';

const COMPRESSED_100_MB = deflateSync(Buffer.alloc(100 * 1024 * 1024));

async function inspectPdfWithStream(dictionary: object, data: Buffer) {
  const pdf = await buildPdf([(document) => document.ref(dictionary).end(data)]);
  return withSampleFile(pdf, inspectPdf);
}

it.each([
  ['once', ['FlateDecode'], COMPRESSED_100_MB],
  ['twice', ['FlateDecode', 'FlateDecode'], deflateSync(COMPRESSED_100_MB)],
])('refuses a small PDF with 100 MB compressed %s', async (_description, filters, data) => {
  await expect(inspectPdfWithStream({ Filter: filters }, data)).rejects.toThrow('inflates to over');
});

it('accepts an image of that size', async () => {
  const dictionary = { Subtype: 'Image', Filter: 'FlateDecode' };

  expect((await inspectPdfWithStream(dictionary, COMPRESSED_100_MB)).pageCount).toBe(1);
});
