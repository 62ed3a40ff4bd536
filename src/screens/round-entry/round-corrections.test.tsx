import { appendRounds, buildDefaultRounds, buildGame, buildRules } from '@test/builders';
import { pressHardwareBack } from '@test/device-events';
import { renderScoreboard } from '@test/render-app';
import { getPreviewLabels } from '@test/round-entry-queries';
import { deleteRecordedRound, openRound, pressMenuItem } from '@test/scoreboard-actions';
import {
  getCheckedOptionLabels,
  getDisplayedTotals,
  getHeaderLabels,
  getRoundSentences,
} from '@test/screen-queries';
import {
  changeText,
  fillRound,
  pressButton,
  pressControl,
  selectOption,
  typeOnKeypad,
} from '@test/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';

import { changeGameRules } from '@/domain/game-rules';
import { pausePlayer } from '@/domain/game-seats';
import { unwrapResult } from '@/domain/result';

describe('edit', () => {
  test('editing round 2 of 4 changes the totals and not the dealer', async () => {
    await renderScoreboard(buildGame({ rounds: buildDefaultRounds(4) }));
    await openRound(2);

    await selectOption('Taker', 'Hugo');
    await pressButton('Save');

    expect(getHeaderLabels().slice(0, 2)).toEqual(['Camille, +400, Leader, Dealer', 'Hugo, 0']);
  });

  test('uses the players of the round, including one who has since been paused', async () => {
    await renderScoreboard(unwrapResult(pausePlayer(buildGame({ rounds: [{}] }), 'leo')));
    await openRound(1);

    await selectOption('Contract', 'Petite');

    expect(getPreviewLabels()).toEqual(['Camille +75', 'Hugo −25', 'Inès −25', 'Léo −25']);
  });

  test('keeps a recorded Pousse contract after its rule is switched off', async () => {
    const rounds = [{ contract: 'pousse' }];
    const game = buildGame({ rules: { pousseContractEnabled: true }, rounds });
    await renderScoreboard(changeGameRules(game, buildRules()));

    await openRound(1);

    expect(getPreviewLabels()).toContain('Hugo −38');
  });

  test('shows a recorded Misère after its rule is switched off', async () => {
    const game = buildGame({ rules: { miseryEnabled: true }, rounds: [{ miseres: ['hugo'] }] });
    await renderScoreboard(changeGameRules(game, buildRules()));

    await openRound(1);

    expect(screen.getByRole('button', { name: 'Bonuses, Misère, Hugo' })).toBeVisible();
  });

  test('uses the current rules', async () => {
    await renderScoreboard(changeGameRules(buildGame({ rounds: [{}] }), buildRules({ base: 30 })));

    await openRound(1);

    expect(getPreviewLabels()).toContain('Hugo −60');
  });

  test('shows a notice when the rules have changed since the round was scored', async () => {
    await renderScoreboard(changeGameRules(buildGame({ rounds: [{}] }), buildRules({ base: 30 })));

    await openRound(1);

    expect(screen.getByRole('status', { name: /^The rules have changed/ })).toBeVisible();
  });

  test('shows the margin when the stored pointsMode is margin', async () => {
    const game = buildGame({ rounds: [{ takerPoints: 38 }] });
    await renderScoreboard(game, { settings: { pointsMode: 'margin' } });

    await openRound(1);

    expect(getCheckedOptionLabels()).toContain('Lost by, 38 points, 3');
  });

  test('Discard after the back button leaves the round unchanged', async () => {
    await renderScoreboard(buildGame({ rounds: [{}] }));
    await openRound(1);
    await typeOnKeypad(60);

    await pressHardwareBack();
    await pressButton('Discard');

    expect(getDisplayedTotals().Camille).toBe('+150');
  });
});

describe('insert and delete', () => {
  test('Insert adds a round before the opened round', async () => {
    await renderScoreboard(buildGame({ rounds: [{}, { contract: 'petite' }] }));
    await openRound(2);

    await pressMenuItem('Insert a forgotten round before');
    await pressButton('All passed');
    await pressButton('Save');

    expect(getRoundSentences()).toEqual([
      expect.stringMatching(/^Round 1, Garde/),
      expect.stringMatching(/^Round 2, All passed/),
      expect.stringMatching(/^Round 3, Petite/),
    ]);
  });

  test('Insert shows a confirmation before discarding an unsaved edit', async () => {
    await renderScoreboard(buildGame({ rounds: [{}] }));
    await openRound(1);
    await typeOnKeypad(60);

    await pressMenuItem('Insert a forgotten round before');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  test('Discard after Insert opens an empty form', async () => {
    await renderScoreboard(buildGame({ rounds: [{}] }));
    await openRound(1);
    await typeOnKeypad(60);
    await pressMenuItem('Insert a forgotten round before');

    await pressButton('Discard');

    expect(screen.getByRole('status')).toHaveTextContent('Choose the taker');
  });

  test('deleting a round with an unsaved edit returns to the scoreboard', async () => {
    await renderScoreboard(buildGame({ rounds: [{}] }));
    await openRound(1);
    await typeOnKeypad(60);

    await pressMenuItem('Delete this round');
    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'Who takes?' })).toBeVisible();
  });

  test('deleting the last round returns the deal to its dealer', async () => {
    await renderScoreboard(buildGame({ rounds: buildDefaultRounds(2) }));

    await deleteRecordedRound(2);

    expect(getHeaderLabels()).toContain('Hugo, −50, Dealer');
  });

  test('the deletion of an all-passed round warns that the next contract changes', async () => {
    const rounds = [{ kind: 'passed' }, {}];
    await renderScoreboard(buildGame({ rules: { pousseEnabled: true }, rounds }));
    await openRound(1);

    await pressMenuItem('Delete this round');

    expect(screen.getByText('The contract that follows will count ×1 instead.')).toBeVisible();
  });

  test('the deletion shows each total before and after', async () => {
    await renderScoreboard(buildGame({ rounds: buildDefaultRounds(2) }));
    await openRound(1);

    await pressMenuItem('Delete this round');

    expect(screen.getByRole('group', { name: 'Camille, from +300 to +150' })).toBeVisible();
  });

  test('deleting an all-passed round removes the Pousse of the next contract', async () => {
    const rounds = [{ kind: 'passed' }, {}];
    await renderScoreboard(buildGame({ rules: { pousseEnabled: true }, rounds }));

    await deleteRecordedRound(1);

    expect(getDisplayedTotals().Camille).toBe('+150');
  });
});

