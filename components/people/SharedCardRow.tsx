import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';

const COLLAPSED_LINE_COUNT = 3;

interface Props {
  card: Schemas['Card'];
  answerColor: string;
}

/** A read-only card. Pressing it shows its whole text and its explanation. */
export function SharedCardRow({ card, answerColor }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const numberOfLines = isExpanded ? undefined : COLLAPSED_LINE_COUNT;

  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Text numberOfLines={numberOfLines} isUserContent>
        {card.prompt}
      </Text>
      <Text variant="caption" color={answerColor} numberOfLines={numberOfLines} isUserContent>
        {card.answer}
      </Text>
      {isExpanded && card.explanation !== null && (
        <Text variant="caption" color={colors.textSecondary} isUserContent>
          {card.explanation}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pressed: { opacity: 0.55 },
});
