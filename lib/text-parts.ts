/** Splits `text` at line breaks into parts of about `partLength` characters that join to `text`. */
export function splitTextIntoParts(text: string, partLength: number): string[] {
  const parts: string[] = [];
  let start = 0;
  do {
    const end = text.indexOf('\n', start + partLength) + 1 || text.length;
    parts.push(text.slice(start, end));
    start = end;
  } while (start < text.length);
  return parts;
}
