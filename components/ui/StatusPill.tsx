import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import type { IconName } from './icon-symbols';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: IconName;
  isBusy?: boolean;
}

export function StatusPill({ label, icon, isBusy = false }: Props): ReactElement {
  return (
    <View accessible role="status" aria-live="polite" style={styles.pill}>
      {isBusy && <Spinner size={14} color={colors.warning} />}
      {icon && <Icon name={icon} size={16} color={colors.textSecondary} />}
      <Text variant="caption" color={colors.textSecondary} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function OfflinePill(): ReactElement {
  const { t } = useTranslation();
  return <StatusPill icon="offline" label={t('common.offline')} />;
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
});
