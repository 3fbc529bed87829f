import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Row, RowGroup, Screen, Text, useOfflineBanner } from '@/components/ui';
import { deckColors, sourceKindColors, spacing } from '@/constants/theme';
import { useDeckChoice } from '@/hooks/import/useDeckChoice';
import { useServices } from '@/hooks/useServices';

import { DeckPicker } from './DeckPicker';
import { IMPORT_PATHS, type ImportKind } from './import-paths';
import { PermissionSheet } from './PermissionSheet';
import { SourceTile } from './SourceTile';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { pickers } = useServices();
  const [deckChoice, setDeckChoice] = useDeckChoice();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  function openImport(kind: ImportKind): void {
    router.push({ pathname: IMPORT_PATHS[kind], params: deckChoice });
  }

  async function openPhotoImport(): Promise<void> {
    if (await pickers.isCameraBlocked()) setIsCameraDenied(true);
    else openImport('photo');
  }

  return (
    <Screen
      navigation="close"
      banner={useOfflineBanner()}
      footer={<DeckPicker choice={deckChoice} onChange={setDeckChoice} />}
    >
      <Text variant="title" role="heading" style={styles.title}>
        {t('import.title')}
      </Text>
      <View style={styles.tiles}>
        <SourceTile kind="photo" onPress={() => void openPhotoImport()} />
        <SourceTile kind="pdf" onPress={openImport} />
      </View>
      <View style={styles.tiles}>
        <SourceTile kind="video" onPress={openImport} />
        <SourceTile kind="audio" onPress={openImport} />
      </View>
      <RowGroup>
        <Row
          title={t('import.kinds.note.title')}
          subtitle={t('import.kinds.note.hint')}
          leading={<IconTile icon="note" color={sourceKindColors.note} />}
          onPress={() => openImport('note')}
        />
        <Row
          title={t('import.kinds.cards.title')}
          subtitle={t('import.kinds.cards.hint')}
          leading={<IconTile icon="table" color={deckColors.cyan} />}
          onPress={() => openImport('cards')}
        />
      </RowGroup>
      <PermissionSheet
        device="camera"
        isVisible={isCameraDenied}
        onClose={() => setIsCameraDenied(false)}
        onAlternative={() => openImport('photo')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: 280, marginBottom: spacing.xs },
  tiles: { flexDirection: 'row', gap: spacing.md },
});
