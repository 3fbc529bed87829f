import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { colors, motion, radii, shadows, spacing } from '@/constants/theme';

import { Button } from './Button';
import { Overlay, Scrim } from './Overlay';
import { Text } from './Text';

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Props extends ConfirmationRequest {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const scale = useSharedValue(0.92);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    Keyboard.dismiss();
    scale.set(withSpring(1, motion.spring));
  }, [scale]);

  return (
    <Overlay accessibilityLabel={title} onDismiss={() => onAnswer(false)}>
      <View style={styles.container}>
        <Scrim label={t('common.dismiss')} onPress={() => onAnswer(false)} />
        <Animated.View style={[styles.dialog, animatedStyle]}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
            <Text variant="heading" role="heading" align="center">
              {title}
            </Text>
            {message !== undefined && (
              <Text color={colors.textSecondary} align="center">
                {message}
              </Text>
            )}
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => onAnswer(false)}
          />
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  text: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
