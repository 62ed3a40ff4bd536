import { buildDefaultRounds, buildGame } from '@test/builders';
import { relaunchApp, renderApp, renderSummary } from '@test/render-app';
import { getDisplayedTotals, getRoundSentences } from '@test/screen-queries';
import { getLastSharedFile } from '@test/test-services';
import { pickImportFile } from '@test/transfer-helpers';
import { pickDate, pressButton, selectOption } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

const PLAIN_SHEET = 'Anne,Paul,Zoé\n100,-50,-50\n40,70,-110';

async function openCsv(content: string | Uint8Array) {
  const { services } = await renderApp({ url: '/import' });
  await pickImportFile(services, content);
}

test.each([
  ['The round’s scores', { Anne: '+140', Paul: '+20', Zoé: '−160' }],
  ['Running totals', { Anne: '+40', Paul: '+70', Zoé: '−110' }],
])('the rows of a plain sheet can be read as "%s"', async (rowMode, expectedTotals) => {
  await openCsv(PLAIN_SHEET);

  await selectOption('Each row holds', rowMode);
  await pressButton('Import the game');

  expect(getDisplayedTotals()).toEqual(expectedTotals);
});

test('running totals keep a last row that equals the sum of the rows above', async () => {
  await openCsv('Anne,Paul,Zoé\n100,-50,-50\n200,-100,-100\n300,-150,-150');

  await selectOption('Each row holds', 'Running totals');
  await pressButton('Import the game');

  expect(getDisplayedTotals()).toEqual({ Anne: '+300', Paul: '−150', Zoé: '−150' });
});

test('the game has the date picked in the preview', async () => {
  await openCsv(PLAIN_SHEET);

  pickDate('Date of the game', new Date(2025, 6, 14).getTime());
  await pressButton('Import the game');

  expect(screen.getByRole('heading', { name: '14 July 2025' })).toBeVisible();
});

test('an export saved again by a French spreadsheet is read without its title and total rows', async () => {
  await openCsv(
    [
      'Tarot du vendredi;;;;;;;;;',
      'Round;Dealer;Taker;Contract;Partner;Oudlers;Points;Anne;Paul;Zoé',
      '1;Anne; Paul ;GARDE;;2;40,5;52;-104;52',
      ';;;;;;;;;',
      'Total;;;;;;;52;-104;52',
    ].join('\r\n'),
  );

  await pressButton('Import the game');

  expect(getRoundSentences()).toEqual([
    'Round 1, Garde lost by 1, taken by Paul, Anne +52, Paul −104, Zoé +52',
  ]);
});

test('the export of a local game with two equal rounds is recognised as identical', async () => {
  const game = buildGame({ rounds: buildDefaultRounds(2) });
  const exporter = await renderSummary(game, { store: 'owned' });
  await pressButton('Export CSV');
  const { services } = await relaunchApp(exporter.database, { url: '/import' });

  await pickImportFile(services, getLastSharedFile(exporter.services).bytes);

  expect(screen.getByRole('status')).toHaveTextContent('This game is already on this phone.');
});

test.each([
  [
    'an unbalanced row',
    `${PLAIN_SHEET}\n60,-30,-20`,
    /^Row 4: the scores add up to \+?10 instead of 0/,
  ],
  ['Latin-1 text', Buffer.from(PLAIN_SHEET, 'latin1'), /choose Save As, then “CSV UTF-8”/],
  ['a repeated name', 'Zoé,Paul,ZOÉ\n100,-50,-50', /^Two columns are called “ZOÉ”/],
  ['more than 2 MB', PLAIN_SHEET.padEnd(2_200_000), /^This file exceeds the limit of 2 MB/],
])('a sheet with %s is rejected with its cause', async (_description, content, message) => {
  await openCsv(content);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.queryByRole('button', { name: 'Import the game' })).toBeNull();
});
