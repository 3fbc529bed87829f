import { MAX_DECK_TITLE_LENGTH } from '@riffle/domain';

/** The deck that receives an import: an existing one, or a new one with this title. */
export type DeckTarget = { deckId: string } | { deckTitle: string };

/** What the user chose. Without either field, a new deck is named after the material. */
export type DeckChoice = { deckId?: string; deckTitle?: string };

const MAX_NOTE_TITLE_LENGTH = 48;
const NOTE_TITLE_WORD_COUNT = 4;

/** Cuts `title` to the limit without splitting a surrogate pair. */
export function truncateTitle(title: string): string {
  return title
    .trim()
    .slice(0, MAX_DECK_TITLE_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}

export function resolveDeckTarget(choice: DeckChoice, suggestedTitle: string): DeckTarget {
  if (choice.deckId) return { deckId: choice.deckId };
  return { deckTitle: truncateTitle(choice.deckTitle?.trim() || suggestedTitle) };
}

/** Returns the note's first line if it is as short as a heading, otherwise its first words. */
export function suggestNoteTitle(text: string): string {
  const firstLine = (/[\p{L}\p{N}].*/u.exec(text)?.[0] ?? '').replace(/[*_`]/g, '').trim();
  const title =
    firstLine.length <= MAX_NOTE_TITLE_LENGTH
      ? firstLine
      : firstLine.split(/\s+/, NOTE_TITLE_WORD_COUNT).join(' ');
  return truncateTitle(title).replace(/[.,:;]$/, '');
}

export function suggestFileTitle(fileName: string): string {
  const words = fileName.replace(/(?!^)\.\w+$/, '').replaceAll('_', ' ');
  // A first word such as "mRNA" keeps its spelling.
  const title = words.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
  return truncateTitle(title) || truncateTitle(fileName);
}
