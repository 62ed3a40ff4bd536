import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Box, Text } from '@/components/primitives';
import { TONE_COLORS } from '@/components/tone';

interface ResumedDraftNoticeProps {
  /** The seats or the rules have changed, and no longer allow an answer of the draft. */
  hasLostAnswers: boolean;
  onClear: () => void;
}

export function ResumedDraftNotice({
  hasLostAnswers,
  onClear,
}: ResumedDraftNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { background, foreground } = TONE_COLORS[hasLostAnswers ? 'negative' : 'highlight'];
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      paddingLeft="m"
      borderRadius="option"
      backgroundColor={background}
    >
      <Box flex={1}>
        <Text variant="sectionLabel" color={foreground} maxFontSizeMultiplier={1.4}>
          {t(hasLostAnswers ? 'roundEntry.changedDraft' : 'roundEntry.resumedDraft')}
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
