import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareDeckSheet } from '@/components/chat/ShareDeckSheet';
import { ActionSheet, IconButton, useErrorToast, type SheetAction } from '@/components/ui';
import { useExportDeck } from '@/hooks/import/useExportDeck';
import type { LocalDeck } from '@/hooks/library/useLibraryDecks';
import { useUpdateDeck } from '@/hooks/library/useUpdateDeck';
import { useShareLink } from '@/hooks/people/useShareLink';

import { DeckDetailsSheet } from './DeckDetailsSheet';
import { useShareableDeck } from './useShareableDeck';

interface Props {
  deck: LocalDeck;
  onDelete: () => void;
}

/** The owner's actions on a deck. */
export function DeckMenu({ deck, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const { shareDeck } = useShareLink();
  const shareWhenVisible = useShareableDeck();
  const updateDetails = useUpdateDeck();
  const updatePause = useUpdateDeck();
  const exportDeck = useExportDeck();
  const [openSheet, setOpenSheet] = useState<'menu' | 'details' | 'chat' | null>(null);
  const { id, title, color, icon, isPaused } = deck;

  function closeSheet(): void {
    setOpenSheet(null);
    updateDetails.reset();
  }

  const actions: SheetAction[] = [
    { label: t('library.deck.edit'), icon: 'edit', onPress: () => setOpenSheet('details') },
    {
      label: t(isPaused ? 'library.deck.resume' : 'library.deck.pause'),
      description: isPaused ? undefined : t('library.deck.pauseDescription'),
      icon: isPaused ? 'play' : 'pause',
      onPress: () => updatePause.mutate({ id, isPaused: !isPaused }, { onError: showError }),
    },
    {
      label: t('library.deck.shareLink'),
      icon: 'link',
      onPress: () => void shareWhenVisible(deck, () => void shareDeck(deck)),
    },
    {
      label: t('library.deck.sendInChat'),
      icon: 'chat',
      onPress: () => void shareWhenVisible(deck, () => setOpenSheet('chat')),
    },
    {
      label: t('library.deck.export'),
      icon: 'share',
      onPress: () => exportDeck.mutate({ id, title }, { onError: showError }),
    },
    { label: t('library.deck.delete'), icon: 'trash', isDestructive: true, onPress: onDelete },
  ];

  return (
    <>
      <IconButton
        icon="more"
        accessibilityLabel={t('library.deck.menu')}
        isBusy={updatePause.isPending || exportDeck.isPending}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        title={title}
        actions={actions}
      />
      <DeckDetailsSheet
        isVisible={openSheet === 'details'}
        onClose={closeSheet}
        title={t('library.details.editTitle')}
        submitLabel={t('common.save')}
        initialDetails={{ title, color, icon }}
        isSaving={updateDetails.isPending}
        saveError={updateDetails.error}
        onSubmit={(details) => updateDetails.mutate({ ...details, id }, { onSuccess: closeSheet })}
      />
      <ShareDeckSheet deck={deck} isVisible={openSheet === 'chat'} onClose={closeSheet} />
    </>
  );
}
