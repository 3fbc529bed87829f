import type { AchievementCode } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AchievementBadge, Text } from '@/components/ui';
import { achievementAppearances } from '@/constants/achievements';
import { colors } from '@/constants/theme';

import { MilestoneFrame } from './MilestoneFrame';
import { useEmblemSize } from './useEmblemSize';

const BADGE_SCALE = 1.3;

export function AchievementPage({
  code,
  isCurrent,
}: {
  code: AchievementCode;
  isCurrent: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { icon, color } = achievementAppearances[code];
  const badgeSize = useEmblemSize() * BADGE_SCALE;
  return (
    <MilestoneFrame
      color={color}
      isCurrent={isCurrent}
      emblem={<AchievementBadge icon={icon} color={color} size={badgeSize} isUnlocked />}
      headline={
        <>
          <Text variant="label" color={color} align="center">
            {t('feed.achievementPage.label')}
          </Text>
          <Text variant="title" align="center">
            {t(`achievements.${code}.title`)}
          </Text>
          <Text variant="option" color={colors.textSecondary} align="center">
            {t(`achievements.${code}.earned`)}
          </Text>
        </>
      }
      footnote={t('feed.achievementPage.hint')}
    />
  );
}
