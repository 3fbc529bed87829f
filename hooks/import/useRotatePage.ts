import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { rotateCropClockwise } from '@/lib/crop';
import type { PhotoPage } from '@/services/uploads/photo-pages';

export function useRotatePage(): UseMutationResult<PhotoPage, Error, PhotoPage> {
  const { images } = useServices();
  return useMutation({
    mutationFn: async ({ image, crop }) => ({
      image: await images.rotateClockwise(image),
      crop: rotateCropClockwise(crop),
    }),
  });
}
