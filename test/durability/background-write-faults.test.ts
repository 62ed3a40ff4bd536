import { flushDraftsAtom, getDraftAtom, selectDraftTakerAtom } from '@/state/drafts';
import { applyOwnershipAtom, entitlementAtom } from '@/state/entitlement';

import { type AppSession, relaunchSession } from '../app-session';
import { installFakeClock } from './deterministic-environment';
import { launchScenarioApp } from './write-scenarios';

/** Each of these writes is one upsert in a transaction. */
const STATEMENTS = [
  { statementNumber: 1, keyword: 'BEGIN' },
  { statementNumber: 2, keyword: 'INSERT' },
  { statementNumber: 3, keyword: 'COMMIT' },
];
const OWNERSHIP = { productId: 'premium_unlock', owned: true };

const getDraftTakerId = ({ store }: AppSession) => store.get(getDraftAtom('game-1')).takerId;
const isPremium = ({ store }: AppSession) => store.get(entitlementAtom).premium;

let app: AppSession;

beforeEach(async () => {
  installFakeClock();
  app = await launchScenarioApp();
});

describe.each(STATEMENTS)('a draft flush whose $keyword fails', ({ statementNumber }) => {
  beforeEach(() => {
    app.store.set(selectDraftTakerAtom, 'game-1', 'ines');
    app.database.failStatement(statementNumber);
    app.store.set(flushDraftsAtom);
  });

  test('keeps the new draft in memory', () => {
    expect(getDraftTakerId(app)).toBe('ines');
  });

  test('keeps the previous draft in the database', async () => {
    expect(getDraftTakerId(await relaunchSession(app))).toBe('hugo');
  });

  test('is retried by the next flush', async () => {
    app.store.set(flushDraftsAtom);

    expect(getDraftTakerId(await relaunchSession(app))).toBe('ines');
  });
});

describe.each(STATEMENTS)('an entitlement write whose $keyword fails', ({ statementNumber }) => {
  beforeEach(() => {
    app.database.failStatement(statementNumber);
    app.store.set(applyOwnershipAtom, OWNERSHIP);
  });

  test('unlocks Premium for the session', () => {
    expect(isPremium(app)).toBe(true);
  });

  test('keeps the previous entitlement in the database', async () => {
    expect(isPremium(await relaunchSession(app))).toBe(false);
  });

  test('is retried by the next ownership update', async () => {
    app.store.set(applyOwnershipAtom, OWNERSHIP);

    expect(isPremium(await relaunchSession(app))).toBe(true);
  });
});
