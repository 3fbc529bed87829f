import { zodResolver } from '@hookform/resolvers/zod';
import { groupNameSchema, MAX_GROUP_NAME_LENGTH } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useController, useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField, type TextFieldProps } from '@/components/ui';

const groupNameFormSchema = z.object({ name: groupNameSchema });

type GroupNameValues = z.output<typeof groupNameFormSchema>;

export function useGroupNameForm(savedName: string): UseFormReturn<GroupNameValues> {
  return useForm({ values: { name: savedName }, resolver: zodResolver(groupNameFormSchema) });
}

interface Props extends Partial<TextFieldProps> {
  control: Control<GroupNameValues>;
}

export function GroupNameField({ control, error, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'name' });
  return (
    <TextField
      label={t('groups.name.label')}
      returnKeyType="done"
      {...fieldProps}
      value={field.value}
      onChangeText={field.onChange}
      error={
        fieldState.invalid ? t('groups.name.invalid', { maxLength: MAX_GROUP_NAME_LENGTH }) : error
      }
    />
  );
}
