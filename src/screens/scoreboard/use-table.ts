import { useWindowDimensions } from 'react-native';

import { useContentWidth } from '@/components/font-fitting';
import type { GetPlayer } from '@/domain/player-initials';
import type { Seat } from '@/domain/seating';

import { usePlayerLookup } from '../shared/use-player-lookup';
import {
  calculateScoreboardLayout,
  getColumnSeats,
  type ScoreboardLayout,
} from './scoreboard-layout';

/** The columns of the score table. Saving a round leaves this object unchanged. */
export interface Table {
  columnSeats: Seat[];
  layout: ScoreboardLayout;
  getPlayer: GetPlayer;
}

export function useTable(seats: Seat[]): Table {
  const getPlayer = usePlayerLookup(seats);
  const contentWidth = useContentWidth();
  const { fontScale } = useWindowDimensions();
  return {
    columnSeats: getColumnSeats(seats),
    layout: calculateScoreboardLayout(seats.length, contentWidth, fontScale),
    getPlayer,
  };
}
