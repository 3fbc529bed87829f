import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  QueryContent,
  RowGroup,
  Screen,
  SearchField,
  SkeletonRows,
} from '@/components/ui';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { usePeopleSearch } from '@/hooks/people/usePeopleSearch';
import { usePeoplePolling, useRefreshPeople } from '@/hooks/people/useRefreshPeople';
import { useShareLink } from '@/hooks/people/useShareLink';

import { PeopleOverview } from './PeopleOverview';
import { PersonRow } from './PersonRow';

function SearchResults({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { shareProfile } = useShareLink();
  return (
    <QueryContent query={usePeopleSearch(text)} skeleton={<SkeletonRows />}>
      {(people) =>
        people.length === 0 ? (
          <EmptyState
            icon="search"
            title={t('people.search.emptyTitle')}
            message={t('people.search.emptyMessage')}
            actionLabel={t('people.shareOwnProfile')}
            actionIcon="share"
            onAction={() => shareProfile(user)}
            isCompact
          />
        ) : (
          <RowGroup>
            {people.map((person) => (
              <PersonRow key={person.id} person={person} />
            ))}
          </RowGroup>
        )
      }
    </QueryContent>
  );
}

export function PeopleSection(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearching = /[^@\s]/.test(searchText);
  usePeoplePolling();

  return (
    <Screen isTab onRefresh={useRefreshPeople()}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('people.search.placeholder')}
      />
      {isSearching ? <SearchResults text={searchText} /> : <PeopleOverview />}
    </Screen>
  );
}
