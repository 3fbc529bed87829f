import { CARD_TYPES, type CardContent } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, TextField, type TextFieldProps } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { CardForm } from '@/hooks/library/useCardForm';
import { changeCardType } from '@/lib/card-draft';

import { getCardIssueMessage } from './card-issue-message';
import { OptionFields } from './OptionFields';

interface CardTextFieldProps extends TextFieldProps {
  form: CardForm;
  name: 'prompt' | 'answer' | 'explanation' | 'concept';
}

function CardTextField({ form, name, ...fieldProps }: CardTextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={getCardIssueMessage(fieldState.error)}
      scrollEnabled={!fieldProps.multiline}
    />
  );
}

export function CardFields({ form }: { form: CardForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { errors, isSubmitted } = useFormState({ control });
  const draft = useWatch({ control, compute: (values: CardContent) => values });
  const { type } = draft;

  function applyDraft(nextDraft: CardContent): void {
    for (const name of ['type', 'options', 'correctIndex', 'answer'] as const) {
      form.setValue(name, nextDraft[name], { shouldDirty: true });
    }
    if (isSubmitted) void form.trigger();
  }

  return (
    <View style={styles.fields}>
      <SegmentedControl
        options={CARD_TYPES.map((value) => ({ value, label: t(`library.editor.types.${value}`) }))}
        value={type}
        onChange={(nextType) => applyDraft(changeCardType(draft, nextType))}
      />
      <CardTextField
        form={form}
        name="prompt"
        label={t(type === 'flash' ? 'library.editor.front' : 'library.editor.question')}
        multiline
      />
      {type === 'mcq' ? (
        <OptionFields draft={draft} errors={errors} onChange={applyDraft} />
      ) : (
        <CardTextField
          form={form}
          name="answer"
          label={t(type === 'flash' ? 'library.editor.back' : 'library.editor.answer')}
          hint={type === 'short' ? t('library.editor.answerHint') : undefined}
          multiline={type === 'flash'}
        />
      )}
      <CardTextField
        form={form}
        name="explanation"
        label={t('library.editor.explanation')}
        placeholder={t('library.editor.optional')}
        multiline
      />
      <CardTextField
        form={form}
        name="concept"
        label={t('library.editor.concept')}
        placeholder={t('library.editor.optional')}
        hint={t('library.editor.conceptHint')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
