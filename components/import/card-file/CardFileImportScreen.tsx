import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconTile,
  RequestError,
  Row,
  RowGroup,
  Screen,
  Spinner,
  useDiscardGuard,
  useOfflineBanner,
} from '@/components/ui';
import { deckColors } from '@/constants/theme';
import type { CardFile } from '@/hooks/import/useCardFilePreview';
import { usePickCardFile } from '@/hooks/import/usePickCardFile';

import { leaveImportFlow } from '../import-paths';
import { LongTextField } from '../LongTextField';
import { PasteButton } from '../PasteButton';
import { CardFilePreviewScreen } from './CardFilePreviewScreen';

export function CardFileImportScreen(): ReactElement {
  const { t } = useTranslation();
  const banner = useOfflineBanner();
  const [text, setText] = useState('');
  const [file, setFile] = useState<CardFile | null>(null);
  const picking = usePickCardFile();
  const allowLeaving = useDiscardGuard(text.trim() !== '');

  function openDeck(deckId: string): void {
    allowLeaving();
    leaveImportFlow(`/decks/${deckId}`);
  }

  if (file) {
    return (
      <CardFilePreviewScreen file={file} onChangeFile={() => setFile(null)} onImported={openDeck} />
    );
  }
  return (
    <Screen
      navigation="back"
      title={t('import.kinds.cards.title')}
      action={
        <PasteButton
          onPaste={(pastedText) => setText(text ? `${text}\n${pastedText}` : pastedText)}
        />
      }
      banner={banner}
      footer={
        <Button
          label={t('import.cardFile.preview')}
          isDisabled={text.trim() === ''}
          onPress={() => setFile({ id: randomUUID(), name: null, content: { text } })}
        />
      }
    >
      <RowGroup>
        <Row
          title={t('import.cardFile.choose')}
          subtitle={t('import.cardFile.chooseHint')}
          leading={<IconTile icon="table" color={deckColors.cyan} />}
          value={picking.isPending && <Spinner />}
          onPress={
            picking.isPending ? undefined : () => picking.mutate(undefined, { onSuccess: setFile })
          }
        />
      </RowGroup>
      <RequestError error={picking.error} />
      <LongTextField
        label={t('import.cardFile.label')}
        placeholder={t('import.cardFile.placeholder')}
        hint={t('import.cardFile.help')}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Screen>
  );
}
