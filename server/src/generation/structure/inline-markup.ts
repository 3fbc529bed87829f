/** Bold, highlighted or underlined text. */
const BOLD_SPAN =
  /\*\*(?=\S)([^*\n]{1,120})\*\*|__(?=[^\s_])([^_\n]{1,120})__|==(?=\S)([^=\n]{1,120})==|<(?:b|strong|u|mark)>([^<\n]{1,120})<\//g;

const HTML_ENTITIES = new Map(
  Object.entries({
    amp: '&',
    nbsp: ' ',
    lt: '<',
    gt: '>',
    quot: '"',
    ndash: '–',
    mdash: '—',
    rarr: '→',
  }),
);

const MARKUP_REPLACEMENTS: [RegExp, string][] = [
  [/\\([*_#|.<>[\]-])/g, '$1'],
  // Wiki links, embedded files, callout types, block identifiers and tags of note-taking apps.
  [/!\[\[[^\]]{1,200}\]\]|^\[![\w-]+\][+-]?|(?:^|\s)\^[\w-]+$|^(?:#[\p{L}][\w/-]*\s*)+$/gu, ''],
  [/\[\[(?:[^\]|]{0,200}\||#)?([^\]]{1,200})\]\]/g, '$1'],
  [/==(?=\S)([^=\n]{1,300})(?<=\S)==/g, '$1'],
  [/!\[[^\]]{0,200}\]\([^)]{0,500}\)/g, ''],
  [/\[([^\]]{1,200})\]\([^)]{0,500}\)/g, '$1'],
  // Inline mathematics that reads as plain text: an arrow, a variable, a chemical formula.
  [/\$\\(?:to|[rR]ightarrow|implies)\$/g, '→'],
  [/\$([A-Za-z]{1,4})(?:_(\d))?([A-Z]{0,2})\$/g, '$1$2$3'],
  [/\[\d+(?:[,–-] ?\d+)*\]|\[\^[\w-]{1,40}\]:?/g, ''],
  [/<\/?su[bp]>|<!--[^]{0,2000}?-->/gi, ''],
  [/<\/?(?:a|b|i|u|em|strong|span|mark|font|center|br|img|p|div)\b[^>]{0,600}>/gi, ' '],
  [/\*\*|(?<!\w)__(?=\p{L})|(?<=\p{L})__(?!\w)|`/gu, ''],
  [/(?<![\p{L}\p{N}])[*_](?=\S)([^*_\n]{1,200})(?<=\S)[*_](?![\p{L}\p{N}])/gu, '$1'],
  [/\p{Emoji_Presentation}|\p{Extended_Pictographic}\uFE0F|[\u{1F300}-\u{1FAFF}]|\uFEFF/gu, ''],
  [/\s+/g, ' '],
  [/ (?=[,.](?: |$))/g, ''],
];

export function removeMarkup(markdown: string): string {
  return MARKUP_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    markdown.replace(/&(\w+);/g, (entity, name: string) => HTML_ENTITIES.get(name) ?? entity),
  ).trim();
}

export function findBoldTerms(markdown: string): string[] {
  return [...markdown.matchAll(BOLD_SPAN)].map((match) =>
    removeMarkup(match[1] ?? match[2] ?? match[3] ?? match[4] ?? '').replace(/[:.,]$/, ''),
  );
}
