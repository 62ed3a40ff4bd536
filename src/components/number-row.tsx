import Diff from 'lucide-react-native/icons/diff';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { parseDecimalText } from '@/domain/text';
import { MINUS_SIGN, useFormatters } from '@/i18n/formatters';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/theme';

import { FieldError } from './field-error';
import { IconButton } from './icon-button';
import { ListRow, type ListRowProps } from './list-row';
import { Box } from './primitives';
import { Input } from './text-field';

interface NumberRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  defaultValue: number;
  /** Adds a sign button, since iOS's numeric keyboards have no minus key. */
  allowsNegative?: boolean;
  allowsDecimals?: boolean;
  errorMessage: string | null;
  /** Receives NaN while the text is not a number. */
  onChange: (value: number) => void;
}

function toggleSign(text: string): string {
  return /^[-−]/.test(text) ? text.slice(1) : MINUS_SIGN + text;
}

export function NumberRow({
  defaultValue,
  allowsNegative,
  allowsDecimals,
  errorMessage,
  onChange,
  ...rowProps
}: NumberRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [text, setText] = useState(Number.isNaN(defaultValue) ? '' : formatNumber(defaultValue));
  const changeText = (newText: string): void => {
    setText(newText);
    onChange(parseDecimalText(newText) ?? NaN);
  };
  return (
    <Box>
      <ListRow
        {...rowProps}
        trailing={
          <Box flexDirection="row" style={styles.controls}>
            {allowsNegative && (
              <IconButton
                icon={Diff}
                color="textMuted"
                label={t('common.changeSign', { name: rowProps.title })}
                onPress={() => changeText(toggleSign(text))}
              />
            )}
            <Input
              label={rowProps.title}
              value={text}
              isInvalid={errorMessage !== null}
              inputMode={allowsDecimals ? 'decimal' : 'numeric'}
              returnKeyType="done"
              maxFontSizeMultiplier={1.2}
              onChangeText={changeText}
              style={styles.input}
            />
          </Box>
        }
      />
      {errorMessage !== null && (
        <Box paddingHorizontal="m" paddingBottom="s">
          <FieldError message={errorMessage} />
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  controls: { marginVertical: -SPACING.xxs, marginRight: -SPACING.s },
  input: {
    width: 84,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.s,
    textAlign: 'center',
    fontSize: 16,
  },
});
