import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useErrorToast, useToast } from '@/components/ui';
import { useCopyDeck } from '@/hooks/people/useCopyDeck';

interface Props {
  deck: { id: string; title: string };
  size: 'regular' | 'small';
}

/** Copies the deck, or opens the copy that the user already has. */
export function CopyDeckButton({ deck: { id, title }, size }: Props): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isSmall = size === 'small';
  const { ownCopyId, isCopying, copyDeck } = useCopyDeck(id, {
    onCopied: () => showToast({ message: t('people.deck.copied'), tone: 'success' }),
    onError: useErrorToast(),
  });

  if (ownCopyId !== undefined && !isCopying) {
    return (
      <Button
        label={t(isSmall ? 'people.deck.open' : 'people.deck.openCopy')}
        accessibilityLabel={isSmall ? t('people.deck.openLabel', { title }) : undefined}
        icon="check"
        variant="secondary"
        size={size}
        onPress={() => router.push(`/decks/${ownCopyId}`)}
      />
    );
  }
  return (
    <Button
      label={t(isSmall ? 'people.deck.copy' : 'people.deck.copyToLibrary')}
      accessibilityLabel={isSmall ? t('people.deck.copyLabel', { title }) : undefined}
      icon={isSmall ? undefined : 'copy'}
      variant={isSmall ? 'secondary' : 'primary'}
      size={size}
      isBusy={isCopying}
      onPress={copyDeck}
    />
  );
}
