import { zodResolver } from '@hookform/resolvers/zod';
import { DECK_COLORS, DECK_ICONS, deckTitleSchema, MAX_DECK_TITLE_LENGTH } from '@riffle/domain';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, RequestError, Sheet, TextField, useDraftClosing } from '@/components/ui';

import { DeckColorPicker, DeckIconPicker } from './DeckAppearancePickers';

const deckDetailsSchema = z.object({
  title: deckTitleSchema,
  color: z.enum(DECK_COLORS),
  icon: z.enum(DECK_ICONS),
});

export type DeckDetails = z.output<typeof deckDetailsSchema>;

interface Props {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  submitLabel: string;
  initialDetails: DeckDetails;
  isSaving: boolean;
  saveError: Error | null;
  onSubmit: (details: DeckDetails) => void;
}

export function DeckDetailsSheet(props: Props): ReactElement {
  const { isVisible, title, submitLabel, initialDetails, isSaving, saveError, onSubmit } = props;
  const { t } = useTranslation();
  const { control, formState, handleSubmit, reset } = useForm({
    values: initialDetails,
    resolver: zodResolver(deckDetailsSchema),
  });
  const color = useWatch({ control, name: 'color' });
  const requestClose = useDraftClosing(formState.isDirty, () => {
    reset();
    props.onClose();
  });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={requestClose}
      title={title}
      footer={
        <>
          <RequestError error={saveError} />
          <Button
            label={submitLabel}
            isBusy={isSaving}
            onPress={() => void handleSubmit(onSubmit)()}
          />
        </>
      }
    >
      <Controller
        control={control}
        name="title"
        render={({ field, fieldState }) => (
          <TextField
            label={t('library.details.name')}
            value={field.value}
            onChangeText={field.onChange}
            returnKeyType="done"
            error={
              fieldState.error &&
              t('library.details.nameInvalid', { maxLength: MAX_DECK_TITLE_LENGTH })
            }
          />
        )}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <DeckColorPicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="icon"
        render={({ field }) => (
          <DeckIconPicker value={field.value} color={color} onChange={field.onChange} />
        )}
      />
    </Sheet>
  );
}
