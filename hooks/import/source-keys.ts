export const sourceKeys = {
  all: ['sources'] as const,
  lists: ['sources', 'list'] as const,
  unfinished: ['sources', 'list', 'unfinished'] as const,
  forDeck: (deckId: string) => ['sources', 'list', deckId] as const,
  forSource: (sourceId: string) => ['sources', 'detail', sourceId] as const,
};
