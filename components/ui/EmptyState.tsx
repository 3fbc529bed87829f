import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { Button } from './Button';
import { CardsIllustration } from './CardsIllustration';
import type { IconName } from './icon-symbols';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

const COMPACT_ILLUSTRATION_WIDTH = 112;
const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = 0.26;

interface StateLayoutProps {
  icon?: IconName;
  alertColor?: string;
  title: string;
  message?: string;
  isCompact?: boolean;
  children?: ReactNode;
}

function StateLayout({
  icon = 'add',
  alertColor,
  title,
  message,
  isCompact = false,
  children,
}: StateLayoutProps): ReactElement {
  const fullWidth = useWindowDimensions().height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT;
  const width = useIsLargeText() || isCompact ? COMPACT_ILLUSTRATION_WIDTH : fullWidth;
  return (
    <View style={styles.state}>
      <CardsIllustration icon={icon} width={width} alertColor={alertColor} />
      <View style={styles.text}>
        <Text variant={isCompact ? 'subheading' : 'heading'} role="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color={colors.textSecondary} align="center">
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface EmptyStateProps extends Omit<StateLayoutProps, 'alertColor'> {
  actionLabel?: string;
  actionIcon?: IconName;
  onAction?: () => void;
}

/** With `isCompact`, the state of one section rather than of the screen. */
export function EmptyState({
  actionLabel,
  actionIcon,
  onAction,
  children,
  ...layoutProps
}: EmptyStateProps): ReactElement {
  return (
    <StateLayout {...layoutProps}>
      {children}
      {actionLabel !== undefined && onAction && (
        <Button
          label={actionLabel}
          icon={actionIcon}
          size={layoutProps.isCompact ? 'small' : 'regular'}
          onPress={onAction}
          style={!layoutProps.isCompact && styles.action}
        />
      )}
    </StateLayout>
  );
}

const ALERT_COLORS: Partial<Record<IconName, string>> = {
  error: colors.danger,
  offline: colors.warning,
};

interface ErrorStateProps {
  title?: string;
  message: string;
  icon?: IconName;
  onRetry?: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  title,
  message,
  icon = 'error',
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateLayout
      icon={icon}
      alertColor={ALERT_COLORS[icon] ?? colors.textSecondary}
      title={title ?? t('common.failure.title')}
      message={message}
    >
      {onRetry && (
        <Button
          label={t('common.retry')}
          icon="refresh"
          isBusy={isRetrying}
          onPress={onRetry}
          style={styles.action}
        />
      )}
    </StateLayout>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { maxWidth: 320, gap: spacing.sm },
  action: { minWidth: 200, marginTop: spacing.xs },
});
