import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Button, Row, Text, useConfirmation, useErrorToast } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useDeleteInvitation } from '@/hooks/groups/useDeleteInvitation';
import type { Group, GroupMember } from '@/hooks/groups/useGroup';
import { useInviteToGroup } from '@/hooks/groups/useInviteToGroup';
import { useRemoveMember } from '@/hooks/groups/useRemoveMember';

interface Props {
  group: Group;
  person: GroupMember['person'];
}

function HandleRow({
  person,
  action,
}: Pick<Props, 'person'> & { action: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      title={person.displayName}
      identifier={t('people.handle', { handle: person.handle })}
      leading={<PersonAvatar person={person} />}
      trailing={action}
    />
  );
}

export function SuggestedFriendRow({ group, person }: Props): ReactElement {
  const { t } = useTranslation();
  const onError = useErrorToast();
  const inviteToGroup = useInviteToGroup();
  const action = (
    <Button
      label={t('groups.invite.submit')}
      accessibilityLabel={t('groups.invite.person', { name: person.displayName })}
      variant="secondary"
      size="small"
      isBusy={inviteToGroup.isPending}
      onPress={() => inviteToGroup.mutate({ id: group.id, handle: person.handle }, { onError })}
    />
  );
  return <HandleRow person={person} action={action} />;
}

export function InviteeRow({ group, person }: Props): ReactElement {
  const { t } = useTranslation();
  const onError = useErrorToast();
  const deleteInvitation = useDeleteInvitation();
  const action = (
    <Button
      label={t('groups.invite.withdraw')}
      accessibilityLabel={t('groups.invite.withdrawFrom', { name: person.displayName })}
      variant="secondary"
      size="small"
      isBusy={deleteInvitation.isPending}
      onPress={() => deleteInvitation.mutate({ id: group.id, userId: person.id }, { onError })}
    />
  );
  return <HandleRow person={person} action={action} />;
}

export function RemovableMemberRow({ group, person }: Props): ReactElement {
  const { t } = useTranslation();
  const onError = useErrorToast();
  const requestConfirmation = useConfirmation();
  const removeMember = useRemoveMember();
  const name = person.displayName;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('groups.members.removeTitle', { name }),
      message: t('groups.members.removeMessage'),
      confirmLabel: t('groups.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeMember.mutate({ id: group.id, userId: person.id }, { onError });
  }

  const action =
    person.id === group.ownerId ? (
      <Text color={colors.textSecondary}>{t('groups.members.owner')}</Text>
    ) : (
      <Button
        label={t('groups.remove')}
        accessibilityLabel={t('groups.members.remove', { name })}
        variant="secondary"
        size="small"
        isBusy={removeMember.isPending}
        onPress={() => void confirmRemoval()}
      />
    );
  return <HandleRow person={person} action={action} />;
}
