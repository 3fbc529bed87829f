import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useCreateDeck } from '@/hooks/library/useCreateDeck';
import { useRequestId } from '@/hooks/useRequestId';

import { DeckDetailsSheet, type DeckDetails } from './DeckDetailsSheet';

const INITIAL_DETAILS: DeckDetails = { title: '', color: 'mint', icon: 'book' };

export function NewDeckButton(): ReactElement {
  const { t } = useTranslation();
  const createDeck = useCreateDeck();
  const { getRequestId, clearRequestIds } = useRequestId();
  const [createdCount, setCreatedCount] = useState(0);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function closeSheet(): void {
    setIsSheetVisible(false);
    createDeck.reset();
  }

  function openCreatedDeck({ id }: { id: string }): void {
    closeSheet();
    clearRequestIds();
    setCreatedCount(createdCount + 1);
    router.push(`/decks/${id}`);
  }

  return (
    <>
      <TextButton
        label={t('library.newEmptyDeck')}
        icon="cards"
        color={colors.textSecondary}
        onPress={() => setIsSheetVisible(true)}
      />
      <DeckDetailsSheet
        key={createdCount}
        isVisible={isSheetVisible}
        onClose={closeSheet}
        title={t('library.details.newTitle')}
        submitLabel={t('library.details.create')}
        initialDetails={INITIAL_DETAILS}
        isSaving={createDeck.isPending}
        saveError={createDeck.error}
        onSubmit={(details) =>
          createDeck.mutate(
            { ...details, id: getRequestId(details) },
            { onSuccess: openCreatedDeck },
          )
        }
      />
    </>
  );
}
