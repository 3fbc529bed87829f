import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  IconTile,
  QueryContent,
  Row,
  RowGroup,
  Screen,
  Skeleton,
  SkeletonChart,
  SkeletonRows,
} from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useProfile } from '@/hooks/people/useProfile';
import { useProfileDecks } from '@/hooks/people/useProfileDecks';
import { useProgressAccess } from '@/hooks/people/useProgressAccess';
import { usePeoplePolling, useRefreshPeople } from '@/hooks/people/useRefreshPeople';
import { useAccount } from '@/hooks/useAccount';
import { getErrorMessage } from '@/i18n/error-message';
import { combineQueries } from '@/lib/combine-queries';

import { FriendHeader } from './FriendHeader';
import { FriendMenu } from './FriendMenu';
import { FriendProgress } from './FriendProgress';
import { FriendDecks } from './ProfileDecks';

function ProfileSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.skeletonIdentity}>
        <Skeleton width={88} height={88} radius={radii.pill} />
        <Skeleton width="45%" height={30} />
      </View>
      <Skeleton height={sizes.control} />
      <Skeleton height={78} radius={radii.panel} />
      <SkeletonChart height={164} />
      <SkeletonRows rowCount={2} />
    </>
  );
}

function HiddenProgress({ refusal }: { refusal: Error }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        title={t('profile.hiddenProgress')}
        subtitle={getErrorMessage(refusal)}
        leading={<IconTile icon="lock" color={colors.textSecondary} />}
      />
    </RowGroup>
  );
}

function FriendProfile({ userId }: { userId: string }): ReactElement {
  const profileQuery = useProfile(userId);
  const query = combineQueries({
    profile: profileQuery,
    decks: useProfileDecks(userId),
    access: useProgressAccess(userId),
  });
  usePeoplePolling();

  return (
    <Screen
      navigation="back"
      onRefresh={useRefreshPeople()}
      action={profileQuery.data && <FriendMenu person={profileQuery.data} />}
    >
      <QueryContent query={query} skeleton={<ProfileSkeleton />}>
        {({ profile, decks, access: { progress, refusal } }) => {
          const deckList = <FriendDecks decks={decks} masteries={progress?.decks ?? []} />;
          return (
            <>
              <FriendHeader profile={profile} progress={progress} />
              {refusal && <HiddenProgress refusal={refusal} />}
              {progress ? (
                <FriendProgress person={profile} progress={progress} deckList={deckList} />
              ) : (
                deckList
              )}
            </>
          );
        }}
      </QueryContent>
    </Screen>
  );
}

export function FriendProfileScreen({ userId }: { userId: string }): ReactElement {
  const isOwn = userId === useAccount().userId;
  return isOwn ? <Redirect href="/profile" /> : <FriendProfile userId={userId} />;
}

const styles = StyleSheet.create({
  skeletonIdentity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
