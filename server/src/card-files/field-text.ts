import { CLOZE_BLANK } from '@riffle/domain';
import { Parser } from 'htmlparser2';

const HTML_MARKUP = /<br\s*\/?>|<\/(b|i|u|p|div|span|li|em|strong|code|sub|sup)>|&nbsp;/i;
const BLOCK_TAGS = new Set(['div', 'p', 'li', 'tr']);
const HIDDEN_TAGS = new Set(['script', 'style']);
const ANKI_SOUND = /\[sound:[^[\]]*\]/g;
const ANKI_CLOZE = /\{\{c\d+::([^{}]*?)(?:::[^{}:]*)?\}\}/g;

export function hasHtmlMarkup(text: string): boolean {
  return HTML_MARKUP.test(text);
}

export function convertHtmlToText(html: string): string {
  if (!/[<&[]/.test(html)) return html;
  let text = '';
  let isHidden = false;
  function handleTag(name: string, isOpening: boolean): void {
    if (HIDDEN_TAGS.has(name)) isHidden = isOpening;
    if (name === 'br' && isOpening) text += '\n';
    if (BLOCK_TAGS.has(name) && !text.endsWith('\n')) text += '\n';
  }
  const parser = new Parser({
    onopentagname: (name) => handleTag(name, true),
    onclosetag: (name) => handleTag(name, false),
    ontext: (data) => {
      if (!isHidden) text += data;
    },
  });
  parser.end(html.replace(ANKI_SOUND, ''));
  return text;
}

/** Turns Anki's `{{c1::answer::hint}}` deletions into blanks. Returns null when there is none. */
export function parseAnkiCloze(front: string): { prompt: string; answer: string } | null {
  const answers = [...front.matchAll(ANKI_CLOZE)].map((match) => match[1]);
  if (answers.length === 0) return null;
  return { prompt: front.replace(ANKI_CLOZE, CLOZE_BLANK), answer: answers.join(', ') };
}
