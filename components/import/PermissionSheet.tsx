import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, Sheet, Text } from '@/components/ui';
import { colors, sourceKindColors, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';

const APPEARANCES = {
  camera: { icon: 'cameraOff', color: sourceKindColors.photo },
  microphone: { icon: 'microphoneOff', color: sourceKindColors.audio },
} as const;

interface Props {
  device: keyof typeof APPEARANCES;
  isVisible: boolean;
  onClose: () => void;
  /** Continues without the device. */
  onAlternative: () => void;
}

export function PermissionSheet({
  device,
  isVisible,
  onClose,
  onAlternative,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  return (
    <Sheet isVisible={isVisible} onClose={onClose}>
      <View style={styles.explanation}>
        <IconTile {...APPEARANCES[device]} size={84} isRound />
        <Text variant="heading" role="heading" align="center">
          {t(`import.permission.${device}.title`)}
        </Text>
        <Text color={colors.textSecondary} align="center">
          {t(`import.permission.${device}.message`)}
        </Text>
      </View>
      <Button
        label={t('import.permission.openSettings')}
        onPress={() => {
          onClose();
          void systemSettings.open();
        }}
      />
      <Button
        label={t(`import.permission.${device}.alternative`)}
        variant="secondary"
        onPress={() => {
          onClose();
          onAlternative();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
});
