import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { EndCondition, GameStatus } from '@/domain/game';
import type { PlayerId } from '@/domain/player';
import type { Chelem, Contract, OudlerCount, PetitAuBout, Poignee, Round } from '@/domain/round';
import type { RoundDraft } from '@/domain/round-draft';
import type { RuleSet } from '@/domain/rule-set';
import type { SeatState } from '@/domain/seating';

export const players = sqliteTable('players', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  /** `getCaseInsensitiveKey(name)`. SQLite's NOCASE collation covers ASCII only. */
  nameKey: text('name_key').notNull().unique(),
  color: text('color').notNull(),
  archived: integer('archived', { mode: 'boolean' }).notNull(),
  createdAt: integer('created_at').notNull(),
});

export const games = sqliteTable(
  'games',
  {
    id: text('id').primaryKey(),
    sourceGameId: text('source_game_id'),
    title: text('title'),
    /** `getSearchKey(title)`, or an empty string. */
    titleSearchKey: text('title_search_key').notNull(),
    endConditionKind: text('end_condition_kind').$type<EndCondition['kind']>(),
    endConditionValue: integer('end_condition_value'),
    status: text('status').$type<GameStatus>().notNull(),
    firstDealerSeat: integer('first_dealer_seat').notNull(),
    dealerPlayerId: text('dealer_player_id').notNull(),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [
    index('games_created_at').on(table.createdAt, table.id),
    index('games_source_game_id').on(table.sourceGameId),
  ],
);

export const gamePlayers = sqliteTable(
  'game_players',
  {
    /** Delta rows refer to a seat by this integer, so totals are one scan of a small index. */
    rowId: integer('row_id').primaryKey(),
    gameId: text('game_id')
      .notNull()
      .references(() => games.id, { onDelete: 'cascade' }),
    playerId: text('player_id')
      .notNull()
      .references(() => players.id),
    seatIndex: integer('seat_index').notNull(),
    state: text('state').$type<SeatState>().notNull(),
  },
  (table) => [
    uniqueIndex('game_players_game_id').on(table.gameId, table.playerId),
    index('game_players_player_id').on(table.playerId, table.gameId),
  ],
);

export const ruleSetRevisions = sqliteTable(
  'rule_set_revisions',
  {
    gameId: text('game_id')
      .notNull()
      .references(() => games.id, { onDelete: 'cascade' }),
    revisionId: integer('revision_id').notNull(),
    rules: text('rules', { mode: 'json' }).$type<RuleSet>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.gameId, table.revisionId] })],
);

/** A column that does not apply to the row's `kind` is NULL; `miseres` is then an empty array. */
export const rounds = sqliteTable(
  'rounds',
  {
    /** Alias of SQLite's rowid. Delta rows join on it, which is cheaper than a uuid lookup. */
    rowId: integer('row_id').primaryKey(),
    createdAt: integer('created_at').notNull(),
    kind: text('kind').$type<Round['kind']>().notNull(),
    gameId: text('game_id')
      .notNull()
      .references(() => games.id, { onDelete: 'cascade' }),
    roundIndex: integer('round_index').notNull(),
    id: text('id').notNull(),
    ruleSetRevisionId: integer('rule_set_revision_id').notNull(),
    dealerPlayerId: text('dealer_player_id'),
    deadPlayerIds: text('dead_player_ids', { mode: 'json' }).$type<PlayerId[]>().notNull(),
    takerId: text('taker_id'),
    contract: text('contract').$type<Contract>(),
    partnerId: text('partner_id'),
    oudlers: integer('oudlers').$type<OudlerCount>(),
    takerPoints: real('taker_points'),
    /** Stored so that SQL can tell a won contract (>= 0) without repeating a scoring rule. */
    pointMargin: real('point_margin'),
    petitAuBout: text('petit_au_bout').$type<PetitAuBout>(),
    poigneeAttack: text('poignee_attack').$type<Poignee>(),
    poigneeDefense: text('poignee_defense').$type<Poignee>(),
    secondPoignee: text('second_poignee').$type<Poignee>(),
    chelem: text('chelem').$type<Chelem>(),
    miseres: text('miseres', { mode: 'json' }).$type<PlayerId[]>().notNull(),
    pousseMultiplier: integer('pousse_multiplier').notNull(),
    penalizedPlayerId: text('penalized_player_id'),
    penaltyAmount: integer('penalty_amount'),
  },
  (table) => [
    // Not unique: SQLite checks uniqueness per row, which would reject the UPDATE that shifts indexes.
    // The last two columns let statistics count rounds from the index alone.
    index('rounds_game_id').on(table.gameId, table.roundIndex, table.createdAt, table.kind),
  ],
);

/** One row per dealt player. */
export const roundDeltas = sqliteTable(
  'round_deltas',
  {
    roundRowId: integer('round_row_id')
      .notNull()
      .references(() => rounds.rowId, { onDelete: 'cascade' }),
    /** Index into the round's `dealtPlayerIds`. */
    dealtIndex: integer('dealt_index').notNull(),
    seatRowId: integer('seat_row_id')
      .notNull()
      .references(() => gamePlayers.rowId),
    delta: integer('delta').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.roundRowId, table.dealtIndex] }),
    index('round_deltas_seat_row_id').on(table.seatRowId, table.roundRowId, table.delta),
    index('round_deltas_delta').on(table.delta),
  ],
);

export const roundDrafts = sqliteTable('round_drafts', {
  gameId: text('game_id')
    .primaryKey()
    .references(() => games.id, { onDelete: 'cascade' }),
  draft: text('draft', { mode: 'json' }).$type<RoundDraft>().notNull(),
});

export const preferences = sqliteTable('preferences', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).$type<object>().notNull(),
});
