import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { getErrorMessage } from '@/i18n/error-message';
import { isApiError, isRefusal } from '@/lib/api-error';
import type { QueryState } from '@/lib/combine-queries';

import { ErrorState } from './EmptyState';
import { OfflinePill, StatusPill } from './StatusPill';

interface Props<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

function QueryFailure({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  const retryProps = { onRetry: () => void query.refetch(), isRetrying: query.isFetching };
  if (isApiError(query.error, 'offline')) {
    return (
      <ErrorState
        icon="offline"
        title={t('common.offline')}
        message={t('common.failure.offlineMessage')}
        {...retryProps}
      />
    );
  }
  return <ErrorState message={getErrorMessage(query.error)} {...retryProps} />;
}

function RefetchFailurePill({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  if (isApiError(error, 'offline')) return <OfflinePill />;
  return <StatusPill icon="warning" label={t('common.failure.stale')} />;
}

/**
 * Renders a query's data, or its loading, offline, error or refused state. Cached data stays
 * visible after a failed refetch, unless the server refused access to it.
 */
export function QueryContent<Data>({ query, skeleton, children }: Props<Data>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = query;

  if (isRefusal(error)) {
    return (
      <ErrorState
        icon="lock"
        title={t('common.failure.refusedTitle')}
        message={getErrorMessage(error)}
      />
    );
  }
  if (data !== undefined) {
    return (
      <>
        {Boolean(error) && <RefetchFailurePill error={error} />}
        {children(data)}
      </>
    );
  }
  if (error) return <QueryFailure query={query} />;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, gap: spacing.md },
});
