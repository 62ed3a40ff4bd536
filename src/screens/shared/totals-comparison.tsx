import { unionBy } from 'es-toolkit/array';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { RowGroup } from '@/components/card';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Box } from '@/components/primitives';
import { ScoreText } from '@/components/score-text';
import type { Game } from '@/domain/game';
import type { Player } from '@/domain/player';
import { createPlayerLookup } from '@/domain/player-lookup';
import { calculateTotals } from '@/domain/ranking';
import { formatScore } from '@/i18n/formatters';

import { useProfileById } from './use-profile-by-id';

interface TotalsComparisonProps {
  gameBefore: Game;
  gameAfter: Game;
  /** Players of `gameAfter` that are not stored yet. */
  newProfiles?: Player[];
}

export function TotalsComparison({
  gameBefore,
  gameAfter,
  newProfiles = [],
}: TotalsComparisonProps): ReactElement {
  const { t } = useTranslation();
  const profileById = useProfileById(newProfiles);
  const seats = unionBy(gameAfter.seats, gameBefore.seats, (seat) => seat.playerId);
  const getPlayer = createPlayerLookup(seats, profileById);
  const totalsBefore = calculateTotals({ seats, rounds: gameBefore.rounds });
  return (
    <RowGroup>
      {calculateTotals({ seats, rounds: gameAfter.rounds }).map(
        ({ playerId, total }, seatIndex) => {
          const player = getPlayer(playerId);
          const before = formatScore(totalsBefore[seatIndex]?.total ?? 0);
          return (
            <Box
              key={playerId}
              accessible
              role="group"
              aria-label={t('rules.totalChange', {
                name: player.name,
                before,
                after: formatScore(total),
              })}
            >
              <ListRow
                title={player.name}
                leading={<Avatar player={player} />}
                value={before}
                trailing={
                  <Box
                    minWidth={84}
                    flexDirection="row"
                    alignItems="center"
                    justifyContent="space-between"
                    gap="xs"
                  >
                    <Icon icon={ArrowRight} color="textMuted" size={16} />
                    <ScoreText score={total} />
                  </Box>
                }
              />
            </Box>
          );
        },
      )}
    </RowGroup>
  );
}
