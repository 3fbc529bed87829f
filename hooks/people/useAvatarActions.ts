import { useMutation } from '@tanstack/react-query';

import { updateSessionUser } from '@/hooks/auth/useSessionStore';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { unwrapResponse } from '@/services/api/client';
import type { CurrentUser } from '@/services/api/types';
import { uploadMedia } from '@/services/uploads/upload-media';

import { useRefreshPeople } from './useRefreshPeople';

interface AvatarActions {
  chooseAvatar: () => void;
  removeAvatar: () => void;
  isSaving: boolean;
}

export function useAvatarActions(onError: (error: Error) => void): AvatarActions {
  const services = useServices();
  const account = useAccount();
  const refreshPeople = useRefreshPeople();

  async function storeUser(user: CurrentUser): Promise<void> {
    await updateSessionUser(user);
    void refreshPeople();
  }

  const choice = useMutation({
    async mutationFn() {
      const photo = await services.pickers.pickAvatar();
      if (!photo) return;
      const upload = { uri: photo.uri, mimeType: 'image/jpeg' };
      const { mediaKey } = await uploadMedia(services, account, upload);
      await storeUser(await unwrapResponse(account.api.PUT('/me/avatar', { body: { mediaKey } })));
    },
    onError,
  });
  const removal = useMutation({
    mutationFn: () => unwrapResponse(account.api.DELETE('/me/avatar')),
    onSuccess: storeUser,
    onError,
  });

  return {
    chooseAvatar: () => choice.mutate(),
    removeAvatar: () => removal.mutate(),
    isSaving: choice.isPending || removal.isPending,
  };
}
