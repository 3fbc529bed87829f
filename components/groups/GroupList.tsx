import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  getAvatarColor,
  IconTile,
  QueryContent,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  SkeletonRows,
} from '@/components/ui';
import { useGroupList, type GroupListing } from '@/hooks/groups/useGroupList';

import { formatGroupSize } from './format-group';
import { InvitationPanel } from './InvitationPanel';
import { NewGroupSheet } from './NewGroupSheet';

interface GroupRowsProps {
  groups: GroupListing['groups'];
  onCreate: () => void;
}

function GroupRows({ groups, onCreate }: GroupRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader
        title={t('groups.list.title')}
        actionLabel={t('groups.create.title')}
        onAction={onCreate}
      />
      <RowGroup>
        {groups.map((group) => (
          <Row
            key={group.id}
            title={group.name}
            subtitle={formatGroupSize(group.memberCount, group.deckCount)}
            leading={<IconTile icon="group" color={getAvatarColor(group.id)} />}
            onPress={() => router.push(`/groups/${group.id}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** The Groups section of the Friends tab. */
export function GroupList(): ReactElement {
  const { t } = useTranslation();
  const groupListQuery = useGroupList();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Screen isTab onRefresh={groupListQuery.refetch}>
      <QueryContent query={groupListQuery} skeleton={<SkeletonRows />}>
        {({ groups, invitations }) => (
          <>
            {invitations.map((invitation) => (
              <InvitationPanel key={invitation.group.id} invitation={invitation} />
            ))}
            {groups.length > 0 ? (
              <GroupRows groups={groups} onCreate={() => setIsCreating(true)} />
            ) : (
              <EmptyState
                icon="group"
                isCompact={invitations.length > 0}
                title={t('groups.list.emptyTitle')}
                message={t('groups.list.emptyMessage')}
                actionLabel={t('groups.create.title')}
                actionIcon="add"
                onAction={() => setIsCreating(true)}
              />
            )}
          </>
        )}
      </QueryContent>
      <NewGroupSheet isVisible={isCreating} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}
