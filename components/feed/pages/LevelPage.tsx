import { getLevelStartXp } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressRing, Text } from '@/components/ui';
import { colors } from '@/constants/theme';

import { MilestoneFrame } from './MilestoneFrame';
import { useEmblemSize } from './useEmblemSize';

const RING_SCALE = 1.3;

export function LevelPage({
  level,
  isCurrent,
}: {
  level: number;
  isCurrent: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const ringSize = useEmblemSize() * RING_SCALE;
  return (
    <MilestoneFrame
      color={colors.accent}
      isCurrent={isCurrent}
      emblem={
        <ProgressRing progress={1} size={ringSize} strokeWidth={ringSize / 14}>
          <Text variant={ringSize > 140 ? 'giant' : 'hero'}>{level}</Text>
        </ProgressRing>
      }
      headline={
        <>
          <Text variant="label" color={colors.accent}>
            {t('feed.levelPage.label')}
          </Text>
          <Text variant="title" align="center">
            {t('feed.levelPage.title', { level })}
          </Text>
        </>
      }
      footnote={t('feed.levelPage.next', { level: level + 1, xp: getLevelStartXp(level + 1) })}
    />
  );
}
