import { compact } from 'es-toolkit/array';
import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Box, Text } from '@/components/primitives';
import { Touchable } from '@/components/touchable';
import { useHasLargeText } from '@/components/use-has-large-text';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import { formatScore, joinNames, useFormatters } from '@/i18n/formatters';
import type { GameOverview } from '@/state/game-list';
import { SPACING } from '@/theme/theme';

export interface GameItemProps {
  game: GameOverview;
  onOpenMenu: (game: GameOverview) => void;
}

export function GameRow({ game, onOpenMenu }: GameItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatGameName } = useFormatters();
  const { navigateToRoute } = useScreenNavigation();
  const maxLineCount = useHasLargeText() ? undefined : 2;
  const isFinished = game.status === 'finished';
  const leaders = game.players.filter(({ isLeader }) => isLeader);
  const leaderTotal = leaders[0] && formatScore(leaders[0].total);
  const time = formatDate(game.createdAt, 'time');
  const status = `${t(`common.gameStatus.${game.status}`)} · ${t('common.roundCount', { count: game.roundCount })} · ${time}`;
  const accessibilityLabel = compact([
    formatGameName(game),
    status,
    joinNames(game.players),
    leaderTotal &&
      `${t(isFinished ? 'home.winners' : 'home.leaders', { count: leaders.length, names: joinNames(leaders) })} ${leaderTotal}`,
  ]).join('. ');

  return (
    <Box flexDirection="row" alignItems="center" paddingRight="xs">
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => navigateToRoute(`/game/${game.id}`)}
        onLongPress={() => onOpenMenu(game)}
        style={styles.content}
      >
        <Box minWidth={40} alignItems="center">
          <Text variant="small" maxFontSizeMultiplier={1.4}>
            {formatDate(game.createdAt, 'weekday')}
          </Text>
          <Text variant="title" maxFontSizeMultiplier={1.4}>
            {new Date(game.createdAt).getDate()}
          </Text>
        </Box>
        <Box flex={1} gap="xxs">
          {game.title !== null && (
            <Text variant="score" fontSize={17} maxFontSizeMultiplier={1.5}>
              {game.title}
            </Text>
          )}
          {leaderTotal ? (
            <Box flexDirection="row" alignItems="center" gap="optionGap">
              <Icon icon={Crown} color="highlightText" size={15} />
              <Text variant="bodyStrong" fontSize={15} style={styles.leaderNames}>
                {joinNames(leaders)}{' '}
                <Text variant="bodyStrong" fontSize={15} color="positive">
                  {leaderTotal}
                </Text>
              </Text>
            </Box>
          ) : (
            <Text variant="bodyStrong" fontSize={15}>
              {t('home.noLeader')}
            </Text>
          )}
          <Text variant="caption" numberOfLines={maxLineCount}>
            {joinNames(game.players)}
          </Text>
          <Text
            variant={isFinished ? 'small' : 'smallStrong'}
            color={isFinished ? 'textMuted' : 'highlightText'}
          >
            {status}
          </Text>
        </Box>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        color="textMuted"
        label={t('home.gameActions', { name: formatGameName(game), time })}
        onPress={() => onOpenMenu(game)}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingLeft: SPACING.m,
    paddingVertical: SPACING.m,
  },
  leaderNames: { flexShrink: 1 },
});
