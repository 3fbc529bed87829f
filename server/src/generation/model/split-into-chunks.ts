/** In order of preference. */
const SEPARATORS = ['\n#', '\n\n', '\n', '. ', '。', ' '];

function findChunkLength(text: string, maxLength: number): number {
  if (text.length <= maxLength) return text.length;
  const separatorIndex = SEPARATORS.map((separator) =>
    text.lastIndexOf(separator, maxLength - 1),
  ).find((index) => index >= maxLength / 2);
  return separatorIndex === undefined ? maxLength : separatorIndex + 1;
}

/** Splits `text` into consecutive substrings of at most `maxLength` characters. */
export function splitIntoChunks(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  for (let rest = text; rest !== '';) {
    const length = findChunkLength(rest, maxLength);
    chunks.push(rest.slice(0, length));
    rest = rest.slice(length);
  }
  return chunks.filter((chunk) => chunk.trim() !== '');
}
