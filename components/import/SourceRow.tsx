import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, IconButton, IconTile, Row, Spinner } from '@/components/ui';
import { colors, sourceKindColors } from '@/constants/theme';
import { isSourceRunning } from '@/lib/sources';
import type { Schemas } from '@/services/api/types';

import { describeSourceStatus, getSourceName } from './source-wording';
import { useConfirmedRegeneration } from './useConfirmedRegeneration';

interface Props {
  source: Schemas['Source'];
}

function RegenerateButton({ source }: Props): ReactElement {
  const { t } = useTranslation();
  const { confirmRegeneration, isRegenerating } = useConfirmedRegeneration(source.id);
  return (
    <IconButton
      icon="refresh"
      variant="plain"
      accessibilityLabel={t('import.source.regenerateFrom', { name: getSourceName(source) })}
      isBusy={isRegenerating}
      onPress={() => void confirmRegeneration()}
    />
  );
}

export function SourceRow({ source }: Props): ReactElement {
  const { id, kind, status } = source;
  return (
    <Row
      title={getSourceName(source)}
      subtitle={describeSourceStatus(source)}
      leading={<IconTile icon={kind} color={sourceKindColors[kind]} />}
      value={
        isSourceRunning(source) ? (
          <Spinner />
        ) : (
          status === 'failed' && <Icon name="error" color={colors.danger} />
        )
      }
      trailing={status === 'ready' && <RegenerateButton source={source} />}
      hasChevron={false}
      onPress={() => router.push(`/sources/${id}`)}
    />
  );
}
