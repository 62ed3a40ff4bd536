import { buildGame, type RoundOverrides } from '@test/builders';
import { renderScoreboard } from '@test/render-app';
import { getRankingLabels } from '@test/screen-queries';
import { pressButton } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

/** Camille wins a Garde worth 50, then Hugo a Garde sans worth 100. */
const LEAD_CHANGE_ROUNDS = [{}, { takerId: 'hugo', contract: 'gardeSans' }];

async function renderStandings(rounds: RoundOverrides[]) {
  await renderScoreboard(buildGame({ playerCount: 3, rounds }));
  await pressButton('Standings');
}

test('lists players by rank, with the gap to the leader and the last rank change', async () => {
  await renderStandings(LEAD_CHANGE_ROUNDS);

  expect(getRankingLabels()).toEqual([
    '1st, Hugo, +150, Leader, last round +200, up 1 place',
    '2nd, Camille, 0, 150 behind, last round −100, down 1 place',
    '3rd, Inès, −150, 300 behind, last round −100, down 1 place',
  ]);
});

test('two tied leaders rank 1, 1, 3', async () => {
  await renderStandings([{ takerId: 'ines', takerPoints: 16 }]);

  expect(getRankingLabels().map((label) => label.slice(0, 3))).toEqual(['1st', '1st', '3rd']);
});

test('the chart has a text alternative', async () => {
  await renderStandings(LEAD_CHANGE_ROUNDS);

  expect(screen.getByLabelText(/Hugo ends on \+150, between −50 and \+150\./)).toBeVisible();
});

test('a game without rounds shows the empty state', async () => {
  await renderStandings([]);

  expect(screen.getByRole('heading', { name: 'No rounds yet' })).toBeVisible();
});
