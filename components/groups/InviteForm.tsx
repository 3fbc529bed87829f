import { zodResolver } from '@hookform/resolvers/zod';
import { handleSchema } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button, TextField, useToast } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useInviteToGroup } from '@/hooks/groups/useInviteToGroup';
import { getErrorMessage } from '@/i18n/error-message';

const inviteFormSchema = z.object({
  handle: z
    .string()
    .transform((text) => text.trim().replace(/^@/, ''))
    .pipe(handleSchema),
});

export function InviteForm({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const inviteToGroup = useInviteToGroup();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { handle: '' },
    resolver: zodResolver(inviteFormSchema),
  });
  const { field, fieldState } = useController({ control, name: 'handle' });
  const requestError = inviteToGroup.error && getErrorMessage(inviteToGroup.error);

  function changeHandle(text: string): void {
    field.onChange(text);
    if (inviteToGroup.isError) inviteToGroup.reset();
  }

  function submitHandle(): void {
    void handleSubmit(({ handle }) =>
      inviteToGroup.mutate(
        { id: groupId, handle },
        {
          onSuccess() {
            showToast({ message: t('groups.invite.sent', { handle }), tone: 'success' });
            reset();
          },
        },
      ),
    )();
  }

  return (
    <TextField
      label={t('groups.invite.label')}
      placeholder={t('groups.invite.placeholder')}
      icon="at"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="send"
      value={field.value}
      onChangeText={changeHandle}
      onSubmitEditing={submitHandle}
      error={fieldState.invalid ? t('groups.invite.invalidHandle') : requestError}
      trailing={
        <Button
          label={t('groups.invite.submit')}
          size="small"
          isBusy={inviteToGroup.isPending}
          isDisabled={field.value === ''}
          onPress={submitHandle}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: spacing.xs },
});
