import { truncateTitle } from '@riffle/domain';

/** The deck that receives an import: an existing one, or a new one with this title. */
export type DeckTarget = { deckId: string } | { deckTitle: string };

/** What the user chose. Without either field, a new deck is named after the material. */
export type DeckChoice = { deckId?: string; deckTitle?: string };

const MAX_NOTE_TITLE_LENGTH = 48;
const NOTE_TITLE_WORD_COUNT = 4;

export function findChosenDeck({ deckId, deckTitle }: DeckChoice): DeckTarget | undefined {
  if (deckId) return { deckId };
  return deckTitle?.trim() ? { deckTitle: truncateTitle(deckTitle) } : undefined;
}

export function resolveDeckTarget(choice: DeckChoice, suggestedTitle: string): DeckTarget {
  return findChosenDeck(choice) ?? { deckTitle: truncateTitle(suggestedTitle) };
}

/** Returns the note's first line of words if it is as short as a heading, otherwise its start. */
export function suggestNoteTitle(text: string): string {
  const lines = text.match(/[\p{L}\p{N}].*/gu) ?? [];
  const firstLine = (lines.find((line) => /\p{L}/u.test(line)) ?? '').replace(/[*_`]/g, '').trim();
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
