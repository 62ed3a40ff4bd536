import type { Game } from '@/domain/game';

// One round of each kind, for the `rounds` of `buildGame`. The deltas below are for 4 players.

/** Camille +150. */
export const CONTRACT = { kind: 'contract' };
/** Camille 0. */
export const PASSED = { kind: 'passed' };
/** Camille -30. */
export const PENALTY = { kind: 'penalty' };
export const IMPORTED = { kind: 'imported', deltas: { camille: 3, hugo: -1, ines: -1, leo: -1 } };

export function listCamilleDeltas(game: Game) {
  return game.rounds.map(({ deltas }) => deltas.camille);
}
