import { useAtomValue } from 'jotai';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';
import { Box, Text } from '@/components/primitives';
import { useFormatters } from '@/i18n/formatters';
import { servicesAtom } from '@/state/dependencies';
import { MIN_TOUCH_SIZE, useAppTheme } from '@/theme/theme';

const EARLIEST_DATE = new Date(1971, 0, 1).getTime();

interface DateRowProps {
  label: string;
  value: number;
  minimumValue?: number;
  /** Defaults to today. */
  maximumValue?: number;
  onChange: (value: number) => void;
}

export function DateRow({
  minimumValue = EARLIEST_DATE,
  maximumValue,
  ...pickerProps
}: DateRowProps): ReactElement {
  const { i18n } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const { DatePicker } = useAtomValue(servicesAtom);
  const [now] = useState(Date.now);
  return (
    <ListRow
      title={pickerProps.label}
      icon={Calendar}
      trailing={
        <DatePicker
          {...pickerProps}
          minimumValue={minimumValue}
          maximumValue={maximumValue ?? now}
          accentColor={colors.accent}
          locale={i18n.language}
        >
          <Box
            minHeight={MIN_TOUCH_SIZE}
            justifyContent="center"
            paddingHorizontal="m"
            borderRadius="option"
            backgroundColor="accentContainer"
          >
            <Text variant="label" color="accent" maxFontSizeMultiplier={1.3}>
              {formatDate(pickerProps.value, 'shortDate')}
            </Text>
          </Box>
        </DatePicker>
      }
    />
  );
}
