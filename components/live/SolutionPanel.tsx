import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardPrompt } from '@/components/feed/card/CardPrompt';
import { OptionButton } from '@/components/feed/card/OptionButton';
import { Panel, Text } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';

interface Props {
  color: string;
  prompt: string;
  answer: string;
  optionIndex?: number;
  explanation: string | null;
  children?: ReactNode;
}

export function SolutionPanel({
  color,
  prompt,
  answer,
  optionIndex,
  explanation,
  children,
}: Props): ReactElement {
  return (
    <Panel tint={color} radius={radii.card} style={styles.panel}>
      <CardPrompt text={prompt} color={color} clozeAnswer={answer} isCompact />
      <OptionButton index={optionIndex} text={answer} status="correct" />
      {explanation !== null && (
        <Text color={colors.textSecondary} isUserContent>
          {explanation}
        </Text>
      )}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.xl },
});
