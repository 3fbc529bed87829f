import { CLOZE_BLANK } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Text, useIsLargeWindow, useIsShortWindow } from '@/components/ui';
import { sizes } from '@/constants/theme';

interface Props {
  text: string;
  /** The colour of the blank and of `clozeAnswer`. */
  color: string;
  isCompact?: boolean;
  isCentered?: boolean;
  /** Fills the blank of a cloze prompt. */
  clozeAnswer?: string;
}

const MAX_LARGE_TEXT_LENGTH = 110;
const MAX_MEDIUM_TEXT_LENGTH = 220;
const LARGE_WINDOW_VARIANTS = { prompt: 'hero', heading: 'title', subheading: 'heading' } as const;

function selectVariant(
  textLength: number,
  isCompact: boolean,
): 'prompt' | 'heading' | 'subheading' {
  if (textLength > MAX_MEDIUM_TEXT_LENGTH) return 'subheading';
  return isCompact || textLength > MAX_LARGE_TEXT_LENGTH ? 'heading' : 'prompt';
}

export function CardPrompt({
  text,
  color,
  isCompact = false,
  isCentered = false,
  clozeAnswer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const heightFactor = useIsShortWindow() ? 2 : 1;
  const widthFactor = width < sizes.compactWindowWidth ? 2 : 1;
  // The same text takes a larger share of a small window, and grows in both directions with the font.
  const phoneVariant = selectVariant(
    text.length * heightFactor * widthFactor * fontScale ** 2,
    isCompact,
  );
  const variant = useIsLargeWindow() ? LARGE_WINDOW_VARIANTS[phoneVariant] : phoneVariant;
  const [firstPart, ...laterParts] = text.split(CLOZE_BLANK);

  return (
    <Text
      variant={variant}
      role="heading"
      align={isCentered ? 'center' : undefined}
      accessibilityLabel={[firstPart, ...laterParts].join(clozeAnswer ?? t('feed.card.blank'))}
      isUserContent
    >
      {firstPart}
      {laterParts.flatMap((part, index) => [
        <Text key={index} variant={variant} color={color} style={!!clozeAnswer && styles.answer}>
          {clozeAnswer ?? CLOZE_BLANK}
        </Text>,
        part,
      ])}
    </Text>
  );
}

const styles = StyleSheet.create({
  answer: { textDecorationLine: 'underline' },
});
