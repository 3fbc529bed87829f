import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen, StatusPill } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

export const MAIN_CONTROL_SIZE = 84;

interface Props {
  name: string;
  controls: ReactNode;
  belowControls?: ReactNode;
  children: ReactNode;
}

export function RecordingLayout({ name, controls, belowControls, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Screen
      navigation="close"
      title={name}
      banner={!isOnline && <StatusPill icon="offline" label={t('import.record.offline')} />}
      footer={
        <>
          <View style={styles.controls}>{controls}</View>
          {belowControls}
        </>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxxl,
    paddingBottom: spacing.lg,
  },
});
