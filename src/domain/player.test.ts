import { createSamplePlayers } from '@dev/fixtures/sample-players';

import {
  pickLeastUsedColor,
  PLAYER_COLORS,
  validatePlayerName,
  validatePlayerNames,
} from './player';
import { getResultError, unwrapResult } from './result';

describe('validatePlayerName', () => {
  test('returns the trimmed NFC name', () => {
    expect(unwrapResult(validatePlayerName(' Le\u0301o ', []))).toBe('L\u00e9o');
  });

  test.each(['', ' \t\u00a0', '\u200b \u200b'])('returns emptyName for %j', (name) => {
    expect(getResultError(validatePlayerName(name, []))).toEqual({ kind: 'emptyName' });
  });

  test.each(['a', '🃏', 'e\u0301'])('accepts 20 repetitions of %s', (character) => {
    expect(validatePlayerName(character.repeat(20), []).ok).toBe(true);
  });

  test('returns nameTooLong for 21 code points', () => {
    expect(getResultError(validatePlayerName('a'.repeat(21), []))).toEqual({
      kind: 'nameTooLong',
      limit: 20,
    });
  });

  test.each([
    ['hugo ', 'Hugo'],
    ['élise', 'Élise'],
    ['ИВАН', 'Иван'],
  ])('returns duplicateName for %j when %j exists', (name, existingName) => {
    const result = validatePlayerName(name, createSamplePlayers([existingName]));

    expect(getResultError(result)).toEqual({ kind: 'duplicateName', name: existingName });
  });

  test('accepts a name that differs by a diacritic', () => {
    expect(validatePlayerName('Leo', createSamplePlayers(['Léo'])).ok).toBe(true);
  });

  test('returns archivedName with the id of the archived profile', () => {
    const [player] = createSamplePlayers(['Léo']);

    const result = validatePlayerName('LÉO', [{ ...player, archived: true }]);

    expect(getResultError(result)).toEqual({ kind: 'archivedName', name: 'Léo', playerId: 'leo' });
  });
});

describe('validatePlayerNames', () => {
  test('returns the players with normalised names', () => {
    expect(unwrapResult(validatePlayerNames([{ id: 'leo', name: ' Léo ' }]))).toEqual([
      { id: 'leo', name: 'Léo' },
    ]);
  });

  test('returns repeatedImportedName for names that differ by case', () => {
    const result = validatePlayerNames([{ name: 'Léo' }, { name: 'LÉO' }]);

    expect(getResultError(result)).toEqual({ kind: 'repeatedImportedName', name: 'LÉO' });
  });

  test('returns invalidImportedName with a truncated name', () => {
    const result = validatePlayerNames([{ name: 'a'.repeat(500) }]);

    expect(getResultError(result)).toEqual({
      kind: 'invalidImportedName',
      name: `${'a'.repeat(30)}…`,
    });
  });
});

describe('pickLeastUsedColor', () => {
  test('returns the first unused colour', () => {
    const players = [{ color: PLAYER_COLORS[0] }, { color: PLAYER_COLORS[2] }];

    expect(pickLeastUsedColor(players)).toBe(PLAYER_COLORS[1]);
  });

  test('returns the first least used colour when all are used', () => {
    const players = [...PLAYER_COLORS, PLAYER_COLORS[0]].map((color) => ({ color }));

    expect(pickLeastUsedColor(players)).toBe(PLAYER_COLORS[1]);
  });
});
