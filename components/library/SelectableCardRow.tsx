import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, IconButton, Text } from '@/components/ui';
import { colors, sizes, spacing, withOpacity } from '@/constants/theme';
import type { CardListEntry } from '@/hooks/library/useCardList';

interface Props {
  card: CardListEntry;
  isSelected: boolean;
  onToggle: () => void;
}

/** Unlike a `Row`, it has no line limit: the user judges the card by its text. */
export function SelectableCardRow({ card, isSelected, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Pressable
        role="checkbox"
        aria-checked={isSelected}
        onPress={onToggle}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <Icon
          name={isSelected ? 'closeCircle' : 'circle'}
          size={24}
          color={isSelected ? colors.danger : colors.textSecondary}
        />
        <View style={styles.text}>
          <Text isUserContent>{card.prompt}</Text>
          <Text variant="caption" color={colors.textSecondary} isUserContent>
            {card.answer}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon="edit"
        variant="plain"
        accessibilityLabel={t('library.check.edit', { prompt: card.prompt })}
        onPress={() => router.push(`/cards/${card.id}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  selected: { backgroundColor: withOpacity(colors.danger, 0.12) },
  content: {
    flex: 1,
    minHeight: sizes.option,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { opacity: 0.55 },
  text: { flex: 1, gap: spacing.xs },
});
