import { buildGame, type GameOverrides } from '@test/builders';
import { renderScoreboard } from '@test/render-app';
import { pressMenuItem } from '@test/scoreboard-actions';
import { getLabels } from '@test/screen-queries';

async function renderReference(overrides: GameOverrides) {
  await renderScoreboard(buildGame(overrides));
  await pressMenuItem('Rules reference');
}

test.each([
  { playerCount: 3, expected: ['Cards each, 24', 'Cards in the chien, 6'] },
  { playerCount: 4, expected: ['Cards each, 18', 'Cards in the chien, 6'] },
  { playerCount: 7, expected: ['Cards each, 15', 'Cards in the chien, 3'] },
])('shows the deal format for $playerCount players', async ({ playerCount, expected }) => {
  await renderReference({ playerCount });

  expect(getLabels(/^Cards /)).toEqual(expected);
});

test('shows the poignée values of the game with the trump counts for its player count', async () => {
  const rules = { poignee: { simple: 25, double: 50, triple: 75 } };

  await renderReference({ playerCount: 3, rules });

  expect(getLabels(/ poignée, /)).toEqual([
    'Simple poignée, 25, 13 trumps',
    'Double poignée, 50, 15 trumps',
    'Triple poignée, 75, 18 trumps',
  ]);
});

test('shows the thresholds of the game', async () => {
  await renderReference({ rules: { thresholds: { 0: 60, 1: 50, 2: 40, 3: 30 } } });

  expect(getLabels(/^\d oudler/)).toEqual([
    '0 oudlers, 60',
    '1 oudler, 50',
    '2 oudlers, 40',
    '3 oudlers, 30',
  ]);
});

test('shows card values with a decimal comma in French', async () => {
  const options = { url: '/game/game-1/reference', settings: { language: 'fr' } };

  await renderScoreboard(buildGame(), options);

  expect(getLabels(/^(Rois|Dames|Cavaliers|Valets), /)).toEqual([
    'Rois, 4,5, 4 cartes',
    'Dames, 3,5, 4 cartes',
    'Cavaliers, 2,5, 4 cartes',
    'Valets, 1,5, 4 cartes',
  ]);
});
