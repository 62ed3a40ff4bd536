import { compact } from 'es-toolkit/array';
import { useAtom, useAtomValue } from 'jotai';
import Calendar from 'lucide-react-native/icons/calendar';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Box, CONTENT_WIDTH_STYLE, Text } from '@/components/primitives';
import { TabHeader } from '@/components/screen-header';
import { joinNames, useFormatters } from '@/i18n/formatters';
import { playersAtom } from '@/state/players';
import { statisticsSelectionAtom } from '@/state/statistics';

import { PeriodSheet } from './period-sheet';
import { PlayerSelector } from './player-selector';
import { PresentPlayersSheet } from './present-players-sheet';

export function StatsHeader(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const players = useAtomValue(playersAtom);
  const [{ playerId, period, presentPlayerIds }, updateSelection] =
    useAtom(statisticsSelectionAtom);
  const [openSheet, setOpenSheet] = useState<'period' | 'presentPlayers' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const hasPresentPlayers = presentPlayerIds.length > 0;
  const filterSummary = compact([
    period.kind === 'custom' &&
      `${formatDate(period.startTime, 'shortDate')} – ${formatDate(period.endTime, 'shortDate')}`,
    hasPresentPlayers &&
      t('stats.tableFilterSummary', {
        names: joinNames(players.filter(({ id }) => presentPlayerIds.includes(id))),
      }),
  ]).join(' · ');

  if (players.length === 0) {
    return <TabHeader title={t('common.tabs.stats')} />;
  }
  const periodName = t(`stats.periods.${period.kind}`);
  return (
    <>
      <TabHeader title={t('common.tabs.stats')}>
        <IconButton
          icon={ListFilter}
          label={t('stats.tableFilter')}
          color={hasPresentPlayers ? 'onAccent' : 'accent'}
          backgroundColor={hasPresentPlayers ? 'accent' : 'accentContainer'}
          onPress={() => setOpenSheet('presentPlayers')}
        />
        <Button
          label={periodName}
          accessibilityLabel={`${t('stats.period')}, ${periodName}`}
          icon={Calendar}
          variant="secondary"
          isCompact
          onPress={() => setOpenSheet('period')}
        />
      </TabHeader>
      <Box style={CONTENT_WIDTH_STYLE}>
        <PlayerSelector
          players={players}
          selectedId={playerId}
          onSelect={(id) => updateSelection({ playerId: id })}
        />
        {filterSummary !== '' && (
          <Text variant="caption" paddingHorizontal="l" paddingBottom="s" numberOfLines={2}>
            {filterSummary}
          </Text>
        )}
      </Box>
      {openSheet === 'period' && (
        <PeriodSheet
          period={period}
          onChange={(newPeriod) => updateSelection({ period: newPeriod })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'presentPlayers' && (
        <PresentPlayersSheet
          players={players}
          presentPlayerIds={presentPlayerIds}
          onChange={(playerIds) => updateSelection({ presentPlayerIds: playerIds })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
