import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useServices } from '@/hooks/useServices';

interface Props {
  onPaste: (text: string) => void;
  variant?: 'surface' | 'plain';
}

export function PasteButton({ onPaste, variant }: Props): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  return (
    <IconButton
      icon="paste"
      variant={variant}
      accessibilityLabel={t('import.paste')}
      onPress={() => void clipboard.getText().then(onPaste)}
    />
  );
}
