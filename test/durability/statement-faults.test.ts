import { range } from 'es-toolkit/math';

import { unwrapResult } from '@/domain/result';

import { type AppSession, readAppState, relaunchSession } from '../app-session';
import { installFakeClock, seedUuids } from './deterministic-environment';
import { launchScenarioApp, WRITE_SCENARIOS } from './write-scenarios';

/** Every row of every table, as a new process would find them. */
async function readCommittedRows({ database }: AppSession) {
  const sqlite = (await database.reopenDatabase()).getSqlite();
  const [tableNames] = sqlite.exec("SELECT name FROM sqlite_master WHERE type = 'table'");
  const rows = sqlite.exec(tableNames.values.map(([name]) => `SELECT * FROM ${name}`).join(';'));
  sqlite.close();
  return rows;
}

describe.each(Object.keys(WRITE_SCENARIOS))('%s', (scenarioName) => {
  let expectedFinalState: ReturnType<typeof readAppState>;
  let statementNumbers: number[];

  /** Every call of the returned `runWrite` gets the same ids and timestamps. */
  async function prepareScenario() {
    installFakeClock();
    const app = await launchScenarioApp();
    const runScenarioWrite = await WRITE_SCENARIOS[scenarioName](app.store);
    const runWrite = () => {
      seedUuids(2);
      return runScenarioWrite();
    };
    return { app, runWrite };
  }

  beforeAll(async () => {
    const { app, runWrite } = await prepareScenario();
    const initialStatementCount = app.database.executedStatements.length;
    unwrapResult(await runWrite());
    const statementCount = app.database.executedStatements.length - initialStatementCount;
    statementNumbers = range(1, statementCount + 1);
    expectedFinalState = readAppState(app);
  });

  test('returns writeFailed and changes no row or atom when any one statement fails', async () => {
    // Reading the state fills the atoms' caches, so it is read from a separate launch.
    const initialState = readAppState((await prepareScenario()).app);
    const { app, runWrite } = await prepareScenario();
    const initialRows = await readCommittedRows(app);

    for (const statementNumber of statementNumbers) {
      app.database.failStatement(statementNumber);

      expect(await runWrite()).toMatchObject({ ok: false, error: { kind: 'writeFailed' } });
      expect(await readCommittedRows(app)).toEqual(initialRows);
      expect(readAppState(app)).toEqual(initialState);
    }
    expect(initialState).not.toEqual(expectedFinalState);
  });

  test('stores the complete change on a retry after each statement has failed once', async () => {
    const { app, runWrite } = await prepareScenario();
    for (const statementNumber of statementNumbers) {
      app.database.failStatement(statementNumber);
      await runWrite();
    }

    expect(await runWrite()).toMatchObject({ ok: true });
    expect(readAppState(app)).toEqual(expectedFinalState);
    expect(readAppState(await relaunchSession(app))).toEqual(expectedFinalState);
  });
});
