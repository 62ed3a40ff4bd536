import { buildRules, GAME_START_TIME } from '@test/builders';
import { replaceIdsWithNames } from '@test/format-helpers';

import type { Game } from '@/domain/game';
import { changeGameRules, recomputeRounds } from '@/domain/game-rules';
import { unwrapResult } from '@/domain/result';

import { decodeScoreSheet } from './csv-import';
import { convertScoreSheet, type ScoreSheetOptions } from './score-sheet-conversion';

function convertText(text: string, rowMode: ScoreSheetOptions['rowMode'] = 'deltas') {
  return convertScoreSheet(unwrapResult(decodeScoreSheet(text)), {
    rowMode,
    createdAt: GAME_START_TIME,
  });
}

function readGame(text: string, rowMode?: ScoreSheetOptions['rowMode']) {
  return replaceIdsWithNames(unwrapResult(convertText(text, rowMode)));
}

function listDeltas(game: Game) {
  return game.rounds.map(({ deltas }) => deltas);
}

test('the game is finished, and it and its imported rounds have the chosen date', () => {
  expect(readGame('A,B,C\n2,-1,-1')).toMatchObject({
    status: 'finished',
    createdAt: GAME_START_TIME,
    rounds: [{ kind: 'imported', createdAt: GAME_START_TIME }],
  });
});

test('a dealer with a blank cell is dead', () => {
  expect(readGame('dealer,A,B,C,D\nB,2,,-1,-1').rounds[0]).toMatchObject({
    dealtPlayerIds: ['A', 'C', 'D'],
    deadPlayerIds: ['B'],
  });
});

test('firstDealerSeat and the next dealer follow the dealer column', () => {
  expect(readGame('dealer,A,B,C\nB,2,-1,-1')).toMatchObject({
    firstDealerSeat: 1,
    dealerPlayerId: 'C',
  });
});

test('with 9 players, the one who played least recently is paused', () => {
  const { seats } = readGame('A,B,C,D,E,F,G,H,I\n2,-1,-1\n7,,-1,-1,-1,-1,-1,-1,-1');

  expect(seats.filter(({ state }) => state !== 'active')).toEqual([
    { playerId: 'B', state: 'paused' },
  ]);
});

test('recomputeRounds leaves imported deltas unchanged', () => {
  const game = readGame('taker,contract,oudlers,points,A,B,C\nA,garde,2,41,14,-7,-7');

  const recomputedGame = recomputeRounds(changeGameRules(game, buildRules({ base: 50 })));

  expect(listDeltas(recomputedGame)).toEqual([{ A: 14, B: -7, C: -7 }]);
});

test('running totals become deltas, across a blank cell', () => {
  const game = readGame('A,B,C,D\n30,-10,-10,-10\n,30,-30,-30\n25,25,-35,-15', 'runningTotals');

  expect(listDeltas(game)).toEqual([
    { A: 30, B: -10, C: -10, D: -10 },
    { B: 40, C: -20, D: -20 },
    { A: -5, B: -5, C: -5, D: 15 },
  ]);
});

test('among running totals, a last row equal to the column sums is a round', () => {
  const game = readGame('A,B,C\n100,-50,-50\n70,10,-80\n170,-40,-130', 'runningTotals');

  expect(listDeltas(game)).toEqual([
    { A: 100, B: -50, C: -50 },
    { A: -30, B: 60, C: -30 },
    { A: 100, B: -50, C: -50 },
  ]);
});

test.each([
  [
    'a sum of 10',
    'Tarot\n\nA,B,C\n2,-1,-1\n110,-50,-50',
    { kind: 'csvUnbalancedRow', rowNumber: 5, sum: 10 },
  ],
  [
    'a taker without a score',
    'taker,A,B,C,D\nA,,2,-1,-1',
    { kind: 'csvInconsistentRow', rowNumber: 2 },
  ],
  [
    'an 8-digit score',
    'A,B,C\n10000000,-5000000,-5000000',
    { kind: 'csvInconsistentRow', rowNumber: 2 },
  ],
])('a row with %s is reported by number', (_description, text, expectedError) => {
  expect(convertText(text).error).toEqual(expectedError);
});

test.each([
  ['A,passed,0,0,0', { kind: 'passed' }],
  ['A,Pénalité,10,-20,10', { kind: 'penalty', penalizedPlayerId: 'B', penaltyAmount: 10 }],
  [',passed,0,0,0', { kind: 'imported' }],
  ['A,passed,2,-1,-1', { kind: 'imported' }],
  ['A,penalty,15,-20,5', { kind: 'imported' }],
])('the row %s converts to %j', (row, expectedRound) => {
  expect(readGame(`dealer,contract,A,B,C\n${row}`).rounds).toMatchObject([expectedRound]);
});

test('a final penalty does not advance the dealer', () => {
  const game = readGame('dealer,contract,A,B,C\nA,garde,2,-1,-1\nB,penalty,10,-20,10');

  expect(game.dealerPlayerId).toBe('B');
});

test('an unnumbered final penalty that equals the column sums is not a total', () => {
  const game = readGame('round,dealer,contract,A,B,C\n,A,penalty,10,-20,10\n,A,penalty,10,-20,10');

  expect(game.rounds).toHaveLength(2);
});
