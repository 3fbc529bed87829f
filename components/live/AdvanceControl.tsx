import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Spinner, Text, useErrorToast } from '@/components/ui';
import { colors, sizes, spacing } from '@/constants/theme';
import { useAdvanceLiveSession } from '@/hooks/live/useAdvanceLiveSession';
import { useAccount } from '@/hooks/useAccount';
import type { Schemas } from '@/services/api/types';

import { getParticipantName } from './live-people';

interface Props {
  session: Schemas['LiveSession'];
  label: string;
}

/** The host's button; everyone else sees whom they are waiting for. */
export function AdvanceControl({ session, label }: Props): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { mutate, isPending, isSuccess } = useAdvanceLiveSession(session.id);
  const onError = useErrorToast();

  if (session.hostId === userId) {
    // After a success the button stays busy until the next state replaces it.
    return (
      <Button
        label={label}
        isBusy={isPending || isSuccess}
        onPress={() => mutate(undefined, { onError })}
      />
    );
  }
  const name = getParticipantName(t, session, session.hostId, userId);
  return (
    <View accessible role="status" style={styles.waiting}>
      <Spinner size={16} color={colors.textSecondary} />
      <Text color={colors.textSecondary} style={styles.text}>
        {t(session.state === 'lobby' ? 'live.lobby.waitingForHost' : 'live.reveal.waitingForHost', {
          name,
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
