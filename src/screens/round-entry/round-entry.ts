import type { Game } from '@/domain/game';
import type { GetPlayer } from '@/domain/player-lookup';
import type { RoundDraft } from '@/domain/round-draft';
import type { RoundTarget } from '@/state/round-actions';

/** Identifies the round that a form of this screen writes. */
export interface RoundEntry {
  game: Game;
  target: RoundTarget;
  /** The round's index once it is saved. */
  roundIndex: number;
  roundNumber: number;
  getPlayer: GetPlayer;
}

export type UpdateDraft = (getNextDraft: (draft: RoundDraft) => RoundDraft) => void;
