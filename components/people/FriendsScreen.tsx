import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConversationList } from '@/components/chat/ConversationList';
import { GroupList } from '@/components/groups/GroupList';
import { ChipGroup } from '@/components/ui';
import { colors, sizes, spacing } from '@/constants/theme';
import { useUnreadCount } from '@/hooks/chat/useUnreadCount';
import { useGroupList } from '@/hooks/groups/useGroupList';

import { PeopleSection } from './PeopleSection';

const SECTIONS = ['people', 'chats', 'groups'] as const;

/** The section is a route parameter, so that a link can open any of them. */
export function FriendsScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((name) => name === params.section) ?? 'people';
  const counts = {
    people: 0,
    chats: useUnreadCount(),
    groups: useGroupList().data?.invitations.length,
  };

  return (
    <View style={styles.screen}>
      <View style={styles.chips}>
        <ChipGroup
          options={SECTIONS.map((value) => ({
            value,
            label: t(`people.sections.${value}`),
            count: counts[value],
          }))}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
      </View>
      {section === 'people' && <PeopleSection />}
      {section === 'chats' && <ConversationList />}
      {section === 'groups' && <GroupList />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  chips: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
