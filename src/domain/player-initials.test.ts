import { createSamplePlayers } from '@dev/fixtures/sample-players';

import { addInitials } from './player-initials';

test.each([
  { names: ['camille', 'élise'], expectedInitials: ['C', 'É'] },
  { names: ['Camille', 'Chloé', 'Hugo'], expectedInitials: ['Ca', 'Ch', 'H'] },
  { names: ['Marie', 'Marc', 'Margot'], expectedInitials: ['Mi', 'Ma', 'Mr'] },
  { names: ['Jean-Paul', 'Jean Marc'], expectedInitials: ['JP', 'JM'] },
  { names: ['A', 'Alice'], expectedInitials: ['A', 'Al'] },
  { names: ['Anna', 'Ann', 'An'], expectedInitials: ['Aa', 'A', 'An'] },
  { names: ['An', 'Ann', 'Annn'], expectedInitials: ['An', 'A', 'A2'] },
  { names: ['Jean-Paul', 'Jean-Pierre'], expectedInitials: ['Pa', 'Pi'] },
  { names: ['Margot', 'Marc', 'Marie'], expectedInitials: ['Mr', 'Ma', 'Mi'] },
  { names: ['🃏 Joker'], expectedInitials: ['🃏'] },
])('addInitials abbreviates $names as $expectedInitials', ({ names, expectedInitials }) => {
  const players = addInitials(createSamplePlayers(names));

  expect(players.map(({ initials }) => initials)).toEqual(expectedInitials);
});

test.each([
  { names: ['Jean-Pierre', 'Jean-Paul'], expectedNames: ['J-Pierre', 'J-Paul'] },
  { names: ['Anne Sophie', 'Anne'], expectedNames: ['A. Sophie', 'Anne'] },
  { names: ['Jean-Pierre', 'Julie'], expectedNames: ['Jean-Pierre', 'Julie'] },
  { names: ['Léo 2', 'Léo B'], expectedNames: ['Léo 2', 'Léo B'] },
  {
    names: ['Jean-Marie', 'Jeanne-Marie', 'Jean'],
    expectedNames: ['Jean-Marie', 'Jeanne-Marie', 'Jean'],
  },
])('addInitials shortens $names to $expectedNames', ({ names, expectedNames }) => {
  const players = addInitials(createSamplePlayers(names));

  expect(players.map(({ shortName }) => shortName)).toEqual(expectedNames);
});
