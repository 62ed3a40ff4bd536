import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CARD_PROPS } from '@/components/card';
import { Box, Text } from '@/components/primitives';
import { ScoreText } from '@/components/score-text';
import { Touchable } from '@/components/touchable';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import type { RoundRecord } from '@/domain/statistics';
import { formatScore, useFormatters } from '@/i18n/formatters';

export function RoundRecordCard({
  title,
  record,
}: {
  title: string;
  record: RoundRecord;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { navigateToRoute } = useScreenNavigation();
  const contractName = t(`stats.recordContracts.${record.side}`, {
    contract: t(`tarot.contracts.${record.contract}`),
  });
  const date = formatDate(record.createdAt, 'shortDate');
  return (
    <Touchable
      aria-label={[title, formatScore(record.delta), contractName, date].join(', ')}
      onPress={() => navigateToRoute(`/game/${record.gameId}?roundId=${record.roundId}`)}
      style={{ flex: 1 }}
    >
      <Box {...CARD_PROPS} flexGrow={1} paddingHorizontal="l" paddingVertical="m">
        <Text variant="label">{title}</Text>
        <ScoreText score={record.delta} fontSize={30} />
        <Text variant="caption">{contractName}</Text>
        <Text variant="caption">{date}</Text>
      </Box>
    </Touchable>
  );
}
