import { buildGame } from '@test/builders';
import { relaunchApp, renderScoreboard } from '@test/render-app';
import { getPreviewLabels } from '@test/round-entry-queries';
import { getCheckedOptionLabels, getControl, getDisplayedTotals } from '@test/screen-queries';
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

async function startGarde() {
  await pressPlayerHeader('Camille');
  await selectOption('Contract', 'Garde');
}

async function selectPointsMode(modeTitle: string) {
  await pressButton(/^How to give the points/);
  await pressControl('radio', modeTitle);
}

describe('steps', () => {
  test('a 4-player round without bonuses takes 6 taps', async () => {
    await renderScoreboard(buildGame());

    await pressPlayerHeader('Hugo');
    await selectOption('Contract', 'Garde');
    await selectOption('Attack’s oudlers', 2);
    await pressButton('4');
    await pressButton('7');
    await pressButton('Save');

    expect(getDisplayedTotals()).toEqual({ Camille: '−62', Hugo: '+186', Inès: '−62', Léo: '−62' });
  });

  test('a round with a partner takes 7 taps', async () => {
    await renderScoreboard(buildGame({ playerCount: 5 }));

    await pressPlayerHeader('Hugo');
    await selectOption('Contract', 'Garde');
    await selectOption('Partner', 'Léo');
    await selectOption('Attack’s oudlers', 2);
    await pressButton('4');
    await pressButton('7');
    await pressButton('Save');

    expect(getDisplayedTotals()).toMatchObject({ Camille: '−62', Hugo: '+124', Léo: '+62' });
  });

  test('nothing from the previous round is preselected', async () => {
    await renderScoreboard(buildGame({ playerCount: 5 }));
    await recordRound({ partner: 'Léo' });

    await pressButton('New round');

    // The only checked control is the empty points field that receives the keypad's input.
    expect(getCheckedOptionLabels()).toEqual(['Attack']);
  });

  test.each([
    { answeredStepCount: 0, expected: 'Choose the taker' },
    { answeredStepCount: 1, expected: 'Choose the contract' },
    { answeredStepCount: 2, expected: 'Choose the partner' },
    { answeredStepCount: 3, expected: 'Choose the number of oudlers' },
    { answeredStepCount: 4, expected: 'Enter the points' },
  ])(
    'the footer reads "$expected" after $answeredStepCount steps',
    async ({ answeredStepCount, expected }) => {
      const answers = [
        ['Taker', 'Hugo'],
        ['Contract', 'Petite'],
        ['Partner', 'Léo'],
        ['Attack’s oudlers', 0],
      ];
      await renderScoreboard(buildGame({ playerCount: 5 }));
      await pressButton('New round');

      for (const [groupLabel, optionLabel] of answers.slice(0, answeredStepCount)) {
        await selectOption(groupLabel, optionLabel);
      }

      expect(screen.getByRole('status')).toHaveTextContent(expected);
    },
  );

  test('a taker who calls themself plays alone against 4', async () => {
    await renderScoreboard(buildGame({ playerCount: 5 }));

    await recordRound({ taker: 'Hugo', partner: 'Hugo' });

    expect(getDisplayedTotals()).toMatchObject({ Camille: '−50', Hugo: '+200' });
  });
});

