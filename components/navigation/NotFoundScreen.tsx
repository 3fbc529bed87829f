import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';
import { useHideSplashScreen } from '@/hooks/useHideSplashScreen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  useHideSplashScreen();

  return (
    <Screen>
      <EmptyState
        icon="search"
        title={t('app.notFound.title')}
        message={t('app.notFound.message')}
        actionLabel={t('app.notFound.action')}
        onAction={() => router.dismissTo('/')}
      />
    </Screen>
  );
}
