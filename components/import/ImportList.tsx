import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, IconTile, Row, RowGroup, Spinner } from '@/components/ui';
import { colors, sourceKindColors } from '@/constants/theme';
import { usePendingImports } from '@/hooks/import/usePendingImports';
import { useSourceList } from '@/hooks/import/useSourceList';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PendingImport } from '@/services/uploads/pending-imports';

import { SourceRow } from './SourceRow';

const PENDING_APPEARANCES = {
  waiting: {
    label: 'import.job.waiting',
    indicator: <Icon name="offline" color={colors.textSecondary} />,
  },
  failed: {
    label: 'import.job.uploadFailed',
    indicator: <Icon name="error" color={colors.danger} />,
  },
  uploading: { label: 'import.job.running.uploading', indicator: <Spinner /> },
} as const;

function PendingImportRow({
  pendingImport: { id, kind, name, failure },
}: {
  pendingImport: PendingImport;
}): ReactElement {
  const { t } = useTranslation();
  const onlineState = failure ? 'failed' : 'uploading';
  const { label, indicator } = PENDING_APPEARANCES[useIsOnline() ? onlineState : 'waiting'];
  return (
    <Row
      title={name}
      subtitle={t(label)}
      leading={<IconTile icon={kind} color={sourceKindColors[kind]} />}
      value={indicator}
      hasChevron={false}
      onPress={() => router.push(`/sources/${id}`)}
    />
  );
}

/** Every import that is waiting, running or failed. Renders nothing when there is none. */
export function ImportList(): ReactElement | null {
  const pendingImports = usePendingImports().data ?? [];
  const sources = useSourceList().data ?? [];
  if (pendingImports.length + sources.length === 0) return null;
  return (
    <RowGroup>
      {pendingImports.map((pendingImport) => (
        <PendingImportRow key={`pending-${pendingImport.id}`} pendingImport={pendingImport} />
      ))}
      {sources.map((source) => (
        <SourceRow key={source.id} source={source} />
      ))}
    </RowGroup>
  );
}
