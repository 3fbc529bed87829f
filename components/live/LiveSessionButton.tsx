import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useActiveLiveSessions } from '@/hooks/live/useActiveLiveSessions';

import { type LiveDeck, StartSessionSheet } from './StartSessionSheet';

interface Props {
  groupId: string;
  /** The group's shared decks. */
  decks: readonly LiveDeck[];
}

/** Joins the group's running session, or starts one. */
export function LiveSessionButton({ groupId, decks }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const runningSession = useActiveLiveSessions().data?.find(
    (session) => session.groupId === groupId,
  );
  return (
    <>
      <Button
        icon="live"
        label={t(runningSession ? 'live.start.joinRunning' : 'live.start.open')}
        onPress={() =>
          runningSession ? router.push(`/live/${runningSession.id}`) : setIsSheetVisible(true)
        }
      />
      <StartSessionSheet
        groupId={groupId}
        decks={decks}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
