import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useErrorToast, useToast } from '@/components/ui';
import { useServices } from '@/hooks/useServices';

interface Props {
  /** Never called with an empty text. */
  onPaste: (text: string) => void;
  variant?: 'surface' | 'plain';
}

export function PasteButton({ onPaste, variant }: Props): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  async function pasteText(): Promise<void> {
    const text = await clipboard.getText();
    if (text === '') showToast({ message: t('import.nothingToPaste') });
    else onPaste(text);
  }

  return (
    <IconButton
      icon="paste"
      variant={variant}
      accessibilityLabel={t('import.paste')}
      onPress={() => void pasteText().catch(showErrorToast)}
    />
  );
}
