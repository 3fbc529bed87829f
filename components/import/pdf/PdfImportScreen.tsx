import { MAX_PDF_BYTES } from '@riffle/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ErrorState,
  ProgressBar,
  Screen,
  useOfflineBanner,
  useToast,
} from '@/components/ui';
import { sourceKindColors } from '@/constants/theme';
import { usePickPdf } from '@/hooks/import/usePickPdf';
import { useUploadPdf } from '@/hooks/import/useUploadPdf';
import { getErrorMessage } from '@/i18n/error-message';
import { isApiError } from '@/lib/api-error';
import type { PickedDocument } from '@/services/device/pickers';

import { FileRow } from '../FileRow';
import { describeProgress } from '../source-wording';
import { PdfOptionsScreen } from './PdfOptionsScreen';

function isTooLarge(file: PickedDocument): boolean {
  return (file.byteCount ?? 0) > MAX_PDF_BYTES;
}

export function PdfImportScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const banner = useOfflineBanner();
  const [file, setFile] = useState<PickedDocument | null>(null);
  const picking = usePickPdf();
  const { upload, sentByteCount } = useUploadPdf();

  function startUpload(pickedFile: PickedDocument | null): void {
    if (!pickedFile) return;
    setFile(pickedFile);
    if (isTooLarge(pickedFile)) upload.reset();
    else upload.mutate(pickedFile);
  }

  function chooseFile(): void {
    // The native picker rejects a second call while it is open or copying the file.
    if (picking.isPending) return;
    picking.mutate(undefined, {
      onSuccess: startUpload,
      onError: () => showToast({ message: t('import.pdf.notOpened'), tone: 'error' }),
    });
  }

  const screenProps = { navigation: 'back', title: t('import.kinds.pdf.title'), banner } as const;
  const chooseButton = (
    <Button
      label={t('import.pdf.choose')}
      icon="document"
      isBusy={picking.isPending}
      onPress={chooseFile}
    />
  );

  if (!file) {
    return (
      <Screen {...screenProps} footer={chooseButton}>
        <EmptyState
          icon="pdf"
          title={t('import.pdf.emptyTitle')}
          message={t('import.pdf.emptyMessage')}
        />
      </Screen>
    );
  }
  if (upload.data?.pdf) {
    return (
      <PdfOptionsScreen
        key={upload.data.mediaKey}
        fileName={file.name}
        media={upload.data}
        pdf={upload.data.pdf}
        onChangeFile={chooseFile}
      />
    );
  }

  const total = file.byteCount ?? sentByteCount;
  const completed = Math.min(sentByteCount, total);
  const canRetry = upload.isError && !isApiError(upload.error, 'invalid', 'tooLarge');
  const retryButton = (
    <Button label={t('common.retry')} icon="refresh" onPress={() => upload.mutate(file)} />
  );

  function getFailureMessage(): string {
    if (upload.error) return getErrorMessage(upload.error);
    // A mislabelled image or audio file uploads without an error.
    return upload.isSuccess ? t('import.errors.file_unsupported') : t('import.pdf.tooLarge');
  }

  return (
    <Screen {...screenProps} footer={!upload.isPending && (canRetry ? retryButton : chooseButton)}>
      <FileRow
        icon="pdf"
        color={sourceKindColors.pdf}
        name={file.name}
        detail={
          upload.isPending ? describeProgress({ unit: 'bytes', completed, total }) : undefined
        }
        onChange={chooseFile}
      />
      {upload.isPending ? (
        <>
          <ProgressBar
            progress={total && completed / total}
            color={sourceKindColors.pdf}
            accessibilityLabel={t('import.job.headings.uploading')}
          />
          <EmptyState icon="upload" title={t('import.job.headings.uploading')} />
        </>
      ) : (
        <ErrorState
          title={t(canRetry ? 'import.job.uploadFailed' : 'import.pdf.failedTitle')}
          message={getFailureMessage()}
        />
      )}
    </Screen>
  );
}
