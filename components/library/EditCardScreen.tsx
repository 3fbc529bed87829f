import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExcerptLink } from '@/components/feed/answer/ExcerptLink';
import {
  Button,
  ErrorState,
  IconButton,
  QueryContent,
  Screen,
  Skeleton,
  useDiscardGuard,
  useGoBack,
  useOfflineBanner,
  useToast,
} from '@/components/ui';
import { radii, sizes } from '@/constants/theme';
import { useCardForm } from '@/hooks/library/useCardForm';
import { useLocalCard, type LocalCard } from '@/hooks/library/useLocalCard';
import { useUpdateCard } from '@/hooks/library/useUpdateCard';
import { createCardDraft } from '@/lib/card-draft';

import { CardFields } from './CardFields';
import { CardFormError } from './CardFormError';
import { useCardActions } from './useCardActions';

function CardEditor({ card }: { card: LocalCard }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const goBack = useGoBack();
  const offlineBanner = useOfflineBanner();
  const updateCard = useUpdateCard();
  const { confirmDeletion, isDeleting } = useCardActions();
  const form = useCardForm(createCardDraft(card));
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function closeEditor(): void {
    allowLeaving();
    goBack();
  }

  function saveCard(): void {
    void form.handleSubmit((content) =>
      updateCard.mutate(
        { ...content, id: card.id },
        {
          onSuccess() {
            showToast({ message: t('library.editor.saved'), tone: 'success' });
            closeEditor();
          },
        },
      ),
    )();
  }

  return (
    <Screen
      navigation="close"
      title={t('library.editor.editTitle')}
      banner={offlineBanner}
      action={
        <IconButton
          icon="trash"
          accessibilityLabel={t('library.card.delete')}
          isBusy={isDeleting}
          onPress={() => void confirmDeletion([card.id], closeEditor)}
        />
      }
      footer={
        <>
          <CardFormError form={form} requestError={updateCard.error} />
          <Button label={t('common.save')} isBusy={updateCard.isPending} onPress={saveCard} />
        </>
      }
    >
      <ExcerptLink card={card} />
      <CardFields form={form} />
    </Screen>
  );
}

function CardEditorSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={sizes.tabs} radius={radii.pill} />
      <Skeleton height={98} />
      <Skeleton height={98} />
    </>
  );
}

export function EditCardScreen({ cardId }: { cardId: string }): ReactElement {
  const { t } = useTranslation();
  const cardQuery = useLocalCard(cardId);
  // The first result is kept, so that a sync that changes or deletes the card cannot drop the draft.
  const [card, setCard] = useState<LocalCard | null>(null);
  if (!card && cardQuery.data) setCard(cardQuery.data);

  if (card) return <CardEditor card={card} />;
  return (
    <Screen navigation="close" title={t('library.editor.editTitle')}>
      <QueryContent query={cardQuery} skeleton={<CardEditorSkeleton />}>
        {() => (
          <ErrorState
            icon="cards"
            title={t('library.card.missingTitle')}
            message={t('library.card.missingMessage')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
