import { createSamplePlayers } from '@dev/fixtures/sample-players';
import { buildGame } from '@test/builders';
import { pressHardwareBack } from '@test/device-events';
import { renderApp } from '@test/render-app';
import { getDisplayedTotals, getLabels } from '@test/screen-queries';
import { changeText, pressButton, pressControl } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

/** Camille, Hugo and Inès share a game. Élise has no game, and Zoé is archived. */
function renderPlayers() {
  const players = createSamplePlayers(['Camille', 'Hugo', 'Inès', 'Élise', 'Zoé']).map(
    (player) => ({ ...player, archived: player.name === 'Zoé' }),
  );
  const games = [buildGame({ playerCount: 3, rounds: [{}] })];
  return renderApp({ url: '/players', players, games });
}

function getListedPlayerNames() {
  return getLabels(/^Actions for /).map((label) => label.replace('Actions for ', ''));
}

async function pressPlayerAction(playerName: string, actionTitle: string) {
  await pressButton(`Actions for ${playerName}`);
  await pressButton(actionTitle);
}

async function saveName(name: string) {
  changeText('Name', name);
  await pressButton('Save');
}

async function openNewGame() {
  await pressControl('tab', 'Home');
  await pressButton('New game');
}

async function openScoreboard() {
  await pressControl('tab', 'Home');
  await pressButton('Resume');
}

describe('editor', () => {
  test('a new profile is trimmed and listed in alphabetical order', async () => {
    await renderPlayers();
    await pressButton('New player');

    await saveName('  Fanny ');

    expect(getListedPlayerNames()).toEqual(['Camille', 'Élise', 'Fanny', 'Hugo', 'Inès', 'Zoé']);
  });

  test.each([
    { name: '   ', expectedError: 'Enter a name.' },
    { name: 'A'.repeat(21), expectedError: 'A name has 20 characters at most.' },
    { name: 'éLISE', expectedError: 'There is already a player called Élise.' },
    { name: 'ZOÉ', expectedError: 'An archived player is called Zoé.' },
  ])('the name "$name" shows "$expectedError"', async ({ name, expectedError }) => {
    await renderPlayers();
    await pressButton('New player');

    await saveName(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  test('a rename that changes only the case propagates to the existing game', async () => {
    await renderPlayers();
    await pressPlayerAction('Hugo', 'Name and colour');

    await saveName('HUGO');
    await openScoreboard();

    expect(getDisplayedTotals()).toEqual({ Camille: '+100', HUGO: '−50', Inès: '−50' });
  });

  test('the back button shows a confirmation before discarding a typed name', async () => {
    await renderPlayers();
    await pressButton('New player');
    changeText('Name', 'Fanny');

    await pressHardwareBack();

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  test('the back button shows a confirmation before discarding a changed colour', async () => {
    await renderPlayers();
    await pressPlayerAction('Hugo', 'Name and colour');
    await pressControl('radio', 'Olive');

    await pressHardwareBack();

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});

describe('removal', () => {
  test('a profile without games is deleted', async () => {
    await renderPlayers();
    await pressPlayerAction('Élise', 'Delete');

    await pressButton('Delete');

    expect(getListedPlayerNames()).toEqual(['Camille', 'Hugo', 'Inès', 'Zoé']);
  });

  test('an archived profile keeps its scores', async () => {
    await renderPlayers();
    await pressPlayerAction('Hugo', 'Archive');

    await pressButton('Archive');
    await openScoreboard();

    expect(getDisplayedTotals()).toEqual({ Camille: '+100', Hugo: '−50', Inès: '−50' });
  });

  test('an archived profile is not offered in New game', async () => {
    await renderPlayers();
    await pressPlayerAction('Hugo', 'Archive');

    await pressButton('Archive');
    await openNewGame();

    expect(getLabels(/^Add /)).toEqual(['Add Camille', 'Add Élise', 'Add Inès']);
  });

  test('archiving a profile removes its seat in New game', async () => {
    await renderPlayers();
    await openNewGame();
    await pressButton('Add Hugo');
    await pressButton('Close');
    await pressControl('tab', 'Players');
    await pressPlayerAction('Hugo', 'Archive');

    await pressButton('Archive');
    await openNewGame();

    expect(getLabels(/^Hugo/)).toEqual([]);
  });

  test('a profile restored from its menu is offered in New game', async () => {
    await renderPlayers();

    await pressPlayerAction('Zoé', 'Restore');
    await openNewGame();

    expect(getLabels(/^Add /)).toContain('Add Zoé');
  });

  test('a profile restored by typing its name is offered in New game', async () => {
    await renderPlayers();
    await pressButton('New player');
    await saveName('zoé');

    await pressButton('Restore Zoé');
    await openNewGame();

    expect(getLabels(/^Add /)).toContain('Add Zoé');
  });
});

describe('merge', () => {
  async function mergeProfiles(sourceName: string, targetName: string) {
    await pressPlayerAction(sourceName, 'Merge with another player');
    await pressButton(targetName);
    await pressButton('Merge');
  }

  test('the target profile receives the scores of the source profile', async () => {
    await renderPlayers();

    await mergeProfiles('Camille', 'Élise');
    await openScoreboard();

    expect(getDisplayedTotals()).toEqual({ Élise: '+100', Hugo: '−50', Inès: '−50' });
  });

  test('two profiles that share a game are refused', async () => {
    await renderPlayers();

    await mergeProfiles('Camille', 'Hugo');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'These two players sat in the same game, so they cannot be merged.',
    );
  });
});
