import fc from 'fast-check';

import { listAlternatives, type Input, type Schema } from './operations';

/** Replaces the value at `keys`. A function receives the valid value. */
export interface Mutation {
  keys: string[];
  value: unknown;
}

const SEED = 20_270_110;
const WRONG_TYPES = [undefined, null, true, 7, 'text', [], { a: { b: 1 } }];
const RANDOM_TEXTS = fc.sample(fc.string({ unit: 'binary', minLength: 8 }), {
  seed: SEED,
  numRuns: 2,
});
const EXTREME_NUMBERS = [-1, 0, 0.5, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 5e-324];
const BAD_VALUES_BY_FORMAT: Record<string, unknown[]> = {
  uuid: [
    '00000000-0000-0000-0000-000000000000',
    'ABCDEF12-3456-4789-8ABC-DEF123456789',
    '../..',
    'a\0',
    '\ud800',
  ],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '1970-01-01T00:00:00+23:59',
    '2027-02-30T00:00:00Z',
    '9999-12-31T23:59:59.999999999-23:59',
  ],
};

function appendText(suffix: string): (validValue: unknown) => string {
  return (validValue) => `${typeof validValue === 'string' ? validValue : 'a'}${suffix}`;
}

function repeatItem(itemCount: number): (validValue: unknown) => unknown[] {
  return (validValue) => Array<unknown>(itemCount).fill((validValue as unknown[] | undefined)?.[0]);
}

function listBadTexts({ maxLength = 100_000 }: Schema): unknown[] {
  return [
    '',
    ' ',
    '__proto__',
    ...['\0', '\ud800', "%_\\'\r\n"].map(appendText),
    'a'.repeat(maxLength),
    'a'.repeat(maxLength + 1),
    // The odd offset makes a truncation split a surrogate pair.
    `a${'😀'.repeat(Math.floor((maxLength - 1) / 2))}`,
    ...RANDOM_TEXTS,
  ];
}

function listBadValues(schema: Schema): unknown[] {
  const types = [schema.type].flat();
  if (schema.enum || schema.const) return ['constructor'];
  if (types.includes('string')) {
    return BAD_VALUES_BY_FORMAT[schema.format ?? ''] ?? listBadTexts(schema);
  }
  if (types.includes('integer') || types.includes('number')) {
    return [...EXTREME_NUMBERS, schema.minimum ?? -1e308, schema.maximum ?? 1e308];
  }
  if (types.includes('array')) {
    const { maxItems = 1_000 } = schema;
    return [repeatItem(2), repeatItem(maxItems + 1)];
  }
  return [];
}

function isOtherUnionMember({ properties = {} }: Schema, value: Input | undefined): boolean {
  return Object.entries(properties).some(
    ([key, property]) => property.const !== undefined && property.const !== value?.[key],
  );
}

/** Lists bad values for each property and first item, at any depth, including absent ones. */
export function listMutations(schema: Schema, validValue: unknown): Mutation[] {
  const validFields = validValue as Input | undefined;
  return listAlternatives(schema)
    .filter((alternative) => !isOtherUnionMember(alternative, validFields))
    .flatMap(({ properties = {}, items }) => Object.entries(items ? { 0: items } : properties))
    .flatMap(([key, childSchema]) => {
      const values = [...WRONG_TYPES, ...listAlternatives(childSchema).flatMap(listBadValues)];
      const nestedMutations = listMutations(childSchema, validFields?.[key]);
      return [
        ...[...new Set(values)].map((value) => ({ keys: [key], value })),
        ...nestedMutations.map(({ keys, value }) => ({ keys: [key, ...keys], value })),
      ];
    });
}

export function applyMutation(validValue: unknown, { keys, value }: Mutation): unknown {
  const [key, ...nestedKeys] = keys;
  if (key === undefined) {
    return typeof value === 'function' ? (value as (v: unknown) => unknown)(validValue) : value;
  }
  const fields = validValue as Input | undefined;
  const child = applyMutation(fields?.[key], { keys: nestedKeys, value });
  return Object.assign(key === '0' ? [] : {}, fields, { [key]: child });
}

export function describeMutation(validValue: unknown, mutation: Mutation): string {
  const value = mutation.keys.reduce(
    (parent, key) => (parent as Input)[key],
    applyMutation(validValue, mutation),
  );
  const text = JSON.stringify(value) ?? 'undefined';
  return `${mutation.keys.join('.')} = ${text.length > 60 ? `...${text.slice(-60)}` : text}`;
}
