import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openCardCheck } from '@/components/library/open-card-check';
import {
  Button,
  FieldError,
  IconTile,
  Panel,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
  useOfflineBanner,
} from '@/components/ui';
import { colors, sourceKindColors } from '@/constants/theme';
import type { SourceDetail } from '@/hooks/import/useSource';

import { ImportHero } from '../ImportHero';
import { describeSourceStatus, getSourceName } from '../source-wording';
import { useConfirmedRegeneration } from '../useConfirmedRegeneration';
import { RemoveSourceButton } from './RemoveSourceButton';

/** Laying out a whole book as one text would freeze the screen. */
const SHOWN_TEXT_LENGTH = 6000;

export function ReadySourceView({ source }: { source: SourceDetail }): ReactElement {
  const { t } = useTranslation();
  const { id, deckId, cardCount, kind, extractedText, unreadablePageNumbers } = source;
  const { confirmRegeneration, isRegenerating } = useConfirmedRegeneration(id);

  return (
    <Screen
      navigation="back"
      action={<RemoveSourceButton sourceId={id} />}
      banner={useOfflineBanner()}
      footer={
        <Button
          label={t('import.source.regenerate')}
          icon="refresh"
          variant="secondary"
          isBusy={isRegenerating}
          onPress={() => void confirmRegeneration()}
        />
      }
    >
      <ImportHero
        icon={kind}
        color={sourceKindColors[kind]}
        title={getSourceName(source)}
        message={describeSourceStatus(source)}
      />
      {cardCount > 0 && (
        <RowGroup>
          <Row
            title={t('library.check.title')}
            subtitle={t('import.source.checkDescription')}
            leading={<IconTile icon="cards" />}
            onPress={() => openCardCheck(deckId, id)}
          />
        </RowGroup>
      )}
      {unreadablePageNumbers.length > 0 && (
        <FieldError
          message={t('import.source.unreadablePages', {
            count: unreadablePageNumbers.length,
            pages: unreadablePageNumbers.join(', '),
          })}
        />
      )}
      <SectionHeader
        title={t('import.source.text')}
        actionLabel={t('import.source.edit')}
        onAction={() => router.push(`/sources/${id}/text`)}
      />
      <Panel>
        <Text selectable isUserContent>
          {extractedText.slice(0, SHOWN_TEXT_LENGTH)}
        </Text>
      </Panel>
      {extractedText.length > SHOWN_TEXT_LENGTH && (
        <Text variant="caption" color={colors.textSecondary} align="center">
          {t('import.source.truncated')}
        </Text>
      )}
    </Screen>
  );
}
