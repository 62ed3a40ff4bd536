import { createSamplePlayers } from '@dev/fixtures/sample-players';
import { buildGame, buildTiedGame } from '@test/builders';
import { renderSummary } from '@test/render-app';
import {
  getDisplayedTotals,
  getHeaderLabels,
  getLabels,
  getRankingLabels,
} from '@test/screen-queries';
import { pressButton, recordRound } from '@test/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';

/** Running totals of Camille: +210, +241, +241, +391, +291. */
const FINISHED_GAME = buildGame({
  status: 'finished',
  rounds: [
    { takerId: 'camille', takerPoints: 51 },
    { takerId: 'hugo', contract: 'petite', takerPoints: 35 },
    { kind: 'passed' },
    { takerId: 'camille' },
    { takerId: 'ines', contract: 'gardeSans' },
  ],
});

async function openImagePreview(game = FINISHED_GAME) {
  const { services } = await renderSummary(game);
  await pressButton('Share image');
  return services;
}

describe('ranking', () => {
  test('shows the rank and total of every player', async () => {
    await renderSummary(FINISHED_GAME);

    expect(getRankingLabels().sort()).toEqual([
      '1st, Camille, +291',
      '2nd, Inès, +211',
      '3rd, Léo, −189',
      '4th, Hugo, −313',
    ]);
  });

  test('tied players share first place', async () => {
    await renderSummary(buildTiedGame());

    expect(getRankingLabels().sort()).toEqual([
      '1st, Camille, +100',
      '1st, Hugo, +100',
      '3rd, Inès, −200',
    ]);
  });

  test('a fourth tied winner is also first', async () => {
    await renderSummary(buildGame({ playerCount: 5, rounds: [{ takerPoints: 16 }] }));

    expect(getLabels(/^1st, /).sort()).toEqual([
      '1st, Hugo, +100',
      '1st, Inès, +100',
      '1st, Léo, +100',
      '1st, Margot, +100',
    ]);
  });

  test('a game in progress is not presented as final', async () => {
    await renderSummary({ ...FINISHED_GAME, status: 'inProgress' });

    expect(screen.getByRole('heading', { name: 'So far' })).toBeVisible();
  });

  test('a game with no rounds has no winner', async () => {
    await renderSummary(buildGame({ status: 'finished' }));

    expect(screen.getByRole('heading', { name: 'No rounds yet' })).toBeVisible();
    expect(getRankingLabels()).toEqual([]);
  });
});

describe('chart', () => {
  test.each([
    { locationX: -20, pointLabel: 'Start', expectedTotal: 'Camille 0' },
    { locationX: 140, pointLabel: 'Round 2', expectedTotal: 'Camille +241' },
    { locationX: 900, pointLabel: 'Round 5', expectedTotal: 'Camille +291' },
  ])(
    'a tap at x = $locationX shows the totals of $pointLabel',
    async ({ locationX, pointLabel, expectedTotal }) => {
      await renderSummary(FINISHED_GAME);
      const chart = screen.getByRole('img', { name: /^Score chart over 5 rounds/ });

      fireEvent(chart, 'responderGrant', { nativeEvent: { locationX } });
      fireEvent(chart, 'responderRelease', { nativeEvent: { locationX } });

      expect(screen.getByText(pointLabel)).toBeVisible();
      expect(screen.getByRole('group', { name: expectedTotal })).toBeVisible();
    },
  );

  test.each([
    { offsetX: 2, expectedCount: 0 },
    { offsetX: 30, expectedCount: 1 },
  ])(
    'a drag with offsetX=$offsetX selects $expectedCount point',
    async ({ offsetX, expectedCount }) => {
      await renderSummary(FINISHED_GAME);
      const chart = screen.getByRole('img', { name: /^Score chart over 5 rounds/ });

      fireEvent(chart, 'responderGrant', { nativeEvent: { pageX: 100 } });
      fireEvent(chart, 'responderMove', { nativeEvent: { pageX: 100 - offsetX, locationX: 0 } });

      expect(screen.queryAllByText('Start')).toHaveLength(expectedCount);
    },
  );
});

