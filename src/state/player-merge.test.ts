import { type AppSession, launchSeededApp, readAppState, relaunchSession } from '@test/app-session';
import { buildGame } from '@test/builders';

import { getDraftAtom, selectDraftTakerAtom } from './drafts';
import { getGameAtom } from './games';
import { mergePlayersAtom } from './player-merge';
import { playerByIdAtom } from './players';

let app: AppSession;

beforeEach(async () => {
  jest.useFakeTimers();
  const games = [buildGame({ rounds: [{ takerId: 'hugo' }] })];
  app = await launchSeededApp({ games });
});

test('mergePlayersAtom gives the seat and the rounds of the source to the target', () => {
  app.store.set(mergePlayersAtom, 'hugo', 'alice');

  expect(app.store.get(getGameAtom('game-1'))).toEqual(
    buildGame({ playerIds: ['camille', 'alice', 'ines', 'leo'], rounds: [{ takerId: 'alice' }] }),
  );
});

test('mergePlayersAtom deletes the source profile', () => {
  app.store.set(mergePlayersAtom, 'hugo', 'alice');

  expect(app.store.get(playerByIdAtom).hugo).toBeUndefined();
});

test('mergePlayersAtom returns playersShareGame and changes nothing when both have a seat in one game', () => {
  const initialState = readAppState(app);

  const result = app.store.set(mergePlayersAtom, 'hugo', 'ines');

  expect(result).toEqual({ ok: false, error: { kind: 'playersShareGame' } });
  expect(readAppState(app)).toEqual(initialState);
});

test('mergePlayersAtom returns damagedGame when a game of the source is damaged', () => {
  app.database.applyFault('invalidRow');

  const result = app.store.set(mergePlayersAtom, 'hugo', 'alice');

  expect(result).toMatchObject({ ok: false, error: { kind: 'damagedGame' } });
});

describe('with a draft whose taker is the source', () => {
  beforeEach(() => {
    app.store.set(selectDraftTakerAtom, 'game-1', 'hugo');
  });

  test('mergePlayersAtom makes the target the taker', () => {
    app.store.set(mergePlayersAtom, 'hugo', 'alice');

    expect(app.store.get(getDraftAtom('game-1')).takerId).toBe('alice');
  });

  test('mergePlayersAtom stores the changed draft', async () => {
    app.store.set(mergePlayersAtom, 'hugo', 'alice');

    const { store } = await relaunchSession(app);
    expect(store.get(getDraftAtom('game-1')).takerId).toBe('alice');
  });
});
