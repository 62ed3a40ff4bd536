import { sortBy } from 'es-toolkit/array';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { getBalancedColumnCount } from '@/components/column-count';
import { FeltBackground } from '@/components/felt-background';
import { IconButton } from '@/components/icon-button';
import { OudlerFan } from '@/components/oudler-fan';
import { Box, getFittedNameProps, Text } from '@/components/primitives';
import { ScoreText } from '@/components/score-text';
import { useHasLargeText } from '@/components/use-has-large-text';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import { useFormatters } from '@/i18n/formatters';

import type { GameItemProps } from './game-row';

const MAX_COLUMN_COUNT = 5;
const LARGE_TEXT_MAX_COLUMN_COUNT = 4;

export function CurrentGameCard({ game, onOpenMenu }: GameItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatGameName } = useFormatters();
  const { navigateToRoute } = useScreenNavigation();
  const name = formatGameName(game);
  const time = formatDate(game.createdAt, 'time');
  const status = `${t('common.gameStatus.inProgress')} · ${t('common.roundCount', { count: game.roundCount })}`;
  const hasLargeText = useHasLargeText();
  const columnCount = getBalancedColumnCount(
    game.players.length,
    hasLargeText ? LARGE_TEXT_MAX_COLUMN_COUNT : MAX_COLUMN_COUNT,
  );
  return (
    <Box
      role="group"
      aria-label={status}
      padding="l"
      gap="m"
      borderRadius="header"
      backgroundColor="header"
      overflow="hidden"
    >
      <FeltBackground />
      <Box flexDirection="row" gap="xs">
        <Box flex={1} gap="xxs" paddingLeft="xxs">
          <Text variant="sectionLabel" color="highlight">
            {`${status} · ${time}`}
          </Text>
          <Text
            role="heading"
            variant="title"
            fontSize={23}
            color="onHeader"
            maxFontSizeMultiplier={1.4}
          >
            {name}
          </Text>
          {game.title !== null && (
            <Text variant="caption" color="onHeaderMuted">
              {formatDate(game.createdAt, 'fullDate')}
            </Text>
          )}
        </Box>
        {!hasLargeText && <OudlerFan width={96} />}
      </Box>
      <Box flexDirection="row" flexWrap="wrap" justifyContent="center" rowGap="m">
        {sortBy(game.players, [({ total }): number => -total]).map((player) => (
          <Box
            key={player.id}
            accessible
            width={`${Math.floor(100 / columnCount)}%`}
            alignItems="center"
            paddingHorizontal="xxs"
          >
            <Avatar
              player={player}
              size={38}
              status={player.state}
              isLeader={player.isLeader}
              isOnFelt
            />
            <Text
              variant="caption"
              color="onHeaderMuted"
              marginTop="xs"
              {...getFittedNameProps(player.shortName)}
            >
              {player.shortName}
            </Text>
            <ScoreText
              score={player.total}
              fontSize={Math.abs(player.total) < 1000 ? 18 : 14}
              color="onHeader"
            />
          </Box>
        ))}
      </Box>
      <Box flexDirection="row" alignItems="center" gap="s">
        <Button
          label={t('home.resume')}
          icon={Play}
          variant="highlight"
          flexGrow={1}
          onPress={() => navigateToRoute(`/game/${game.id}`)}
        />
        <IconButton
          icon={Ellipsis}
          color="onHeader"
          label={t('home.gameActions', { name, time })}
          onPress={() => onOpenMenu(game)}
        />
      </Box>
    </Box>
  );
}
