import { type ReactElement, type Ref, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { type DisplayableError, getErrorMessage } from '@/i18n/error-message';
import { FONT_FAMILIES } from '@/theme/fonts';
import { RADII, SPACING, useAppTheme } from '@/theme/theme';

import { FieldError } from './field-error';
import { Section } from './section';

interface InputProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
}

/** A text input whose `label` is for screen readers only. */
export function Input({ label, isInvalid = false, style, ...props }: InputProps): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      inputAccessoryViewButtonLabel={t('common.done')}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={1.6}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // Android would paint this colour, opaque, behind selected text.
      selectionColor={Platform.select({ ios: colors.accent })}
      {...props}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        {
          color: colors.text,
          backgroundColor: colors.surface,
          borderColor: isInvalid ? colors.negative : validBorderColor,
        },
        style,
      ]}
    />
  );
}

export interface TextFieldHandle {
  clearText: () => void;
}

interface TextFieldProps extends Omit<InputProps, 'isInvalid' | 'value'> {
  ref?: Ref<TextFieldHandle>;
  error: DisplayableError | null;
}

/**
 * Holds its own text. Props reach a sheet's content one commit late, and React Native reverts a
 * controlled input whose `value` lags behind its native text.
 */
export function TextField({
  error,
  defaultValue = '',
  onChangeText,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [text, setText] = useState(defaultValue);
  useImperativeHandle(ref, () => ({ clearText: () => setText('') }));
  const changeText = (newText: string): void => {
    setText(newText);
    onChangeText?.(newText);
  };
  const { t } = useTranslation();
  return (
    <Section title={inputProps.label} isDense>
      <Input {...inputProps} value={text} onChangeText={changeText} isInvalid={error !== null} />
      {error && <FieldError message={getErrorMessage(t, error)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.m,
    borderWidth: 1.5,
    borderRadius: RADII.option,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 17,
  },
});
