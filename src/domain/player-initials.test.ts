import { createSamplePlayers } from '@dev/fixtures/sample-players';

import { addInitials } from './player-initials';

test.each([
  { names: ['camille', 'élise'], expectedInitials: ['C', 'É'] },
  { names: ['Camille', 'Chloé', 'Hugo'], expectedInitials: ['Ca', 'Ch', 'H'] },
  { names: ['Marie', 'Marc', 'Margot'], expectedInitials: ['Ma', 'Mr', 'Mg'] },
  { names: ['Jean-Paul', 'Jean Marc'], expectedInitials: ['JP', 'JM'] },
  { names: ['A', 'Alice'], expectedInitials: ['A', 'Al'] },
  { names: ['Anna', 'Ann', 'An'], expectedInitials: ['An', 'A', 'A2'] },
  { names: ['🃏 Joker'], expectedInitials: ['🃏'] },
])('addInitials abbreviates $names as $expectedInitials', ({ names, expectedInitials }) => {
  const players = addInitials(createSamplePlayers(names));

  expect(players.map(({ initials }) => initials)).toEqual(expectedInitials);
});
