import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Row, RowGroup, SectionHeader, Spinner } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';

interface SettingsRowProps extends ComponentProps<typeof Row> {
  icon: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function SettingsRow({ icon, isBusy, ...rowProps }: SettingsRowProps): ReactElement {
  const busyProps = isBusy && { onPress: undefined, value: <Spinner size={20} /> };
  return (
    <Row
      titleVariant="body"
      leading={<Icon name={icon} color={rowProps.titleColor ?? colors.textSecondary} />}
      {...rowProps}
      {...busyProps}
    />
  );
}

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.sm },
});
