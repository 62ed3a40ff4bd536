import { compact } from 'es-toolkit/array';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { Box, getWrappedNameProps, TABULAR_STYLE, Text } from '@/components/primitives';
import { getScoreTone, TONE_COLORS } from '@/components/tone';
import type { PlayerWithInitials } from '@/domain/player-initials';
import type { Standing } from '@/domain/standings';
import { formatScore } from '@/i18n/formatters';

const LEADER_COLORS = {
  background: 'header',
  text: 'onHeader',
  muted: 'onHeaderMuted',
  total: 'highlight',
} as const;
const OTHER_COLORS = {
  background: 'surface',
  text: 'text',
  muted: 'textMuted',
  total: 'text',
} as const;

interface StandingRowProps {
  standing: Standing;
  player: PlayerWithInitials;
  nameFontSize: number;
}

export function StandingRow({ standing, player, nameFontSize }: StandingRowProps): ReactElement {
  const { t } = useTranslation();
  const { rank, total, gapToLeader, lastDelta, rankChange } = standing;
  const isLeader = rank === 1;
  const colors = isLeader ? LEADER_COLORS : OTHER_COLORS;
  const movementColor = isLeader ? colors.total : TONE_COLORS[getScoreTone(rankChange)].foreground;
  const gapText = isLeader
    ? t('scoreboard.leader')
    : t('summary.standings.gap', { gap: gapToLeader });
  const label = compact([
    t('common.rank', { count: rank, ordinal: true }),
    player.name,
    formatScore(total),
    gapText,
    t('summary.standings.lastRound', { delta: formatScore(lastDelta) }),
    rankChange !== 0 &&
      t(rankChange > 0 ? 'summary.standings.up' : 'summary.standings.down', {
        count: Math.abs(rankChange),
      }),
  ]).join(', ');
  return (
    <Box
      accessible
      role="group"
      aria-label={label}
      flexDirection="row"
      alignItems="center"
      gap="s"
      padding="s"
      paddingRight="l"
      backgroundColor={colors.background}
    >
      <Box width={30} alignItems="center">
        <Text variant="title" color={colors.muted} allowFontScaling={false}>
          {rank}
        </Text>
        {rankChange !== 0 && (
          <Box flexDirection="row" alignItems="center">
            <Icon icon={rankChange > 0 ? ArrowUp : ArrowDown} color={movementColor} size={14} />
            <Text variant="sectionLabel" color={movementColor} allowFontScaling={false}>
              {Math.abs(rankChange)}
            </Text>
          </Box>
        )}
      </Box>
      <Avatar player={player} size={44} isLeader={isLeader} isOnFelt={isLeader} />
      <Box flex={1} paddingLeft="xxs">
        <Text
          variant="heading"
          fontSize={nameFontSize}
          color={colors.text}
          {...getWrappedNameProps(player.name)}
        >
          {player.name}
        </Text>
        <Text variant="caption" color={colors.muted} maxFontSizeMultiplier={1.4}>
          {gapText}
        </Text>
      </Box>
      <Box alignItems="flex-end">
        <Text variant="display" fontSize={38} color={colors.total} allowFontScaling={false}>
          {formatScore(total)}
        </Text>
        <Text
          variant="label"
          color={isLeader ? colors.muted : TONE_COLORS[getScoreTone(lastDelta)].foreground}
          maxFontSizeMultiplier={1.4}
          style={TABULAR_STYLE}
        >
          {formatScore(lastDelta)}
        </Text>
      </Box>
    </Box>
  );
}
