import { getSamplePlayerIds } from '@dev/fixtures/sample-players';
import { buildGame, buildRules } from '@test/builders';

import { createGame, getCurrentRules, getNextLineup, getRoundRules } from './game';
import { pausePlayer } from './game-seats';
import { getResultError, unwrapResult } from './result';

function buildSetup(playerCount: number, dealerPlayerId = 'hugo') {
  return {
    playerIds: getSamplePlayerIds(playerCount),
    dealerPlayerId,
    rules: buildRules(),
    title: null,
    endCondition: null,
  };
}

describe('createGame', () => {
  test('creates an in-progress game with active seats and no rounds', () => {
    expect(unwrapResult(createGame(buildSetup(3), 'game-1', 1000))).toMatchObject({
      id: 'game-1',
      sourceGameId: null,
      createdAt: 1000,
      status: 'inProgress',
      firstDealerSeat: 1,
      dealerPlayerId: 'hugo',
      seats: [
        { playerId: 'camille', state: 'active' },
        { playerId: 'hugo', state: 'active' },
        { playerId: 'ines', state: 'active' },
      ],
      rounds: [],
    });
  });

  test.each([3, 8])('accepts %d players', (playerCount) => {
    expect(getResultError(createGame(buildSetup(playerCount), 'game-1', 0))).toBeNull();
  });

  test.each([
    [2, { kind: 'tooFewPlayers', limit: 3 }],
    [9, { kind: 'tooManyPlayers', limit: 8 }],
  ])('rejects %d players with the error %j', (playerCount, expectedError) => {
    expect(getResultError(createGame(buildSetup(playerCount), 'game-1', 0))).toEqual(expectedError);
  });

  test('throws when dealerPlayerId is not in playerIds', () => {
    expect(() => createGame(buildSetup(4, 'yann'), 'game-1', 0)).toThrow('dealerPlayerId=yann');
  });
});

describe('rule set revisions', () => {
  const game = { ruleSetRevisions: [buildRules({ base: 10 }), buildRules({ base: 20 })] };

  test('getCurrentRules returns the last revision', () => {
    expect(getCurrentRules(game).base).toBe(20);
  });

  test('getRoundRules returns the revision of the round', () => {
    expect(getRoundRules(game, { ruleSetRevisionId: 0 }).base).toBe(10);
  });

  test('getRoundRules throws for an unknown ruleSetRevisionId', () => {
    expect(() => getRoundRules(game, { ruleSetRevisionId: 2 })).toThrow('must be below 2, got 2');
  });
});

describe('getNextLineup', () => {
  test('has no dead player when one of 6 is paused', () => {
    const game = unwrapResult(pausePlayer(buildGame({ playerCount: 6 }), 'ines'));

    expect(getNextLineup(game)).toEqual({
      dealerPlayerId: 'camille',
      dealtPlayerIds: ['camille', 'hugo', 'leo', 'margot', 'noe'],
      deadPlayerIds: [],
    });
  });

  test('skips a paused seat when it selects the dead players', () => {
    const game = unwrapResult(pausePlayer(buildGame({ playerCount: 8 }), 'hugo'));

    expect(getNextLineup(game).deadPlayerIds).toEqual(['camille', 'ines']);
  });

  test('makes the dealer of 5 players dead when maxDealtPlayerCount is 4', () => {
    const game = buildGame({ playerCount: 5, rules: { maxDealtPlayerCount: 4 } });

    expect(getNextLineup(game).deadPlayerIds).toEqual(['camille']);
  });
});
