import type { TFunction } from 'i18next';

import { type Game, getRoundRules } from '@/domain/game';
import type { GetPlayer } from '@/domain/player-initials';
import { calculateTotals, rankPlayers } from '@/domain/ranking';
import { describeRound } from '@/i18n/descriptions';
import { formatScore, getFormatters } from '@/i18n/formatters';
import type { PrintableSheet } from '@/state/sharing';

export function buildPrintableSheet(
  t: TFunction,
  locale: string,
  game: Game,
  getPlayer: GetPlayer,
): PrintableSheet {
  const totals = calculateTotals(game);
  return {
    language: locale,
    title: game.title ?? t('home.title'),
    subtitle: `${getFormatters(locale).formatDate(game.createdAt, 'fullDate')} · ${t('common.roundCount', { count: game.rounds.length })}`,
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
    rows: game.rounds.map((round) => ({
      description: describeRound(t, round, getRoundRules(game, round), getPlayer),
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
