import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  QueryContent,
  RowGroupItem,
  SectionHeader,
  SkeletonRows,
  Spinner,
  TextButton,
  useRefreshControl,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useRefreshPeople } from '@/hooks/people/useRefreshPeople';
import { isRefusal } from '@/lib/api-error';

/** Fills a tablet's screen on the first render. */
const INITIAL_ROW_COUNT = 20;

interface Props<Item> {
  query: UseQueryResult<Item[]> | UseInfiniteQueryResult<Item[]>;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Consecutive items with the same title form one group. */
  getSectionTitle?: (item: Item) => string;
  header?: ReactNode;
  emptyState?: ReactNode;
}

function splitIntoSections<Item>(
  items: Item[],
  getTitle: Props<Item>['getSectionTitle'],
): { title: string | undefined; data: Item[] }[] {
  const sections: { title: string | undefined; data: Item[] }[] = [];
  for (const item of items) {
    const title = getTitle?.(item);
    const lastSection = sections[sections.length - 1];
    if (lastSection && lastSection.title === title) lastSection.data.push(item);
    else sections.push({ title, data: [item] });
  }
  return sections;
}

function NextPageStatus({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <View style={styles.nextPage}>
      {query.isError && !query.isFetching ? (
        <TextButton label={t('common.retry')} icon="refresh" onPress={query.fetchNextPage} />
      ) : (
        <Spinner />
      )}
    </View>
  );
}

/** A virtualized list of grouped rows with every state of its query, paged if the query is. */
export function RowList<Item>({
  query,
  getKey,
  renderRow,
  getSectionTitle,
  header,
  emptyState,
}: Props<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(useRefreshPeople());
  const pagedQuery = 'fetchNextPage' in query ? query : undefined;
  const isRefused = isRefusal(query.error);
  const items = isRefused ? [] : (query.data ?? []);

  const queryStatus = (
    <QueryContent query={query} skeleton={<SkeletonRows rowCount={5} />}>
      {() => items.length === 0 && emptyState}
    </QueryContent>
  );

  function loadNextPage(): void {
    if (pagedQuery?.hasNextPage && !query.isFetching) void pagedQuery.fetchNextPage();
  }

  return (
    <SectionList
      sections={splitIntoSections(items, getSectionTitle)}
      keyExtractor={getKey}
      renderItem={({ item, index, section }) => (
        <RowGroupItem index={index} rowCount={section.data.length}>
          {renderRow(item)}
        </RowGroupItem>
      )}
      renderSectionHeader={({ section: { title } }) => (
        <View style={styles.sectionHeader}>
          {title !== undefined && <SectionHeader title={title} />}
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {items.length > 0 && queryStatus}
        </View>
      }
      ListEmptyComponent={<View style={styles.empty}>{queryStatus}</View>}
      ListFooterComponent={pagedQuery && !isRefused ? <NextPageStatus query={pagedQuery} /> : null}
      initialNumToRender={INITIAL_ROW_COUNT}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      stickySectionHeadersEnabled={false}
      showsVerticalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1 },
  header: { gap: spacing.md },
  empty: { flexGrow: 1, paddingTop: spacing.md },
  sectionHeader: { paddingVertical: spacing.sm },
  nextPage: { alignItems: 'center', paddingVertical: spacing.lg },
});
