import { MAX_PHOTO_PAGE_COUNT } from '@riffle/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ActionSheet,
  Icon,
  PressableScale,
  Spinner,
  Tag,
  Text,
  type SheetAction,
} from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import type { PhotoPages } from '@/hooks/import/usePhotoPages';

import { PageThumbnail } from './PageThumbnail';

interface Props {
  photos: PhotoPages;
  onCrop: (index: number) => void;
}

export function PageGrid({ photos, onCrop }: Props): ReactElement {
  const { t } = useTranslation();
  const { pages, setPages } = photos;
  const [openMenu, setOpenMenu] = useState<'page' | 'add' | null>(null);
  const [pageIndex, setPageIndex] = useState(0);

  function swapWithNextPage(index: number): void {
    setPages(pages.toSpliced(index, 2, ...pages.slice(index, index + 2).reverse()));
  }

  function listPageActions(): SheetAction[] {
    const actions: SheetAction[] = [
      { label: t('import.photo.crop'), icon: 'crop', onPress: () => onCrop(pageIndex) },
      {
        label: t('import.photo.retake'),
        icon: 'photo',
        onPress: () => photos.takePhoto(pageIndex),
      },
    ];
    if (pageIndex > 0) {
      actions.push({
        label: t('import.photo.moveEarlier'),
        icon: 'back',
        onPress: () => swapWithNextPage(pageIndex - 1),
      });
    }
    if (pageIndex < pages.length - 1) {
      actions.push({
        label: t('import.photo.moveLater'),
        icon: 'forward',
        onPress: () => swapWithNextPage(pageIndex),
      });
    }
    const removePage = (): void => setPages(pages.toSpliced(pageIndex, 1));
    return [
      ...actions,
      { label: t('import.photo.remove'), icon: 'trash', isDestructive: true, onPress: removePage },
    ];
  }

  return (
    <View style={styles.grid}>
      {pages.map((page, index) => (
        <View key={page.image.uri} style={styles.cell}>
          <PressableScale
            accessibilityLabel={t('import.photo.page', { number: index + 1 })}
            disabled={photos.isLoading}
            onPress={() => {
              setPageIndex(index);
              setOpenMenu('page');
            }}
            style={styles.tile}
          >
            <PageThumbnail page={page} />
            <View style={styles.number}>
              <Tag label={String(index + 1)} size="small" />
            </View>
          </PressableScale>
        </View>
      ))}
      {pages.length < MAX_PHOTO_PAGE_COUNT && (
        <View style={styles.cell}>
          <PressableScale
            accessibilityLabel={t('import.photo.addPage')}
            disabled={photos.isLoading}
            onPress={() => setOpenMenu('add')}
            style={[styles.tile, styles.addTile]}
          >
            {photos.isLoading ? <Spinner /> : <Icon name="add" size={28} />}
            <Text variant="captionStrong" align="center">
              {t('import.photo.addPage')}
            </Text>
          </PressableScale>
        </View>
      )}
      <ActionSheet
        isVisible={openMenu === 'page'}
        onClose={() => setOpenMenu(null)}
        title={t('import.photo.page', { number: pageIndex + 1 })}
        actions={listPageActions()}
      />
      <ActionSheet
        isVisible={openMenu === 'add'}
        onClose={() => setOpenMenu(null)}
        title={t('import.photo.addPage')}
        actions={[
          {
            label: t('import.photo.take'),
            icon: 'photo',
            description: t('import.photo.hint'),
            onPress: photos.takePhoto,
          },
          { label: t('import.photo.choose'), icon: 'gallery', onPress: photos.pickPhotos },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tile: {
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textDisabled,
  },
  number: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
