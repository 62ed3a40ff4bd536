import { type AppSession, launchSeededApp } from '@test/app-session';
import { buildDefaultRounds, buildGame, buildRound, type RoundOverrides } from '@test/builders';

import { selectDraft } from '@/database/draft-queries';

import { databaseAtom } from './dependencies';
import {
  DRAFT_DEBOUNCE_MS,
  getDraftAtom,
  getHasDraftAtom,
  selectDraftTakerAtom,
  updateDraftAtom,
} from './drafts';
import { getGameAtom, invalidateGameQueriesAtom } from './games';
import { type RoundTarget, saveRoundAtom } from './round-actions';

let app: AppSession;

const selectStoredDraft = (gameId = 'game-1') => selectDraft(app.store.get(databaseAtom), gameId);

function saveRound(target: RoundTarget, overrides?: RoundOverrides) {
  app.store.set(saveRoundAtom, app.store.get(getGameAtom('game-1')), target, buildRound(overrides));
}

beforeEach(async () => {
  jest.useFakeTimers();
  const games = [buildGame({ rounds: buildDefaultRounds(1) }), buildGame({ id: 'game-2' })];
  app = await launchSeededApp({ games });
  app.store.set(selectDraftTakerAtom, 'game-1', 'hugo');
});

test('a draft is stored DRAFT_DEBOUNCE_MS after its last change', () => {
  jest.advanceTimersByTime(DRAFT_DEBOUNCE_MS);

  expect(selectStoredDraft()).toMatchObject({ takerId: 'hugo' });
});

test('a change restarts the debounce timer', () => {
  jest.advanceTimersByTime(DRAFT_DEBOUNCE_MS - 1);

  app.store.set(selectDraftTakerAtom, 'game-1', 'ines');
  jest.advanceTimersByTime(DRAFT_DEBOUNCE_MS - 1);

  expect(selectStoredDraft()).toBeNull();
});

test('one flush stores the drafts of several games', () => {
  app.store.set(selectDraftTakerAtom, 'game-2', 'leo');

  jest.advanceTimersByTime(DRAFT_DEBOUNCE_MS);

  expect(selectStoredDraft('game-1')).toMatchObject({ takerId: 'hugo' });
  expect(selectStoredDraft('game-2')).toMatchObject({ takerId: 'leo' });
});

test('a pending flush does not store the draft of a round that was saved since', () => {
  saveRound({ mode: 'append' });

  jest.advanceTimersByTime(DRAFT_DEBOUNCE_MS);

  expect(selectStoredDraft()).toBeNull();
});

test('saving the round deletes its stored draft', () => {
  jest.advanceTimersByTime(DRAFT_DEBOUNCE_MS);

  saveRound({ mode: 'append' });

  expect(selectStoredDraft()).toBeNull();
});

test.each([
  ['a penalty', { mode: 'append' }, { kind: 'penalty' }],
  ['an edit', { mode: 'edit', roundId: 'round-1' }, {}],
  ['an inserted round', { mode: 'insert', roundId: 'round-1' }, {}],
] as const)('saving %s keeps the stored draft', (_description, target, overrides) => {
  jest.advanceTimersByTime(DRAFT_DEBOUNCE_MS);

  saveRound(target, overrides);

  expect(selectStoredDraft()).toMatchObject({ takerId: 'hugo' });
});

test.each([
  { contract: null, expected: false },
  { contract: 'garde', expected: true },
] as const)(
  'getHasDraftAtom is $expected with a taker and contract=$contract',
  ({ contract, expected }) => {
    app.store.set(updateDraftAtom, 'game-1', (draft) => ({ ...draft, contract }));

    expect(app.store.get(getHasDraftAtom('game-1'))).toBe(expected);
  },
);

test('invalidateGameQueriesAtom retries a failed read of a draft', () => {
  app.database.failStatement();
  expect(() => app.store.get(getDraftAtom('game-2'))).toThrow('Injected failure');

  app.store.set(invalidateGameQueriesAtom);

  expect(app.store.get(getDraftAtom('game-2'))).toBeNull();
});

test('a stored draft with invalid JSON reads as null', () => {
  jest.advanceTimersByTime(DRAFT_DEBOUNCE_MS);

  app.database.getSqlite().run("UPDATE round_drafts SET draft = '{'");

  expect(selectStoredDraft()).toBeNull();
});
