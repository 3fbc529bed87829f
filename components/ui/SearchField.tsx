import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, typography } from '@/constants/theme';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props {
  value: string;
  onChangeText: (value: string) => void;
  placeholder: string;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField({ value, onChangeText, placeholder }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={placeholder}
      isLabelHidden
      icon="search"
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      style={styles.input}
      trailing={
        value !== '' && (
          <IconButton
            icon="closeCircle"
            variant="plain"
            accessibilityLabel={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, fontSize: typography.body.fontSize },
});
