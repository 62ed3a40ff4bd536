import { eq, sql } from 'drizzle-orm';

import type { GameId } from '@/domain/game';
import type { RoundDraft } from '@/domain/round-draft';

import type { Database } from './database';
import { defineQuery, getColumnPlaceholders, getExcludedColumns } from './prepared-query';
import { roundDrafts } from './schema';

const gameFilter = eq(roundDrafts.gameId, sql.placeholder('gameId'));

const getDraftQuery = defineQuery((database) =>
  database.select().from(roundDrafts).where(gameFilter).prepare(),
);

const getUpsertQuery = defineQuery((database) =>
  database
    .insert(roundDrafts)
    .values(getColumnPlaceholders(roundDrafts))
    .onConflictDoUpdate({ target: roundDrafts.gameId, set: getExcludedColumns(roundDrafts) })
    .prepare(),
);

const getDeleteQuery = defineQuery((database) =>
  database.delete(roundDrafts).where(gameFilter).prepare(),
);

/** A draft with invalid JSON reads as `null`, so that it cannot block its game. */
export function selectDraft(database: Database, gameId: GameId): RoundDraft | null {
  try {
    return getDraftQuery(database).get({ gameId })?.draft ?? null;
  } catch (error) {
    if (error instanceof SyntaxError) {
      return null;
    }
    throw error;
  }
}

/** A `draft` of `null` deletes the stored one. */
export function writeDraft(database: Database, gameId: GameId, draft: RoundDraft | null): void {
  if (draft) {
    getUpsertQuery(database).run({ gameId, draft });
  } else {
    getDeleteQuery(database).run({ gameId });
  }
}
