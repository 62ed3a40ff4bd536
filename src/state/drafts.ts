import { memoize } from 'es-toolkit/function';
import { atom, type Getter } from 'jotai';
import { atomWithDefault } from 'jotai/utils';

import { selectDraft, writeDraft } from '@/database/draft-queries';
import { runTransaction } from '@/database/transaction';
import type { GameId } from '@/domain/game';
import type { PlayerId } from '@/domain/player';
import {
  createEmptyDraft,
  isDraftEmpty,
  type RoundDraft,
  setDraftTaker,
} from '@/domain/round-draft';

import { databaseAtom } from './dependencies';
import { lastGameWriteAtom } from './games';
import { settingsAtom } from './settings';

export const DRAFT_DEBOUNCE_MS = 300;

const unstoredDraftGameIdsAtom = atom<GameId[]>([]);
const flushTimeoutAtom = atom<ReturnType<typeof setTimeout> | undefined>(undefined);

/** The draft of the game's next round. Unlike other atoms, it changes before the database does. */
export const getDraftAtom = memoize((gameId: GameId) =>
  atomWithDefault((get) => {
    // Lets invalidateGameQueriesAtom clear the cached error of a failed query.
    get(lastGameWriteAtom);
    return selectDraft(get(databaseAtom), gameId);
  }),
);

/** The value of `getDraftAtom`, which would cache the error of a failed query. */
export function readDraft(get: Getter, gameId: GameId): RoundDraft | null {
  return get(unstoredDraftGameIdsAtom).includes(gameId)
    ? get(getDraftAtom(gameId))
    : selectDraft(get(databaseAtom), gameId);
}

/** Ignores `takerId`, which any press on a column header sets. */
export const getHasDraftAtom = memoize((gameId: GameId) =>
  atom((get) => {
    const draft = get(getDraftAtom(gameId));
    return draft !== null && !isDraftEmpty({ ...draft, takerId: null });
  }),
);

export const getLineupCorrectionAtom = memoize((gameId: GameId) =>
  atom((get) => get(getDraftAtom(gameId))?.lineupCorrection ?? null),
);

/** Records that the database holds `draft`. */
export const markDraftStoredAtom = atom(
  null,
  (_get, set, gameId: GameId, draft: RoundDraft | null): void => {
    set(getDraftAtom(gameId), draft);
    set(unstoredDraftGameIdsAtom, (gameIds) => gameIds.filter((otherId) => otherId !== gameId));
  },
);

/** Bypasses `commitAtom` so that Undo stays available. The next flush retries a failed write. */
export const flushDraftsAtom = atom(null, (get, set): void => {
  const database = get(databaseAtom);
  for (const gameId of get(unstoredDraftGameIdsAtom)) {
    const draft = get(getDraftAtom(gameId));
    if (runTransaction(database, () => writeDraft(database, gameId, draft)).ok) {
      set(markDraftStoredAtom, gameId, draft);
    }
  }
});

export const updateDraftAtom = atom(
  null,
  (get, set, gameId: GameId, updateDraft: (draft: RoundDraft) => RoundDraft): void => {
    const draft = get(getDraftAtom(gameId)) ?? createEmptyDraft(get(settingsAtom).pointsMode);
    set(getDraftAtom(gameId), updateDraft(draft));
    set(unstoredDraftGameIdsAtom, (gameIds) =>
      gameIds.includes(gameId) ? gameIds : [...gameIds, gameId],
    );
    clearTimeout(get(flushTimeoutAtom));
    set(
      flushTimeoutAtom,
      setTimeout(() => set(flushDraftsAtom), DRAFT_DEBOUNCE_MS),
    );
  },
);

export const selectDraftTakerAtom = atom(
  null,
  (_get, set, gameId: GameId, takerId: PlayerId): void => {
    set(updateDraftAtom, gameId, (draft) => setDraftTaker(draft, takerId));
  },
);
