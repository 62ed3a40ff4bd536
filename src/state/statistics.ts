import { startOfToday } from 'date-fns/startOfToday';
import { atom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';

import { type Period, resolveDateRange } from '@/domain/date-range';
import { isFeatureLocked } from '@/domain/entitlement';
import type { PlayerId } from '@/domain/player';
import { createPlayerLookup, type GetPlayer } from '@/domain/player-lookup';
import { createActiveSeats } from '@/domain/seating';

import { databaseAtom } from './dependencies';
import { entitlementAtom } from './entitlement';
import { lastGameWriteAtom } from './games';
import { playerByIdAtom } from './players';
import { loadStatistics, type Statistics } from './statistics-loader';

interface StatisticsSelection {
  /** `null` selects all players. */
  playerId: PlayerId | null;
  period: Period;
  presentPlayerIds: PlayerId[];
}

export const DEFAULT_STATISTICS_SELECTION: StatisticsSelection = {
  playerId: null,
  period: { kind: 'allTime' },
  presentPlayerIds: [],
};

const rawSelectionAtom = atom(DEFAULT_STATISTICS_SELECTION);

/** Omits profiles that have since been deleted or merged. */
export const statisticsSelectionAtom = atom(
  (get): StatisticsSelection => {
    const { playerId, period, presentPlayerIds } = get(rawSelectionAtom);
    const playerById = get(playerByIdAtom);
    return {
      playerId: playerId !== null && playerId in playerById ? playerId : null,
      period,
      presentPlayerIds: presentPlayerIds.filter((presentId) => presentId in playerById),
    };
  },
  (_get, set, changes: Partial<StatisticsSelection>): void => {
    set(rawSelectionAtom, (selection) => ({ ...selection, ...changes }));
  },
);

/** Carries its own profiles: the tab keeps it while hidden, when a merge can delete one. */
export interface StatisticsReport extends Statistics {
  playerId: PlayerId | null;
  getPlayer: GetPlayer;
}

/** A new day invalidates the statistics, since periods such as `thisMonth` depend on it. */
const currentDayAtom = atomWithLazy(() => startOfToday().getTime());

export const refreshCurrentDayAtom = atom(null, (_get, set): void => {
  set(currentDayAtom, startOfToday().getTime());
});

const includesDetailsAtom = atom((get) => !isFeatureLocked('detailedStats', get(entitlementAtom)));

/** Jotai aborts `signal` when a dependency changes, which stops the remaining queries. */
export const statisticsAtom = atom(async (get, { signal }): Promise<StatisticsReport> => {
  get(lastGameWriteAtom);
  get(currentDayAtom);
  const { playerId, period, presentPlayerIds } = get(statisticsSelectionAtom);
  const filter = { ...resolveDateRange(period, Date.now()), presentPlayerIds };
  const request = { filter, playerId, includesDetails: get(includesDetailsAtom) };
  const playerById = get(playerByIdAtom);
  const getPlayer = createPlayerLookup(createActiveSeats(Object.keys(playerById)), playerById);
  return { ...(await loadStatistics(get(databaseAtom), request, signal)), playerId, getPlayer };
});
