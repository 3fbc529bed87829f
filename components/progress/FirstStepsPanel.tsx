import { STREAK_REVIEW_COUNT } from '@riffle/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, Panel } from '@/components/ui';

/** Shown until the first review. */
export function FirstStepsPanel({ hasCards }: { hasCards: boolean }): ReactElement {
  const { t } = useTranslation();

  return (
    <Panel style={styles.panel}>
      <EmptyState
        isCompact
        icon="chart"
        title={t('progress.firstSteps.title')}
        message={t('progress.firstSteps.message', { count: STREAK_REVIEW_COUNT })}
        actionLabel={t(hasCards ? 'progress.firstSteps.study' : 'progress.firstSteps.addMaterial')}
        onAction={() => router.navigate(hasCards ? '/' : '/import')}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0 },
});
