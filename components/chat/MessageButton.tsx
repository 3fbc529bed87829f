import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button, useErrorToast } from '@/components/ui';
import { useOpenDirectChat } from '@/hooks/chat/useOpenDirectChat';

interface Props {
  userId: string;
  style?: StyleProp<ViewStyle>;
}

/** Opens the chat with a person. Without a mutual follow it shows the server's reason. */
export function MessageButton({ userId, style }: Props): ReactElement {
  const { t } = useTranslation();
  const { openDirectChat, isPending } = useOpenDirectChat(useErrorToast());
  return (
    <Button
      label={t('chat.message.open')}
      icon="chat"
      isBusy={isPending}
      onPress={() => openDirectChat(userId)}
      style={style}
    />
  );
}
