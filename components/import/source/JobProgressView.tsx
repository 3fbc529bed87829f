import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, useIsShortWindow, useOfflineBanner } from '@/components/ui';

import { JobSteps, type JobStepsProps } from './JobSteps';

interface Props extends JobStepsProps {
  name: string;
  action?: ReactNode;
}

export function JobProgressView({ name, action, ...steps }: Props): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <Screen
      navigation="close"
      title={name}
      action={action}
      banner={useOfflineBanner()}
      footer={
        <Button
          label={t('import.job.backToFeed')}
          variant="secondary"
          onPress={() => router.dismissTo('/')}
        />
      }
    >
      {steps.currentStep === null ? (
        <EmptyState
          isCompact={isShortWindow}
          icon="offline"
          title={t('import.job.waiting')}
          message={t('import.job.waitingMessage')}
        />
      ) : (
        <EmptyState
          isCompact={isShortWindow}
          icon="sparkles"
          title={t(`import.job.headings.${steps.currentStep}`)}
          message={t('import.job.canLeave')}
        />
      )}
      <JobSteps {...steps} />
    </Screen>
  );
}
