import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Identifier } from './Identifier';
import { Text, type TextVariant } from './Text';
import { useIsLargeText } from './useIsLargeText';

const MAX_LINE_COUNT = 3;

interface Props {
  title: ReactNode;
  /** An e-mail address or a handle, shown on one line below the title. */
  identifier?: string | null;
  subtitle?: ReactNode;
  titleColor?: string;
  titleVariant?: TextVariant;
  leading?: ReactNode;
  /** Lies outside the pressable area, so it may be a control of its own. */
  trailing?: ReactNode;
  /** A read-only text or badge at the end of the pressable area. */
  value?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Row({
  title,
  identifier,
  subtitle,
  titleColor,
  titleVariant = typeof title === 'string' ? 'bodyStrong' : 'body',
  leading,
  trailing,
  value,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  isSelected,
  accessibilityLabel,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const numberOfLines = isLargeText ? undefined : MAX_LINE_COUNT;
  const valueContent =
    typeof value === 'string' ? (
      <Text
        color={colors.textSecondary}
        numberOfLines={isLargeText ? undefined : 1}
        style={!isLargeText && styles.value}
      >
        {value}
      </Text>
    ) : (
      value
    );
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant={titleVariant} color={titleColor} numberOfLines={numberOfLines} isUserContent>
          {title}
        </Text>
        {Boolean(identifier) && (
          <Identifier variant="caption" color={colors.textSecondary}>
            {identifier}
          </Identifier>
        )}
        {Boolean(subtitle) && (
          <Text
            variant="caption"
            color={colors.textSecondary}
            numberOfLines={numberOfLines}
            isUserContent
          >
            {subtitle}
          </Text>
        )}
        {isLargeText && Boolean(value) && <View style={styles.stackedValue}>{valueContent}</View>}
      </View>
      {!isLargeText && valueContent}
      {isSelected && <Icon name="checkCircle" color={colors.primary} />}
      {hasChevron && !isLargeText && <Icon name="chevronRight" color={colors.textSecondary} />}
    </>
  );
  const contentStyle = [
    styles.content,
    Boolean(trailing) && styles.contentBeforeTrailing,
    isLargeText && styles.wideContent,
  ];

  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      {onPress ? (
        <Pressable
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          accessibilityLabel={accessibilityLabel}
          onPress={() => onPress()}
          style={({ pressed }) => [contentStyle, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible accessibilityLabel={accessibilityLabel} style={contentStyle}>
          {content}
        </View>
      )}
      {Boolean(trailing) && (
        <View style={[styles.trailing, isLargeText && styles.wrappingTrailing]}>{trailing}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    minHeight: sizes.option,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  contentBeforeTrailing: { paddingRight: spacing.md },
  pressed: { opacity: 0.55 },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: '50%' },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
  // With large text, a wide `trailing` control moves below the title instead of narrowing it.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wideContent: { minWidth: '75%' },
  wrappingTrailing: { paddingVertical: spacing.sm },
  stackedValue: { alignItems: 'flex-start' },
});
