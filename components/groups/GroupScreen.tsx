import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupChatRow } from '@/components/chat/GroupChatRow';
import { LiveSessionButton } from '@/components/live/LiveSessionButton';
import {
  IconButton,
  IconTile,
  QueryContent,
  Row,
  RowGroup,
  Screen,
  ScreenTitle,
  Skeleton,
  SkeletonChart,
  SkeletonRows,
  TextButton,
} from '@/components/ui';
import { colors, deckColors } from '@/constants/theme';
import { useGroup, type Group } from '@/hooks/groups/useGroup';
import { useAccount } from '@/hooks/useAccount';
import { isRefusal } from '@/lib/api-error';

import { formatGroupSize } from './format-group';
import { MemberList } from './MemberList';
import { SharedDecks } from './SharedDecks';
import { useGroupExit } from './useGroupExit';
import { WeeklyLeaderboard } from './WeeklyLeaderboard';

const PODIUM_STEP_HEIGHTS = ['45%', '65%', '32%'] as const;

function GroupSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="55%" height={52} />
      <SkeletonChart height={246} barHeights={PODIUM_STEP_HEIGHTS} />
      <SkeletonRows rowCount={1} />
      <SkeletonRows rowCount={2} />
    </>
  );
}

function openSettings(groupId: string): void {
  router.push(`/groups/${groupId}/settings`);
}

function GroupContent({ group, onLeave }: { group: Group; onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenTitle
        title={group.name}
        subtitle={formatGroupSize(group.members.length, group.decks.length)}
      />
      {group.members.length === 1 && (
        <RowGroup>
          <Row
            title={t('groups.invite.prompt')}
            subtitle={t('groups.invite.pendingCount', { count: group.invitees.length })}
            leading={<IconTile icon="personAdd" color={deckColors.violet} />}
            onPress={() => openSettings(group.id)}
          />
        </RowGroup>
      )}
      <WeeklyLeaderboard members={group.members} />
      <GroupChatRow conversationId={group.conversationId} />
      <SharedDecks group={group} />
      <MemberList group={group} />
      <TextButton label={t('groups.leave.action')} color={colors.danger} onPress={onLeave} />
    </>
  );
}

export function GroupScreen({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const groupQuery = useGroup(groupId);
  const { confirmLeaving, isExiting } = useGroupExit();
  const isRefused = isRefusal(groupQuery.error);
  const group = isRefused ? undefined : groupQuery.data;

  if (isExiting) {
    return (
      <Screen navigation="back">
        <GroupSkeleton />
      </Screen>
    );
  }
  return (
    <Screen
      navigation="back"
      onRefresh={groupQuery.refetch}
      action={
        group?.ownerId === userId && (
          <IconButton
            icon="settings"
            accessibilityLabel={t('groups.settings.title')}
            onPress={() => openSettings(groupId)}
          />
        )
      }
      footer={group && <LiveSessionButton groupId={group.id} decks={group.decks} />}
    >
      <QueryContent query={groupQuery} skeleton={<GroupSkeleton />}>
        {(loadedGroup) => (
          <GroupContent group={loadedGroup} onLeave={() => void confirmLeaving(loadedGroup)} />
        )}
      </QueryContent>
    </Screen>
  );
}
