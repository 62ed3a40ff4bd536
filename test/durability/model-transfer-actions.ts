import { CONFLICT_RESOLUTIONS, resolveImportAction } from '@/domain/game-import';
import type { GameTransfer } from '@/domain/game-transfer';
import { createPlayerLookup } from '@/domain/player-lookup';
import { unwrapResult } from '@/domain/result';
import { decodeGameCode, encodeGameCode } from '@/formats/game-code';
import { decodeImportFile } from '@/formats/import-file';
import { convertScoreSheet } from '@/formats/score-sheet-conversion';
import { shareBackupAtom } from '@/state/backup';
import { importGameAtom, planImport } from '@/state/game-import';
import { playerByIdAtom } from '@/state/players';
import { planRestoreAtom, restoreBackupAtom } from '@/state/restore';
import { shareGameFileAtom } from '@/state/sharing';

import { getLastSharedFile } from '../test-services';
import { resolveWithTimers } from './deterministic-environment';
import type { ModelAction, ModelContext } from './model-action';

const NEW_EXPORT_PERCENTAGE = 30;

/** Decodes the last export in `format`, which is sometimes replaced with a new one first. */
async function readExportedFile(context: ModelContext, format: 'json' | 'csv' | 'backup') {
  const { store, services, game, random, lastExports } = context;
  if (!lastExports[format] || random.nextBoolean(NEW_EXPORT_PERCENTAGE)) {
    const sharing =
      format === 'backup' ? store.set(shareBackupAtom) : store.set(shareGameFileAtom, game, format);
    unwrapResult(await resolveWithTimers(sharing));
    lastExports[format] = getLastSharedFile(services).bytes;
  }
  return unwrapResult(await resolveWithTimers(decodeImportFile(lastExports[format])));
}

function importTransfer(
  { store, random }: ModelContext,
  transfer: GameTransfer,
  { isCsv }: { isCsv: boolean },
) {
  const plan = planImport(store, transfer, { isCsv, chosenMapping: null });
  const action = resolveImportAction(plan.match, random.pickItem(CONFLICT_RESOLUTIONS));
  return store.set(importGameAtom, plan, action);
}

/** The actions that export data and read it back. */
export const TRANSFER_ACTIONS: Record<string, ModelAction> = {
  importCode: {
    writesOtherGames: true,
    runAction: (context) => {
      const { store, game, random, lastExports } = context;
      if (!lastExports.code || random.nextBoolean(NEW_EXPORT_PERCENTAGE)) {
        const getPlayer = createPlayerLookup(game.seats, store.get(playerByIdAtom));
        lastExports.code = unwrapResult(encodeGameCode(game, getPlayer));
      }
      return importTransfer(context, unwrapResult(decodeGameCode(lastExports.code)), {
        isCsv: false,
      });
    },
  },
  importGameFile: {
    writesOtherGames: true,
    runAction: async (context) => {
      const { transfer } = await readExportedFile(context, 'json');
      return importTransfer(context, transfer, { isCsv: false });
    },
  },
  importCsv: {
    requiresRound: true,
    writesOtherGames: true,
    runAction: async (context) => {
      const { sheet } = await readExportedFile(context, 'csv');
      const transfer = convertScoreSheet(sheet, { rowMode: 'deltas', createdAt: Date.now() });
      return importTransfer(context, unwrapResult(transfer), { isCsv: true });
    },
  },
  restoreBackup: {
    writesOtherGames: true,
    runAction: async (context) => {
      const { store, random } = context;
      const { backup } = await readExportedFile(context, 'backup');
      const plan = await resolveWithTimers(store.set(planRestoreAtom, backup));
      const resolutions = Object.fromEntries(
        backup.games.map(({ id }) => [id, random.pickItem(CONFLICT_RESOLUTIONS)]),
      );
      const choices = { includesSettings: random.nextBoolean(50), resolutions };
      return resolveWithTimers(store.set(restoreBackupAtom, plan, choices));
    },
  },
};
