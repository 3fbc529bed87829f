import { Children, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { colors, fontFamilies, typography } from '@/constants/theme';
import { getWritingDirection } from '@/lib/writing-direction';

export type TextVariant = keyof typeof typography;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
  /** Lays the text out in the direction of its own script rather than the app's. */
  isUserContent?: boolean;
}

/** System text scaling stops at this size, so that a word of a title still fits a line. */
const MAX_SCALED_FONT_SIZE = 44;

export function getMaxFontScale(variant: TextVariant): number {
  return Math.max(1, MAX_SCALED_FONT_SIZE / typography[variant].fontSize);
}

export function getDirectionStyle(text: string): TextStyle {
  return getWritingDirection(text) === 'rtl' ? styles.rightToLeft : styles.leftToRight;
}

function joinStringChildren(children: ReactNode): string {
  return Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
}

export function Text({
  variant = 'body',
  color,
  align,
  isUserContent = false,
  style,
  ...textProps
}: Props): ReactElement {
  const defaultColor = variant === 'label' ? colors.textSecondary : colors.textPrimary;
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        typography[variant],
        { color: color ?? defaultColor },
        isUserContent && getDirectionStyle(joinStringChildren(textProps.children)),
        align && { textAlign: align },
        style,
      ]}
    />
  );
}

/** Emphasis inside a `Text`, whose size it inherits. */
export function Strong({ children }: { children?: ReactNode }): ReactElement {
  return <NativeText style={styles.strong}>{children}</NativeText>;
}

const styles = StyleSheet.create({
  leftToRight: { writingDirection: 'ltr', textAlign: 'left' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  strong: { fontFamily: fontFamilies.bodyBold, color: colors.textPrimary },
});
