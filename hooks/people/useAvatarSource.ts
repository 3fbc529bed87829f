import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';

export function useAvatarSource(avatarKey: string | null): ImageSource | null {
  const { apiUrl } = useServices();
  const { token } = useAccount();
  return useMemo(() => {
    if (avatarKey === null) return null;
    return { uri: `${apiUrl}/avatars/${avatarKey}`, headers: { Authorization: `Bearer ${token}` } };
  }, [apiUrl, avatarKey, token]);
}
