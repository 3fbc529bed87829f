import { VISIBILITIES, type Visibility } from '@riffle/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Button,
  Text,
  useConfirmation,
  useErrorToast,
  type IconName,
} from '@/components/ui';
import { colors } from '@/constants/theme';
import type { LocalDeck } from '@/hooks/library/useLibraryDecks';
import { useUpdateDeck } from '@/hooks/library/useUpdateDeck';

const VISIBILITY_ICONS: Record<Visibility, IconName> = {
  private: 'lock',
  friends: 'friends',
  public: 'globe',
};

export function DeckVisibilityButton({ deck }: { deck: LocalDeck }): ReactElement {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const requestConfirmation = useConfirmation();
  const updateDeck = useUpdateDeck();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t(`library.visibility.labels.${deck.visibility}`);

  async function changeVisibility(visibility: Visibility): Promise<void> {
    if (visibility === deck.visibility) return;
    const isWidening = visibility === 'public' || deck.visibility === 'private';
    const isConfirmed =
      isWidening ||
      (await requestConfirmation({
        title: t(`library.visibility.restrict.${visibility}.title`),
        message: t(`library.visibility.restrict.${visibility}.message`),
        confirmLabel: t(`library.visibility.restrict.${visibility}.confirm`),
      }));
    if (isConfirmed) updateDeck.mutate({ id: deck.id, visibility }, { onError: showError });
  }

  return (
    <>
      <Button
        label={label}
        accessibilityLabel={t('library.visibility.change', { visibility: label })}
        icon={VISIBILITY_ICONS[deck.visibility]}
        variant="secondary"
        size="small"
        isBusy={updateDeck.isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('library.visibility.title')}
        actions={VISIBILITIES.map((visibility) => ({
          label: t(`library.visibility.labels.${visibility}`),
          description: t(`library.visibility.descriptions.${visibility}`),
          icon: VISIBILITY_ICONS[visibility],
          isSelected: visibility === deck.visibility,
          onPress: () => void changeVisibility(visibility),
        }))}
      >
        <Text color={colors.textSecondary}>{t('library.visibility.sourcesNotice')}</Text>
      </ActionSheet>
    </>
  );
}
