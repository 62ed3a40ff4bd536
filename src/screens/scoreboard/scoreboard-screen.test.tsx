import { buildDefaultRounds, buildGame, GAME_START_TIME } from '@test/builders';
import { describeOnPlatform } from '@test/platform-tests';
import { relaunchApp, renderApp, renderScoreboard } from '@test/render-app';
import { deleteRecordedRound, openRound, pressMenuItem } from '@test/scoreboard-actions';
import {
  getCheckedOptionLabels,
  getHeaderLabels,
  getLabels,
  getRoundSentences,
} from '@test/screen-queries';
import { fillRound, pickDate, pressButton, recordRound, typeOnKeypad } from '@test/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { useKeepAwake } from 'expo-keep-awake';
import { FlatList, StyleSheet } from 'react-native';

jest.mock('expo-keep-awake');

const ONE_ROUND_GAME = buildGame({ rounds: [{}] });
const ONE_ROUND_HEADERS = ['Camille, +150, Leader', 'Hugo, −50, Dealer', 'Inès, −50', 'Léo, −50'];
const PREVIOUS_DAY_TIME = subDays(GAME_START_TIME, 1).getTime();

/** Jest has no layout, so this reports a viewport to the list before the scroll event. */
function scrollRoundList(offset: number) {
  const roundList = screen.UNSAFE_getAllByType(FlatList).find(({ props }) => props.inverted);
  const layout = { x: 0, y: 0, width: 390, height: 500 };
  fireEvent(roundList, 'layout', { nativeEvent: { layout } });
  fireEvent(roundList, 'scroll', { nativeEvent: { contentOffset: { y: offset } } });
  return roundList;
}

/** Renders a scoreboard of 8 players, 360 pt wide, at `fontScale`. */
async function measureScoreFontSize(fontScale: number) {
  const game = buildGame({ playerCount: 8, rounds: [{}] });
  await renderScoreboard(game, { window: { width: 360, fontScale } });
  return StyleSheet.flatten(screen.getAllByText('+200').at(-1).props.style).fontSize;
}

describe('Undo', () => {
  test('reverts a saved round and the dealer, in the database too', async () => {
    const { database } = await renderScoreboard(ONE_ROUND_GAME);
    await recordRound({ taker: 'Léo' });

    await pressButton('Undo');
    await relaunchApp(database, { url: '/game/game-1' });

    expect(getHeaderLabels()).toEqual(ONE_ROUND_HEADERS);
  });

  test('reverts an edit', async () => {
    await renderScoreboard(ONE_ROUND_GAME);
    await openRound(1);
    await typeOnKeypad(30);
    await pressButton('Save');

    await pressButton('Undo');

    expect(getHeaderLabels()).toEqual(ONE_ROUND_HEADERS);
  });

  test('reverts a deletion', async () => {
    await renderScoreboard(ONE_ROUND_GAME);
    await deleteRecordedRound(1);

    await pressButton('Undo');

    expect(getHeaderLabels()).toEqual(ONE_ROUND_HEADERS);
  });
});

describe('finish and resume', () => {
  test('finishing opens the results', async () => {
    await renderScoreboard(ONE_ROUND_GAME);

    await pressButton('Finish');
    await pressButton('Finish the game');

    expect(screen.getByRole('heading', { name: 'Results' })).toBeVisible();
  });

  test('the confirmation warns that a draft is not counted', async () => {
    await renderScoreboard(ONE_ROUND_GAME);
    await fillRound();
    await pressButton('Close');

    await pressButton('Finish');

    expect(screen.getByRole('status')).toHaveTextContent(/is not counted/);
  });

  test('a resumed game keeps its totals and its dealer', async () => {
    await renderScoreboard({ ...ONE_ROUND_GAME, status: 'finished' });

    await pressButton('Resume');

    expect(getHeaderLabels()).toEqual(ONE_ROUND_HEADERS);
  });

  test.each([
    { kind: 'roundCount', value: 1, expected: 'Last round played. Finish, or play on!' },
    { kind: 'targetScore', value: 150, expected: '150 points reached. Finish, or play on!' },
  ])('reaching a $kind of $value offers to finish', async ({ kind, value, expected }) => {
    await renderScoreboard(buildGame({ endCondition: { kind, value } }));

    await recordRound();

    expect(screen.getByRole('status')).toHaveTextContent(expected);
  });

  test('a round can be saved after the end condition is reached', async () => {
    await renderScoreboard({ ...ONE_ROUND_GAME, endCondition: { kind: 'roundCount', value: 1 } });

    await recordRound();

    expect(getRoundSentences()).toHaveLength(2);
  });
});

