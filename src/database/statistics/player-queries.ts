import type { CumulativePoint, RelationFigures, RoleFigures } from '@/domain/statistics';

import { defineStatisticsQuery, MATCHES_FILTER } from './statistics-query';

const MAX_CHART_POINT_COUNT = 120;

/** The rounds in which `$playerId` was dealt in. `role` is NULL for a penalty or an unknown taker. */
const PLAYER_ROUNDS = `player_rounds AS (
  SELECT
    rounds.*,
    delta AS own_delta,
    CASE
      WHEN kind = 'passed' THEN 'passed'
      WHEN taker_id = $playerId THEN 'taker'
      WHEN partner_id = $playerId THEN 'partner'
      WHEN taker_id IS NOT NULL THEN 'defender'
    END AS role,
    taker_id IS $playerId OR partner_id IS $playerId AS is_attacker
  FROM game_players AS seats
  JOIN round_deltas ON seat_row_id = seats.row_id
  JOIN rounds ON rounds.row_id = round_row_id
  WHERE player_id = $playerId AND ${MATCHES_FILTER}
)`;

/** The running total after each round, or after each of 120 equal groups of rounds. */
export const selectCumulativeScores = defineStatisticsQuery<CumulativePoint>(`
  WITH ${PLAYER_ROUNDS},
  grouped_rounds AS (
    SELECT own_delta, created_at, ntile(${MAX_CHART_POINT_COUNT}) OVER (ORDER BY created_at, round_index) AS group_number
    FROM player_rounds
  )
  SELECT sum(sum(own_delta)) OVER (ORDER BY group_number) AS total, max(created_at) AS createdAt
  FROM grouped_rounds GROUP BY group_number ORDER BY group_number
`);

/** Bonuses are those of the player's side. */
export const selectRoleFigures = defineStatisticsQuery<RoleFigures>(`
  WITH ${PLAYER_ROUNDS}
  SELECT
    role,
    count(*) AS roundCount,
    avg(own_delta) AS averageDelta,
    avg(taker_points) AS averageTakerPoints,
    count(*) FILTER (WHERE petit_au_bout = iif(is_attacker, 'attack', 'defense')) AS petitCount,
    total(iif(second_poignee = 'none', 1, 2))
      FILTER (WHERE iif(is_attacker, poignee_attack, poignee_defense) <> 'none') AS poigneeCount,
    count(*) FILTER (
      WHERE iif(is_attacker, chelem IN ('announcedMade', 'unannouncedMade'), chelem = 'defense')
    ) AS chelemCount
  FROM player_rounds WHERE role IS NOT NULL GROUP BY role
`);

/** Two defenders of one round are neither partners nor opponents. */
export const selectRelationFigures = defineStatisticsQuery<RelationFigures>(`
  WITH ${PLAYER_ROUNDS},
  pairs AS (
    SELECT
      player_id, own_delta, point_margin, is_attacker,
      player_id IS taker_id OR player_id IS partner_id AS is_other_attacker
    FROM player_rounds
    CROSS JOIN round_deltas ON round_row_id = player_rounds.row_id
    CROSS JOIN game_players AS other_seats ON other_seats.row_id = seat_row_id
    WHERE player_id <> $playerId
  )
  SELECT
    player_id AS playerId,
    iif(is_attacker AND is_other_attacker, 'partner', 'opponent') AS relation,
    sum(own_delta) AS total,
    count(point_margin) AS decidedCount,
    count(*) FILTER (WHERE (point_margin >= 0) = is_attacker) AS wonCount
  FROM pairs WHERE is_attacker OR is_other_attacker
  GROUP BY player_id, relation ORDER BY total DESC
`);
