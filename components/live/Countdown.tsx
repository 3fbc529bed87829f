import { LIVE_QUESTION_SECONDS } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressRing, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useCountdown } from '@/hooks/live/useCountdown';

const WARNING_SECONDS = 5;

export function Countdown({ deadlineAt }: { deadlineAt: string }): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(deadlineAt);
  const count = Math.ceil(remainingSeconds);
  return (
    <View accessible role="timer" accessibilityLabel={t('live.question.secondsLeft', { count })}>
      <ProgressRing
        progress={remainingSeconds / LIVE_QUESTION_SECONDS}
        size={52}
        strokeWidth={4}
        color={count <= WARNING_SECONDS ? colors.danger : colors.accent}
      >
        <View aria-hidden>
          <Text variant="heading" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      </ProgressRing>
    </View>
  );
}
