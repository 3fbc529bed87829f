import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  IconTile,
  ScreenTitle,
  useIsLargeText,
  useIsShortWindow,
  type IconName,
} from '@/components/ui';
import { spacing } from '@/constants/theme';

interface Props {
  icon: IconName;
  color: string;
  title: string;
  subtitle: string;
  /** Follows the subtitle. */
  children?: ReactNode;
}

export function FormIntroduction({ icon, color, title, subtitle, children }: Props): ReactElement {
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.introduction}>
      {!isShortWindow && !isLargeText && <IconTile icon={icon} color={color} size={56} />}
      <View style={styles.text}>
        <ScreenTitle title={title} subtitle={subtitle} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.lg, paddingVertical: spacing.md },
  text: { gap: spacing.sm },
});
