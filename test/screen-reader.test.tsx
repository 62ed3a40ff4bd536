import { buildGame } from './builders';
import { advanceTime, renderScoreboard } from './render-app';
import type { TestServices } from './test-services';
import { fillRound, pressButton, recordRound } from './user-actions';

let screenReader: TestServices['screenReader'];

function getLastAnnouncement() {
  return screenReader.announceForAccessibilityWithOptions.mock.lastCall[0];
}

beforeEach(async () => {
  const { services } = await renderScoreboard(buildGame());
  screenReader = services.screenReader;
});

test('the outcome of a complete round is announced', async () => {
  await fillRound({ points: 47 });

  expect(getLastAnnouncement()).toBe('Garde won by 6');
});

test('invalid points are announced', async () => {
  await fillRound({ points: 95 });

  expect(getLastAnnouncement()).toBe('Points go from 0 to 91.');
});

test('a saved round is announced with the next dealer', async () => {
  await recordRound();

  expect(getLastAnnouncement()).toBe('Round 1 saved. Hugo deals');
});

test('a sheet moves the focus to its title', async () => {
  await pressButton('Finish');
  await advanceTime(1000);

  const [view, eventType] = screenReader.sendAccessibilityEvent.mock.lastCall;
  expect([view.props.children, eventType]).toEqual(['Finish the game?', 'focus']);
});
