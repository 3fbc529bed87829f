import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IconName, IconTile, ScreenTitle } from '@/components/ui';
import { spacing } from '@/constants/theme';

interface Props {
  icon: IconName;
  color: string;
  title: string;
  subtitle: string;
}

export function FormIntroduction({ icon, color, title, subtitle }: Props): ReactElement {
  return (
    <View style={styles.introduction}>
      <IconTile icon={icon} color={color} size={56} />
      <ScreenTitle title={title} subtitle={subtitle} />
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.lg, paddingVertical: spacing.md },
});
