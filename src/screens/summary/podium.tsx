import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Entrance } from '@/components/entrance';
import { fitFontSize } from '@/components/font-fitting';
import { Box, getWrappedNameProps, Text } from '@/components/primitives';
import type { GetPlayer } from '@/domain/player-lookup';
import type { RankedPlayer } from '@/domain/ranking';
import { formatScore } from '@/i18n/formatters';

export const PODIUM_SIZE = 3;

const STEP_WIDTH = 102;
const STEP_HEIGHTS = [88, 68, 56];

export interface RankingProps {
  ranking: RankedPlayer[];
  getPlayer: GetPlayer;
  /** A shared image has no animation, and ignores the system text size. */
  isImage?: boolean;
}

/** The first three of `ranking`. Tied players have steps of equal height and colour. */
export function Podium({ ranking, getPlayer, isImage }: RankingProps): ReactElement {
  const { t } = useTranslation();
  const [first, second, third] = ranking;
  return (
    <Box
      flexDirection="row"
      alignItems="flex-end"
      justifyContent="center"
      gap="s"
      paddingTop="s"
      paddingHorizontal="l"
      overflow="hidden"
    >
      {compact([second, first, third]).map(({ playerId, rank, total }) => {
        const player = getPlayer(playerId);
        const isWinner = rank === 1;
        const rankText = t('common.rank', { count: rank, ordinal: true });
        const totalText = formatScore(total);
        const stepTextProps = {
          color: isWinner ? 'onHighlight' : 'onHeader',
          allowFontScaling: false,
        } as const;
        return (
          <Entrance
            key={playerId}
            accessible
            role="group"
            aria-label={`${rankText}, ${player.name}, ${totalText}`}
            fromOffsetY={isImage ? 0 : 48}
            durationMs={650 - 120 * rank}
            style={styles.column}
          >
            <Avatar
              player={player}
              size={isWinner ? 58 : 46}
              isLeader={isWinner}
              ringColor={isWinner ? 'highlight' : undefined}
              isOnFelt
            />
            <Text
              variant="bodyStrong"
              fontSize={fitFontSize([player.name], STEP_WIDTH, { min: 12, max: 15 })}
              color="onHeader"
              marginVertical="xs"
              textAlign="center"
              {...getWrappedNameProps(player.name)}
              allowFontScaling={!isImage}
            >
              {player.name}
            </Text>
            <Box
              alignSelf="stretch"
              height={STEP_HEIGHTS[rank - 1]}
              alignItems="center"
              paddingTop="s"
              borderTopLeftRadius="button"
              borderTopRightRadius="button"
              backgroundColor={isWinner ? 'highlight' : 'headerOverlay'}
            >
              <Text variant="smallStrong" {...stepTextProps}>
                {rankText}
              </Text>
              <Text
                variant="score"
                fontSize={fitFontSize([totalText], STEP_WIDTH - 12, {
                  min: 12,
                  max: isWinner ? 29 : 21,
                })}
                {...stepTextProps}
              >
                {totalText}
              </Text>
            </Box>
          </Entrance>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, maxWidth: STEP_WIDTH, alignItems: 'center' },
});
