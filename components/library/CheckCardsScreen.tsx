import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  FooterFade,
  QueryContent,
  RowGroupItem,
  Screen,
  SkeletonRows,
  Text,
  useDiscardGuard,
  useGoBack,
  useOfflineBanner,
} from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useCardList } from '@/hooks/library/useCardList';

import { SelectableCardRow } from './SelectableCardRow';
import { useCardActions } from './useCardActions';

interface Props {
  deckId: string;
  /** Limits the list to the cards that were generated from this source. */
  sourceId?: string;
}

/** Lists cards for deleting several with one confirmation, or opening one in the editor. */
export function CheckCardsScreen({ deckId, sourceId }: Props): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { confirmDeletion, isDeleting } = useCardActions();
  const { query, loadMore } = useCardList({ deckId, sourceId, status: 'all', searchText: '' });
  const [checkedIds, setCheckedIds] = useState<readonly string[]>([]);
  const cards = query.data ?? [];
  // A deleted card leaves the selection when it leaves the list.
  const selectedIds = checkedIds.filter((id) => cards.some((card) => card.id === id));
  useDiscardGuard(selectedIds.length > 0 && !isDeleting);

  function toggleCard(cardId: string): void {
    setCheckedIds((ids) =>
      ids.includes(cardId) ? ids.filter((id) => id !== cardId) : [...ids, cardId],
    );
  }

  const action =
    selectedIds.length > 0 ? (
      <Button
        label={t('library.check.delete', { count: selectedIds.length })}
        icon="trash"
        variant="danger"
        isBusy={isDeleting}
        onPress={() => void confirmDeletion(selectedIds)}
      />
    ) : (
      <Button label={t('common.done')} onPress={goBack} />
    );

  return (
    <Screen
      navigation="close"
      title={t('library.check.title')}
      banner={useOfflineBanner()}
      isScrollable={false}
      contentStyle={styles.screenContent}
      footer={
        <>
          <FooterFade color={colors.background} />
          {action}
        </>
      }
    >
      <FlatList
        data={cards}
        extraData={checkedIds}
        keyExtractor={(card) => card.id}
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={cards.length}>
            <SelectableCardRow
              card={item}
              isSelected={checkedIds.includes(item.id)}
              onToggle={() => toggleCard(item.id)}
            />
          </RowGroupItem>
        )}
        ListHeaderComponent={
          cards.length > 0 ? (
            <Text color={colors.textSecondary} style={styles.hint}>
              {t('library.check.hint')}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <QueryContent query={query} skeleton={<SkeletonRows />}>
            {() => (
              <EmptyState
                title={t('library.check.emptyTitle')}
                message={t('library.deck.emptyMessage')}
              />
            )}
          </QueryContent>
        }
        onEndReached={loadMore}
        contentContainerStyle={styles.listContent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screenContent: { paddingHorizontal: 0, paddingBottom: 0 },
  listContent: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  hint: { paddingBottom: spacing.md },
});
