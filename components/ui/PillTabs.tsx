import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { colors, motion, radii, sizes, spacing } from '@/constants/theme';

import type { SelectionProps } from './selection';
import { Text } from './Text';

interface SlidingSelectorProps<Value extends string> extends SelectionProps<Value> {
  optionRole: 'tab' | 'radio';
}

/** The window width that the four tabs need at a font scale of 1. */
const UNSCALED_WINDOW_WIDTH = 340;

function SelectionHighlight({ x, width }: LayoutRectangle): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    width: withSpring(width, motion.spring),
    transform: [{ translateX: withSpring(x, motion.spring) }],
  }));
  return <Animated.View style={[styles.highlight, animatedStyle]} />;
}

/** Labels grow with the system's text only as far as the window has room. Longer ones scroll. */
function SlidingSelector<Value extends string>({
  options,
  value,
  onChange,
  optionRole,
}: SlidingSelectorProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isCompact = width < sizes.compactWindowWidth;
  const maxFontScale = Math.max(1, width / UNSCALED_WINDOW_WIDTH);
  const [layouts, setLayouts] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const selectedLayout = layouts[value];
  // An option can move without resizing, so all are remeasured when the labels change.
  const labelsKey = options.map((option) => option.label).join();

  return (
    <View style={styles.track}>
      <ScrollView
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View
          key={labelsKey}
          role={optionRole === 'tab' ? 'tablist' : 'radiogroup'}
          style={styles.options}
        >
          {selectedLayout && <SelectionHighlight {...selectedLayout} />}
          {options.map(({ value: optionValue, label, count = 0 }) => {
            const isSelected = optionValue === value;
            return (
              <Pressable
                key={optionValue}
                role={optionRole}
                aria-label={count > 0 ? t('common.labelWithNewCount', { label, count }) : label}
                aria-selected={optionRole === 'tab' ? isSelected : undefined}
                aria-checked={optionRole === 'radio' ? isSelected : undefined}
                accessibilityShowsLargeContentViewer
                accessibilityLargeContentTitle={label}
                onPress={() => onChange(optionValue)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setLayouts((current) => ({ ...current, [optionValue]: layout }))
                }
                style={({ pressed }) => [styles.option, pressed && styles.pressed]}
              >
                <View>
                  <Text
                    variant="captionStrong"
                    color={isSelected && selectedLayout ? colors.onPrimary : colors.textSecondary}
                    numberOfLines={1}
                    maxFontSizeMultiplier={maxFontScale}
                    style={isCompact ? styles.compactLabel : styles.label}
                  >
                    {label}
                  </Text>
                  {count > 0 && <View style={styles.dot} />}
                </View>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

/** Switches between screens. */
export function PillTabs<Value extends string>(props: SelectionProps<Value>): ReactElement {
  return <SlidingSelector {...props} optionRole="tab" />;
}

/** Selects a value in a form. */
export function SegmentedControl<Value extends string>(props: SelectionProps<Value>): ReactElement {
  return <SlidingSelector {...props} optionRole="radio" />;
}

const styles = StyleSheet.create({
  track: {
    height: sizes.tabs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.xs },
  options: { flexGrow: 1, flexDirection: 'row' },
  option: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 6 },
  pressed: { opacity: 0.6 },
  label: { fontSize: 14 },
  compactLabel: { fontSize: 12 },
  highlight: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  dot: {
    position: 'absolute',
    top: -3,
    right: -5,
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
