import { atom } from 'jotai';

import type { Database } from '@/database/database';
import { runTransaction, type WriteError } from '@/database/transaction';
import type { Game } from '@/domain/game';
import type { Result } from '@/domain/result';
import type { RoundDraft } from '@/domain/round-draft';

import { databaseAtom } from './dependencies';

/** The return type of an action that writes. */
export type ActionResult<Value = void, Failure extends { kind: string } = never> = Result<
  Value,
  Failure | WriteError
>;

export interface UndoableAction {
  kind:
    | 'roundSaved'
    | 'roundEdited'
    | 'roundDeleted'
    | 'penaltySaved'
    | 'penaltyEdited'
    | 'penaltyDeleted'
    | 'roundsRecomputed'
    | 'seatsChanged'
    | 'playerReplaced'
    | 'gameDeleted'
    | 'gameReplaced';
  roundNumber?: number;
}

export interface UndoSnapshot {
  action: UndoableAction;
  /** The game before `action`. */
  game: Game;
  /** The draft before `action`, if `action` changed it. */
  draft?: RoundDraft | null;
  createdAt: number;
}

export const undoSnapshotAtom = atom<UndoSnapshot | null>(null);

/** Runs one transaction. Callers update their atoms only after it succeeds. */
export const commitAtom = atom(
  null,
  (get, set, writeRows: (database: Database) => void): ActionResult => {
    const database = get(databaseAtom);
    const result = runTransaction(database, () => writeRows(database));
    if (result.ok) {
      set(undoSnapshotAtom, null);
    }
    return result;
  },
);
