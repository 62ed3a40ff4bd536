import { launchSeededApp } from '@test/app-session';
import { buildGame } from '@test/builders';
import { decodeText } from '@test/format-helpers';
import { getLastSharedFile } from '@test/test-services';

import { shareBackupAtom } from './backup';
import { applyOwnershipAtom } from './entitlement';

test('shareBackupAtom shares a dated JSON file', async () => {
  const { store, services } = await launchSeededApp();

  await store.set(shareBackupAtom);

  expect(getLastSharedFile(services)).toMatchObject({
    fileName: expect.stringMatching(/^tarot-\d{4}-\d\d-\d\d-backup\.json$/),
    mimeType: 'application/json',
  });
});

test('the backup of a Premium user has no entitlement', async () => {
  const { store, services } = await launchSeededApp();
  store.set(applyOwnershipAtom, { productId: 'premium_unlock', owned: true });

  await store.set(shareBackupAtom);

  expect(decodeText(getLastSharedFile(services).bytes)).not.toMatch(/premium|entitlement/i);
});

test.each([
  ['a NULL in a required column', 'UPDATE rounds SET taker_id = NULL'],
  ['an unknown taker', "UPDATE rounds SET taker_id = 'alice'"],
  ['an unknown round kind', "UPDATE rounds SET kind = 'other'"],
  ['no rule set', 'DELETE FROM rule_set_revisions'],
  ['invalid JSON', "UPDATE rule_set_revisions SET rules = '{'"],
])('shareBackupAtom returns damagedGames for a game with %s', async (_description, statement) => {
  const game = buildGame({ title: 'Friday', rounds: [{}] });
  const { store, database } = await launchSeededApp({ games: [game] });
  database.getSqlite().run(statement);

  const result = await store.set(shareBackupAtom);

  expect(result).toMatchObject({ error: { kind: 'damagedGames', games: [{ title: 'Friday' }] } });
});

test('shareBackupAtom returns readFailed for a failed statement, despite omitsDamagedGames', async () => {
  const { store, database } = await launchSeededApp({ games: [buildGame()] });
  database.failStatement(3);

  const result = await store.set(shareBackupAtom, { omitsDamagedGames: true });

  expect(database.executedStatements.at(-1)).toContain('from "game_players"');
  expect(result).toEqual({ ok: false, error: { kind: 'readFailed' } });
});