describe('rows', () => {
  test('a pending Pousse is shown, capped at ×8', async () => {
    const rounds = Array(4).fill({ kind: 'passed' });

    await renderScoreboard(buildGame({ rules: { pousseEnabled: true }, rounds }));

    expect(screen.getByText('Round 5 · Camille deals · Counts ×8')).toBeVisible();
  });

  test('a penalty does not consume a round number', async () => {
    await renderScoreboard(buildGame({ rounds: [{}, { kind: 'penalty' }] }));

    expect(screen.getByText('Round 2 · Hugo deals')).toBeVisible();
  });

  test('the sentence of a row names its bonuses', async () => {
    await renderScoreboard(buildGame({ rounds: [{ poigneeAttack: 'double' }] }));

    expect(getRoundSentences()[0]).toMatch(/taken by Camille, Double poignée, Camille \+240/);
  });

  test('rows can show running totals', async () => {
    await renderScoreboard(buildGame({ rounds: [{}, { takerId: 'hugo' }] }));

    await pressMenuItem('Show running totals');

    expect(getRoundSentences()[1]).toMatch(/Camille \+100, Hugo \+100, Inès −100, Léo −100$/);
  });

  test('running totals are labelled, so that they are not read as deltas', async () => {
    await renderScoreboard(ONE_ROUND_GAME, { settings: { scoreboardMode: 'runningTotals' } });

    expect(screen.getByRole('img', { name: 'Running totals' })).toBeVisible();
  });

  test('a game of two days has one subtotal per day', async () => {
    const rounds = [{}, {}, { takerId: 'hugo', createdAt: GAME_START_TIME }];

    await renderScoreboard(buildGame({ createdAt: PREVIOUS_DAY_TIME, rounds }));

    expect(getLabels(/^Subtotal/).reverse()).toEqual([
      'Subtotal · Friday 8 January, Camille +300, Hugo −100, Inès −100, Léo −100',
      'Subtotal · Saturday 9 January, Camille −50, Hugo +150, Inès −50, Léo −50',
    ]);
  });

  test('saving round 21 scrolls to its row', async () => {
    await renderScoreboard(buildGame({ rounds: buildDefaultRounds(20) }));
    const roundList = scrollRoundList(300);
    const scrollSpy = jest.spyOn(roundList.instance, 'scrollToOffset');

    await recordRound();

    // The list is inverted, so offset 0 is the last round.
    expect(scrollSpy).toHaveBeenLastCalledWith(expect.objectContaining({ offset: 0 }));
    expect(getRoundSentences().at(-1)).toMatch(/^Round 21, /);
  });

  test.each([20, 500])('a game of %i rounds mounts 12 rows', async (roundCount) => {
    await renderScoreboard(buildGame({ rounds: buildDefaultRounds(roundCount) }));

    expect(getRoundSentences()).toHaveLength(12);
  });

  test('with 8 players, a fontScale of 2 at least doubles the font size of a score', async () => {
    const defaultFontSize = await measureScoreFontSize(1);
    screen.unmount();

    const scaledFontSize = await measureScoreFontSize(2);

    expect(scaledFontSize).toBeGreaterThanOrEqual(2 * defaultFontSize);
  });
});

describe('corrections', () => {
  test('changing the date renames an untitled game', async () => {
    await renderScoreboard(ONE_ROUND_GAME);
    await pressMenuItem('Change the date');

    pickDate('Date of the game', PREVIOUS_DAY_TIME);
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Friday 8 January' })).toBeVisible();
  });

  test('a replacement player receives the seat, the total and the deal', async () => {
    await renderScoreboard(ONE_ROUND_GAME);
    await pressMenuItem('Replace a player');

    await pressButton('Hugo');
    await pressButton('Rose');

    expect(getHeaderLabels()[1]).toBe('Rose, −50, Dealer');
  });

  test('a replacement player becomes the taker of the draft', async () => {
    await renderScoreboard(buildGame());
    await fillRound({ taker: 'Hugo' });
    await pressButton('Close');
    await pressMenuItem('Replace a player');

    await pressButton('Hugo');
    await pressButton('Rose');
    await pressButton('Continue round');

    expect(getCheckedOptionLabels()).toContain('Taker, Rose');
  });
});

describe('keep awake', () => {
  beforeEach(() => {
    jest.mocked(useKeepAwake).mockClear();
  });

  test('is requested on the scoreboard', async () => {
    await renderScoreboard(ONE_ROUND_GAME);

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('is not requested on Home', async () => {
    await renderApp({ games: [ONE_ROUND_GAME] });

    expect(useKeepAwake).not.toHaveBeenCalled();
  });
});

function isSwipeBackEnabled() {
  return screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.gestureEnabled;
}

describeOnPlatform('ios', () => {
  beforeEach(async () => {
    await renderScoreboard(buildGame());
    await pressButton('More actions');
  });

  test('an open sheet disables the back swipe', () => {
    expect(isSwipeBackEnabled()).toBe(false);
  });

  test('closing the sheet enables the back swipe again', async () => {
    await pressButton('Close');

    expect(isSwipeBackEnabled()).toBe(true);
  });
});
