import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';
import { colors, MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';

export function QuestionProgress({ session }: { session: Schemas['LiveSession'] }): ReactElement {
  const { t } = useTranslation();
  const position = session.currentIndex + 1;
  return (
    <View style={styles.progress}>
      <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t('live.question.position', { position, count: session.questionCount })}
      </Text>
      <ProgressBar progress={position / session.questionCount} color={colors.primary} height={6} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
});
