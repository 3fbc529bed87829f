import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Icon, Text } from '@/components/ui';
import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';

/** From left to right: the second, first and third entry. */
const STEP_ENTRY_INDEXES = [1, 0, 2];
const STEP_HEIGHTS_BY_RANK: Record<number, number> = { 1: 84, 2: 58, 3: 42 };

export interface PodiumEntry {
  person: ComponentProps<typeof PersonAvatar>['person'];
  name: string;
  score: string;
  rank: number;
}

interface StepProps {
  /** Undefined for a vacant step. */
  entry: PodiumEntry | undefined;
  rank: number;
}

function PodiumStep({ entry, rank }: StepProps): ReactElement {
  const isLeader = entry !== undefined && rank === 1;
  const avatarSize = rank === 1 ? 56 : 46;

  return (
    <View accessible aria-hidden={!entry} style={styles.step}>
      {entry ? (
        <>
          <PersonAvatar person={entry.person} size={avatarSize} />
          <Text
            variant="bodyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.name}
          >
            {entry.name}
          </Text>
          <Text
            variant="caption"
            color={colors.textSecondary}
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {entry.score}
          </Text>
        </>
      ) : (
        <View style={[styles.vacancy, { width: avatarSize, height: avatarSize }]}>
          <Icon name="person" color={colors.textDisabled} />
        </View>
      )}
      <View
        style={[styles.block, { minHeight: STEP_HEIGHTS_BY_RANK[rank] }, isLeader && styles.leader]}
      >
        <Text
          variant="heading"
          color={isLeader ? colors.onPrimary : colors.textPrimary}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {rank}
        </Text>
      </View>
    </View>
  );
}

/** Shows the first three of `entries`, which are sorted by rank. */
export function Podium({ entries }: { entries: readonly PodiumEntry[] }): ReactElement {
  return (
    <View style={styles.steps}>
      {STEP_ENTRY_INDEXES.map((index) => (
        <PodiumStep key={index} entry={entries[index]} rank={entries[index]?.rank ?? index + 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  step: { flex: 1, maxWidth: 136, alignItems: 'center' },
  name: { maxWidth: '100%', marginTop: spacing.xs },
  vacancy: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.textDisabled,
  },
  block: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 6,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
    borderBottomLeftRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: colors.overlay,
  },
  leader: { backgroundColor: colors.accent },
});
