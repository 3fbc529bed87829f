import type { AchievementCode } from '@riffle/domain';

import type { IconName } from '@/components/ui';

import { colors, deckColors } from './theme';

export const achievementAppearances: Record<AchievementCode, { icon: IconName; color: string }> = {
  first_deck: { icon: 'cards', color: deckColors.mint },
  streak_3: { icon: 'flame', color: colors.accent },
  streak_7: { icon: 'flame', color: colors.accent },
  streak_14: { icon: 'flame', color: colors.accent },
  streak_30: { icon: 'calendar', color: colors.accent },
  streak_100: { icon: 'crown', color: colors.accent },
  reviews_100: { icon: 'bolt', color: deckColors.blue },
  reviews_1000: { icon: 'bolt', color: deckColors.blue },
  reviews_10000: { icon: 'crown', color: deckColors.blue },
  mastered_10: { icon: 'medal', color: deckColors.violet },
  mastered_100: { icon: 'medal', color: deckColors.violet },
  mastered_500: { icon: 'crown', color: deckColors.violet },
  level_5: { icon: 'star', color: deckColors.yellow },
  level_10: { icon: 'trophy', color: deckColors.yellow },
  first_friend: { icon: 'friends', color: deckColors.pink },
  first_live_session: { icon: 'live', color: deckColors.pink },
  all_source_kinds: { icon: 'sparkles', color: deckColors.cyan },
  recovered_card: { icon: 'target', color: deckColors.mint },
};
