import { buildDefaultRounds, buildGame } from '@test/builders';
import { relaunchApp, renderApp, renderScoreboard } from '@test/render-app';
import { pressMenuItem } from '@test/scoreboard-actions';
import {
  getDisplayedTotals,
  getHeaderLabels,
  getLabels,
  getRoundSentences,
} from '@test/screen-queries';
import { pressButton, pressControl, recordRound, seatPlayers } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

async function startGameWithVariant(variantName: string) {
  const app = await renderApp({ url: '/new-game' });
  await seatPlayers(['Camille', 'Hugo', 'Inès']);
  await pressButton('Rules, Official');
  await pressControl('switch', variantName);
  await pressButton('Save');
  await pressButton('Start');
  return app;
}

/** Two Gardes won by 0, worth 50 each, and 40 each with the unsaved fixed values. */
async function selectFixedValuesMidGame() {
  const app = await renderScoreboard(buildGame({ rounds: buildDefaultRounds(2) }));
  await pressMenuItem('Rules of this game');
  await pressControl('switch', 'Fixed contract values');
  return app;
}

describe('in New game', () => {
  test('the changed rules score the game', async () => {
    await startGameWithVariant('Fixed contract values');

    await recordRound({ points: 47 });

    expect(getDisplayedTotals()).toEqual({ Camille: '+92', Hugo: '−46', Inès: '−46' });
  });

  test('the changed rules leave the defaults unchanged', async () => {
    const { database } = await startGameWithVariant('Misère');

    await relaunchApp(database, { url: '/settings' });

    expect(screen.getByRole('switch', { name: 'Misère' })).not.toBeChecked();
  });
});

describe('mid-game', () => {
  test('a notice states that older rounds keep their values', async () => {
    await selectFixedValuesMidGame();

    expect(screen.getByRole('status')).toHaveTextContent(
      /Older rounds keep their values unless you choose “Recompute all”/,
    );
  });

  test('Save applies the change to later rounds only', async () => {
    await selectFixedValuesMidGame();

    await pressButton('Save');
    await recordRound();

    expect(getRoundSentences().slice(1)).toEqual([
      'Round 2, Garde won by 0, taken by Camille, Camille +150, Hugo −50, Inès −50, Léo −50',
      'Round 3, Garde won by 0, taken by Camille, Camille +120, Hugo −40, Inès −40, Léo −40',
    ]);
  });

  test('Always four-handed makes the dealer of 5 players dead', async () => {
    await renderScoreboard(buildGame({ playerCount: 5 }));
    await pressMenuItem('Rules of this game');

    await pressControl('switch', 'Always four-handed');
    await pressButton('Save');

    expect(getHeaderLabels()).toContain('Camille, 0, Dealer, Dead');
  });

  test('a game keeps its custom values when a variant is saved without Premium', async () => {
    await renderScoreboard(buildGame({ rules: { base: 50 } }));
    await pressMenuItem('Rules of this game');

    await pressControl('switch', 'Misère');
    await pressButton('Save');
    await recordRound();

    expect(getDisplayedTotals().Camille).toBe('+300');
  });
});

describe('Recompute all', () => {
  test('previews each total before and after', async () => {
    await selectFixedValuesMidGame();

    await pressButton('Recompute all');

    expect(getLabels(/, from /)).toEqual([
      'Camille, from +300 to +240',
      'Hugo, from −100 to −80',
      'Inès, from −100 to −80',
      'Léo, from −100 to −80',
    ]);
  });

  test('rescores older rounds, also after the change was saved earlier', async () => {
    await selectFixedValuesMidGame();
    await pressButton('Save');
    await pressMenuItem('Rules of this game');

    await pressButton('Recompute all');
    await pressButton('Recompute');

    expect(getDisplayedTotals()).toEqual({ Camille: '+240', Hugo: '−80', Inès: '−80', Léo: '−80' });
  });

  test('Undo restores the totals', async () => {
    await selectFixedValuesMidGame();
    await pressButton('Recompute all');
    await pressButton('Recompute');

    await pressButton('Undo');

    expect(getDisplayedTotals().Camille).toBe('+300');
  });

  test('succeeds on a retry after a failed write', async () => {
    const { database } = await selectFixedValuesMidGame();
    await pressButton('Recompute all');
    // Statement 1 is BEGIN, so statement 3 fails after a first row is written.
    database.failStatement(3);
    await pressButton('Recompute');

    await pressButton('Recompute');

    expect(getDisplayedTotals().Camille).toBe('+240');
  });
});
