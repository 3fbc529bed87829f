import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, sizes, spacing } from '@/constants/theme';

import { FooterFade } from './FooterFade';
import { Overlay, Scrim } from './Overlay';
import { Text } from './Text';

interface Props {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  subtitle?: string;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

const CLOSING_DRAG_DISTANCE = 80;
const CLOSING_DRAG_VELOCITY = 800;
const SLIDE_TIMING = { duration: motion.transitionMilliseconds, easing: Easing.out(Easing.cubic) };

function SheetSurface({
  isVisible,
  onClose,
  title,
  subtitle,
  footer,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.lg) };
  const windowHeight = useWindowDimensions().height;
  const openFraction = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    openFraction.set(withTiming(isVisible ? 1 : 0, SLIDE_TIMING));
  }, [isVisible, openFraction]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DRAG_DISTANCE || velocityY > CLOSING_DRAG_VELOCITY) onClose();
      dragDistance.set(withSpring(0, motion.spring));
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * windowHeight + dragDistance.get() }],
  }));

  return (
    <View aria-hidden={!isVisible} style={[styles.fill, !isVisible && styles.closing]}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Scrim label={t('common.dismiss')} onPress={onClose} />
        </Animated.View>
        <Animated.View style={[styles.sheet, { marginTop: insets.top + spacing.xxl }, slideStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              {title !== undefined && (
                <Text variant="heading" role="heading" numberOfLines={2} isUserContent>
                  {title}
                </Text>
              )}
              {subtitle !== undefined && (
                <Text color={colors.textSecondary} numberOfLines={2} style={styles.subtitle}>
                  {subtitle}
                </Text>
              )}
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && bottomPadding]}
          >
            {children}
          </ScrollView>
          {Boolean(footer) && (
            <View style={[styles.footer, bottomPadding]}>
              <FooterFade color={colors.surface} />
              {footer}
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A bottom sheet. Its children are mounted only while it is open or sliding out. */
export function Sheet(props: Props): ReactElement | null {
  const { isVisible, onClose, title } = props;
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isVisible || !isMounted) return undefined;
    Keyboard.dismiss();
    const timeout = setTimeout(() => setIsMounted(false), motion.transitionMilliseconds);
    return () => clearTimeout(timeout);
  }, [isVisible, isMounted]);

  if (!isMounted) return null;
  return (
    <Overlay accessibilityLabel={title} onDismiss={onClose}>
      <SheetSurface {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: 10,
    paddingBottom: spacing.lg,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.textDisabled,
  },
  subtitle: { marginTop: -spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
});
