import { MAX_CARD_TEXT_LENGTH } from '@riffle/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, TextField } from '@/components/ui';

interface Props {
  /** Receives the trimmed, non-empty text. */
  onSubmit: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
}

export function AnswerField({ onSubmit, onFocusChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const trimmedText = text.trim();

  function submitText(): void {
    if (trimmedText !== '') onSubmit(trimmedText);
  }

  return (
    <TextField
      label={t('feed.card.typeAnswer')}
      isLabelHidden
      isRaised
      value={text}
      maxLength={MAX_CARD_TEXT_LENGTH}
      // Suggestions and corrections would give the answer away.
      autoCorrect={false}
      autoComplete="off"
      autoCapitalize="none"
      spellCheck={false}
      returnKeyType="done"
      onChangeText={setText}
      onSubmitEditing={submitText}
      onFocus={() => onFocusChange?.(true)}
      onBlur={() => onFocusChange?.(false)}
      trailing={
        <IconButton
          icon="arrowUp"
          variant="primary"
          size={40}
          accessibilityLabel={t('feed.card.check')}
          isDisabled={trimmedText === ''}
          onPress={submitText}
        />
      }
    />
  );
}
