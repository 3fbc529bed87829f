import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup, SectionHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';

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
