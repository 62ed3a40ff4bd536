import { SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';
import { buildGame, GAME_START_TIME } from '@test/builders';
import { createProfileLookup } from '@test/format-helpers';
import { range } from 'es-toolkit/math';

import { unwrapResult } from '@/domain/result';

import { decodeGamePayload, encodeGamePayload } from './game-payload';

const getProfile = createProfileLookup(SAMPLE_PLAYERS);
const PAYLOAD = encodeGamePayload(buildGame(), getProfile);

function buildPlayerEntries(count: number, state = 0) {
  return range(count).map((index) => ({ n: `Player ${index}`, s: state }));
}

test('encodeGamePayload omits a predictable lineup and trailing default bonuses', () => {
  const game = buildGame({ playerCount: 6, rounds: [{ takerPoints: 40.5 }, { kind: 'passed' }] });

  expect(encodeGamePayload(game, getProfile).rounds).toEqual([
    [0, 0, 2, 2, 1, 1, 81],
    [0, 1],
  ]);
});

test('encodeGamePayload writes the sourceGameId of an imported game', () => {
  expect(encodeGamePayload(buildGame({ sourceGameId: 'original' }), getProfile).id).toBe(
    'original',
  );
});

test('decodeGamePayload normalises an NFD title to NFC', () => {
  const transfer = unwrapResult(decodeGamePayload({ ...PAYLOAD, t: 'Le\u0301o' }));

  expect(transfer.game.title).toBe('L\u00E9o');
});

test('decodeGamePayload accepts a game dated before 1970 and resumed over a century later', () => {
  const createdAt = new Date(1920, 5, 1, 20).getTime();
  const game = buildGame({ createdAt, rounds: [{ createdAt: GAME_START_TIME }] });

  const transfer = unwrapResult(decodeGamePayload(encodeGamePayload(game, getProfile)));

  expect(transfer.game).toMatchObject({
    createdAt,
    rounds: [{ createdAt: new Date(2027, 0, 9, 5).getTime() }],
  });
});

test.each([
  ['2027-01-09T20:00', '2027-01-09T23:30', '2027-01-09T20:00'],
  ['2027-01-09T20:00', '2027-01-10T01:30', '2027-01-10T00:00'],
  ['2027-01-09T20:00', '2027-01-10T14:30', '2027-01-10T05:00'],
  ['2027-01-10T01:00', '2027-01-10T01:30', '2027-01-10T01:00'],
  ['2027-01-10T01:00', '2027-01-10T14:30', '2027-01-10T05:00'],
])(
  'in a game started at %s, the round time %s decodes to %s',
  (startTime, roundTime, expectedTime) => {
    const game = buildGame({
      createdAt: Date.parse(startTime),
      rounds: [{ createdAt: Date.parse(roundTime) }],
    });

    const transfer = unwrapResult(decodeGamePayload(encodeGamePayload(game, getProfile)));

    expect(transfer.game.rounds[0].createdAt).toBe(Date.parse(expectedTime));
  },
);

test.each([
  ['no players', { players: [] }],
  ['2 active players', { players: buildPlayerEntries(2) }],
  ['9 active players', { players: buildPlayerEntries(9) }],
  ['a paused dealer', { players: [...buildPlayerEntries(1, 1), ...PAYLOAD.players] }],
  ['a repeated name', { players: [...PAYLOAD.players, { n: 'LÉO', s: 0 }] }],
  ['a repeated player id', { players: [...PAYLOAD.players, { n: 'Rose', s: 0, id: 'leo' }] }],
  ['an empty name', { players: [...PAYLOAD.players, { n: ' ', s: 0 }] }],
  ['a dealer index out of range', { d: [4, 0] }],
  ['an id with a slash', { id: 'a/b' }],
  ['a title of 41 code points', { t: 'a'.repeat(41) }],
  ['an end condition of 0', { e: ['roundCount', 0] }],
  ['no rule revision', { rules: [] }],
  ['a rule out of range', { rules: [{ base: 1001 }] }],
  ['an unknown rule', { rules: [{ jokerValue: 1 }] }],
  ['an unknown round kind', { rounds: [[0, 4]] }],
  ['a revision index out of range', { rounds: [[{ r: 1 }, 1]] }],
  ['a player both dealt and dead', { rounds: [[{ x: [0] }, 1]] }],
  ['a contract without points', { rounds: [[0, 0, 2, 2, 0, 0]] }],
  ['91.5 points', { rounds: [[0, 0, 2, 2, 0, 0, 183]] }],
  ['a partner among 4 players', { rounds: [[0, 0, 2, 2, 0, 1, 82]] }],
  ['imported deltas that sum to 1', { rounds: [[0, 3, null, null, null, null, null, 1, 0, 0, 0]] }],
])('decodeGamePayload returns damagedFile for %s', (_description, fields) => {
  expect(decodeGamePayload({ ...PAYLOAD, ...fields }).error).toEqual({ kind: 'damagedFile' });
});

test.each([
  [{ kind: 'tooManySeats', limit: 32 }, { players: buildPlayerEntries(33) }],
  [{ kind: 'tooManyRounds', limit: 5000 }, { rounds: range(5001).map(() => [0, 1]) }],
])('decodeGamePayload returns %j past that limit', (expectedError, fields) => {
  expect(decodeGamePayload({ ...PAYLOAD, ...fields }).error).toEqual(expectedError);
});
