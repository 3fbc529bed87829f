import { SEPARATORS, type SeparatorName } from './schemas';

/** A spreadsheet that re-saves the file may quote a header line and pad it with separators. */
const HEADER_LINE =
  /^"?#(separator|html|tags|columns|notetype|deck|if matches|\w+ column):(.*)\n?/i;
const METADATA_COLUMN_KEYS = ['notetype column', 'deck column', 'tags column', 'guid column'];

interface AnkiHeader {
  lineCount: number;
  separator: SeparatorName | undefined;
  isHtml: boolean | undefined;
  /** The unsplit value of `#columns`. */
  columnNames: string | undefined;
  /** Zero-based indexes of the columns that hold neither front nor back. */
  metadataColumns: number[];
}

function parseSeparator(value: string): SeparatorName | undefined {
  const names = Object.keys(SEPARATORS) as SeparatorName[];
  return (
    names.find((name) => value.trim().toLowerCase().startsWith(name)) ??
    names.find((name) => value.startsWith(SEPARATORS[name]))
  );
}

/** Splits the leading `#key:value` lines of an Anki text export from its rows. */
export function splitAnkiHeader(text: string): { header: AnkiHeader; body: string } {
  const values = new Map<string, string>();
  let body = text;
  for (let match = HEADER_LINE.exec(body); match; match = HEADER_LINE.exec(body)) {
    const [line, key = '', value = ''] = match;
    values.set(key.toLowerCase(), value);
    body = body.slice(line.length);
  }

  const header = {
    lineCount: values.size,
    separator: parseSeparator(values.get('separator') ?? ''),
    isHtml: values.get('html')?.trim().toLowerCase().startsWith('true'),
    columnNames: values.get('columns'),
    metadataColumns: METADATA_COLUMN_KEYS.filter((key) => values.has(key)).map(
      (key) => Number.parseInt(values.get(key) ?? '', 10) - 1,
    ),
  };
  return { header, body };
}
