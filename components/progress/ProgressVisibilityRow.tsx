import type { Visibility } from '@riffle/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Icon, Row, RowGroup, useErrorToast, type IconName } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useUpdateCurrentUser } from '@/hooks/auth/useUpdateCurrentUser';

const OPTIONS: { value: Visibility; icon: IconName }[] = [
  { value: 'friends', icon: 'friends' },
  { value: 'public', icon: 'globe' },
  { value: 'private', icon: 'lock' },
];

export function ProgressVisibilityRow(): ReactElement {
  const { t } = useTranslation();
  const { progressVisibility } = useCurrentUser();
  const updateUser = useUpdateCurrentUser();
  const showErrorToast = useErrorToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <RowGroup>
        <Row
          title={t('progress.visibility.title')}
          titleVariant="body"
          leading={<Icon name="eye" color={colors.textSecondary} />}
          value={t(`progress.visibility.${progressVisibility}`)}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('progress.visibility.title')}
        actions={OPTIONS.map(({ value, icon }) => ({
          icon,
          label: t(`progress.visibility.${value}`),
          description: t(`progress.visibility.${value}Description`),
          isSelected: value === progressVisibility,
          onPress: () =>
            updateUser.mutate({ progressVisibility: value }, { onError: showErrorToast }),
        }))}
      />
    </>
  );
}
