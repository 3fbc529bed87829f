import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '@/constants/theme';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import type { IconName } from './icon-symbols';
import { IconButton } from './IconButton';
import { getDirectionStyle, Text } from './Text';

/** A single line cannot wrap, so larger text would hide the end of a placeholder or an address. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.5;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  borderColor?: string;
  /** For a field that lies on a card or a sheet. */
  isRaised?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  leading,
  trailing,
  borderColor,
  isRaised = false,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = borderColor ?? (isFocused ? colors.textSecondary : colors.border);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        style={[
          styles.box,
          isRaised && styles.raised,
          { borderColor: error ? colors.danger : validBorderColor },
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color={colors.textSecondary} />
          </View>
        )}
        {leading}
        <TextInput
          accessibilityLabel={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.info}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={inputProps.multiline ? undefined : MAX_SINGLE_LINE_FONT_SCALE}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            Boolean(icon ?? leading) && styles.inputAfterLeading,
            getDirectionStyle(inputProps.value ?? ''),
            style,
          ]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eyeOff' : 'eye'}
            variant="plain"
            accessibilityLabel={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <Text variant="caption" color={colors.textSecondary}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  raised: { backgroundColor: colors.surfaceRaised },
  icon: { paddingLeft: spacing.md, paddingRight: 10 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.md,
    // No line height: iOS shifts the text of a single-line input that has one.
    fontFamily: typography.option.fontFamily,
    fontSize: typography.option.fontSize,
    color: colors.textPrimary,
    // The border of the box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 76,
    paddingTop: 13,
    paddingBottom: 13,
    lineHeight: typography.option.lineHeight,
    textAlignVertical: 'top',
  },
  inputAfterLeading: { paddingLeft: 0 },
});
