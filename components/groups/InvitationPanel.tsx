import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import {
  Button,
  FittedTitle,
  getAvatarColor,
  Panel,
  Text,
  useErrorToast,
  useIsLargeText,
} from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useAcceptInvitation } from '@/hooks/groups/useAcceptInvitation';
import { useDeleteInvitation } from '@/hooks/groups/useDeleteInvitation';
import type { GroupListing } from '@/hooks/groups/useGroupList';
import { useAccount } from '@/hooks/useAccount';

import { formatGroupSize } from './format-group';

interface Props {
  invitation: GroupListing['invitations'][number];
}

export function InvitationPanel({ invitation: { group, inviter } }: Props): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const isLargeText = useIsLargeText();
  const showError = useErrorToast();
  const acceptInvitation = useAcceptInvitation();
  const declineInvitation = useDeleteInvitation();

  function joinGroup(): void {
    // The refetched list unmounts this panel, after which the callbacks of `mutate` do not run.
    acceptInvitation
      .mutateAsync(group.id)
      .then(() => router.push(`/groups/${group.id}`), showError);
  }

  return (
    <Panel tint={getAvatarColor(group.id)} style={styles.panel}>
      <View style={styles.row}>
        {!isLargeText && <PersonAvatar person={inviter} size={48} />}
        <View style={styles.fill}>
          <Text variant="caption" color={colors.textSecondary}>
            {t('groups.invitation.from', { name: inviter.displayName, handle: inviter.handle })}
          </Text>
          <FittedTitle variant="heading" role="heading">
            {group.name}
          </FittedTitle>
          <Text variant="caption" color={colors.textSecondary}>
            {formatGroupSize(group.memberCount, group.deckCount)}
          </Text>
        </View>
      </View>
      <Text color={colors.textSecondary}>{t('groups.invitation.notice')}</Text>
      <View style={styles.row}>
        <Button
          label={t('groups.invitation.decline')}
          variant="secondary"
          isBusy={declineInvitation.isPending}
          isDisabled={acceptInvitation.isPending}
          onPress={() => declineInvitation.mutate({ id: group.id, userId }, { onError: showError })}
          style={styles.fill}
        />
        <Button
          label={t('groups.invitation.accept')}
          isBusy={acceptInvitation.isPending}
          isDisabled={declineInvitation.isPending}
          onPress={joinGroup}
          style={styles.fill}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
