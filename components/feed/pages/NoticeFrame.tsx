import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  ProgressRing,
  Text,
  useIsLargeText,
  useIsShortWindow,
  type IconName,
} from '@/components/ui';
import { colors, spacing } from '@/constants/theme';

import { CardFrame } from '../card/CardFrame';
import { CardScrollView } from '../card/CardScrollView';
import { PageFocusTarget } from '../PageFocusTarget';
import { useEmblemSize } from './useEmblemSize';

interface Props {
  icon: IconName;
  color: string;
  title: string;
  message: string;
  isCurrent: boolean;
  /** Figures and actions, at the bottom of the page. */
  children: ReactNode;
}

const RING_SCALE = 0.82;
const LARGE_TEXT_RING_SCALE = 0.42;

export function NoticeFrame({
  icon,
  color,
  title,
  message,
  isCurrent,
  children,
}: Props): ReactElement {
  const ringScale = useIsLargeText() ? LARGE_TEXT_RING_SCALE : RING_SCALE;
  const ringSize = useEmblemSize() * ringScale;
  const isShortWindow = useIsShortWindow();
  return (
    <CardFrame color={color}>
      <CardScrollView>
        <View style={[styles.center, isShortWindow && styles.compactCenter]}>
          <ProgressRing progress={1} color={color} size={ringSize} strokeWidth={ringSize / 14}>
            <Icon name={icon} size={ringSize / 2} color={color} />
          </ProgressRing>
          <PageFocusTarget isCurrent={isCurrent} style={!isShortWindow && styles.text}>
            <Text variant={isShortWindow ? 'heading' : 'title'} role="heading" align="center">
              {title}
            </Text>
            {message !== '' && (
              <Text color={colors.textSecondary} align="center">
                {message}
              </Text>
            )}
          </PageFocusTarget>
        </View>
        <View style={styles.bottom}>{children}</View>
      </CardScrollView>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  center: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.md,
  },
  compactCenter: { gap: spacing.sm, paddingTop: 0 },
  text: { gap: spacing.sm },
  bottom: { gap: 10 },
});
