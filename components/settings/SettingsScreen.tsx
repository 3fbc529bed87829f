import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import { ProgressVisibilityRow } from '@/components/progress/ProgressVisibilityRow';
import { Row, RowGroup, Screen, useOfflineBanner } from '@/components/ui';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';

import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { IconRow } from './IconRow';
import { SettingsSection } from './SettingsSection';
import { StudySection } from './StudySection';

function ProfileRow(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { email, signInMethod } = user;

  return (
    <RowGroup>
      <Row
        leading={<PersonAvatar person={user} size={52} />}
        title={user.displayName}
        titleVariant="subheading"
        identifier={signInMethod === 'password' ? email : null}
        subtitle={signInMethod !== 'password' && t(`settings.signInMethods.${signInMethod}`)}
        onPress={() => router.push('/profile/edit')}
      />
    </RowGroup>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const offlineBanner = useOfflineBanner();

  return (
    <Screen navigation="back" title={t('settings.title')} banner={offlineBanner}>
      <ProfileRow />
      <StudySection />
      <SettingsSection title={t('settings.sections.privacy')}>
        <ProgressVisibilityRow />
        <IconRow
          icon="block"
          title={t('settings.blockedPeople.title')}
          onPress={() => router.push('/settings/blocked')}
        />
      </SettingsSection>
      <DataSection />
      <AboutSection />
      <AccountSection />
    </Screen>
  );
}
