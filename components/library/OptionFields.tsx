import { MAX_OPTION_COUNT, MIN_OPTION_COUNT, type CardContent } from '@riffle/domain';
import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  FieldError,
  Icon,
  IconButton,
  PressableScale,
  Text,
  TextButton,
  TextField,
} from '@/components/ui';
import { colors, sizes, spacing } from '@/constants/theme';
import { removeOption } from '@/lib/card-draft';

import { getCardIssueMessage } from './card-issue-message';

interface Props {
  draft: CardContent;
  errors: FieldErrors<CardContent>;
  onChange: (draft: CardContent) => void;
}

function OptionField({ draft, errors, onChange, index }: Props & { index: number }): ReactElement {
  const { t } = useTranslation();
  const { options } = draft;
  const isCorrect = index === draft.correctIndex;
  const number = index + 1;

  function changeText(text: string): void {
    const nextOptions = options.map((option, otherIndex) => (otherIndex === index ? text : option));
    onChange({ ...draft, options: nextOptions });
  }

  return (
    <TextField
      label={t('library.editor.option', { number })}
      isLabelHidden
      multiline
      scrollEnabled={false}
      submitBehavior="blurAndSubmit"
      style={styles.input}
      value={options[index]}
      onChangeText={changeText}
      error={getCardIssueMessage(errors.options?.[index])}
      borderColor={isCorrect ? colors.success : undefined}
      leading={
        <PressableScale
          accessibilityRole="radio"
          accessibilityLabel={t('library.editor.markCorrect', { number })}
          aria-checked={isCorrect}
          onPress={() => onChange({ ...draft, correctIndex: index })}
          style={styles.radio}
        >
          <Icon
            name={isCorrect ? 'checkCircle' : 'circle'}
            size={24}
            color={isCorrect ? colors.success : colors.textSecondary}
          />
        </PressableScale>
      }
      trailing={
        options.length > MIN_OPTION_COUNT && (
          <IconButton
            icon="close"
            variant="plain"
            size={38}
            accessibilityLabel={t('library.editor.removeOption', { number })}
            onPress={() => onChange(removeOption(draft, index))}
          />
        )
      }
    />
  );
}

export function OptionFields(props: Props): ReactElement {
  const { t } = useTranslation();
  const { draft, errors, onChange } = props;
  return (
    <View style={styles.options}>
      <Text variant="label">{t('library.editor.options')}</Text>
      {draft.options.map((_, index) => (
        <OptionField key={index} {...props} index={index} />
      ))}
      <FieldError message={getCardIssueMessage(errors.correctIndex)} />
      {draft.options.length < MAX_OPTION_COUNT && (
        <TextButton
          label={t('library.editor.addOption')}
          icon="add"
          onPress={() => onChange({ ...draft, options: [...draft.options, ''] })}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  input: { minHeight: sizes.control - 2 },
  radio: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.xs },
});
