import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, PressableScale, Text, useErrorToast } from '@/components/ui';
import { colors, radii, sizes, spacing, withOpacity } from '@/constants/theme';
import { useReaction } from '@/hooks/people/useReaction';
import type { Schemas } from '@/services/api/types';

const PILL_HEIGHT = 36;

interface ReactionCountProps {
  count: number;
  isHighlighted: boolean;
}

export function ReactionCount({ count, isHighlighted }: ReactionCountProps): ReactElement {
  return (
    <View style={styles.count}>
      <Icon name="celebrate" size={18} color={isHighlighted ? colors.accent : colors.textPrimary} />
      {count > 0 && <Text variant="captionStrong">{count.toLocaleString()}</Text>}
    </View>
  );
}

export function ReactionButton({ activity }: { activity: Schemas['Activity'] }): ReactElement {
  const { t } = useTranslation();
  const setReaction = useReaction(activity.id, useErrorToast());
  const { hasReacted, reactionCount, person } = activity;

  return (
    <PressableScale
      accessibilityRole="checkbox"
      aria-checked={hasReacted}
      accessibilityLabel={t('people.activity.cheer', { name: person.displayName })}
      hitSlop={(sizes.touchTarget - PILL_HEIGHT) / 2}
      onPress={() => setReaction(!hasReacted)}
      style={[styles.pill, hasReacted && styles.reactedPill]}
    >
      <ReactionCount count={reactionCount} isHighlighted={hasReacted} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pill: {
    minHeight: PILL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.overlay,
  },
  reactedPill: {
    borderColor: withOpacity(colors.accent, 0.5),
    backgroundColor: withOpacity(colors.accent, 0.12),
  },
});
