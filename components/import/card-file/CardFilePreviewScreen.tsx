import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent, Screen, SkeletonRows, useToast } from '@/components/ui';
import { deckColors } from '@/constants/theme';
import {
  useCardFilePreview,
  type CardFile,
  type ChosenLayout,
} from '@/hooks/import/useCardFilePreview';
import { useDeckChoice } from '@/hooks/import/useDeckChoice';
import { useImportCardFile } from '@/hooks/import/useImportCardFile';
import { useServices } from '@/hooks/useServices';
import { resolveDeckTarget, suggestFileTitle } from '@/lib/deck-target';

import { FileRow } from '../FileRow';
import { ImportFooter } from '../ImportFooter';
import { createDatedName } from '../source-wording';
import { LayoutOptions } from './LayoutOptions';
import { SampleCards } from './SampleCards';

interface Props {
  file: CardFile;
  onChangeFile: () => void;
  onImported: (deckId: string) => void;
}

export function CardFilePreviewScreen({ file, onChangeFile, onImported }: Props): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const showToast = useToast();
  const [layout, setLayout] = useState<ChosenLayout>({});
  const [deckChoice, setDeckChoice] = useDeckChoice();
  const preview = useCardFilePreview(file, layout);
  const cardImport = useImportCardFile(file);
  const cardCount = preview.data?.cardCount ?? 0;

  function submitCards(): void {
    const title = file.name ? suggestFileTitle(file.name) : createDatedName('cards', clock.now());
    cardImport.mutate(
      { layout, deck: resolveDeckTarget(deckChoice, title) },
      {
        onSuccess: (result) => {
          showToast({
            message: t('import.cardFile.added', { count: result.cardCount }),
            tone: 'success',
          });
          onImported(result.deckId);
        },
      },
    );
  }

  return (
    <Screen
      navigation="back"
      onNavigate={onChangeFile}
      title={t('import.cardFile.preview')}
      footer={
        cardCount > 0 && (
          <ImportFooter
            deckChoice={deckChoice}
            onDeckChange={setDeckChoice}
            request={cardImport}
            label={t('import.cardFile.add', { count: cardCount })}
            isDisabled={preview.isPlaceholderData}
            onSubmit={submitCards}
          />
        )
      }
    >
      <FileRow
        icon="table"
        color={deckColors.cyan}
        name={file.name ?? t('import.cardFile.pastedName')}
        detail={preview.data && t('common.cardCount', { count: cardCount })}
        onChange={onChangeFile}
      />
      <QueryContent query={preview} skeleton={<SkeletonRows rowCount={3} />}>
        {(data) => (
          <>
            <SampleCards preview={data} />
            <LayoutOptions
              preview={data}
              onChange={(changes) => setLayout({ ...layout, ...changes })}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
