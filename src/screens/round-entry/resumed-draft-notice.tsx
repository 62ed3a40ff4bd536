import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Box, Text } from '@/components/primitives';

export function ResumedDraftNotice({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      paddingLeft="m"
      borderRadius="option"
      backgroundColor="highlightContainer"
    >
      <Box flex={1}>
        <Text variant="sectionLabel" color="highlightText" maxFontSizeMultiplier={1.4}>
          {t('roundEntry.resumedDraft')}
        </Text>
      </Box>
      <Button
        label={t('roundEntry.clearDraft')}
        icon={Eraser}
        variant="text"
        isCompact
        onPress={onClear}
      />
    </Box>
  );
}
