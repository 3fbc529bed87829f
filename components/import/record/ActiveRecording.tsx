import { useKeepAwake } from 'expo-keep-awake';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useConfirmation, useGoBack } from '@/components/ui';
import { useRecordingMeter } from '@/hooks/import/useRecordingMeter';
import type { RecordingSession } from '@/services/uploads/recording-session';

import { leaveImportFlow } from '../import-paths';
import { RecordingDisplay } from './RecordingDisplay';
import { MAIN_CONTROL_SIZE, RecordingLayout } from './RecordingLayout';

const SIDE_CONTROL_SIZE = 56;

function KeepAwake(): null {
  useKeepAwake();
  return null;
}

export function ActiveRecording({
  name,
  session,
}: {
  name: string;
  session: RecordingSession;
}): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const goBack = useGoBack();
  const meter = useRecordingMeter(session);
  const [chosenOutcome, setChosenOutcome] = useState<'finish' | 'discard' | null>(null);
  const outcome = chosenOutcome ?? (meter.state === 'stopped' ? 'finish' : null);
  const isPaused = meter.state !== 'recording';

  useEffect(() => {
    if (outcome === 'discard') void session.discard().finally(goBack);
    if (outcome === 'finish')
      void session.finish().finally(() => leaveImportFlow(`/sources/${session.importId}`));
  }, [outcome, session, goBack]);

  // An unmount that the user did not choose, such as an expired session, keeps the recording.
  useEffect(() => () => void session.finish(), [session]);

  async function confirmOutcome(nextOutcome: 'finish' | 'discard'): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`import.record.confirm.${nextOutcome}.title`),
      message: t(`import.record.confirm.${nextOutcome}.message`),
      confirmLabel: t(`import.record.confirm.${nextOutcome}.label`),
      cancelLabel: t('import.record.keepRecording'),
      isDestructive: nextOutcome === 'discard',
    });
    if (isConfirmed) setChosenOutcome(nextOutcome);
  }

  usePreventRemove(outcome === null, () => void confirmOutcome('finish'));

  const controls = (
    <>
      <IconButton
        icon="trash"
        size={SIDE_CONTROL_SIZE}
        accessibilityLabel={t('import.record.discard')}
        isDisabled={outcome !== null}
        onPress={() => void confirmOutcome('discard')}
      />
      <IconButton
        icon={isPaused ? 'audio' : 'pause'}
        variant="primary"
        size={MAIN_CONTROL_SIZE}
        accessibilityLabel={t(isPaused ? 'import.record.resume' : 'import.record.pause')}
        isDisabled={outcome !== null}
        onPress={isPaused ? session.resume : session.pause}
      />
      <IconButton
        icon="check"
        size={SIDE_CONTROL_SIZE}
        accessibilityLabel={t('import.record.finish')}
        isBusy={outcome !== null}
        onPress={() => setChosenOutcome('finish')}
      />
    </>
  );

  const recordingHintKey = session.canContinueInBackground
    ? 'import.record.backgroundHint'
    : 'import.record.foregroundHint';

  return (
    <RecordingLayout name={name} controls={controls}>
      <RecordingDisplay
        {...meter}
        state={isPaused ? 'paused' : 'recording'}
        hint={t(isPaused ? 'import.record.pausedHint' : recordingHintKey)}
      />
      {!session.canContinueInBackground && <KeepAwake />}
    </RecordingLayout>
  );
}
