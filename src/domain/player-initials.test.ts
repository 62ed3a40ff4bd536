import { createSamplePlayers } from '@dev/fixtures/sample-players';

import { addInitials, shortenCompoundName } from './player-initials';

test.each([
  { names: ['camille', 'élise'], expectedInitials: ['C', 'É'] },
  { names: ['Camille', 'Chloé', 'Hugo'], expectedInitials: ['Ca', 'Ch', 'H'] },
  { names: ['Marie', 'Marc', 'Margot'], expectedInitials: ['Mi', 'Ma', 'Mr'] },
  { names: ['Jean-Paul', 'Jean Marc'], expectedInitials: ['JP', 'JM'] },
  { names: ['A', 'Alice'], expectedInitials: ['A', 'Al'] },
  { names: ['Anna', 'Ann', 'An'], expectedInitials: ['Aa', 'A', 'An'] },
  { names: ['An', 'Ann', 'Annn'], expectedInitials: ['An', 'A', 'A2'] },
  { names: ['Jean-Paul', 'Jean-Pierre'], expectedInitials: ['JP', 'Je'] },
  { names: ['Jean-Pierre', 'Jean-Paul'], expectedInitials: ['Je', 'JP'] },
  { names: ['🃏 Joker'], expectedInitials: ['🃏'] },
])('addInitials abbreviates $names as $expectedInitials', ({ names, expectedInitials }) => {
  const players = addInitials(createSamplePlayers(names));

  expect(players.map(({ initials }) => initials)).toEqual(expectedInitials);
});

test.each([
  ['Jean-Pierre', 'J-Pierre'],
  ['Élise-Anne Roux', 'É-Anne Roux'],
  ['Maximilien', 'Maximilien'],
])('shortenCompoundName(%s) returns %s', (name, expectedName) => {
  expect(shortenCompoundName(name)).toBe(expectedName);
});
