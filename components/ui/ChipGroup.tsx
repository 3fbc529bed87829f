import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';

import { PressableScale } from './PressableScale';
import type { SelectionProps } from './selection';
import { Text } from './Text';

interface Props<Value extends string> extends SelectionProps<Value> {
  countColor?: string;
}

export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
  countColor = colors.accent,
}: Props<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
      contentContainerStyle={styles.chips}
    >
      {options.map(({ value: optionValue, label, count = 0 }) => {
        const isSelected = optionValue === value;
        return (
          <PressableScale
            key={optionValue}
            accessibilityRole="tab"
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(optionValue)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <Text
              variant="captionStrong"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              color={isSelected ? colors.onPrimary : undefined}
            >
              {label}
            </Text>
            {count > 0 && (
              <Text
                variant="captionStrong"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                color={isSelected ? colors.onPrimary : countColor}
              >
                {count.toLocaleString()}
              </Text>
            )}
          </PressableScale>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the chips scroll to the screen's edges and contain their hit slop.
  group: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 15,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.primary },
});
