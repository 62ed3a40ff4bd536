import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Box, Text } from '@/components/primitives';
import { ProgressBar } from '@/components/progress-bar';
import type { EndConditionProgress } from '@/domain/game-details';

export function EndConditionStatus({ progress }: { progress: EndConditionProgress }): ReactElement {
  const { t } = useTranslation();
  const { kind, value, currentValue } = progress;
  if (progress.isReached) {
    return <Banner icon={Flag} message={t(`scoreboard.reached.${kind}`, { value })} />;
  }
  return (
    <Box flexDirection="row" alignItems="center" gap="m">
      <Box flex={1}>
        <ProgressBar ratio={currentValue / value} height={4} />
      </Box>
      <Text variant="small" maxFontSizeMultiplier={1.4}>
        {t(`scoreboard.progress.${kind}`, { value, currentValue })}
      </Text>
    </Box>
  );
}
