import type { Visibility } from '@riffle/domain';

import { astronomyDeck } from './decks/astronomy';
import { cellBiologyDeck } from './decks/cell-biology';
import { economicsDeck } from './decks/economics';
import { geneticsDeck } from './decks/genetics';
import { organicChemistryDeck } from './decks/organic-chemistry';
import { psychologyDeck } from './decks/psychology';
import { romanHistoryDeck } from './decks/roman-history';
import { spanishDeck } from './decks/spanish';
import type { DemoDeck } from './demo-deck';

export const DEMO_PASSWORD = 'riffle-demo';
export const HISTORY_DAY_COUNT = 45;

/** The earliest entry of a deck creates it. Later entries copy it. */
export interface DemoLibraryEntry {
  deck: DemoDeck;
  daysAgo: number;
  /** `group` subscribes to the original, which a group shares, instead of copying it. */
  visibility: Visibility | 'group';
}

export interface DemoAccount {
  /** Fixed, because the avatar's colour follows from it. */
  id: string;
  handle: string;
  displayName: string;
  /** Defaults to the timezone of this machine. */
  timezone?: string;
  progressVisibility?: Visibility;
  library: DemoLibraryEntry[];
  dailyReviewCount: number;
  /** Days without reviews, counted back from today. */
  missedDaysAgo: number[];
  today: { reviewCount: number; minutesAgo: number };
}

export const maya: DemoAccount = {
  id: '00000000-0000-4000-8000-000000000004',
  handle: 'maya_k',
  displayName: 'Maya',
  library: [
    { deck: psychologyDeck, daysAgo: 44, visibility: 'public' },
    { deck: astronomyDeck, daysAgo: 40, visibility: 'public' },
    { deck: cellBiologyDeck, daysAgo: 36, visibility: 'friends' },
    { deck: economicsDeck, daysAgo: 2, visibility: 'private' },
  ],
  dailyReviewCount: 16,
  missedDaysAgo: [13, 35, 41],
  today: { reviewCount: 4, minutesAgo: 150 },
};

export const jonas: DemoAccount = {
  id: '00000000-0000-4000-8000-000000000001',
  handle: 'jonas',
  displayName: 'Jonas',
  timezone: 'Europe/Berlin',
  library: [
    { deck: geneticsDeck, daysAgo: 44, visibility: 'friends' },
    { deck: psychologyDeck, daysAgo: 38, visibility: 'private' },
    { deck: organicChemistryDeck, daysAgo: 30, visibility: 'public' },
    { deck: cellBiologyDeck, daysAgo: 13, visibility: 'group' },
  ],
  dailyReviewCount: 14,
  missedDaysAgo: [34],
  today: { reviewCount: 28, minutesAgo: 1 },
};

export const aiko: DemoAccount = {
  id: '00000000-0000-4000-8000-000000000003',
  handle: 'aiko',
  displayName: 'Aiko',
  timezone: 'Asia/Tokyo',
  progressVisibility: 'public',
  library: [
    { deck: spanishDeck, daysAgo: 24, visibility: 'public' },
    { deck: psychologyDeck, daysAgo: 16, visibility: 'private' },
    { deck: cellBiologyDeck, daysAgo: 12, visibility: 'group' },
  ],
  dailyReviewCount: 12,
  missedDaysAgo: [9, 15],
  today: { reviewCount: 21, minutesAgo: 65 },
};

export const tomas: DemoAccount = {
  id: '00000000-0000-4000-8000-000000000000',
  handle: 'tomas',
  displayName: 'Tomás',
  timezone: 'Europe/Madrid',
  library: [
    { deck: psychologyDeck, daysAgo: 30, visibility: 'private' },
    { deck: geneticsDeck, daysAgo: 14, visibility: 'group' },
    { deck: organicChemistryDeck, daysAgo: 9, visibility: 'friends' },
    { deck: romanHistoryDeck, daysAgo: 0, visibility: 'public' },
  ],
  dailyReviewCount: 11,
  missedDaysAgo: [16, 22, 23],
  today: { reviewCount: 6, minutesAgo: 170 },
};

export const noor: DemoAccount = {
  id: '00000000-0000-4000-8000-000000000002',
  handle: 'noor',
  displayName: 'Noor',
  library: [
    { deck: astronomyDeck, daysAgo: 18, visibility: 'friends' },
    { deck: cellBiologyDeck, daysAgo: 10, visibility: 'group' },
  ],
  dailyReviewCount: 11,
  missedDaysAgo: [4, 8, 9, 14],
  today: { reviewCount: 2, minutesAgo: 240 },
};

const lena: DemoAccount = {
  id: '00000000-0000-4000-8000-000000000005',
  handle: 'lena',
  displayName: 'Lena',
  library: [{ deck: spanishDeck, daysAgo: 10, visibility: 'public' }],
  dailyReviewCount: 11,
  missedDaysAgo: [2, 3, 6],
  today: { reviewCount: 0, minutesAgo: 0 },
};

/** A friend of Maya's who hides her progress. */
export const priya: DemoAccount = {
  id: '00000000-0000-4000-8000-000000000009',
  handle: 'priya',
  displayName: 'Priya',
  progressVisibility: 'private',
  library: [{ deck: psychologyDeck, daysAgo: 6, visibility: 'friends' }],
  dailyReviewCount: 12,
  missedDaysAgo: [],
  today: { reviewCount: 10, minutesAgo: 30 },
};

/** Follows Maya, who has not followed back. */
const sam: DemoAccount = {
  id: '00000000-0000-4000-8000-000000000007',
  handle: 'sam_okafor',
  displayName: 'Sam',
  library: [{ deck: psychologyDeck, daysAgo: 5, visibility: 'public' }],
  dailyReviewCount: 11,
  missedDaysAgo: [2],
  today: { reviewCount: 0, minutesAgo: 0 },
};

/** A friend of Maya's friends. */
const anna: DemoAccount = {
  id: '00000000-0000-4000-8000-000000000008',
  handle: 'anna_b',
  displayName: 'Anna',
  library: [{ deck: geneticsDeck, daysAgo: 8, visibility: 'friends' }],
  dailyReviewCount: 11,
  missedDaysAgo: [5],
  today: { reviewCount: 12, minutesAgo: 200 },
};

export const demoAccounts = [maya, jonas, aiko, tomas, noor, lena, priya, sam, anna];

export const demoFriendships: { pair: [DemoAccount, DemoAccount]; daysAgo: number }[] = [
  { pair: [maya, jonas], daysAgo: 42 },
  { pair: [maya, tomas], daysAgo: 30 },
  { pair: [maya, aiko], daysAgo: 23 },
  { pair: [jonas, aiko], daysAgo: 21 },
  { pair: [maya, noor], daysAgo: 18 },
  { pair: [jonas, tomas], daysAgo: 17 },
  { pair: [maya, lena], daysAgo: 10 },
  { pair: [jonas, anna], daysAgo: 9 },
  { pair: [aiko, anna], daysAgo: 7 },
  { pair: [maya, priya], daysAgo: 6 },
  { pair: [noor, sam], daysAgo: 4 },
];

export const demoOneWayFollows = [{ follower: sam, followee: maya }];

export function getDemoEmail({ handle }: DemoAccount): string {
  return `${handle.split('_')[0]}@example.com`;
}

export function getDemoTimezone({ timezone }: DemoAccount): string {
  return timezone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
}