describe('card points', () => {
  test('points typed for the defence give the attack the remainder of 91', async () => {
    await renderScoreboard(buildGame());
    await startGarde();
    await selectOption('Attack’s oudlers', 2);

    await pressControl('radio', 'Defence, 1 oudler');
    await typeOnKeypad(30.5);

    expect(getControl('radio', 'Attack, 2 oudlers, 60.5')).toBeVisible();
  });

  test('91.5 points show a field error and disable Save', async () => {
    await renderScoreboard(buildGame());

    await fillRound({ points: 91.5 });

    expect(screen.getByRole('alert')).toHaveTextContent('Points go from 0 to 91.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('40.5 points with 2 oudlers lose a Garde by 1', async () => {
    await renderScoreboard(buildGame());

    await fillRound({ oudlers: 2, points: 40.5 });

    expect(getPreviewLabels()).toEqual(['Camille −156', 'Hugo +52', 'Inès +52', 'Léo +52']);
  });

  test('40.5 points read "40,5" in French', async () => {
    const game = buildGame({ rounds: [{ takerPoints: 40.5 }] });
    await renderScoreboard(game, { settings: { language: 'fr' } });

    await pressButton(/^Donne 1, Garde chutée de 1, /);

    expect(getControl('radio', 'Attaque, 2 bouts, 40,5')).toBeVisible();
  });

  test('the preview equals the saved score with 53.5 points and a partner', async () => {
    await renderScoreboard(buildGame({ playerCount: 5 }));
    await fillRound({ partner: 'Léo', oudlers: 1, points: 53.5 });
    const previewLabels = getPreviewLabels();

    await pressButton('Save');

    expect(previewLabels).toContain('Camille +112');
    expect(getDisplayedTotals().Camille).toBe('+112');
  });

  test('91 points with 2 oudlers show a hint and leave Save enabled', async () => {
    await renderScoreboard(buildGame());

    await fillRound({ oudlers: 2, points: 91 });

    expect(screen.getByText(/^Check: too many points/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

describe('margin', () => {
  beforeEach(async () => {
    await renderScoreboard(buildGame(), { settings: { pointsMode: 'margin' } });
    await startGarde();
    await selectOption('Attack’s oudlers', 2);
  });

  test('a Garde lost by 3 scores -56', async () => {
    await pressControl('radio', 'Lost by');
    await typeOnKeypad(3);
    await pressButton('Save');

    expect(getDisplayedTotals()).toMatchObject({ Camille: '−168', Hugo: '+56' });
  });

  test.each([
    { field: 'Won by', margin: 51, expectedError: 'This contract can be won by 50 at most.' },
    { field: 'Lost by', margin: 0, expectedError: 'This contract can be lost by ½ to 41.' },
  ])('"$field $margin" shows a field error', async ({ field, margin, expectedError }) => {
    await pressControl('radio', field);

    await typeOnKeypad(margin);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });
});

describe('card counter', () => {
  beforeEach(async () => {
    await renderScoreboard(buildGame(), { settings: { pointsMode: 'cards' } });
    await startGarde();
  });

  test('the pile of the defence determines the oudlers and points of the attack', async () => {
    await pressControl('radio', 'Defence');

    await pressControl('checkbox', 'Oudler, Excuse');
    for (const rank of ['Kings', 'Queens', 'Knights', 'Jacks', 'Other cards']) {
      await pressButton(`${rank}, add 1`);
    }

    expect(getControl('radio', 'Attack, 2 oudlers, 74')).toBeVisible();
  });

  test('adding 60 other cards counts the 59 of the deck', async () => {
    for (let pressCount = 0; pressCount < 6; pressCount += 1) {
      await pressButton('Other cards, add 10');
    }

    expect(getControl('radio', 'Attack, 0 oudlers, 29.5')).toBeVisible();
  });
});

describe('mode switch', () => {
  test('typed points convert to a margin', async () => {
    await renderScoreboard(buildGame());
    await fillRound({ oudlers: 2, points: 38 });

    await selectPointsMode('Margin');

    expect(getCheckedOptionLabels()).toContain('Lost by, 38 points, 3');
  });

  test('the mode is kept for the next round after a relaunch', async () => {
    const { database } = await renderScoreboard(buildGame());
    await fillRound();
    await selectPointsMode('Margin');
    await pressButton('Save');

    await relaunchApp(database, { url: '/game/game-1' });
    await pressButton('New round');

    expect(screen.getByRole('button', { name: 'How to give the points, Margin' })).toBeVisible();
  });
});
