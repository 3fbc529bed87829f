import { z } from 'zod';

export const SEPARATORS = {
  tab: '\t',
  semicolon: ';',
  comma: ',',
  pipe: '|',
  colon: ':',
  space: ' ',
} as const;
export type SeparatorName = keyof typeof SEPARATORS;

/** A byte order mark overrides the chosen encoding, so UTF-16 needs no entry. */
const ENCODINGS = [
  'utf-8',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'macintosh',
  'shift_jis',
  'gbk',
  'euc-kr',
] as const;

const MAX_COLUMN_INDEX = 99;

const cardFileLayoutSchema = z
  .object({
    encoding: z.enum(ENCODINGS),
    separator: z.enum(Object.keys(SEPARATORS) as SeparatorName[]),
    frontColumn: z.int().min(0).max(MAX_COLUMN_INDEX),
    backColumn: z.int().min(0).max(MAX_COLUMN_INDEX),
    hasHeaderRow: z.boolean(),
    isHtml: z.boolean(),
  })
  .meta({ id: 'CardFileLayout' });

export type CardFileLayout = z.output<typeof cardFileLayoutSchema>;

export const cardFileInputSchema = z.object({
  file: z.union([z.object({ text: z.string() }), z.object({ base64: z.string() })]),
  layout: cardFileLayoutSchema.partial().default({}).describe('Overrides the inferred layout'),
});

export type CardFileInput = z.output<typeof cardFileInputSchema>;

export const cardFilePreviewSchema = z
  .object({
    layout: cardFileLayoutSchema,
    columns: z.array(z.object({ index: z.int(), sample: z.string() })),
    cardCount: z.int(),
    sampleCards: z.array(z.object({ prompt: z.string(), answer: z.string() })),
    skippedRowCount: z.int(),
    skippedRows: z
      .array(z.object({ rowNumber: z.int(), reason: z.enum(['incomplete', 'too_long']) }))
      .describe('The first few rows that yield no card'),
    hasEncodingErrors: z.boolean(),
  })
  .meta({ id: 'CardFilePreview' });

export type CardFilePreview = z.output<typeof cardFilePreviewSchema>;
