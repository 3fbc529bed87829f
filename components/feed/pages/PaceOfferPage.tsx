import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useErrorToast, useToast } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useUpdateCurrentUser } from '@/hooks/auth/useUpdateCurrentUser';
import { useFeedContext } from '@/hooks/feed/useFeedContext';
import { useSettingsStore } from '@/hooks/settings/useSettingsStore';

import { NoticeFrame } from './NoticeFrame';

export function PaceOfferPage({ isCurrent }: { isCurrent: boolean }): ReactElement {
  const { t } = useTranslation();
  const { session } = useFeedContext();
  const updateSettings = useSettingsStore((settings) => settings.updateSettings);
  const updateUser = useUpdateCurrentUser();
  const showToast = useToast();
  const showError = useErrorToast();

  useEffect(() => {
    if (isCurrent) updateSettings({ hasOfferedRelaxedPace: true });
  }, [isCurrent, updateSettings]);

  function dismissOffer(): void {
    session.dismissPaceOffer().catch(showError);
  }

  function acceptOffer(): void {
    updateUser.mutate(
      { reviewPace: 'relaxed' },
      {
        onSuccess() {
          showToast({ message: t('feed.pacePage.accepted'), tone: 'success' });
          dismissOffer();
        },
        onError: showError,
      },
    );
  }

  return (
    <NoticeFrame
      icon="speed"
      color={colors.info}
      title={t('feed.pacePage.title')}
      message={t('feed.pacePage.message')}
      isCurrent={isCurrent}
    >
      <Button
        label={t('feed.pacePage.accept')}
        isBusy={updateUser.isPending}
        onPress={acceptOffer}
      />
      <Button label={t('feed.pacePage.decline')} variant="secondary" onPress={dismissOffer} />
    </NoticeFrame>
  );
}
