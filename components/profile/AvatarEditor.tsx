import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Button, useConfirmation, useErrorToast } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useAvatarActions } from '@/hooks/people/useAvatarActions';

/** A change of photo is saved at once. */
export function AvatarEditor(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { chooseAvatar, removeAvatar, isSaving } = useAvatarActions(useErrorToast());
  const requestConfirmation = useConfirmation();
  const hasPhoto = user.avatarKey !== null;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('profile.edit.removeTitle'),
      message: t('profile.edit.removeMessage'),
      confirmLabel: t('profile.edit.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeAvatar();
  }

  return (
    <View style={styles.editor}>
      <PersonAvatar person={user} size={96} />
      <View style={styles.buttons}>
        <Button
          label={t(hasPhoto ? 'profile.edit.changePhoto' : 'profile.edit.addPhoto')}
          icon="gallery"
          variant="secondary"
          size="small"
          isBusy={isSaving}
          onPress={chooseAvatar}
        />
        {hasPhoto && (
          <Button
            label={t('profile.edit.removePhoto')}
            variant="danger"
            size="small"
            isDisabled={isSaving}
            onPress={confirmRemoval}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