describe('contracts and highlights', () => {
  test('contracts won and lost are counted overall', async () => {
    await renderSummary(FINISHED_GAME);

    expect(screen.getByText('3 contracts won')).toBeVisible();
    expect(screen.getByText('1 lost')).toBeVisible();
  });

  test('contracts won and lost are counted per player', async () => {
    await renderSummary(FINISHED_GAME);

    expect(getLabels(/ lost$|Never took$/)).toEqual([
      'Camille, 2 won · 0 lost',
      'Hugo, 0 won · 1 lost',
      'Inès, 1 won · 0 lost',
      'Léo, Never took',
    ]);
  });

  test('a won contract with a negative score counts as won', async () => {
    await renderSummary(
      buildGame({ rounds: [{ oudlers: 3, takerPoints: 50, chelem: 'announcedFailed' }] }),
    );

    expect(screen.getByText('1 contract won')).toBeVisible();
  });

  test('highlights name the best round, the most frequent taker and the longest lead', async () => {
    await renderSummary(FINISHED_GAME);

    expect(getLabels(/^(Biggest win|Took most often|Most rounds in the lead), /)).toEqual([
      'Biggest win, +300, Inès · Round\u00A05',
      'Took most often, 2, Camille',
      'Most rounds in the lead, 5, Camille',
    ]);
  });

  test('Biggest win names every player who scored it in that round', async () => {
    await renderSummary(buildTiedGame());

    expect(getLabels(/^Biggest win, /)).toEqual([
      'Biggest win, +100, Camille, Hugo · Round\u00A01',
    ]);
  });
});

describe('Rematch', () => {
  test('seats the same players at 0 with the next dealer', async () => {
    await renderSummary(FINISHED_GAME);

    await pressButton('Rematch');

    expect(getHeaderLabels()).toEqual(['Camille, 0', 'Hugo, 0, Dealer', 'Inès, 0', 'Léo, 0']);
  });

  test('keeps the rules of the game', async () => {
    await renderSummary(buildGame({ status: 'finished', rules: { base: 50 }, rounds: [{}] }));

    await pressButton('Rematch');
    await recordRound({ taker: 'Léo' });

    expect(getDisplayedTotals().Léo).toBe('+300');
  });
});

describe('image', () => {
  test('shows both tied winners', async () => {
    await openImagePreview(buildTiedGame());

    expect(screen.getByRole('heading', { name: 'Image' })).toBeVisible();
    expect(getLabels(/^1st, /).sort()).toEqual(['1st, Camille, +100', '1st, Hugo, +100']);
  });

  test('Share image shares a PNG that is 1080 px wide', async () => {
    const services = await openImagePreview();

    await pressButton('Share image');

    const { fileName, pixelWidth } = services.share.shareImage.mock.lastCall[0];
    expect({ fileName, pixelWidth }).toEqual({
      fileName: 'tarot-2027-01-09.png',
      pixelWidth: 1080,
    });
  });

  test('a failed share shows an error', async () => {
    const services = await openImagePreview();
    services.share.shareImage.mockRejectedValue(new Error('captureRef failed'));

    await pressButton('Share image');

    expect(screen.getByRole('alert')).toHaveTextContent(/^That did not work/);
  });

  test('Save image confirms the save', async () => {
    await openImagePreview();

    await pressButton('Save image');

    expect(screen.getByRole('status')).toHaveTextContent('Image saved to your photos');
  });

  test('a denied photo permission shows a notice', async () => {
    const services = await openImagePreview();
    services.share.saveImage.mockResolvedValue('permissionDenied');

    await pressButton('Save image');

    expect(screen.getByRole('status')).toHaveTextContent(/not allowed to add to your photos/);
  });

  test('a denied photo permission offers the system settings', async () => {
    const services = await openImagePreview();
    services.share.saveImage.mockResolvedValue('permissionDenied');
    await pressButton('Save image');

    await pressButton('Open settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('PDF', () => {
  test('contains the rounds and the totals, without Premium', async () => {
    const { services } = await renderSummary(buildTiedGame());

    await pressButton('Printable score sheet');

    const [, html] = services.share.sharePdf.mock.lastCall;
    const text = html.replace(/(<[^>]+>|\s)+/g, ' ');
    expect(text).toContain(
      'Garde lost by 25, taken by Inès · 2 oudlers · 16 points +100 +100 −200 Total +100 +100 −200',
    );
  });

  test('names the player of each Misère', async () => {
    const game = buildGame({
      rules: { miseryEnabled: true },
      rounds: [{ miseres: ['hugo', 'ines', 'ines'] }],
    });
    const { services } = await renderSummary(game);

    await pressButton('Printable score sheet');

    const [, html] = services.share.sharePdf.mock.lastCall;
    expect(html).toContain('Misère (Hugo) · Double Misère (Inès)');
  });

  test('escapes markup in a name', async () => {
    const players = createSamplePlayers(['<b>Zoé', 'Hugo', 'Inès']);
    const game = buildGame({ playerIds: players.map(({ id }) => id), rounds: [{}] });
    const { services } = await renderSummary(game, { players });

    await pressButton('Printable score sheet');

    const [, html] = services.share.sharePdf.mock.lastCall;
    expect(html).toContain('&lt;b&gt;Zoé');
    expect(html).not.toContain('<b>Zoé');
  });
});
