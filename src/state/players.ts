import { keyBy } from 'es-toolkit/array';
import { atom } from 'jotai';
import { atomWithRefresh } from 'jotai/utils';

import { selectGameCountByPlayerId, selectPlayers } from '@/database/player-queries';

import { databaseAtom } from './dependencies';
import { lastGameWriteAtom } from './games';

/** Every profile, archived ones included, in alphabetical order. Setting it reads them again. */
export const playersAtom = atomWithRefresh((get) =>
  selectPlayers(get(databaseAtom)).sort((first, second) => first.name.localeCompare(second.name)),
);

export const playerByIdAtom = atom((get) => keyBy(get(playersAtom), (player) => player.id));

export const gameCountByPlayerIdAtom = atom((get) => {
  get(lastGameWriteAtom);
  return selectGameCountByPlayerId(get(databaseAtom));
});
