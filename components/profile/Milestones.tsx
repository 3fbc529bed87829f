import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AchievementBadge, IconTile, Row, RowGroup, SectionHeader } from '@/components/ui';
import { achievementAppearances } from '@/constants/achievements';
import { colors } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';

import { formatMilestoneDate } from './format-date';

const COLLAPSED_MILESTONE_COUNT = 4;
const ICON_SIZE = 40;

function MilestoneRow({ at, level, achievementCode: code }: Schemas['Milestone']): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      title={
        code
          ? t(`achievements.${code}.title`)
          : t('profile.milestones.level', { level: level ?? 0 })
      }
      leading={
        code ? (
          <AchievementBadge {...achievementAppearances[code]} isUnlocked size={ICON_SIZE} />
        ) : (
          <IconTile icon="arrowUp" color={colors.accent} size={ICON_SIZE} isRound />
        )
      }
      subtitle={formatMilestoneDate(at)}
    />
  );
}

export function Milestones({
  milestones,
}: {
  milestones: Schemas['Milestone'][];
}): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (milestones.length === 0) return null;

  const shownMilestones = isExpanded ? milestones : milestones.slice(0, COLLAPSED_MILESTONE_COUNT);
  const toggleLabel = isExpanded
    ? t('profile.milestones.showFewer')
    : t('profile.milestones.showAll', { count: milestones.length });
  return (
    <>
      <SectionHeader
        title={t('profile.milestones.title')}
        actionLabel={milestones.length > COLLAPSED_MILESTONE_COUNT ? toggleLabel : undefined}
        onAction={() => setIsExpanded(!isExpanded)}
      />
      <RowGroup>
        {shownMilestones.map((milestone) => (
          <MilestoneRow key={milestone.achievementCode ?? milestone.level} {...milestone} />
        ))}
      </RowGroup>
    </>
  );
}
