import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DIGIT_KEYS, type KeypadKey } from '@/domain/keypad-value';
import { MIN_TOUCH_SIZE, RADII, useAppTheme } from '@/theme/theme';

import { playSelectionHaptic } from './haptics';
import { Icon } from './icon';
import { Box, Text } from './primitives';
import { Touchable } from './touchable';

const KEY_ROWS: KeypadKey[][] = [
  [...DIGIT_KEYS.slice(0, 5), 'backspace'],
  [...DIGIT_KEYS.slice(5), 'half'],
];

const MAX_KEYPAD_HEIGHT = 138;

interface KeypadProps {
  onKeyPress: (key: KeypadKey) => void;
  allowsHalf?: boolean;
}

/** Its keys grow into the free height of the form. */
export function Keypad({ onKeyPress, allowsHalf = true }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const pressKey = (key: KeypadKey): void => {
    playSelectionHaptic();
    onKeyPress(key);
  };
  return (
    <Box flexGrow={1} maxHeight={MAX_KEYPAD_HEIGHT} gap="optionGap">
      {KEY_ROWS.map((keys, rowIndex) => (
        <Box key={rowIndex} flexGrow={1} flexDirection="row" gap="optionGap">
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={key === 'backspace' || key === 'half' ? t(`common.keypad.${key}`) : key}
              disabled={key === 'half' && !allowsHalf}
              onPress={() => pressKey(key)}
              style={[styles.key, { backgroundColor: colors.surfaceVariant }]}
            >
              {key === 'backspace' ? (
                <Icon icon={Delete} size={22} />
              ) : (
                <Text fontSize={22} maxFontSizeMultiplier={1.4}>
                  {key === 'half' ? '½' : key}
                </Text>
              )}
            </Touchable>
          ))}
        </Box>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.option,
  },
});
