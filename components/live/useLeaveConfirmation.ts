import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import type { Schemas } from '@/services/api/types';

import { listPresentPeople } from './live-people';

/** Asks before any navigation closes a running session, and calls `onLeave` if it does. */
export function useLeaveConfirmation(session: Schemas['LiveSession'], onLeave: () => void): void {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const presentPeople = listPresentPeople(session);
  const isParticipating =
    session.state !== 'ended' && presentPeople.some(({ id }) => id === userId);

  function getMessage(): string {
    if (presentPeople.length === 1) return t('live.leave.aloneMessage');
    return t(session.hostId === userId ? 'live.leave.hostMessage' : 'live.leave.message');
  }

  usePreventRemove(isParticipating, ({ data }) => {
    void requestConfirmation({
      title: t('live.leave.title'),
      message: getMessage(),
      confirmLabel: t('live.leave.confirm'),
      cancelLabel: t('live.leave.cancel'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (!isConfirmed) return;
      onLeave();
      navigation.dispatch(data.action);
    });
  });
}
