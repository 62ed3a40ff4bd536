import { buildGame } from '@test/builders';
import { pressHardwareBack } from '@test/device-events';
import { renderScoreboard } from '@test/render-app';
import { confirmSeatChanges } from '@test/scoreboard-actions';
import { getHeaderLabels } from '@test/screen-queries';
import { changeText, pressButton } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

import { addPlayer, pausePlayer, removePlayer } from '@/domain/game-seats';
import { unwrapResult } from '@/domain/result';

/** Camille has +150, the other three have −50, and Hugo deals. */
const ONE_ROUND_GAME = buildGame({ rounds: [{}] });

async function renderManagePlayers(game = ONE_ROUND_GAME) {
  await renderScoreboard(game);
  await pressButton('Manage players');
}

async function pressSeatAction(playerName: string, actionTitle: string) {
  await pressButton(playerName);
  await pressButton(actionTitle);
}

/** 8 active players, and Hugo paused. */
function buildFullGame() {
  const game = unwrapResult(pausePlayer(buildGame({ playerCount: 8 }), 'hugo'));
  return unwrapResult(addPlayer(game, 'basile', 0));
}

describe('seat changes', () => {
  test('a profile created inline starts at 0 in the chosen seat', async () => {
    await renderManagePlayers();
    await pressButton('New player');
    changeText('Name', 'Zoé');
    await pressButton('Add');

    await pressButton('After Inès');
    await confirmSeatChanges();

    expect(getHeaderLabels().slice(2)).toEqual(['Inès, −50', 'Zoé, 0', 'Léo, −50']);
  });

  test.each([
    {
      playerName: 'Hugo',
      actionTitle: 'Pause',
      expected: ['Hugo, −50, Paused', 'Inès, −50, Dealer', 'Léo, −50'],
    },
    {
      playerName: 'Hugo',
      actionTitle: 'Remove from the game',
      expected: ['Hugo, −50, Left', 'Inès, −50, Dealer', 'Léo, −50'],
    },
    {
      playerName: 'Hugo',
      actionTitle: 'Move down',
      expected: ['Inès, −50', 'Hugo, −50, Dealer', 'Léo, −50'],
    },
    {
      playerName: 'Léo',
      actionTitle: 'Deals the next round',
      expected: ['Hugo, −50', 'Inès, −50', 'Léo, −50, Dealer'],
    },
  ])(
    '"$actionTitle" on $playerName updates the scoreboard columns',
    async ({ playerName, actionTitle, expected }) => {
      await renderManagePlayers();

      await pressSeatAction(playerName, actionTitle);
      await confirmSeatChanges();

      expect(getHeaderLabels()).toEqual(['Camille, +150, Leader', ...expected]);
    },
  );

  test('a removed player who was in no round has no column', async () => {
    await renderManagePlayers(buildGame());

    await pressSeatAction('Inès', 'Remove from the game');
    await confirmSeatChanges();

    expect(getHeaderLabels()).toEqual(['Camille, 0, Dealer', 'Hugo, 0', 'Léo, 0']);
  });

  test.each([
    { seatState: 'paused', changeSeat: pausePlayer },
    { seatState: 'removed', changeSeat: removePlayer },
  ])('a $seatState player resumes with their column and total', async ({ changeSeat }) => {
    await renderManagePlayers(unwrapResult(changeSeat(ONE_ROUND_GAME, 'ines')));

    await pressButton('Bring Inès back');
    await confirmSeatChanges();

    expect(getHeaderLabels().slice(2)).toEqual(['Inès, −50', 'Léo, −50']);
  });

  test('pausing and resuming the dealer stages no change', async () => {
    await renderManagePlayers();
    await pressButton('Pause Hugo');

    await pressButton('Bring Hugo back');

    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  test('one confirmation lists every change, the next dealer and the dead player', async () => {
    await renderManagePlayers(buildGame({ playerCount: 6 }));
    await pressButton('Pause Camille');
    await pressButton('Add Rose');
    await pressButton('After Noé');

    await pressButton('Apply');

    expect(screen.getByLabelText('Change the table?')).toHaveTextContent(
      /CamilleTakes a break.*RoseJoins the game.*Hugo deals.*Dead: Hugo/,
    );
  });
});

describe('active player limits', () => {
  test('removing is refused when 3 players are active', async () => {
    await renderManagePlayers(buildGame({ playerCount: 3 }));

    await pressSeatAction('Hugo', 'Remove from the game');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'At least 3 players must stay in the game.',
    );
  });

  test.each(['Add Alice', 'Bring Hugo back'])(
    '"%s" is refused when 8 players are active',
    async (buttonName) => {
      await renderManagePlayers(buildFullGame());

      await pressButton(buttonName);

      expect(screen.getByRole('alert')).toHaveTextContent(/^The table is full: 8 players at most/);
    },
  );
});

describe('discard guard', () => {
  beforeEach(async () => {
    await renderManagePlayers();
    await pressButton('Pause Léo');
  });

  test('Keep editing after the back button keeps the staged change', async () => {
    await pressHardwareBack();

    await pressButton('Keep editing');

    expect(screen.getByRole('button', { name: 'Léo, Paused' })).toBeVisible();
  });

  test('Discard after Close leaves the game unchanged', async () => {
    await pressButton('Close');

    await pressButton('Discard');

    expect(getHeaderLabels()).toContain('Léo, −50');
  });
});
