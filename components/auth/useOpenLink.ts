import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';

/** Returns a function that opens a web or `mailto:` address, and says so if no app takes it. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();

  return (url) => {
    openURL(url).catch(() => showToast({ message: t('settings.about.linkFailed'), tone: 'error' }));
  };
}
