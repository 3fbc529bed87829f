import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Panel, ProgressBar, SectionHeader, Text, useIsLargeText } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import type { WeakConcept } from '@/lib/progress-data';

import { formatAccuracy, toPercent } from './format-progress';

function WeakConceptRow({ concept, accuracy }: WeakConcept): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const label = t('progress.weakSpots.conceptLabel', { concept, percent: toPercent(accuracy) });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.row, isStacked && styles.stackedRow]}
    >
      <Text
        numberOfLines={2}
        isUserContent
        style={isStacked ? styles.stackedConcept : styles.concept}
      >
        {concept}
      </Text>
      <View aria-hidden style={isStacked ? styles.stackedBar : styles.bar}>
        <ProgressBar progress={accuracy} color={colors.danger} />
      </View>
      <Text variant="caption" color={colors.textSecondary} align="right" style={styles.percent}>
        {formatAccuracy(accuracy)}
      </Text>
    </View>
  );
}

export function WeakSpotsPanel({ concepts }: { concepts: WeakConcept[] }): ReactElement {
  const { t } = useTranslation();
  const practiceButton = (
    <Button
      label={t('progress.weakSpots.practice')}
      accessibilityLabel={t('progress.weakSpots.practiceLabel')}
      size="small"
      onPress={() => router.push('/study?mode=weak')}
    />
  );

  return (
    <Panel style={styles.panel}>
      <SectionHeader
        title={t('progress.weakSpots.title')}
        trailing={concepts.length > 0 && practiceButton}
      />
      {concepts.map((weakConcept) => (
        <WeakConceptRow key={`${weakConcept.deckId} ${weakConcept.concept}`} {...weakConcept} />
      ))}
      {concepts.length === 0 && (
        <Text color={colors.textSecondary}>{t('progress.weakSpots.empty')}</Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  concept: { flex: 1 },
  bar: { width: '28%', flexShrink: 1 },
  percent: { minWidth: 34 },
  stackedRow: { flexWrap: 'wrap', rowGap: 0 },
  stackedConcept: { width: '100%' },
  stackedBar: { flex: 1 },
});
