import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, TextField, useOfflineBanner } from '@/components/ui';
import { sourceKindColors } from '@/constants/theme';
import { useCreateSources } from '@/hooks/import/useCreateSources';
import { useDeckChoice } from '@/hooks/import/useDeckChoice';
import { findChosenDeck } from '@/lib/deck-target';
import { findVideoLink } from '@/lib/video-link';

import { openCreatedSources } from './import-paths';
import { ImportFooter } from './ImportFooter';
import { ImportHero } from './ImportHero';
import { PasteButton } from './PasteButton';

export function VideoImportScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [deckChoice, setDeckChoice] = useDeckChoice();
  const creation = useCreateSources();
  const url = findVideoLink(text);

  function submitLink(): void {
    setWasSubmitted(true);
    if (!url) return;
    const deck = findChosenDeck(deckChoice);
    creation.mutate(
      { deck, materials: [{ kind: 'video', url }] },
      { onSuccess: openCreatedSources },
    );
  }

  return (
    <Screen
      navigation="back"
      title={t('import.kinds.video.title')}
      banner={useOfflineBanner()}
      footer={
        <ImportFooter
          deckChoice={deckChoice}
          onDeckChange={setDeckChoice}
          request={creation}
          isDisabled={text.trim() === ''}
          onSubmit={submitLink}
        />
      }
    >
      <ImportHero
        icon="video"
        color={sourceKindColors.video}
        title={t('import.video.heading')}
        message={t('import.video.message')}
      />
      <TextField
        label={t('import.video.label')}
        placeholder="https://"
        icon="link"
        value={text}
        onChangeText={setText}
        error={wasSubmitted && !url ? t('import.video.invalid') : null}
        trailing={<PasteButton variant="plain" onPaste={setText} />}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitLink}
      />
    </Screen>
  );
}
