import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';

interface ShareLink {
  shareProfile: (person: { id: string; displayName: string }) => Promise<void>;
  shareDeck: (deck: { id: string; title: string }) => Promise<void>;
}

/** Links point at the server's page that opens the app: messengers do not link a custom scheme. */
export function useShareLink(): ShareLink {
  const { t } = useTranslation();
  const { apiUrl, shareSheet } = useServices();
  return {
    shareProfile: ({ id, displayName }) =>
      shareSheet.shareText(
        t('people.share.profile', { name: displayName, url: `${apiUrl}/links/people/${id}` }),
      ),
    shareDeck: ({ id, title }) =>
      shareSheet.shareText(
        t('people.share.deck', { title, url: `${apiUrl}/links/shared-decks/${id}` }),
      ),
  };
}
