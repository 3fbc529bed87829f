import { MAX_NOTE_LENGTH } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, useOfflineBanner } from '@/components/ui';
import { useCreateSources } from '@/hooks/import/useCreateSources';
import { useDeckChoice } from '@/hooks/import/useDeckChoice';
import { useNoteDraft } from '@/hooks/import/useNoteDraft';
import { resolveDeckTarget, suggestNoteTitle } from '@/lib/deck-target';

import { openCreatedSources } from './import-paths';
import { ImportFooter } from './ImportFooter';
import { LongTextField } from './LongTextField';
import { PasteButton } from './PasteButton';

export function NoteImportScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useNoteDraft();
  const [deckChoice, setDeckChoice] = useDeckChoice();
  const creation = useCreateSources();
  const excessLength = text.length - MAX_NOTE_LENGTH;

  function changeText(nextText: string): void {
    if (creation.isError) creation.reset();
    setText(nextText);
  }

  function submitNote(): void {
    const name = suggestNoteTitle(text) || t('import.kinds.note.name');
    creation.mutate(
      { deck: resolveDeckTarget(deckChoice, name), materials: [{ kind: 'note', name, text }] },
      {
        onSuccess: (sources) => {
          setText('');
          openCreatedSources(sources);
        },
      },
    );
  }

  return (
    <Screen
      navigation="back"
      title={t('import.kinds.note.title')}
      action={
        <PasteButton
          onPaste={(pastedText) => changeText(text ? `${text}\n\n${pastedText}` : pastedText)}
        />
      }
      banner={useOfflineBanner()}
      footer={
        <ImportFooter
          deckChoice={deckChoice}
          onDeckChange={setDeckChoice}
          request={creation}
          isDisabled={text.trim() === '' || excessLength > 0}
          onSubmit={submitNote}
        />
      }
    >
      <LongTextField
        label={t('import.note.label')}
        placeholder={t('import.note.placeholder')}
        value={text}
        onChangeText={changeText}
        hint={t('import.note.characterCount', { count: text.length, limit: MAX_NOTE_LENGTH })}
        error={excessLength > 0 ? t('import.note.tooLong', { count: excessLength }) : null}
      />
    </Screen>
  );
}
