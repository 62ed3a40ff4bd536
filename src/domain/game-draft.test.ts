import { buildGame } from '@test/builders';
import { buildDraft } from '@test/draft-builders';

import { replacePlayer } from './game-corrections';
import { getCorrectedLineup, getDraftAlternatives } from './game-draft';
import { pausePlayer, removePlayer, setDealer } from './game-seats';
import { unwrapResult } from './result';
import { replaceDraftPlayer } from './round-draft';

const GAME = buildGame();
const PAUSED_GAME = unwrapResult(pausePlayer(GAME, 'leo'));

test.each([
  ['thisRound', ['camille', 'hugo', 'ines']],
  ['nextRound', ['camille', 'hugo', 'ines', 'leo']],
])('after pausing leo, the %s draft has dealtPlayerIds=%j', (alternativeName, expectedIds) => {
  const draft = getDraftAlternatives(buildDraft(), GAME, PAUSED_GAME)[alternativeName];

  expect(getCorrectedLineup(PAUSED_GAME, draft.lineupCorrection).dealtPlayerIds).toEqual(
    expectedIds,
  );
});

test('nextRound is null when the change sets the dealer', () => {
  const changedGame = unwrapResult(setDealer(GAME, 'leo'));

  expect(getDraftAlternatives(buildDraft(), GAME, changedGame).nextRound).toBeNull();
});

describe('with a draft that keeps a paused player', () => {
  const draft = getDraftAlternatives(buildDraft(), GAME, PAUSED_GAME).nextRound;

  test('getDraftAlternatives returns null when the player resumes', () => {
    expect(getDraftAlternatives(draft, PAUSED_GAME, GAME)).toBeNull();
  });

  test('thisRound has no correction when the player resumes and pauses again', () => {
    expect(getDraftAlternatives(draft, GAME, PAUSED_GAME).thisRound.lineupCorrection).toBeNull();
  });

  test('nextRound is null when the player loses their seat', () => {
    const changedGame = unwrapResult(removePlayer(PAUSED_GAME, 'leo'));

    expect(getDraftAlternatives(draft, PAUSED_GAME, changedGame).nextRound).toBeNull();
  });

  test('replaceDraftPlayer keeps the correction valid', () => {
    const changedGame = unwrapResult(replacePlayer(PAUSED_GAME, 'hugo', 'rose'));

    const { lineupCorrection } = replaceDraftPlayer(draft, 'hugo', 'rose');

    expect(getCorrectedLineup(changedGame, lineupCorrection).dealtPlayerIds).toEqual([
      'camille',
      'rose',
      'ines',
      'leo',
    ]);
  });
});
