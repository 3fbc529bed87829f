import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, IconTile, PressableScale, Sheet, Strong, Text } from '@/components/ui';
import { colors, radii, sourceKindColors, spacing } from '@/constants/theme';
import { formatTimecode } from '@/lib/format-media';
import type { LocalCard } from '@/services/database/cards';

function describeLocation(
  { sourceKind, sourceName, pageNumber, seconds }: LocalCard,
  t: TFunction,
): string {
  const source = sourceName ?? t(`feed.excerpt.sourceKinds.${sourceKind ?? 'note'}`);
  if (pageNumber !== null) return t('feed.excerpt.page', { source, pageNumber });
  return seconds === null
    ? source
    : t('feed.excerpt.time', { source, time: formatTimecode(seconds) });
}

/** Emphasises the first occurrence of `answer` in `excerpt`. */
function ExcerptText({ excerpt, answer }: { excerpt: string; answer: string }): ReactElement {
  const start = excerpt.toLowerCase().indexOf(answer.toLowerCase());
  if (start < 0) {
    return (
      <Text variant="option" isUserContent selectable>
        {excerpt}
      </Text>
    );
  }
  const end = start + answer.length;
  return (
    <Text variant="option" color={colors.textSecondary} isUserContent selectable>
      {excerpt.slice(0, start)}
      <Strong>{excerpt.slice(start, end)}</Strong>
      {excerpt.slice(end)}
    </Text>
  );
}

/** Renders nothing for a card that was not generated from the user's own material. */
export function ExcerptLink({ card }: { card: LocalCard }): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (card.excerpt === null) return null;

  const kind = card.sourceKind ?? 'note';
  const color = sourceKindColors[kind];
  const location = describeLocation(card, t);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <PressableScale onPress={() => setIsSheetOpen(true)} style={[styles.row, styles.link]}>
        <Icon name={kind} color={color} />
        <View style={styles.fill}>
          <Text variant="captionStrong">{t('feed.excerpt.title')}</Text>
          <Text
            variant="caption"
            color={colors.textSecondary}
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {location}
          </Text>
        </View>
        <Icon name="chevronRight" color={colors.textSecondary} />
      </PressableScale>
      <Sheet
        isVisible={isSheetOpen}
        title={t('feed.excerpt.sheetTitle')}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} variant="secondary" onPress={closeSheet} />}
      >
        <View style={styles.row}>
          <IconTile icon={kind} color={color} />
          <Text variant="bodyStrong" style={styles.fill}>
            {location}
          </Text>
        </View>
        <View style={[styles.quote, { borderLeftColor: color }]}>
          <ExcerptText excerpt={card.excerpt} answer={card.answer} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  link: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.overlay },
  fill: { flex: 1 },
  quote: { marginVertical: spacing.sm, paddingLeft: spacing.lg, borderLeftWidth: 3 },
});
