import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box, Text } from '@/components/primitives';
import { type Game, getCurrentRules } from '@/domain/game';
import type { GetPlayer } from '@/domain/player-lookup';
import { calculatePousseMultiplier } from '@/domain/pousse';
import { getNextRoundNumber } from '@/domain/round-numbering';
import { describeDeadPlayers, describeRoundCount } from '@/i18n/descriptions';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { UndoSnackbar, useRecentUndoSnapshot } from '../shared/undo-snackbar';
import { useNextLineup } from '../shared/use-next-lineup';

/** The Undo snackbar takes this line's position and repeats its text, so it hides no score. */
export function NextRoundStatus({
  game,
  getPlayer,
}: {
  game: Game;
  getPlayer: GetPlayer;
}): ReactElement {
  const { t } = useTranslation();
  const undoSnapshot = useRecentUndoSnapshot();
  const lineup = useNextLineup(game);
  const isFinished = game.status === 'finished';
  const pousseMultiplier = calculatePousseMultiplier(
    game.rounds,
    game.rounds.length,
    getCurrentRules(game),
  );
  const dealerText = t('tarot.dealerDeals', { name: getPlayer(lineup.dealerPlayerId).name });
  const pousseText =
    pousseMultiplier > 1
      ? t('scoreboard.pousseMultiplier', { multiplier: pousseMultiplier })
      : null;
  const deadPlayersText = describeDeadPlayers(t, lineup.deadPlayerIds, getPlayer);

  if (undoSnapshot?.game.id === game.id) {
    const detail = compact([dealerText, pousseText, deadPlayersText]).join(' · ');
    return <UndoSnackbar action={undoSnapshot.action} detail={isFinished ? undefined : detail} />;
  }
  const textProps = {
    variant: 'caption',
    textAlign: 'center',
    maxFontSizeMultiplier: 1.5,
  } as const;
  return (
    <Box accessible minHeight={MIN_TOUCH_SIZE} justifyContent="center">
      {isFinished ? (
        <Text {...textProps}>
          {t('scoreboard.finished')} · {describeRoundCount(t, game)}
        </Text>
      ) : (
        <>
          <Text {...textProps}>
            {t('common.roundNumber', { roundNumber: getNextRoundNumber(game.rounds) })} ·{' '}
            <Text variant="sectionLabel" color="text">
              {dealerText}
            </Text>
            {pousseText !== null && (
              <Text variant="sectionLabel" color="highlightText">
                {' '}
                · {pousseText}
              </Text>
            )}
          </Text>
          {deadPlayersText !== null && <Text {...textProps}>{deadPlayersText}</Text>}
        </>
      )}
    </Box>
  );
}
