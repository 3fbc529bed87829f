import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, FieldError, Screen, Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useRotatePage } from '@/hooks/import/useRotatePage';
import { FULL_CROP } from '@/lib/crop';
import type { PhotoPage } from '@/services/uploads/photo-pages';

import { CropArea } from './CropArea';

interface Props {
  page: PhotoPage;
  onSave: (page: PhotoPage) => void;
  onClose: () => void;
}

export function CropScreen({ page: initialPage, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [page, setPage] = useState(initialPage);
  const rotation = useRotatePage();
  // Android's back button and the iOS back swipe return to the pages, not to the previous route.
  usePreventRemove(true, onClose);

  function savePage(): void {
    onSave(page);
    onClose();
  }

  return (
    <Screen
      navigation="close"
      onNavigate={onClose}
      title={t('import.photo.crop')}
      isScrollable={false}
      footer={
        <>
          <View style={styles.tools}>
            <Button
              label={t('import.crop.rotate')}
              icon="rotate"
              variant="secondary"
              isBusy={rotation.isPending}
              onPress={() => rotation.mutate(page, { onSuccess: setPage })}
              style={styles.tool}
            />
            <Button
              label={t('import.crop.reset')}
              icon="undo"
              variant="secondary"
              onPress={() => setPage({ ...page, crop: FULL_CROP })}
              style={styles.tool}
            />
          </View>
          <Button label={t('common.done')} isDisabled={rotation.isPending} onPress={savePage} />
        </>
      }
    >
      <CropArea
        page={page}
        onChange={(updateCrop) =>
          setPage((current) => ({ ...current, crop: updateCrop(current.crop) }))
        }
      />
      <FieldError message={rotation.isError ? t('import.photo.unreadable') : null} />
      <Text variant="caption" color={colors.textSecondary} align="center">
        {t('import.crop.hint')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: spacing.md },
  tool: { flex: 1 },
});
