import { SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';
import { launchSeededApp } from '@test/app-session';
import { buildGame } from '@test/builders';
import { createProfileLookup } from '@test/format-helpers';
import { byteMutationArbitrary } from '@test/mutation-arbitraries';
import { pickFile } from '@test/transfer-actions';
import * as fc from 'fast-check';

import { unwrapResult } from '@/domain/result';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { encodeBackup } from '@/formats/backup';
import { encodeGameCsv } from '@/formats/csv-export';
import { encodeGameCode } from '@/formats/game-code';
import { encodeGameFile } from '@/formats/game-file';

import { pickCodeImageAtom, pickImportFileAtom } from './import-sources';

const GAME = buildGame({ rounds: [{}] });
const getProfile = createProfileLookup(SAMPLE_PLAYERS);

describe('pickImportFileAtom', () => {
  test('returns null when the picker is cancelled', async () => {
    const { store } = await launchSeededApp();

    expect(await store.set(pickImportFileAtom)).toEqual({ ok: true, value: null });
  });

  test('refuses a file over 25 MB without reading it', async () => {
    const { store, services } = await launchSeededApp();
    const readBytes = jest.fn();
    services.files.pickFile.mockResolvedValue({ byteCount: 25 * 1024 * 1024 + 1, readBytes });

    const result = await store.set(pickImportFileAtom);

    expect(result.error).toEqual({ kind: 'fileTooLarge', limit: 25 });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('returns fileUnreadable when reading rejects', async () => {
    const { store, services } = await launchSeededApp();
    services.files.pickFile.mockResolvedValue({
      byteCount: 1,
      readBytes: () => Promise.reject(new Error('EIO')),
    });

    expect((await store.set(pickImportFileAtom)).error).toEqual({ kind: 'fileUnreadable' });
  });

  test('executes no SQL statement for a mutated or truncated file', async () => {
    const session = await launchSeededApp();
    const statementCount = session.database.executedStatements.length;
    const files = [
      encodeGameFile(GAME, getProfile),
      encodeGameCsv(GAME, getProfile),
      await encodeBackup({
        createdAt: 0,
        settings: DEFAULT_SETTINGS,
        players: SAMPLE_PLAYERS,
        games: [GAME],
      }),
    ].map(unwrapResult);

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...files),
        byteMutationArbitrary,
        async (file, mutateBytes) => {
          await pickFile(session, mutateBytes(file));

          expect(session.database.executedStatements).toHaveLength(statementCount);
        },
      ),
    );
  });
});

describe('pickCodeImageAtom', () => {
  test('uses the game code among several codes', async () => {
    const { store, services } = await launchSeededApp();
    services.camera.scanPickedImage.mockResolvedValue([
      'menu',
      unwrapResult(encodeGameCode(GAME, getProfile)),
    ]);

    expect(unwrapResult(await store.set(pickCodeImageAtom)).transfer.game.id).toBe('game-1');
  });

  test.each([
    ['noCodeInImage', []],
    ['invalidGameCode', ['menu']],
  ])('returns %s for the codes %j', async (kind, codes) => {
    const { store, services } = await launchSeededApp();
    services.camera.scanPickedImage.mockResolvedValue(codes);

    expect((await store.set(pickCodeImageAtom)).error).toEqual({ kind });
  });
});
