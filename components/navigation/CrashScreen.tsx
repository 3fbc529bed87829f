import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, UiProvider } from '@/components/ui';
import { useHideSplashScreen } from '@/hooks/useHideSplashScreen';

/** Replaces the root layout after a render error, so it brings its own `UiProvider`. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useHideSplashScreen();

  return (
    <UiProvider>
      <Screen>
        <EmptyState
          icon="warning"
          title={t('app.crash.title')}
          message={t('app.crash.message')}
          actionLabel={t('app.crash.action')}
          onAction={() => void retry()}
        />
      </Screen>
    </UiProvider>
  );
}
