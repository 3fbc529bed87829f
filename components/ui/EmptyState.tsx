import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { Button } from './Button';
import { CardsIllustration } from './CardsIllustration';
import type { IconName } from './icon-symbols';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface StateLayoutProps {
  picture: ReactNode;
  title: string;
  message?: string;
  isCompact?: boolean;
  children?: ReactNode;
}

function StateLayout({
  picture,
  title,
  message,
  isCompact = false,
  children,
}: StateLayoutProps): ReactElement {
  return (
    <View style={styles.state}>
      {picture}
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

interface EmptyStateProps extends Omit<StateLayoutProps, 'picture'> {
  icon?: IconName;
  actionLabel?: string;
  actionIcon?: IconName;
  onAction?: () => void;
}

const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = 0.26;

/** With `isCompact`, the state of one section rather than of the screen. */
export function EmptyState({
  icon = 'add',
  actionLabel,
  actionIcon,
  onAction,
  children,
  ...layoutProps
}: EmptyStateProps): ReactElement {
  const fullWidth = useWindowDimensions().height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT;
  const width = layoutProps.isCompact ? 112 : fullWidth;
  return (
    <StateLayout {...layoutProps} picture={<CardsIllustration icon={icon} width={width} />}>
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
  const color = icon === 'error' ? colors.danger : colors.textSecondary;
  return (
    <StateLayout
      picture={<IconTile icon={icon} color={color} size={84} isRound />}
      title={title ?? t('common.failure.title')}
      message={message}
    >
      {onRetry && (
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="secondary"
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
