import { useState, type ComponentProps, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { typography } from '@/constants/theme';

import { getMaxFontScale, Text, type TextVariant } from './Text';

/** Words of scripts that may not break between letters. */
const WORD_PATTERN = /[A-Za-z\u00C0-\u052F]+/g;
/** The display font's average advance, as a fraction of the font size. */
const AVERAGE_GLYPH_WIDTH = 0.58;
const MIN_SCALE = 0.7;

interface Props extends ComponentProps<typeof Text> {
  variant: TextVariant;
  children: string;
}

/** A user's title, set smaller where its longest word would otherwise break across lines. */
export function FittedTitle({ variant, children, ...textProps }: Props): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale(variant));
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const { fontSize, lineHeight } = typography[variant];
  const wordLengths = children.match(WORD_PATTERN)?.map((word) => word.length) ?? [];
  const wordWidth = Math.max(1, ...wordLengths) * fontSize * fontScale * AVERAGE_GLYPH_WIDTH;
  const scale = Math.max(MIN_SCALE, Math.min(1, availableWidth / wordWidth));

  return (
    <Text
      {...textProps}
      variant={variant}
      isUserContent
      // A screen in the background reports a width of 0.
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || Infinity)}
      style={{ alignSelf: 'stretch', fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
    >
      {children}
    </Text>
  );
}
