import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError, IconButton } from '@/components/ui';
import { useDeckChoice } from '@/hooks/import/useDeckChoice';
import { SILENT_LEVELS } from '@/hooks/import/useRecordingMeter';
import { useStartRecording } from '@/hooks/import/useStartRecording';
import { useServices } from '@/hooks/useServices';
import { resolveDeckTarget } from '@/lib/deck-target';

import { DeckPicker } from '../DeckPicker';
import { PermissionSheet } from '../PermissionSheet';
import { ActiveRecording } from './ActiveRecording';
import { RecordingDisplay } from './RecordingDisplay';
import { MAIN_CONTROL_SIZE, RecordingLayout } from './RecordingLayout';

export function RecordScreen(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [name] = useState(() => t('import.record.name', { weekday: format(clock.now(), 'EEEE') }));
  const [deckChoice, setDeckChoice] = useDeckChoice();
  const start = useStartRecording();

  if (start.data) return <ActiveRecording name={name} session={start.data} />;
  return (
    <RecordingLayout
      name={name}
      controls={
        <IconButton
          icon="audio"
          variant="primary"
          size={MAIN_CONTROL_SIZE}
          accessibilityLabel={t('import.record.start')}
          isBusy={start.isPending}
          onPress={() => start.mutate({ name, deck: resolveDeckTarget(deckChoice, name) })}
        />
      }
      belowControls={<DeckPicker choice={deckChoice} onChange={setDeckChoice} />}
    >
      <RecordingDisplay
        state="idle"
        durationMs={0}
        levels={SILENT_LEVELS}
        hint={t('import.record.idleHint')}
      />
      <FieldError message={start.isError ? t('import.record.unavailable') : null} />
      <PermissionSheet
        device="microphone"
        isVisible={start.data === null}
        onClose={start.reset}
        onAlternative={() => router.dismissTo('/import')}
      />
    </RecordingLayout>
  );
}
