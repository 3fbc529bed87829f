import openApiDocument from '../../openapi.json';

/** The part of JSON Schema that openapi.json uses for input. */
export interface Schema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  const?: unknown;
  enum?: unknown[];
  properties?: Record<string, Schema>;
  items?: Schema;
  anyOf?: Schema[];
  oneOf?: Schema[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
}

interface OpenApiOperation {
  operationId: string;
  parameters?: { name: string; in: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export interface Operation extends OpenApiOperation {
  method: string;
  path: string;
}

/** The parameters and the body's properties of one request, by name. */
export type Input = Record<string, unknown>;

const { paths, components } = openApiDocument as unknown as {
  paths: Record<string, Record<string, OpenApiOperation>>;
  components: { schemas: Record<string, Schema> };
};

export const OPERATIONS: Operation[] = Object.entries(paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    ...operation,
    method: method.toUpperCase(),
    path,
  })),
);

/** Resolves references and unions into the schemas that a value can match. */
export function listAlternatives(schema: Schema): Schema[] {
  const referencedSchema = components.schemas[schema.$ref?.split('/').at(-1) ?? ''];
  if (referencedSchema) return listAlternatives(referencedSchema);
  return (schema.anyOf ?? schema.oneOf)?.flatMap(listAlternatives) ?? [schema];
}

/** Returns a schema for the operation's `Input`. */
export function getInputSchema({ parameters = [], requestBody }: Operation): Schema {
  const properties = Object.fromEntries(parameters.map(({ name, schema }) => [name, schema]));
  const bodySchemas = Object.values(requestBody?.content ?? {}).map(({ schema }) => schema);
  return { anyOf: [{ properties }, ...bodySchemas] };
}

function formatText(value: unknown): string {
  return typeof value === 'object' ? JSON.stringify(value) : String(value as string);
}

/** `encodeURIComponent` throws for a lone surrogate; this emits its invalid UTF-8 bytes instead. */
function encodeText(value: unknown): string {
  return formatText(value)
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

function encodeFields(fields: Input): string {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeText(item)}`))
    .join('&');
}

function encodeBody(contentType: string, fields: Input): string | Uint8Array<ArrayBuffer> {
  if (contentType === 'application/json') return JSON.stringify(fields);
  if (contentType === 'application/x-www-form-urlencoded') return encodeFields(fields);
  return new Uint8Array(1);
}

/** Distributes `input` over the path, query, headers and body. */
export function buildRequest(
  { method, path, parameters = [], requestBody }: Operation,
  input: Input,
): { path: string; method: string; headers: Record<string, string>; body?: RequestInit['body'] } {
  const headers: Record<string, string> = {};
  const query: Input = {};
  const bodyFields = { ...input };
  for (const { name, in: location } of parameters) {
    bodyFields[name] = undefined;
    if (location === 'query') query[name] = input[name];
    if (location === 'header') headers[name] = encodeText(input[name]);
  }
  const filledPath = path.replace(/\{(\w+)\}/g, (_match, name: string) => encodeText(input[name]));
  const [contentType] = Object.keys(requestBody?.content ?? {});
  if (contentType) headers['content-type'] = contentType;
  const body = contentType && encodeBody(contentType, bodyFields);
  return { path: `${filledPath}?${encodeFields(query)}`, method, headers, body };
}
