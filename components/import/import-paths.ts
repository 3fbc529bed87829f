import { router, type Href } from 'expo-router';

export const IMPORT_PATHS = {
  photo: '/import/photo',
  pdf: '/import/pdf',
  video: '/import/video',
  audio: '/import/record',
  note: '/import/note',
  cards: '/import/cards',
} as const;

export type ImportKind = keyof typeof IMPORT_PATHS;

/** Opens `destination` so that going back does not return to the finished import screens. */
export function leaveImportFlow(destination: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.push(destination);
}

/** Opens the job of a single source, or the deck that lists several. */
export function openCreatedSources(sources: { id: string; deckId: string }[]): void {
  const [source] = sources;
  if (source)
    leaveImportFlow(sources.length === 1 ? `/sources/${source.id}` : `/decks/${source.deckId}`);
}
