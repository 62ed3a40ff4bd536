import { buildDefaultRounds, buildGame } from '@test/builders';

import {
  addPlayer,
  moveSeat,
  pausePlayer,
  removePlayer,
  resumePlayer,
  setDealer,
} from './game-seats';
import { calculateTotals } from './ranking';
import { getResultError, unwrapResult } from './result';
import { getActivePlayerIds, getSeatedPlayerIds } from './seating';

/** Camille, Hugo, Inès and Léo after one round. Hugo deals. */
const GAME = buildGame({ rounds: buildDefaultRounds(1) });
const GAME_WITH_PAUSED_INES = unwrapResult(pausePlayer(GAME, 'ines'));

/** `GAME`, padded with paused seats up to `seatCount`. */
function buildGameWithSeats(seatCount: number) {
  const pausedSeats = Array.from({ length: seatCount - GAME.seats.length }, (_, index) => ({
    playerId: `player-${index}`,
    state: 'paused',
  }));
  return { ...GAME, seats: [...GAME.seats, ...pausedSeats] };
}

describe.each([
  ['pausePlayer', pausePlayer, 'paused'],
  ['removePlayer', removePlayer, 'removed'],
])('%s', (_name, deactivatePlayer, expectedState) => {
  test(`sets the seat state to ${expectedState} when 3 players remain active`, () => {
    expect(unwrapResult(deactivatePlayer(GAME, 'leo')).seats[3].state).toBe(expectedState);
  });

  test('returns tooFewPlayers when activePlayerCount is 3', () => {
    const result = deactivatePlayer(GAME_WITH_PAUSED_INES, 'leo');

    expect(getResultError(result)).toEqual({ kind: 'tooFewPlayers', limit: 3 });
  });

  test('passes the deal to the next seat when the player is the dealer', () => {
    expect(unwrapResult(deactivatePlayer(GAME, 'hugo')).dealerPlayerId).toBe('ines');
  });

  test('keeps the total of the player', () => {
    const game = unwrapResult(deactivatePlayer(GAME, 'leo'));

    expect(calculateTotals(game)).toContainEqual({ playerId: 'leo', total: -50 });
  });
});

test('removePlayer drops the seat of a player without rounds', () => {
  const { seats } = unwrapResult(removePlayer(buildGame(), 'camille'));

  expect(getSeatedPlayerIds(seats)).toEqual(['hugo', 'ines', 'leo']);
});

test('removePlayer keeps the seat of a player who was only dead', () => {
  const game = buildGame({ playerCount: 6, rounds: buildDefaultRounds(1) });

  expect(unwrapResult(removePlayer(game, 'camille')).seats[0].playerId).toBe('camille');
});

describe('resumePlayer', () => {
  test('reactivates the same seat', () => {
    const { seats } = unwrapResult(resumePlayer(GAME_WITH_PAUSED_INES, 'ines'));

    expect(getActivePlayerIds(seats)).toEqual(['camille', 'hugo', 'ines', 'leo']);
  });

  test('returns tooManyPlayers when activePlayerCount is 8', () => {
    const pausedGame = unwrapResult(pausePlayer(buildGame({ playerCount: 8 }), 'ines'));
    const fullGame = unwrapResult(addPlayer(pausedGame, 'alice', 0));

    expect(getResultError(resumePlayer(fullGame, 'ines'))).toEqual({
      kind: 'tooManyPlayers',
      limit: 8,
    });
  });
});

describe('addPlayer', () => {
  test('inserts the seat at seatIndex', () => {
    const { seats } = unwrapResult(addPlayer(GAME, 'alice', 1));

    expect(getActivePlayerIds(seats)).toEqual(['camille', 'alice', 'hugo', 'ines', 'leo']);
  });

  test('keeps the dealer when their seat index changes', () => {
    expect(unwrapResult(addPlayer(GAME, 'alice', 1)).dealerPlayerId).toBe('hugo');
  });

  test.each([
    [0, ['hugo', 'camille', 'ines', 'leo']],
    [1, ['camille', 'hugo', 'ines', 'leo']],
    [3, ['camille', 'ines', 'hugo', 'leo']],
  ])('restores the seat of a removed player before seatIndex=%d', (seatIndex, expectedIds) => {
    const game = unwrapResult(removePlayer(GAME, 'hugo'));

    const { seats } = unwrapResult(addPlayer(game, 'hugo', seatIndex));

    expect(seats).toEqual(expectedIds.map((playerId) => ({ playerId, state: 'active' })));
  });

  test.each(['hugo', 'ines'])(
    'returns playerAlreadySeated for the active or paused player %s',
    (playerId) => {
      const result = addPlayer(GAME_WITH_PAUSED_INES, playerId, 0);

      expect(getResultError(result)).toEqual({ kind: 'playerAlreadySeated' });
    },
  );

  test('returns tooManyPlayers when activePlayerCount is 8', () => {
    const result = addPlayer(buildGame({ playerCount: 8 }), 'alice', 0);

    expect(getResultError(result)).toEqual({ kind: 'tooManyPlayers', limit: 8 });
  });

  test('accepts seat 32', () => {
    expect(getResultError(addPlayer(buildGameWithSeats(31), 'alice', 0))).toBeNull();
  });

  test('returns tooManySeats for seat 33', () => {
    const result = addPlayer(buildGameWithSeats(32), 'alice', 0);

    expect(getResultError(result)).toEqual({ kind: 'tooManySeats', limit: 32 });
  });
});

describe('moveSeat', () => {
  test('reorders the seats', () => {
    const { seats } = unwrapResult(moveSeat(GAME, 1, 3));

    expect(getSeatedPlayerIds(seats)).toEqual(['camille', 'ines', 'leo', 'hugo']);
  });

  test('keeps the dealer', () => {
    expect(unwrapResult(moveSeat(GAME, 1, 3)).dealerPlayerId).toBe('hugo');
  });
});

describe('setDealer', () => {
  test('sets dealerPlayerId to an active player', () => {
    expect(unwrapResult(setDealer(GAME, 'leo')).dealerPlayerId).toBe('leo');
  });

  test('returns dealerNotActive for a paused player', () => {
    expect(getResultError(setDealer(GAME_WITH_PAUSED_INES, 'ines'))).toEqual({
      kind: 'dealerNotActive',
    });
  });
});
