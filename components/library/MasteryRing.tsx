import { calculateMasteryPercent } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressRing, Text } from '@/components/ui';
import { deckColors } from '@/constants/theme';
import type { LocalDeck } from '@/hooks/library/useLibraryDecks';

interface Props {
  deck: LocalDeck;
  isLarge?: boolean;
}

export function MasteryRing({ deck, isLarge = false }: Props): ReactElement {
  const { t } = useTranslation();
  const percent = calculateMasteryPercent(deck.stateCounts.mastered, deck.cardCount);
  return (
    <ProgressRing
      progress={percent / 100}
      size={isLarge ? 68 : 44}
      color={deckColors[deck.color]}
      accessibilityLabel={t('library.mastery', { percent })}
    >
      <Text variant={isLarge ? 'bodyStrong' : 'microStrong'} allowFontScaling={false}>
        {t('library.percent', { percent })}
      </Text>
    </ProgressRing>
  );
}
