import { createSamplePlayers } from '@dev/fixtures/sample-players';
import { keyBy } from 'es-toolkit/array';

import { addInitials } from './player-initials';
import { createPlayerLookup } from './player-lookup';

test.each([
  [
    ['camille', 'élise'],
    ['C', 'É'],
  ],
  [
    ['Camille', 'Chloé', 'Hugo'],
    ['Ca', 'Ch', 'H'],
  ],
  [
    ['Marie', 'Marc', 'Margot'],
    ['Ma', 'Mr', 'Mg'],
  ],
  [
    ['Jean-Paul', 'Jean Marc'],
    ['JP', 'JM'],
  ],
  [
    ['A', 'Alice'],
    ['A', 'Al'],
  ],
  [
    ['Anna', 'Ann', 'An'],
    ['An', 'A', 'A2'],
  ],
  [['🃏 Joker'], ['🃏']],
])('addInitials abbreviates %j as %j', (names, expectedInitials) => {
  const players = addInitials(createSamplePlayers(names));

  expect(players.map(({ initials }) => initials)).toEqual(expectedInitials);
});

describe('createPlayerLookup', () => {
  const profileById = keyBy(createSamplePlayers(['Camille', 'Chloé']), ({ id }) => id);
  const getPlayer = createPlayerLookup([{ playerId: 'camille' }], profileById);

  test('ignores a collision with a profile that has no seat', () => {
    expect(getPlayer('camille').initials).toBe('C');
  });

  test('throws for a profile that has no seat', () => {
    expect(() => getPlayer('chloe')).toThrow('playerId=chloe');
  });
});
