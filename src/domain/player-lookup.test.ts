import { createSamplePlayers } from '@dev/fixtures/sample-players';
import { keyBy } from 'es-toolkit/array';

import { createPlayerLookup } from './player-lookup';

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
