import type { AchievementCode } from '@riffle/domain';

export const achievementsMessages = {
  first_deck: {
    title: 'First deck',
    description: 'Make your first deck.',
    earned: 'You made your first deck.',
  },
  streak_3: {
    title: '3-day streak',
    description: 'Do 10 reviews a day, 3 days in a row.',
    earned: 'You did 10 reviews a day, 3 days in a row.',
  },
  streak_7: {
    title: '7-day streak',
    description: 'Keep your streak going for a week.',
    earned: 'You kept your streak going for a week.',
  },
  streak_14: {
    title: '14-day streak',
    description: 'Keep your streak going for two weeks.',
    earned: 'You kept your streak going for two weeks.',
  },
  streak_30: {
    title: '30-day streak',
    description: 'Keep your streak going for a month.',
    earned: 'You kept your streak going for a month.',
  },
  streak_100: {
    title: '100-day streak',
    description: 'Keep your streak going for 100 days.',
    earned: 'You kept your streak going for 100 days.',
  },
  reviews_100: {
    title: '100 reviews',
    description: 'Answer 100 cards.',
    earned: 'You answered 100 cards.',
  },
  reviews_1000: {
    title: '1,000 reviews',
    description: 'Answer 1,000 cards.',
    earned: 'You answered 1,000 cards.',
  },
  reviews_10000: {
    title: '10,000 reviews',
    description: 'Answer 10,000 cards.',
    earned: 'You answered 10,000 cards.',
  },
  mastered_10: {
    title: '10 mastered',
    description: 'Master 10 cards.',
    earned: 'You mastered 10 cards.',
  },
  mastered_100: {
    title: '100 mastered',
    description: 'Master 100 cards.',
    earned: 'You mastered 100 cards.',
  },
  mastered_500: {
    title: '500 mastered',
    description: 'Master 500 cards.',
    earned: 'You mastered 500 cards.',
  },
  level_5: { title: 'Rising star', description: 'Reach level 5.', earned: 'You reached level 5.' },
  level_10: { title: 'Scholar', description: 'Reach level 10.', earned: 'You reached level 10.' },
  first_friend: {
    title: 'First friend',
    description: 'Follow someone who follows you.',
    earned: 'You and a friend follow each other.',
  },
  first_live_session: {
    title: 'Going live',
    description: 'Take part in a live session.',
    earned: 'You took part in a live session.',
  },
  all_source_kinds: {
    title: 'Collector',
    description: 'Make cards from a photo, a PDF, a video, a recording and a note.',
    earned: 'You made cards from a photo, a PDF, a video, a recording and a note.',
  },
  recovered_card: {
    title: 'Comeback',
    description: 'Master a card that you missed 3 times.',
    earned: 'You mastered a card that you missed 3 times.',
  },
} as const satisfies Record<
  AchievementCode,
  { title: string; description: string; earned: string }
>;
