import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';

import { colors, typography } from '@/constants/theme';

const MAX_DISPLAYED_COUNT = 99;
const SIZE = 24;

export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <Badge size={SIZE} allowFontScaling={false} style={styles.badge}>
      {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'center',
    paddingHorizontal: 7,
    lineHeight: SIZE,
    backgroundColor: colors.primary,
    color: colors.onPrimary,
    fontFamily: typography.captionStrong.fontFamily,
  },
});
