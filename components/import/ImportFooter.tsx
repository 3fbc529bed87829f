import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RequestError } from '@/components/ui';
import type { DeckChoice } from '@/lib/deck-target';

import { DeckPicker } from './DeckPicker';

interface Props {
  deckChoice: DeckChoice;
  onDeckChange: (choice: DeckChoice) => void;
  request: { isPending: boolean; error: Error | null };
  onSubmit: () => void;
  label?: string;
  isDisabled?: boolean;
}

export function ImportFooter({
  deckChoice,
  onDeckChange,
  request,
  onSubmit,
  label,
  isDisabled,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RequestError error={request.error} />
      <DeckPicker choice={deckChoice} onChange={onDeckChange} />
      <Button
        label={label ?? t('import.makeCards')}
        icon="sparkles"
        isBusy={request.isPending}
        isDisabled={isDisabled}
        onPress={onSubmit}
      />
    </>
  );
}
