import { MAX_GROUP_MEMBER_COUNT } from '@riffle/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  ErrorState,
  QueryContent,
  RowGroup,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonRows,
  useDiscardGuard,
  useToast,
} from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useGroup, type Group } from '@/hooks/groups/useGroup';
import { useRenameGroup } from '@/hooks/groups/useRenameGroup';
import { useFriends } from '@/hooks/people/useFriends';
import { useAccount } from '@/hooks/useAccount';
import { getErrorMessage } from '@/i18n/error-message';

import { GroupNameField, useGroupNameForm } from './GroupNameField';
import { InviteForm } from './InviteForm';
import { InviteeRow, RemovableMemberRow, SuggestedFriendRow } from './MembershipRows';
import { useGroupExit } from './useGroupExit';

const MAX_SUGGESTED_FRIEND_COUNT = 5;

function RenameForm({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const renameGroup = useRenameGroup();
  const { control, formState, handleSubmit, reset } = useGroupNameForm(group.name);
  useDiscardGuard(formState.isDirty);

  function submitName(): void {
    void handleSubmit(({ name }) =>
      renameGroup.mutate(
        { id: group.id, name },
        {
          onSuccess() {
            showToast({ message: t('groups.settings.renamed'), tone: 'success' });
            reset({ name });
          },
        },
      ),
    )();
  }

  return (
    <GroupNameField
      control={control}
      error={renameGroup.error && getErrorMessage(renameGroup.error)}
      onSubmitEditing={submitName}
      trailing={
        formState.isDirty && (
          <Button
            label={t('common.save')}
            size="small"
            isBusy={renameGroup.isPending}
            onPress={submitName}
            style={styles.saveButton}
          />
        )
      }
    />
  );
}

function RowSection({ title, rows }: { title: string; rows: ReactNode[] }): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>{rows}</RowGroup>
    </>
  );
}

function GroupSettings({ group, onDelete }: { group: Group; onDelete: () => void }): ReactElement {
  const { t } = useTranslation();
  const friends = useFriends().data ?? [];
  const listedIds = new Set([...group.memberIds, ...group.invitees.map(({ id }) => id)]);
  const suggestedFriends = friends
    .filter(({ person }) => !listedIds.has(person.id))
    .slice(0, MAX_SUGGESTED_FRIEND_COUNT);

  return (
    <>
      <RenameForm group={group} />
      <InviteForm groupId={group.id} />
      <RowSection
        title={t('groups.invite.friends')}
        rows={suggestedFriends.map(({ person }) => (
          <SuggestedFriendRow key={person.id} group={group} person={person} />
        ))}
      />
      <RowSection
        title={t('groups.invite.pending')}
        rows={group.invitees.map((person) => (
          <InviteeRow key={person.id} group={group} person={person} />
        ))}
      />
      <RowSection
        title={t('groups.settings.members', {
          memberCount: group.members.length,
          maxMemberCount: MAX_GROUP_MEMBER_COUNT,
        })}
        rows={group.members.map(({ person }) => (
          <RemovableMemberRow key={person.id} group={group} person={person} />
        ))}
      />
      <Button label={t('groups.deletion.action')} variant="danger" onPress={onDelete} />
    </>
  );
}

function SettingsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={sizes.control} />
      <Skeleton height={sizes.control} />
      <SkeletonRows />
    </>
  );
}

export function GroupSettingsScreen({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const groupQuery = useGroup(groupId);
  const { confirmDeletion, isExiting } = useGroupExit();

  function renderGroup(group: Group): ReactElement {
    if (group.ownerId === userId) {
      return <GroupSettings group={group} onDelete={() => void confirmDeletion(group)} />;
    }
    return (
      <ErrorState
        icon="lock"
        title={t('common.failure.refusedTitle')}
        message={t('groups.errors.not_group_owner')}
      />
    );
  }

  return (
    <Screen navigation="back" title={t('groups.settings.title')} onRefresh={groupQuery.refetch}>
      {isExiting ? (
        <SettingsSkeleton />
      ) : (
        <QueryContent query={groupQuery} skeleton={<SettingsSkeleton />}>
          {renderGroup}
        </QueryContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { marginRight: spacing.xs },
});
