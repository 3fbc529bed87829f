import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, PressableScale, Text, useIsLargeWindow, useIsShortWindow } from '@/components/ui';
import { colors, radii, sizes, spacing, withOpacity } from '@/constants/theme';

export type OptionStatus = 'idle' | 'selected' | 'correct' | 'wrong' | 'dimmed';

interface Props {
  /** The display position, shown as a letter. Omitted for a typed answer. */
  index?: number;
  text: string;
  status: OptionStatus;
  /** Without it the option is read-only. */
  onPress?: () => void;
  trailing?: ReactNode;
}

const OPTION_LETTERS = 'ABCDE';

export function OptionButton({ index, text, status, onPress, trailing }: Props): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const isLargeWindow = useIsLargeWindow();
  const isSelected = status === 'selected';
  const textColor = status === 'dimmed' ? colors.textSecondary : colors.textPrimary;
  const labels: Partial<Record<OptionStatus, string>> = {
    correct: t('feed.card.optionCorrect', { text }),
    wrong: t('feed.card.optionWrong', { text }),
  };

  return (
    <PressableScale
      testID="card-option"
      accessibilityLabel={labels[status] ?? text}
      accessibilityState={{ selected: isSelected }}
      disabled={!onPress}
      onPress={onPress}
      style={[
        styles.option,
        isShortWindow && styles.compact,
        isLargeWindow && styles.large,
        styles[status],
      ]}
    >
      {index !== undefined && (
        <Text
          variant="captionStrong"
          color={isSelected ? colors.onPrimary : colors.textSecondary}
          style={styles.letter}
        >
          {OPTION_LETTERS[index]}
        </Text>
      )}
      <Text
        variant={isSelected ? 'optionStrong' : 'option'}
        color={isSelected ? colors.onPrimary : textColor}
        isUserContent
        style={styles.text}
      >
        {text}
      </Text>
      {trailing}
      {isSelected && <Icon name="lock" size={20} color={colors.onPrimary} />}
      {status === 'correct' && <Icon name="checkCircle" size={22} color={colors.success} />}
      {status === 'wrong' && <Icon name="closeCircle" size={22} color={colors.danger} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.option,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  compact: { minHeight: sizes.tabs },
  large: { minHeight: 72, paddingHorizontal: spacing.xxl },
  idle: { backgroundColor: colors.overlay },
  selected: { backgroundColor: colors.primary },
  correct: { backgroundColor: withOpacity(colors.success, 0.12), borderColor: colors.success },
  wrong: { backgroundColor: withOpacity(colors.danger, 0.12), borderColor: colors.danger },
  dimmed: { backgroundColor: withOpacity(colors.primary, 0.03) },
  letter: { minWidth: spacing.lg },
  text: { flex: 1 },
});