describe('dealer and dead players', () => {
  const sixPlayerGame = buildGame({ playerCount: 6, rounds: [{ takerId: 'ines' }] });

  test('correcting the dead player rescores the round', async () => {
    await renderScoreboard(sixPlayerGame);
    await openRound(1);
    await pressButton('Round 1, Camille deals · Dead: Camille');

    await pressControl('checkbox', 'Dead this round, Camille');
    await pressControl('checkbox', 'Dead this round, Noé');
    await pressButton('Apply');
    await pressButton('Save');

    expect(getDisplayedTotals()).toMatchObject({ Camille: '−50', Inès: '+200', Noé: '0' });
  });

  test('6 dealt players show a field error', async () => {
    await renderScoreboard(sixPlayerGame);
    await openRound(1);
    await pressButton(/Camille deals/);

    await pressControl('checkbox', 'Dead this round, Camille');

    expect(screen.getByRole('alert')).toHaveTextContent('3 to 5 players must be dealt in.');
  });

  test('the deal passes to the seat after the corrected dealer of a new round', async () => {
    await renderScoreboard(buildGame());
    await fillRound();
    await pressButton(/Camille deals/);

    await selectOption('Dealer', 'Inès');
    await pressButton('Apply');
    await pressButton('Save');

    expect(getHeaderLabels()).toContain('Léo, −50, Dealer');
  });

  test('a dead dealer can pay a penalty once the dead player is corrected', async () => {
    await renderScoreboard(buildGame({ playerCount: 6 }), {
      url: '/game/game-1/round?mode=penalty',
    });

    await pressButton('Dealer and dead players');
    await pressControl('checkbox', 'Dead this round, Camille');
    await pressControl('checkbox', 'Dead this round, Noé');
    await pressButton('Apply');
    await selectOption('Who pays', 'Camille');

    expect(getPreviewLabels()).toEqual([
      'Camille −40',
      'Hugo +10',
      'Inès +10',
      'Léo +10',
      'Margot +10',
    ]);
  });

  test('a player who was wrongly paused can be added to a recorded round', async () => {
    const pausedGame = unwrapResult(pausePlayer(buildGame(), 'leo'));
    await renderScoreboard(appendRounds(pausedGame, [{}]));
    await openRound(1);

    await pressButton(/^Round 1, Camille deals/);
    await pressControl('checkbox', 'Add to this round, Léo');
    await pressButton('Apply');

    expect(getPreviewLabels()).toEqual(['Camille +150', 'Hugo −50', 'Inès −50', 'Léo −50']);
  });
});

describe('imported round', () => {
  beforeEach(async () => {
    const deltas = { camille: 90, hugo: -30, ines: -30, leo: -30 };
    await renderScoreboard(buildGame({ rounds: [{ kind: 'imported', deltas }] }));
    await openRound(1);
  });

  test('deltas that sum to 0 are saved as typed', async () => {
    changeText('Camille', '100');
    // While the sum is not 0, the empty preview column is labelled "Hugo" too.
    fireEvent.changeText(screen.getAllByLabelText('Hugo')[0], '-40');
    await pressButton('Save');

    expect(getDisplayedTotals()).toEqual({ Camille: '+100', Hugo: '−40', Inès: '−30', Léo: '−30' });
  });

  test('the footer reports a sum other than 0', () => {
    changeText('Camille', '100');

    expect(screen.getByRole('status', { name: /must add up to 0, not \+10\./ })).toBeVisible();
  });
});

describe('with Pousse, and a contract, an all-passed round and a contract', () => {
  beforeEach(async () => {
    const rounds = [{}, { kind: 'passed' }, {}];
    await renderScoreboard(buildGame({ rules: { pousseEnabled: true }, rounds }));
  });

  test('changing round 1 to all passed shows only the resulting multiplier of round 3', async () => {
    await openRound(1);

    await pressButton('All passed');

    expect(screen.getByText(/ counts? ×/)).toHaveTextContent(
      'The contract that follows will count ×4 instead.',
    );
  });

  test('changing round 2 to a contract warns that round 3 loses its multiplier', async () => {
    await openRound(2);
    await pressButton('Someone took after all');

    await selectOption('Taker', 'Hugo');
    await selectOption('Contract', 'Petite');
    await selectOption('Attack’s oudlers', '2');
    await typeOnKeypad(41);

    expect(screen.getByText('The contract that follows will count ×1 instead.')).toBeVisible();
  });

  test('an edit that keeps the multiplier of round 3 shows no warning', async () => {
    await openRound(1);

    await selectOption('Contract', 'Petite');

    expect(screen.queryByText(/^The contract that follows/)).toBeNull();
  });
});
