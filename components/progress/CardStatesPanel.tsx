import { CARD_STATES, countCards, type CardStateCounts } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel, SectionHeader, Text, useIsLargeText } from '@/components/ui';
import { cardStateColors, colors, radii, spacing } from '@/constants/theme';

export function CardStatesPanel({ counts }: { counts: CardStateCounts }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Panel style={styles.panel}>
      <SectionHeader title={t('progress.cards.title')} />
      <View style={[styles.bar, countCards(counts) === 0 && styles.emptyBar]}>
        {CARD_STATES.filter((state) => counts[state] > 0).map((state) => (
          <View
            key={state}
            style={[
              styles.segment,
              { flexGrow: counts[state], backgroundColor: cardStateColors[state] },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {CARD_STATES.map((state) => {
          const name = t(`progress.cards.${state}`);
          const label = t('progress.cards.countLabel', { state: name, count: counts[state] });
          return (
            <View
              key={state}
              accessible
              role="img"
              aria-label={label}
              style={isLargeText && styles.wideState}
            >
              <Text variant="subheading">{counts[state].toLocaleString()}</Text>
              <View style={styles.stateName}>
                <View style={[styles.dot, { backgroundColor: cardStateColors[state] }]} />
                <Text variant="caption" color={colors.textSecondary}>
                  {name}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  bar: { height: 14, flexDirection: 'row', gap: 3, borderRadius: 5 },
  emptyBar: { backgroundColor: colors.track },
  segment: { flexBasis: 6, borderRadius: 5 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  wideState: { minWidth: '48%' },
  stateName: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
});
