import type { Paragraph } from './types';

/** Symbol fonts map their bullets into the private use area. */
export const BULLET_PATTERN = /^(?:[•◦▪▫■□●○‣⁃∙·➢➤►▶✓✔❖◼◾❑❒◆◇♦▸▹›»⋆➔\uE000-\uF8FF]\s*|[-–*]\s+)/;
export const LIST_NUMBER_PATTERN = /^\(?(?:\d{1,2}|[a-h])[.)]\s+/;

export function removeBold(text: string): string {
  return text.replaceAll('**', '');
}

export function isEntirelyBold(text: string): boolean {
  return /^\*\*[^*]+\*\*$/.test(text);
}

export function endsSentence(text: string): boolean {
  return /[.!?:。！？]["'”’)\]]?$/.test(removeBold(text));
}

export function getPlainText(paragraph: Paragraph): string {
  return removeBold(paragraph.lines.map((line) => line.text).join(' '));
}
