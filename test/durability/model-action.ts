import type { Random } from '@dev/fixtures/random';

import type { Game } from '@/domain/game';
import type { Result } from '@/domain/result';

import type { AppSession } from '../app-session';

type ModelResult = Result<unknown, { kind: string }>;

export interface ModelContext extends AppSession {
  random: Random;
  /** A stored game, picked at random. */
  game: Game;
  /** The last export in each format. Importing it after more actions produces conflicts. */
  lastExports: { code?: string; json?: Uint8Array; csv?: Uint8Array; backup?: Uint8Array };
}

export interface ModelAction {
  /** Relative frequency. Defaults to 1. */
  weight?: number;
  requiresRound?: boolean;
  /** Whether it may write games other than `context.game`. */
  writesOtherGames?: boolean;
  runAction: (context: ModelContext) => ModelResult | Promise<ModelResult>;
  /** Checks each game that exists both before and after the action succeeds. */
  assertPostcondition?: (game: Game, previousGame: Game) => void;
}
