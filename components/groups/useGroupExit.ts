import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useConfirmation, useErrorToast, useToast } from '@/components/ui';
import { useDeleteGroup } from '@/hooks/groups/useDeleteGroup';
import type { Group } from '@/hooks/groups/useGroup';
import { useRemoveMember } from '@/hooks/groups/useRemoveMember';
import { useAccount } from '@/hooks/useAccount';

export interface GroupExit {
  confirmLeaving: (group: Group) => Promise<void>;
  confirmDeletion: (group: Group) => Promise<void>;
  /** True from the request until the screen closes. The group's query is refused meanwhile. */
  isExiting: boolean;
}

/** Leaving or deleting a group, which returns to the Friends tab. */
export function useGroupExit(): GroupExit {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const showToast = useToast();
  const showError = useErrorToast();
  const requestConfirmation = useConfirmation();
  const removeMember = useRemoveMember();
  const deleteGroup = useDeleteGroup();

  function closeGroup(message: string): void {
    showToast({ message, tone: 'success' });
    router.dismissTo('/friends?section=groups');
  }

  function getLeavingMessage(group: Group): string {
    if (group.members.length === 1) return t('groups.leave.lastMemberMessage');
    return t(group.ownerId === userId ? 'groups.leave.ownerMessage' : 'groups.leave.message');
  }

  async function confirmLeaving(group: Group): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('groups.leave.title', { name: group.name }),
      message: getLeavingMessage(group),
      confirmLabel: t('groups.leave.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removeMember.mutate(
      { id: group.id, userId },
      { onSuccess: () => closeGroup(t('groups.leave.done')), onError: showError },
    );
  }

  async function confirmDeletion(group: Group): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('groups.deletion.title', { name: group.name }),
      message: t('groups.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteGroup.mutate(group.id, {
      onSuccess: () => closeGroup(t('groups.deletion.done')),
      onError: showError,
    });
  }

  const isExiting = [removeMember, deleteGroup].some(
    (mutation) => mutation.isPending || mutation.isSuccess,
  );
  return { confirmLeaving, confirmDeletion, isExiting };
}
