import { buildGame } from '@test/builders';
import { changeAppState, pressHardwareBack } from '@test/device-events';
import { advanceTime, relaunchApp, renderScoreboard } from '@test/render-app';
import { getPreviewLabels } from '@test/round-entry-queries';
import { openRound } from '@test/scoreboard-actions';
import {
  getCheckedOptionLabels,
  getControl,
  getDisplayedTotals,
  getHeaderLabels,
  getRoundSentences,
} from '@test/screen-queries';
import {
  fillRound,
  pressButton,
  pressControl,
  pressPlayerHeader,
  recordRound,
  selectOption,
  typeOnKeypad,
} from '@test/user-actions';
import { screen } from '@testing-library/react-native';

import { DRAFT_DEBOUNCE_MS } from '@/state/drafts';

/** The preview of `fillRound()` with 4 players. */
const DEFAULT_PREVIEW_LABELS = ['Camille +150', 'Hugo −50', 'Inès −50', 'Léo −50'];

describe('process death', () => {
  test('a taker and a contract are restored after the debounce interval', async () => {
    const { database } = await renderScoreboard(buildGame());
    await pressPlayerHeader('Hugo');
    await selectOption('Contract', 'Petite');
    await advanceTime(DRAFT_DEBOUNCE_MS);

    await relaunchApp(database);
    await pressButton('Resume');
    await pressButton('Continue round');

    expect(getCheckedOptionLabels()).toContain('Taker, Hugo');
    expect(getCheckedOptionLabels()).toContain('Contract, Petite, ×1');
  });

  test('a draft is restored when the app enters the background before the debounce', async () => {
    const { database } = await renderScoreboard(buildGame({ playerCount: 5 }));
    await fillRound({ taker: 'Hugo', partner: 'Hugo', points: 40.5 });
    await changeAppState('background');

    await relaunchApp(database, { url: '/game/game-1/round' });

    expect(getPreviewLabels()).toContain('Hugo −208');
  });
});

describe('navigation', () => {
  test('the back button keeps the draft', async () => {
    await renderScoreboard(buildGame());
    await fillRound();

    await pressHardwareBack();
    await pressButton('Continue round');

    expect(getPreviewLabels()).toEqual(DEFAULT_PREVIEW_LABELS);
  });

  test('the back button in the bonus view returns to the form', async () => {
    await renderScoreboard(buildGame());
    await fillRound();
    await pressButton('Poignée');

    await pressHardwareBack();

    expect(getCheckedOptionLabels()).toContain('Taker, Camille');
  });

  test('editing an old round keeps the draft of the new round', async () => {
    await renderScoreboard(buildGame({ rounds: [{ takerId: 'leo' }] }));
    await fillRound();
    await pressButton('Close');

    await openRound(1);
    await typeOnKeypad(60);
    await pressButton('Save');
    await pressButton('Continue round');

    expect(getPreviewLabels()).toEqual(DEFAULT_PREVIEW_LABELS);
  });
});

describe('seat changes', () => {
  async function applySeatChanges(changeStart: string) {
    await pressButton('Apply');
    await pressControl('radio', changeStart);
    await pressButton('Confirm');
  }

  beforeEach(async () => {
    await renderScoreboard(buildGame());
    await fillRound({ taker: 'Hugo' });
    await pressButton('Close');
    await pressButton('Manage players');
  });

  test('Confirm is disabled until the first round of the change is chosen', async () => {
    await pressButton('Pause Léo');

    await pressButton('Apply');

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  test('a player who is paused after the draft’s round still scores in it', async () => {
    await pressButton('Pause Camille');
    await applySeatChanges('After round 1');

    await pressButton('Continue round');
    await pressButton('Save');

    expect(getHeaderLabels()).toEqual([
      'Camille, −50, Paused',
      'Hugo, +150, Leader, Dealer',
      'Inès, −50',
      'Léo, −50',
    ]);
  });

  test('removing a player who has no recorded round shows that the draft changes', async () => {
    await pressButton('Léo');
    await pressButton('Remove from the game');

    await pressButton('Apply');

    expect(screen.getByRole('status')).toHaveTextContent(/^This change also applies to round 1/);
  });

  test('a draft whose taker was paused prompts for the taker', async () => {
    await pressButton('Pause Hugo');
    await applySeatChanges('From round 1');

    await pressButton('Continue round');

    expect(screen.getByRole('status')).toHaveTextContent('Choose the taker');
  });

  test('a draft whose taker was paused shows that the table has changed', async () => {
    await pressButton('Pause Hugo');
    await applySeatChanges('From round 1');

    await pressButton('Continue round');

    expect(screen.getByText('The table has changed: check this round')).toBeVisible();
  });

  test('the scoreboard shows the dealer of the draft until it is saved', async () => {
    await pressButton('Pause Camille');

    await applySeatChanges('After round 1');

    expect(getHeaderLabels()[0]).toBe('Camille, 0, Dealer, Paused');
  });

  test('Start over keeps the players of the draft', async () => {
    await pressButton('Pause Léo');
    await applySeatChanges('After round 1');
    await pressButton('Continue round');

    await pressButton('Start over');

    expect(getControl('radio', 'Taker, Léo')).toBeVisible();
  });

  test('a draft whose taker was paused keeps its other fields', async () => {
    await pressButton('Pause Hugo');
    await applySeatChanges('From round 1');

    await pressPlayerHeader('Léo');
    await pressButton('Save');

    expect(getDisplayedTotals()).toEqual({ Camille: '−50', Hugo: '0', Inès: '−50', Léo: '+100' });
  });

  test('a draft prompts for the partner after a fifth player joins', async () => {
    await pressButton('Add Rose');
    await pressButton('After Léo');
    await applySeatChanges('From round 1');

    await pressButton('Continue round');

    expect(screen.getByRole('status')).toHaveTextContent('Choose the partner');
  });
});

describe('failed write', () => {
  beforeEach(async () => {
    const { database } = await renderScoreboard(buildGame());
    await fillRound();
    // Statement 1 is BEGIN, so statement 3 fails after a first row is written.
    database.failStatement(3);
    await pressButton('Save');
  });

  test('shows an error', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save\./);
  });

  test('keeps the form', () => {
    expect(getPreviewLabels()).toEqual(DEFAULT_PREVIEW_LABELS);
  });

  test('a retry saves one round', async () => {
    await pressButton('Save');

    expect(getRoundSentences()).toEqual([
      'Round 1, Garde won by 0, taken by Camille, Camille +150, Hugo −50, Inès −50, Léo −50',
    ]);
  });
});

describe('an undone round', () => {
  test('becomes the draft again', async () => {
    await renderScoreboard(buildGame());
    await recordRound();

    await pressButton('Undo');
    await pressButton('Continue round');

    expect(getPreviewLabels()).toEqual(DEFAULT_PREVIEW_LABELS);
  });

  test('does not overwrite a newer draft', async () => {
    await renderScoreboard(buildGame());
    await recordRound();
    await fillRound({ taker: 'Hugo' });
    await pressButton('Close');

    await pressButton('Undo');
    await pressButton('Continue round');

    expect(getPreviewLabels()).toContain('Hugo +150');
  });
});

test('Start over clears a resumed draft, except for its taker', async () => {
  await renderScoreboard(buildGame());
  await fillRound();
  await pressButton('Close');
  await pressButton('Continue round');

  await pressButton('Start over');

  expect(screen.getByText('Choose the contract')).toBeVisible();
});
