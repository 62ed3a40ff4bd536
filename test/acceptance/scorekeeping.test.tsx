import { buildDefaultRounds, buildGame } from '@test/builders';
import { relaunchApp, renderApp, renderScoreboard } from '@test/render-app';
import { confirmSeatChanges, openRound } from '@test/scoreboard-actions';
import { getDisplayedTotals, getHeaderLabels, getRoundSentences } from '@test/screen-queries';
import { openTestDatabase } from '@test/test-database';
import {
  fillRound,
  pressButton,
  recordPassedRound,
  recordRound,
  selectOption,
  typeOnKeypad,
} from '@test/user-actions';
import { screen } from '@testing-library/react-native';

import { pausePlayer } from '@/domain/game-seats';
import { unwrapResult } from '@/domain/result';

test('acceptance 01: a fresh install shows the empty Home', async () => {
  await renderApp({ database: await openTestDatabase() });

  expect(screen.getByRole('heading', { name: 'No games yet' })).toBeVisible();
});

test('acceptance 02: a 4-player Garde won by 10 with the petit au bout scores 90', async () => {
  await renderScoreboard(buildGame({ playerCount: 4 }));

  await fillRound({ taker: 'Hugo', contract: 'Garde', oudlers: 1, points: 61 });
  await pressButton('Petit au bout');
  await selectOption('Petit au bout', 'Attack');
  await pressButton('Save');

  expect(getDisplayedTotals()).toEqual({ Camille: '−90', Hugo: '+270', Inès: '−90', Léo: '−90' });
});

test('acceptance 02: the breakdown shows 70 for the contract, plus 20, giving 90', async () => {
  await renderScoreboard(buildGame({ playerCount: 4 }));
  await fillRound({ taker: 'Hugo', contract: 'Garde', oudlers: 1, points: 61 });
  await pressButton('Details');

  await selectOption('Petit au bout', 'Attack');

  const expectedLines = [
    ['Garde won by 10: (25 + 10) × 2', '+70'],
    ['Petit au bout, attack: 10 × 2', '+20'],
    ['Each defender pays', '90'],
  ];
  expect(screen.root).toHaveTextContent(expectedLines.flat().join(''), { exact: false });
});

test('acceptance 03: a 5-player Petite lost by 6 with a partner scores -31', async () => {
  await renderScoreboard(buildGame({ playerCount: 5 }));

  await recordRound({ taker: 'Hugo', contract: 'Petite', partner: 'Léo', oudlers: 2, points: 35 });

  expect(getDisplayedTotals()).toEqual({
    Camille: '+31',
    Hugo: '−62',
    Inès: '+31',
    Léo: '−31',
    Margot: '+31',
  });
});

test('acceptance 04: with 6 players the dealer is dead in the saved round', async () => {
  await renderScoreboard(buildGame({ playerCount: 6 }));

  await recordRound({ taker: 'Inès', partner: 'Léo' });

  expect(getRoundSentences()).toEqual([
    'Round 1, Garde won by 0, taken by Inès, with Léo, Hugo −50, Inès +100, Léo +50, Margot −50, Noé −50, Dead: Camille',
  ]);
});

test('acceptance 04: with 6 players the dealer scores 0 and the deal moves to the next seat', async () => {
  await renderScoreboard(buildGame({ playerCount: 6 }));

  await recordRound({ taker: 'Inès', partner: 'Léo' });

  expect(getHeaderLabels().slice(0, 2)).toEqual(['Camille, 0', 'Hugo, −50, Dealer, Dead']);
});

test('acceptance 05: pausing is refused when 3 players are active', async () => {
  const game = buildGame({ playerCount: 4, rounds: buildDefaultRounds(3) });
  await renderScoreboard(unwrapResult(pausePlayer(game, 'hugo')));

  await pressButton('Manage players');
  await pressButton('Pause Inès');

  expect(screen.getByRole('alert')).toHaveTextContent('At least 3 players must stay in the game.');
});

test('acceptance 05: pausing succeeds when 4 players are active', async () => {
  await renderScoreboard(buildGame({ playerCount: 4, rounds: buildDefaultRounds(3) }));

  await pressButton('Manage players');
  await pressButton('Pause Hugo');
  await confirmSeatChanges();

  expect(getHeaderLabels()).toContain('Hugo, −150, Paused');
});

test('acceptance 06: editing the points of round 1 updates the totals', async () => {
  await renderScoreboard(buildGame({ rounds: buildDefaultRounds(3) }));

  await openRound(1);
  await typeOnKeypad(51);
  await pressButton('Save');

  expect(getDisplayedTotals()).toEqual({
    Camille: '+510',
    Hugo: '−170',
    Inès: '−170',
    Léo: '−170',
  });
});

test('acceptance 06: each round still sums to 0 after an edit of round 1', async () => {
  await renderScoreboard(buildGame({ rounds: buildDefaultRounds(3) }));

  await openRound(1);
  await typeOnKeypad(51);
  await pressButton('Save');

  expect(getRoundSentences()).toEqual([
    'Round 1, Garde won by 10, taken by Camille, Camille +210, Hugo −70, Inès −70, Léo −70',
    'Round 2, Garde won by 0, taken by Camille, Camille +150, Hugo −50, Inès −50, Léo −50',
    'Round 3, Garde won by 0, taken by Camille, Camille +150, Hugo −50, Inès −50, Léo −50',
  ]);
});

test('acceptance 07: with a pousseFactor of 2, a Garde won by 0 after all passed scores 100', async () => {
  await renderScoreboard(buildGame({ rules: { pousseEnabled: true, pousseFactor: 2 } }));

  await recordPassedRound();
  await recordRound({ taker: 'Hugo', contract: 'Garde', oudlers: 2, points: 41 });

  expect(getDisplayedTotals()).toEqual({
    Camille: '−100',
    Hugo: '+300',
    Inès: '−100',
    Léo: '−100',
  });
});

test('acceptance 08: a relaunch restores the rounds, the dealer and the paused player', async () => {
  const { database } = await renderScoreboard(buildGame({ playerCount: 4 }));
  await recordRound({ taker: 'Camille' });
  await pressButton('Manage players');
  await pressButton('Pause Hugo');
  await confirmSeatChanges();

  await relaunchApp(database);
  await pressButton('Resume');

  expect(getHeaderLabels()).toEqual([
    'Camille, +150, Leader',
    'Hugo, −50, Paused',
    'Inès, −50, Dealer',
    'Léo, −50',
  ]);
  expect(getRoundSentences()).toEqual([
    'Round 1, Garde won by 0, taken by Camille, Camille +150, Hugo −50, Inès −50, Léo −50',
  ]);
});
