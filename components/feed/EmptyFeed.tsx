import { SOURCE_KINDS } from '@riffle/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ImportList } from '@/components/import/ImportList';
import {
  Button,
  CardsIllustration,
  EmptyState,
  ErrorState,
  IconTile,
  PressableScale,
  Text,
  useGoBack,
  useIsLargeText,
} from '@/components/ui';
import { colors, sourceKindColors, spacing } from '@/constants/theme';
import { openTab } from '@/hooks/feed/open-tab';
import { useFeedContext } from '@/hooks/feed/useFeedContext';
import { usePendingImports } from '@/hooks/import/usePendingImports';
import { useSourceList } from '@/hooks/import/useSourceList';
import { useSyncNow } from '@/hooks/sync/useSyncNow';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { getErrorMessage } from '@/i18n/error-message';
import { isApiError } from '@/lib/api-error';
import { isSourceRunning } from '@/lib/sources';

import { FeedSkeleton } from './FeedSkeleton';

const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = 0.27;
const LARGE_TEXT_ILLUSTRATION_WIDTH = 112;

function SourceKindButtons(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.sourceKinds}>
      {SOURCE_KINDS.map((kind) => (
        <PressableScale
          key={kind}
          accessibilityLabel={t(`feed.empty.sourceKinds.${kind}`)}
          onPress={() => router.push({ pathname: '/import', params: { kind } })}
        >
          <IconTile icon={kind} color={sourceKindColors[kind]} />
        </PressableScale>
      ))}
    </View>
  );
}

/** Asks for the first material, or shows the imports that have not yielded cards yet. */
function FirstMaterialPrompt(): ReactElement {
  const { t } = useTranslation();
  const fullWidth = useWindowDimensions().height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT;
  const illustrationWidth = useIsLargeText() ? LARGE_TEXT_ILLUSTRATION_WIDTH : fullWidth;
  const pendingImports = usePendingImports().data ?? [];
  const sources = useSourceList().data ?? [];
  const hasImports = pendingImports.length + sources.length > 0;
  const isImporting =
    pendingImports.some(({ failure }) => !failure) || sources.some(isSourceRunning);
  return (
    <View style={styles.screen}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <CardsIllustration icon="add" width={illustrationWidth} />
        <Text variant="title" role="heading" align="center" style={styles.title}>
          {t(isImporting ? 'feed.empty.importingTitle' : 'feed.empty.title')}
        </Text>
        <Text variant="option" color={colors.textSecondary} align="center" style={styles.message}>
          {t(isImporting ? 'feed.empty.importingMessage' : 'feed.empty.message')}
        </Text>
        {hasImports ? (
          <View style={styles.imports}>
            <ImportList />
          </View>
        ) : (
          <SourceKindButtons />
        )}
      </ScrollView>
      <Button label={t('feed.empty.action')} icon="add" onPress={() => router.push('/import')} />
    </View>
  );
}

export function EmptyFeed({ reason }: { reason: 'noCards' | 'allPaused' }): ReactElement {
  const { t } = useTranslation();
  const { scope } = useFeedContext();
  const { isInitialSyncComplete, isSyncing, error } = useSyncStatus();
  const syncNow = useSyncNow();
  const goBack = useGoBack();

  // Until the first sync, an empty database says nothing about the account.
  if (!isInitialSyncComplete) {
    if (!error) return <FeedSkeleton />;
    return (
      <ErrorState
        icon={isApiError(error, 'offline') ? 'offline' : 'error'}
        title={t('feed.empty.firstSyncFailed')}
        message={getErrorMessage(error)}
        isRetrying={isSyncing}
        onRetry={() => void syncNow()}
      />
    );
  }
  if (reason === 'allPaused') {
    return (
      <EmptyState
        icon="pause"
        title={t('feed.empty.pausedTitle')}
        message={t('feed.empty.pausedMessage')}
        actionLabel={t('feed.empty.pausedAction')}
        onAction={() => openTab('/library')}
      />
    );
  }
  if (scope.deckId === null) return <FirstMaterialPrompt />;
  return (
    <EmptyState
      icon="cards"
      title={t('feed.empty.deckTitle')}
      message={t('feed.empty.deckMessage')}
      actionLabel={t('common.back')}
      onAction={goBack}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
  },
  title: { maxWidth: 260 },
  message: { maxWidth: 340 },
  imports: { alignSelf: 'stretch', marginTop: spacing.sm },
  sourceKinds: { flexDirection: 'row', gap: 10, marginTop: spacing.sm },
});
