import { compact } from 'es-toolkit/array';
import type { TFunction } from 'i18next';

import { type Game, getRoundRules } from '@/domain/game';
import type { GetPlayer } from '@/domain/player-lookup';
import { calculateTotals, rankPlayers } from '@/domain/ranking';
import type { Round } from '@/domain/round';
import { numberRounds } from '@/domain/round-numbering';
import { describeBonuses, describeRound, describeRoundCount } from '@/i18n/descriptions';
import { formatScore, getFormatters, preventLineBreaks } from '@/i18n/formatters';
import type { PrintableSheet } from '@/state/sharing';

export function buildPrintableSheet(
  t: TFunction,
  locale: string,
  game: Game,
  getPlayer: GetPlayer,
): PrintableSheet {
  const { formatDate, formatNumber } = getFormatters(locale);
  const describeRoundInFull = (round: Round): string => {
    const rules = getRoundRules(game, round);
    const details =
      round.kind === 'contract'
        ? [
            t('tarot.oudlerCount', { count: round.oudlers }),
            preventLineBreaks(t('roundEntry.points', { points: formatNumber(round.takerPoints) })),
            ...describeBonuses(t, round, rules, getPlayer),
            round.pousseMultiplier > 1 &&
              t('scoreboard.pousseMultiplier', { multiplier: round.pousseMultiplier }),
          ]
        : [];
    return compact([describeRound(t, round, rules, getPlayer), ...details]).join(' · ');
  };
  const totals = calculateTotals(game);
  return {
    language: locale,
    title: game.title ?? t('home.title'),
    subtitle: `${formatDate(game.createdAt, 'fullDate')} · ${describeRoundCount(t, game)}`,
    ranking: rankPlayers(totals).map(({ playerId, rank, total }) => ({
      rank: t('common.rank', { count: rank, ordinal: true }),
      name: getPlayer(playerId).name,
      total: formatScore(total),
      isWinner: rank === 1,
    })),
    totalLabel: t('summary.total'),
    columns: totals.map(({ playerId, total }) => ({
      name: getPlayer(playerId).name,
      total: formatScore(total),
    })),
    rows: numberRounds(game.rounds).map(({ round, roundNumber }) => ({
      roundLabel: round.kind === 'penalty' ? '' : String(roundNumber),
      description: describeRoundInFull(round),
      cells: game.seats.map(({ playerId }) => {
        const delta = round.deltas[playerId];
        return {
          score: delta === undefined ? '·' : formatScore(delta),
          isTaker: 'takerId' in round && round.takerId === playerId,
        };
      }),
    })),
  };
}
