import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import {
  Button,
  EmptyState,
  QueryContent,
  Row,
  RowGroup,
  Screen,
  SkeletonRows,
  Text,
  useErrorToast,
  useToast,
} from '@/components/ui';
import { colors } from '@/constants/theme';
import { useBlockedPeople } from '@/hooks/moderation/useBlockedPeople';
import { useSetBlocked } from '@/hooks/moderation/useSetBlocked';
import type { Schemas } from '@/services/api/types';

function BlockedPersonRow({ person }: { person: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation();
  const setBlocked = useSetBlocked();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const name = person.displayName;

  function unblockPerson(): void {
    setBlocked.mutate(
      { userId: person.id, isBlocked: false },
      {
        onSuccess: () => showToast({ message: t('settings.blockedPeople.unblocked', { name }) }),
        onError: showErrorToast,
      },
    );
  }

  return (
    <Row
      leading={<PersonAvatar person={person} />}
      title={name}
      identifier={t('people.handle', { handle: person.handle })}
      trailing={
        <Button
          label={t('settings.blockedPeople.unblock')}
          accessibilityLabel={t('settings.blockedPeople.unblockPerson', { name })}
          size="small"
          variant="secondary"
          isBusy={setBlocked.isPending}
          onPress={unblockPerson}
        />
      }
    />
  );
}

function BlockedPeopleList({ people }: { people: Schemas['Person'][] }): ReactElement {
  const { t } = useTranslation();
  if (people.length === 0) {
    return (
      <EmptyState
        icon="shield"
        title={t('settings.blockedPeople.emptyTitle')}
        message={t('settings.blockedPeople.emptyMessage')}
      />
    );
  }

  return (
    <>
      <Text color={colors.textSecondary}>{t('settings.blockedPeople.hint')}</Text>
      <RowGroup>
        {people.map((person) => (
          <BlockedPersonRow key={person.id} person={person} />
        ))}
      </RowGroup>
    </>
  );
}

export function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBlockedPeople();

  return (
    <Screen navigation="back" title={t('settings.blockedPeople.title')} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {(people) => <BlockedPeopleList people={people} />}
      </QueryContent>
    </Screen>
  );
}
