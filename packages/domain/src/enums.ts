export const CARD_TYPES = ['mcq', 'short', 'flash'] as const;
export type CardType = (typeof CARD_TYPES)[number];

export const CARD_STATES = ['new', 'learning', 'review', 'mastered'] as const;
export type CardState = (typeof CARD_STATES)[number];

export const REVIEW_RESULTS = ['again', 'hard', 'good', 'easy'] as const;
export type ReviewResult = (typeof REVIEW_RESULTS)[number];

export const REVIEW_PACES = ['standard', 'relaxed'] as const;
export type ReviewPace = (typeof REVIEW_PACES)[number];

export const VISIBILITIES = ['private', 'friends', 'public'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const SOURCE_KINDS = ['photo', 'pdf', 'video', 'audio', 'note'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

export const SOURCE_STATUSES = [
  'uploading',
  'extracting',
  'generating',
  'ready',
  'failed',
] as const;
export type SourceStatus = (typeof SOURCE_STATUSES)[number];

export const DECK_COLORS = ['mint', 'blue', 'violet', 'pink', 'yellow', 'cyan'] as const;
export type DeckColor = (typeof DECK_COLORS)[number];

export const DECK_ICONS = [
  'book',
  'biology',
  'psychology',
  'economics',
  'government',
  'chemistry',
  'astronomy',
  'mathematics',
  'language',
  'geography',
  'programming',
  'medicine',
  'music',
  'art',
  'history',
  'physics',
] as const;
export type DeckIcon = (typeof DECK_ICONS)[number];
