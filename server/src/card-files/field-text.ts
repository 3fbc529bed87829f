import { CLOZE_BLANK, MAX_CARD_TEXT_LENGTH } from '@riffle/domain';
import { Parser } from 'htmlparser2';

const HTML_MARKUP = /<br\s*\/?>|<\/(b|i|u|p|div|span|li|em|strong|code|sub|sup)>|&nbsp;/i;
const BLOCK_TAGS = new Set(['div', 'p', 'li', 'tr']);
const HIDDEN_TAGS = new Set(['script', 'style']);
const ANKI_SOUND = /\[sound:[^[\]]*\]/g;
const ANKI_CLOZE = /\{\{c\d+::([^{}]*?)(?:::[^{}:]*)?\}\}/g;
/** The HTML parser's time is quadratic in the depth of nesting. */
const MAX_HTML_DEPTH = 100;
const MAX_HTML_LENGTH = 25 * MAX_CARD_TEXT_LENGTH;

export function hasHtmlMarkup(text: string): boolean {
  return HTML_MARKUP.test(text);
}

/** Returns `html` unchanged if it exceeds `MAX_HTML_LENGTH` or `MAX_HTML_DEPTH`. */
export function convertHtmlToText(html: string): string {
  if (html.length > MAX_HTML_LENGTH || !/[<&[]/.test(html)) return html;
  const parts: string[] = [];
  let depth = 0;
  let isHidden = false;
  function handleTag(name: string, isOpening: boolean): void {
    depth += isOpening ? 1 : -1;
    if (depth > MAX_HTML_DEPTH) parser.pause();
    if (HIDDEN_TAGS.has(name)) isHidden = isOpening;
    if (name === 'br' && isOpening) parts.push('\n');
    if (BLOCK_TAGS.has(name) && !parts.at(-1)?.endsWith('\n')) parts.push('\n');
  }
  const parser = new Parser({
    onopentagname: (name) => handleTag(name, true),
    onclosetag: (name) => handleTag(name, false),
    ontext: (data) => {
      if (!isHidden) parts.push(data);
    },
  });
  parser.end(html.replace(ANKI_SOUND, ''));
  return depth >= MAX_HTML_DEPTH ? html : parts.join('');
}

/** Turns Anki's `{{c1::answer::hint}}` deletions into blanks. Returns null when there is none. */
export function parseAnkiCloze(front: string): { prompt: string; answer: string } | null {
  const answers = [...front.matchAll(ANKI_CLOZE)].map((match) => match[1]);
  if (answers.length === 0) return null;
  return { prompt: front.replace(ANKI_CLOZE, CLOZE_BLANK), answer: answers.join(', ') };
}
