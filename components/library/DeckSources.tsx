import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SourceRow } from '@/components/import/SourceRow';
import { Button, IconTile, Row, RowGroup, SectionHeader, SkeletonRows } from '@/components/ui';
import { useSourceList } from '@/hooks/import/useSourceList';
import { getErrorMessage } from '@/i18n/error-message';

function SourceRows({ deckId, onAdd }: { deckId: string; onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  const { data: sources, error, refetch } = useSourceList(deckId);

  if (sources) {
    return (
      <RowGroup>
        {sources.map((source) => (
          <SourceRow key={source.id} source={source} />
        ))}
        {sources.length === 0 && (
          <Row
            title={t('library.addMaterial')}
            subtitle={t('library.sources.addDescription')}
            leading={<IconTile icon="add" />}
            onPress={onAdd}
          />
        )}
      </RowGroup>
    );
  }
  if (!error) return <SkeletonRows rowCount={1} />;
  return (
    <RowGroup>
      <Row
        title={t('library.sources.unavailable')}
        subtitle={getErrorMessage(error)}
        trailing={
          <Button
            label={t('common.retry')}
            variant="secondary"
            size="small"
            onPress={() => void refetch()}
          />
        }
      />
    </RowGroup>
  );
}

export function DeckSources({ deckId }: { deckId: string }): ReactElement {
  const { t } = useTranslation();

  function openImport(): void {
    router.push({ pathname: '/import', params: { deckId } });
  }

  return (
    <>
      <SectionHeader
        title={t('library.sources.title')}
        actionLabel={t('library.sources.add')}
        onAction={openImport}
      />
      <SourceRows deckId={deckId} onAdd={openImport} />
    </>
  );
}
