import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { Schemas } from '@/services/api/types';
import type { PickedDocument } from '@/services/device/pickers';
import { uploadMedia } from '@/services/uploads/upload-media';

interface PdfUpload {
  upload: UseMutationResult<Schemas['Media'], Error, PickedDocument>;
  sentByteCount: number;
}

export function useUploadPdf(): PdfUpload {
  const services = useServices();
  const account = useAccount();
  const [sentByteCount, setSentByteCount] = useState(0);
  const upload = useMutation({
    onMutate: () => setSentByteCount(0),
    mutationFn: ({ uri }: PickedDocument) =>
      uploadMedia(services, account, {
        uri,
        mimeType: 'application/pdf',
        onProgress: setSentByteCount,
      }),
  });
  return { upload, sentByteCount };
}
