import { intersection } from 'es-toolkit/array';
import { atom } from 'jotai';

import { writeDraft } from '@/database/draft-queries';
import { selectGame, writeGame } from '@/database/game-queries';
import { deletePlayer, selectGameIdsOfPlayer } from '@/database/player-queries';
import { readBeforeWrite } from '@/database/transaction';
import { replacePlayer } from '@/domain/game-corrections';
import type { PlayerId } from '@/domain/player';
import { createFailure, unwrapResult } from '@/domain/result';
import { replaceDraftPlayer } from '@/domain/round-draft';

import type { ActionResult } from './commit';
import { databaseAtom } from './dependencies';
import { markDraftStoredAtom, readDraft } from './drafts';
import { invalidateGameQueriesAtom } from './games';
import { commitPlayersAtom } from './player-actions';

/** Moves every game and draft of `sourceId` to `targetId`, then deletes the source profile. */
export const mergePlayersAtom = atom(
  null,
  (
    get,
    set,
    sourceId: PlayerId,
    targetId: PlayerId,
  ): ActionResult<void, { kind: 'playersShareGame' }> => {
    const stored = readBeforeWrite(() => {
      const sourceGameIds = selectGameIdsOfPlayer(get(databaseAtom), sourceId);
      const targetGameIds = selectGameIdsOfPlayer(get(databaseAtom), targetId);
      const mergedDrafts = sourceGameIds.flatMap((gameId) => {
        const draft = readDraft(get, gameId);
        return draft ? [{ gameId, draft: replaceDraftPlayer(draft, sourceId, targetId) }] : [];
      });
      return { sourceGameIds, targetGameIds, mergedDrafts };
    });
    if (!stored.ok) {
      return stored;
    }
    const { sourceGameIds, targetGameIds, mergedDrafts } = stored.value;
    if (intersection(sourceGameIds, targetGameIds).length > 0) {
      return createFailure({ kind: 'playersShareGame' });
    }

    const result = set(commitPlayersAtom, (database) => {
      for (const gameId of sourceGameIds) {
        const game = selectGame(database, gameId);
        if (game) {
          writeGame(database, game, unwrapResult(replacePlayer(game, sourceId, targetId)));
        }
      }
      mergedDrafts.forEach(({ gameId, draft }) => writeDraft(database, gameId, draft));
      deletePlayer(database, sourceId);
    });
    if (result.ok) {
      set(invalidateGameQueriesAtom);
      mergedDrafts.forEach(({ gameId, draft }) => set(markDraftStoredAtom, gameId, draft));
    }
    return result;
  },
);
