import { createSamplePlayers, SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';
import { buildGame } from '@test/builders';

import {
  findPlayerAtSamePosition,
  matchProfiles,
  reassignProfile,
  resolveProfiles,
} from './profile-matching';

test('matchProfiles gives a profile to the id match, not to an earlier name match', () => {
  const incomingPlayers = [
    { id: 'other', name: 'Hugo' },
    { id: 'hugo', name: 'Hugues' },
  ];

  expect(matchProfiles(incomingPlayers, SAMPLE_PLAYERS)).toEqual({ other: null, hugo: 'hugo' });
});

test.each([
  ['LÉO', 'leo'],
  ['Le\u0301o', 'leo'],
  ['Leo', null],
])('matchProfiles maps the name %s to %s', (name, expectedId) => {
  expect(matchProfiles([{ id: 'seat-0', name }], SAMPLE_PLAYERS)).toEqual({ 'seat-0': expectedId });
});

test.each([
  { deltaRelation: 'equal', takerPoints: 41, expectedId: 'leo' },
  { deltaRelation: 'different', takerPoints: 60, expectedId: undefined },
])(
  'findPlayerAtSamePosition returns $expectedId when the deltas are $deltaRelation',
  ({ takerPoints, expectedId }) => {
    const localGame = buildGame({ rounds: [{ takerPoints: 41 }] });
    const incomingGame = buildGame({
      playerIds: ['camille', 'hugo', 'ines', 'rose'],
      rounds: [{ takerPoints }],
    });

    expect(findPlayerAtSamePosition(localGame, incomingGame, 'rose')).toBe(expectedId);
  },
);

test('reassignProfile swaps profiles when the chosen one is already mapped', () => {
  expect(reassignProfile({ first: 'hugo', second: 'leo' }, 'first', 'leo')).toEqual({
    first: 'leo',
    second: 'hugo',
  });
});

test('reassignProfile maps several players to new profiles', () => {
  expect(reassignProfile({ first: 'hugo', second: null }, 'first', null)).toEqual({
    first: null,
    second: null,
  });
});

test('resolveProfiles adds a numeric suffix to a duplicate name within 20 code points', () => {
  const name = 'Jean-Baptiste Moreau';
  const createIdentity = () => ({ id: 'new', createdAt: 0 });

  const { newProfiles } = resolveProfiles(
    [{ id: 'seat-0', name }],
    createSamplePlayers([name]),
    { 'seat-0': null },
    createIdentity,
  );

  expect(newProfiles).toMatchObject([{ id: 'new', name: 'Jean-Baptiste More 2' }]);
});
