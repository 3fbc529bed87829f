import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel, Skeleton } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';

const OPTION_INDEXES = [0, 1, 2];

export function FeedSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel
      accessible
      role="progressbar"
      accessibilityLabel={t('common.loading')}
      radius={radii.card}
      style={styles.card}
    >
      <Skeleton width={120} height={30} radius={radii.pill} />
      <View style={styles.prompt}>
        <Skeleton width="95%" height={26} />
        <Skeleton width="80%" height={26} />
        <Skeleton width="45%" height={26} />
      </View>
      {OPTION_INDEXES.map((index) => (
        <Skeleton key={index} height={sizes.option} radius={radii.control} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: 10,
    marginTop: spacing.xs,
    marginHorizontal: spacing.lg,
    marginBottom: sizes.touchTarget + spacing.xs,
    padding: spacing.xl,
  },
  prompt: { flex: 1, justifyContent: 'center', gap: spacing.sm },
});
