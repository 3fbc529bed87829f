import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorState, Screen, useErrorToast, useOfflineBanner } from '@/components/ui';
import { useRetrySource } from '@/hooks/import/useRetrySource';
import type { SourceDetail } from '@/hooks/import/useSource';

import { describeFailure, getSourceName } from '../source-wording';
import { RemoveSourceButton } from './RemoveSourceButton';

/** For every other failure, changing the text is more likely to help than a retry. */
const TRANSIENT_FAILURES: SourceDetail['failureCode'][] = [
  'generator_unavailable',
  'video_unreachable',
  'transcription_unavailable',
  'processing_failed',
];

function getEditAction({
  kind,
  extractedText,
}: SourceDetail): 'correctText' | 'pasteTranscript' | 'typeText' {
  if (extractedText) return 'correctText';
  return kind === 'video' ? 'pasteTranscript' : 'typeText';
}

export function FailedSourceView({ source }: { source: SourceDetail }): ReactElement {
  const { t } = useTranslation();
  const retry = useRetrySource(source.id);
  const showErrorToast = useErrorToast();
  const isTransient = TRANSIENT_FAILURES.includes(source.failureCode);

  return (
    <Screen
      navigation="close"
      title={getSourceName(source)}
      action={<RemoveSourceButton sourceId={source.id} />}
      banner={useOfflineBanner()}
      footer={
        <>
          <Button
            label={t(`import.source.${getEditAction(source)}`)}
            icon="edit"
            variant={isTransient ? 'secondary' : 'primary'}
            onPress={() => router.push(`/sources/${source.id}/text`)}
          />
          <Button
            label={t('common.retry')}
            icon="refresh"
            variant={isTransient ? 'primary' : 'secondary'}
            isBusy={retry.isPending}
            onPress={() => retry.mutate(undefined, { onError: showErrorToast })}
          />
        </>
      }
    >
      <ErrorState {...describeFailure(source)} />
    </Screen>
  );
}
