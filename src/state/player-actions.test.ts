import { type AppSession, launchSeededApp } from '@test/app-session';
import { buildGame } from '@test/builders';

import { createPlayerAtom, deleteOrArchivePlayerAtom, savePlayerAtom } from './player-actions';
import { playerByIdAtom } from './players';

let app: AppSession;

const getPlayer = (playerId: string) => app.store.get(playerByIdAtom)[playerId];
const createPlayer = (name: string) => app.store.set(createPlayerAtom, { name, color: '#12807C' });

beforeEach(async () => {
  const games = [buildGame({ rounds: [{ takerId: 'hugo' }] })];
  app = await launchSeededApp({ games });
});

test('deleteOrArchivePlayerAtom archives a profile that has a seat', () => {
  app.store.set(deleteOrArchivePlayerAtom, getPlayer('hugo'));

  expect(getPlayer('hugo')).toMatchObject({ name: 'Hugo', archived: true });
});

test('deleteOrArchivePlayerAtom deletes a profile that has no seat', () => {
  app.store.set(deleteOrArchivePlayerAtom, getPlayer('alice'));

  expect(getPlayer('alice')).toBeUndefined();
});

test('createPlayerAtom returns duplicateName for a name that differs by non-ASCII case', () => {
  expect(createPlayer('LÉO')).toEqual({ ok: false, error: { kind: 'duplicateName', name: 'Léo' } });
});

test('createPlayerAtom returns archivedName for the name of an archived profile', () => {
  app.store.set(deleteOrArchivePlayerAtom, getPlayer('hugo'));

  expect(createPlayer('hugo')).toEqual({
    ok: false,
    error: { kind: 'archivedName', name: 'Hugo', playerId: 'hugo' },
  });
});

test('savePlayerAtom lets a profile change the case of its own name', () => {
  app.store.set(savePlayerAtom, { ...getPlayer('hugo'), name: 'HUGO' });

  expect(getPlayer('hugo').name).toBe('HUGO');
});
