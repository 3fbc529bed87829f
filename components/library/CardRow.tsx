import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Text } from '@/components/ui';
import { cardStateColors, colors } from '@/constants/theme';
import type { CardListEntry } from '@/hooks/library/useCardList';

interface Props {
  card: CardListEntry;
  onPress: () => void;
}

export function CardRow({ card, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const color = card.isSuspended ? colors.textSecondary : cardStateColors[card.state];
  return (
    <Row
      title={card.prompt}
      titleVariant="body"
      titleColor={card.isSuspended ? colors.textSecondary : undefined}
      subtitle={card.answer}
      hasChevron={false}
      onPress={onPress}
      value={
        <Text variant="caption" color={color}>
          {t(`library.statuses.${card.isSuspended ? 'suspended' : card.state}`)}
        </Text>
      }
    />
  );
}
