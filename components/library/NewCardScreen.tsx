import type { CardContent } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Screen,
  useDiscardGuard,
  useDismissToast,
  useGoBack,
  useOfflineBanner,
  useToast,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCardForm } from '@/hooks/library/useCardForm';
import { useCreateCard } from '@/hooks/library/useCreateCard';
import { useRequestId } from '@/hooks/useRequestId';
import { createEmptyCardDraft } from '@/lib/card-draft';

import { CardFields } from './CardFields';
import { CardFormError } from './CardFormError';

export function NewCardScreen({ deckId }: { deckId: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const dismissToast = useDismissToast();
  const goBack = useGoBack();
  const offlineBanner = useOfflineBanner();
  const createCard = useCreateCard();
  const { getRequestId, clearRequestIds } = useRequestId();
  const form = useCardForm(createEmptyCardDraft('flash'));
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function closeEditor(): void {
    allowLeaving();
    goBack();
  }

  function startNextCard({ type }: CardContent): void {
    form.reset(createEmptyCardDraft(type));
  }

  function saveCard(onSaved: (content: CardContent) => void): void {
    // The previous card's toast would contradict an error of this one.
    dismissToast();
    void form.handleSubmit((content) =>
      createCard.mutate(
        { ...content, id: getRequestId(content), deckId },
        {
          onSuccess() {
            clearRequestIds();
            showToast({ message: t('library.editor.added'), tone: 'success' });
            onSaved(content);
          },
        },
      ),
    )();
  }

  return (
    <Screen
      navigation="close"
      title={t('library.editor.newTitle')}
      banner={offlineBanner}
      footer={
        <>
          <CardFormError form={form} requestError={createCard.error} />
          <View style={styles.buttons}>
            <Button
              label={t('library.editor.saveAndAddAnother')}
              variant="secondary"
              isDisabled={createCard.isPending}
              onPress={() => saveCard(startNextCard)}
              style={styles.secondaryButton}
            />
            <Button
              label={t('common.save')}
              isBusy={createCard.isPending}
              onPress={() => saveCard(closeEditor)}
              style={styles.primaryButton}
            />
          </View>
        </>
      }
    >
      <CardFields form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  secondaryButton: { flex: 2 },
  primaryButton: { flex: 1 },
});
