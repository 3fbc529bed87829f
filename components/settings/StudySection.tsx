import { REVIEW_PACES } from '@riffle/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Switch, useErrorToast } from '@/components/ui';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useUpdateCurrentUser } from '@/hooks/auth/useUpdateCurrentUser';
import { useSettingsStore } from '@/hooks/settings/useSettingsStore';

import { IconRow } from './IconRow';
import { SettingsSection } from './SettingsSection';

function ReviewPaceRow(): ReactElement {
  const { t } = useTranslation();
  const { reviewPace } = useCurrentUser();
  const updateUser = useUpdateCurrentUser();
  const showErrorToast = useErrorToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconRow
        icon="speed"
        title={t('settings.reviewPace.title')}
        value={t(`settings.reviewPace.${reviewPace}`)}
        isBusy={updateUser.isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('settings.reviewPace.title')}
        actions={REVIEW_PACES.map((pace) => ({
          label: t(`settings.reviewPace.${pace}`),
          description: t(`settings.reviewPace.${pace}Description`),
          isSelected: pace === reviewPace,
          onPress: () => updateUser.mutate({ reviewPace: pace }, { onError: showErrorToast }),
        }))}
      />
    </>
  );
}

export function StudySection(): ReactElement {
  const { t } = useTranslation();
  const { isHapticsEnabled, isReminderEnabled, isStreakReminderEnabled, updateSettings } =
    useSettingsStore();
  const hasReminders = isReminderEnabled || isStreakReminderEnabled;

  return (
    <SettingsSection title={t('settings.sections.study')}>
      <IconRow
        icon="bell"
        title={t('settings.reminders.title')}
        value={t(hasReminders ? 'settings.reminders.on' : 'settings.reminders.off')}
        onPress={() => router.push('/settings/reminders')}
      />
      <ReviewPaceRow />
      <IconRow
        icon="vibration"
        title={t('settings.haptics')}
        trailing={
          <Switch
            accessibilityLabel={t('settings.haptics')}
            value={isHapticsEnabled}
            onValueChange={(value) => updateSettings({ isHapticsEnabled: value })}
          />
        }
      />
    </SettingsSection>
  );
}
