import { MAX_PHOTO_PAGE_COUNT } from '@riffle/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  FieldError,
  Screen,
  SectionHeader,
  Text,
  useOfflineBanner,
} from '@/components/ui';
import { colors } from '@/constants/theme';
import { useDeckChoice } from '@/hooks/import/useDeckChoice';
import { usePhotoPages } from '@/hooks/import/usePhotoPages';
import { useQueuePhotos } from '@/hooks/import/useQueuePhotos';
import { useServices } from '@/hooks/useServices';
import { resolveDeckTarget } from '@/lib/deck-target';

import { leaveImportFlow } from '../import-paths';
import { ImportFooter } from '../ImportFooter';
import { PermissionSheet } from '../PermissionSheet';
import { createDatedName } from '../source-wording';
import { CropScreen } from './CropScreen';
import { PageGrid } from './PageGrid';

export function PhotoImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const banner = useOfflineBanner();
  const photos = usePhotoPages();
  const { pages, setPages } = photos;
  const [croppedIndex, setCroppedIndex] = useState(-1);
  const [deckChoice, setDeckChoice] = useDeckChoice();
  const queueing = useQueuePhotos();

  function submitPages(): void {
    const name = createDatedName('photo', clock.now());
    queueing.mutate(
      { pages, name, deck: resolveDeckTarget(deckChoice, name) },
      {
        onSuccess: (sourceId) => {
          setPages([]);
          leaveImportFlow(`/sources/${sourceId}`);
        },
      },
    );
  }

  const croppedPage = pages[croppedIndex];
  if (croppedPage) {
    return (
      <CropScreen
        page={croppedPage}
        onSave={(page) => setPages(pages.toSpliced(croppedIndex, 1, page))}
        onClose={() => setCroppedIndex(-1)}
      />
    );
  }

  const footer =
    pages.length === 0 ? (
      <>
        <Button
          label={t('import.photo.take')}
          icon="photo"
          isBusy={photos.isLoading}
          onPress={photos.takePhoto}
        />
        <Button
          label={t('import.photo.choose')}
          variant="secondary"
          isDisabled={photos.isLoading}
          onPress={photos.pickPhotos}
        />
      </>
    ) : (
      <ImportFooter
        deckChoice={deckChoice}
        onDeckChange={setDeckChoice}
        request={queueing}
        isDisabled={photos.isLoading}
        onSubmit={submitPages}
      />
    );

  return (
    <Screen navigation="back" title={t('import.kinds.photo.title')} banner={banner} footer={footer}>
      {pages.length === 0 ? (
        <EmptyState
          icon="photo"
          title={t('import.photo.emptyTitle')}
          message={t('import.photo.hint')}
        />
      ) : (
        <>
          <SectionHeader
            title={t('import.photo.pageCount', {
              count: pages.length,
              limit: MAX_PHOTO_PAGE_COUNT,
            })}
          />
          <PageGrid photos={photos} onCrop={setCroppedIndex} />
          <Text variant="caption" color={colors.textSecondary}>
            {t('import.photo.gridHint')}
          </Text>
        </>
      )}
      <FieldError message={photos.hasFailed ? t('import.photo.unreadable') : null} />
      <PermissionSheet
        device="camera"
        isVisible={photos.isCameraDenied}
        onClose={photos.dismissCameraDenial}
        onAlternative={photos.pickPhotos}
      />
    </Screen>
  );
}
