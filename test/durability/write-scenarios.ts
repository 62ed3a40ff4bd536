import { getSamplePlayerIds, SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';
import { once } from 'es-toolkit/function';

import { type Game, getNextLineup } from '@/domain/game';
import { changeGameDate, replacePlayer } from '@/domain/game-corrections';
import { resolveImportAction } from '@/domain/game-import';
import { changeGameRules, recomputeRounds } from '@/domain/game-rules';
import {
  addPlayer,
  moveSeat,
  pausePlayer,
  removePlayer,
  resumePlayer,
  setDealer,
} from '@/domain/game-seats';
import { type Result, unwrapResult } from '@/domain/result';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { AppStore } from '@/state/dependencies';
import { flushDraftsAtom, selectDraftTakerAtom } from '@/state/drafts';
import { deleteGameAtom, restoreGameSnapshotAtom, updateGameAtom } from '@/state/game-actions';
import { importGameAtom, planImport } from '@/state/game-import';
import { gameSetupAtom, startGameAtom, startRematchAtom } from '@/state/game-setup';
import { getGameAtom } from '@/state/games';
import {
  createPlayerAtom,
  deleteOrArchivePlayerAtom,
  savePlayerAtom,
} from '@/state/player-actions';
import { mergePlayersAtom } from '@/state/player-merge';
import { playerByIdAtom } from '@/state/players';
import { planRestoreAtom, restoreBackupAtom } from '@/state/restore';
import { deleteRoundAtom, type RoundTarget, saveRoundAtom } from '@/state/round-actions';
import { updateSettingsAtom } from '@/state/settings';

import { type AppSession, launchApp, launchSeededApp } from '../app-session';
import {
  buildGame,
  buildRound,
  buildRules,
  GAME_START_TIME,
  type RoundOverrides,
} from '../builders';
import { openTestDatabase } from '../test-database';
import { resolveWithTimers, seedUuids } from './deterministic-environment';

type WriteResult = Result<unknown, { kind: string }>;
type RunWrite = () => WriteResult | Promise<WriteResult>;
/** Does what a screen does before the user confirms, and returns the confirming action. */
type PrepareWrite = (store: AppStore) => RunWrite | Promise<RunWrite>;

/** Pousse makes an edit of round 2 rewrite round 3 too. The rule change outdates every round. */
const STORED_GAME = changeGameRules(
  unwrapResult(
    pausePlayer(
      buildGame({
        playerCount: 6,
        rules: { pousseEnabled: true },
        rounds: [{}, { kind: 'passed' }, { takerPoints: 50 }],
      }),
      'noe',
    ),
  ),
  buildRules({ pousseEnabled: true, base: 30 }),
);

const NEW_PROFILE = { id: 'zoe', name: 'Zoé', color: '#12807C', archived: false, createdAt: 0 };
const INCOMING_PLAYERS = [...SAMPLE_PLAYERS.slice(0, 2), NEW_PROFILE];

function buildIncomingGame(id: string): Game {
  return buildGame({ id, playerIds: ['camille', 'hugo', 'zoe'], rounds: [{ takerPoints: 60 }] });
}

function prepareGameWrite(writeGame: (store: AppStore, game: Game) => WriteResult): PrepareWrite {
  return (store) => {
    const game = store.get(getGameAtom(STORED_GAME.id));
    return () => writeGame(store, game);
  };
}

function prepareRoundSave(target: RoundTarget, overrides?: RoundOverrides): PrepareWrite {
  return prepareGameWrite((store, game) =>
    store.set(saveRoundAtom, game, target, buildRound(overrides, getNextLineup(game))),
  );
}

function prepareGameUpdate(applyTransition: (game: Game) => Game): PrepareWrite {
  return prepareGameWrite((store, game) => store.set(updateGameAtom, applyTransition(game)));
}

function prepareUndo(prepareUndoneWrite: PrepareWrite): PrepareWrite {
  return async (store) => {
    const runUndoneWrite = await prepareUndoneWrite(store);
    unwrapResult(await runUndoneWrite());
    return () => store.set(restoreGameSnapshotAtom);
  };
}

function prepareImport(gameId: string): PrepareWrite {
  return (store) => {
    const transfer = { game: buildIncomingGame(gameId), players: INCOMING_PLAYERS };
    const plan = planImport(store, transfer, { isCsv: false, chosenMapping: null });
    return () => store.set(importGameAtom, plan, resolveImportAction(plan.match, 'replace'));
  };
}

const prepareRestore: PrepareWrite = async (store) => {
  const planning = store.set(planRestoreAtom, {
    createdAt: GAME_START_TIME,
    settings: { ...DEFAULT_SETTINGS, language: 'fr' },
    players: INCOMING_PLAYERS,
    games: [buildIncomingGame(STORED_GAME.id), buildIncomingGame('game-2')],
  });
  const plan = await resolveWithTimers(planning);
  const choices = { includesSettings: true, resolutions: { [STORED_GAME.id]: 'replace' } } as const;
  return () => resolveWithTimers(store.set(restoreBackupAtom, plan, choices));
};

const prepareRoundDeletion = prepareGameWrite((store, game) =>
  store.set(deleteRoundAtom, game, 'round-2'),
);

/** Home deletes a game that it has not loaded. */
const prepareGameDeletion: PrepareWrite = (store) => () =>
  store.set(deleteGameAtom, STORED_GAME.id);

/** Every action that writes and reports a result. */
export const WRITE_SCENARIOS: Record<string, PrepareWrite> = {
  'save round': prepareRoundSave({ mode: 'append' }),
  'save penalty': prepareRoundSave({ mode: 'append' }, { kind: 'penalty' }),
  'edit round': prepareRoundSave({ mode: 'edit', roundId: 'round-2' }),
  'insert round': prepareRoundSave({ mode: 'insert', roundId: 'round-1' }),
  'delete round': prepareRoundDeletion,
  'add seat': prepareGameUpdate((game) => unwrapResult(addPlayer(game, 'rose', 1))),
  'pause player': prepareGameUpdate((game) => unwrapResult(pausePlayer(game, 'leo'))),
  'resume player': prepareGameUpdate((game) => unwrapResult(resumePlayer(game, 'noe'))),
  'remove player': prepareGameUpdate((game) => unwrapResult(removePlayer(game, 'leo'))),
  'move seat': prepareGameUpdate((game) => unwrapResult(moveSeat(game, 0, 2))),
  'set dealer': prepareGameUpdate((game) => unwrapResult(setDealer(game, 'hugo'))),
  'replace player': prepareGameUpdate((game) => unwrapResult(replacePlayer(game, 'leo', 'rose'))),
  'change rules': prepareGameUpdate((game) => changeGameRules(game, buildRules({ base: 40 }))),
  'recompute rounds': prepareGameUpdate(recomputeRounds),
  'change details': prepareGameUpdate((game) => ({ ...game, title: 'Réveillon' })),
  'change date': prepareGameUpdate((game) => changeGameDate(game, new Date(2026, 5, 1).getTime())),
  'finish game': prepareGameUpdate((game) => ({ ...game, status: 'finished' })),
  'start game': (store) => {
    store.set(gameSetupAtom, { playerIds: getSamplePlayerIds(4) });
    return () => store.set(startGameAtom);
  },
  'start rematch': prepareGameWrite((store, game) => store.set(startRematchAtom, game)),
  'delete game': prepareGameDeletion,
  'undo a round deletion': prepareUndo(prepareRoundDeletion),
  'undo a game deletion': prepareUndo(prepareGameDeletion),
  'undo an overwriting import': prepareUndo(prepareImport(STORED_GAME.id)),
  'create profile': (store) => () => store.set(createPlayerAtom, NEW_PROFILE),
  'rename profile': (store) => () =>
    store.set(savePlayerAtom, { ...store.get(playerByIdAtom).hugo, name: 'Hugues' }),
  'archive profile': (store) => () =>
    store.set(deleteOrArchivePlayerAtom, store.get(playerByIdAtom).hugo),
  'delete profile': (store) => () =>
    store.set(deleteOrArchivePlayerAtom, store.get(playerByIdAtom).alice),
  'merge profiles': (store) => () => store.set(mergePlayersAtom, 'hugo', 'alice'),
  'update settings': (store) => () => store.set(updateSettingsAtom, { darkMode: 'on' }),
  'import a new game': prepareImport('game-2'),
  'import over a stored game': prepareImport(STORED_GAME.id),
  'restore backup': prepareRestore,
};

const createScenarioFile = once(async () => {
  const { store, database } = await launchSeededApp({ games: [STORED_GAME] });
  store.set(selectDraftTakerAtom, STORED_GAME.id, 'hugo');
  store.set(flushDraftsAtom);
  return database.getSqlite().export();
});

/** A new launch on `game-1`, which has 3 rounds and a stored draft whose taker is `hugo`. */
export async function launchScenarioApp(): Promise<AppSession> {
  seedUuids(1);
  return launchApp(await openTestDatabase(await createScenarioFile()));
}
