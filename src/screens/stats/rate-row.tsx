import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fitFontSize } from '@/components/font-fitting';
import { Box, FITTED_TEXT_PROPS, TABULAR_STYLE, Text } from '@/components/primitives';
import { ProgressBar } from '@/components/progress-bar';
import { useFormatters } from '@/i18n/formatters';

const SAMPLE_WIDTH = 58;

interface RateRowProps {
  label: string;
  count: number;
  sampleSize: number;
}

export function RateRow({ label, count, sampleSize }: RateRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRate } = useFormatters();
  const rate = formatRate(count, sampleSize);
  const sample = `${count}/${sampleSize}`;
  return (
    <Box
      accessible
      role="group"
      aria-label={t('stats.rateLabel', { label, rate, count, sampleSize })}
      minHeight={24}
      flexDirection="row"
      alignItems="center"
      gap="xs"
    >
      <Box width={94}>
        <Text fontSize={14} {...FITTED_TEXT_PROPS}>
          {label}
        </Text>
      </Box>
      <Box flex={1}>
        <ProgressBar ratio={count / Math.max(1, sampleSize)} />
      </Box>
      <Box width={54} alignItems="flex-end">
        <Text variant="label" {...FITTED_TEXT_PROPS} style={TABULAR_STYLE}>
          {rate}
        </Text>
      </Box>
      <Box width={SAMPLE_WIDTH} alignItems="flex-end">
        <Text
          variant="caption"
          fontSize={fitFontSize([sample], SAMPLE_WIDTH, { min: 8, max: 13 })}
          {...FITTED_TEXT_PROPS}
          style={TABULAR_STYLE}
        >
          {sample}
        </Text>
      </Box>
    </Box>
  );
}
