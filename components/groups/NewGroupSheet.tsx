import { MAX_GROUP_MEMBER_COUNT } from '@riffle/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, useDraftClosing } from '@/components/ui';
import { useCreateGroup } from '@/hooks/groups/useCreateGroup';
import { useRequestId } from '@/hooks/useRequestId';
import { getErrorMessage } from '@/i18n/error-message';

import { GroupNameField, useGroupNameForm } from './GroupNameField';

interface Props {
  isVisible: boolean;
  onClose: () => void;
}

export function NewGroupSheet({ isVisible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const createGroup = useCreateGroup();
  const { getRequestId, clearRequestIds } = useRequestId();
  const { control, formState, handleSubmit, reset } = useGroupNameForm('');

  function closeSheet(): void {
    reset();
    createGroup.reset();
    clearRequestIds();
    onClose();
  }

  function openCreatedGroup(groupId: string): void {
    closeSheet();
    router.push(`/groups/${groupId}`);
  }

  function submitName(): void {
    void handleSubmit(({ name }) => {
      const id = getRequestId({ name });
      createGroup.mutate({ id, name }, { onSuccess: () => openCreatedGroup(id) });
    })();
  }

  const requestClose = useDraftClosing(formState.isDirty, closeSheet);

  return (
    <Sheet
      isVisible={isVisible}
      onClose={requestClose}
      title={t('groups.create.title')}
      footer={
        <Button
          label={t('groups.create.submit')}
          isBusy={createGroup.isPending}
          onPress={submitName}
        />
      }
    >
      <GroupNameField
        control={control}
        autoFocus
        placeholder={t('groups.name.placeholder')}
        hint={t('groups.create.hint', { maxMemberCount: MAX_GROUP_MEMBER_COUNT })}
        error={createGroup.error && getErrorMessage(createGroup.error)}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
