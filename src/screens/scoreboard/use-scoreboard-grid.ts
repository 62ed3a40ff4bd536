import { useWindowDimensions } from 'react-native';

import { useContentWidth } from '@/components/use-content-width';
import type { GetPlayer } from '@/domain/player-lookup';
import type { Seat } from '@/domain/seating';

import { usePlayerLookup } from '../shared/use-player-lookup';
import {
  calculateScoreboardLayout,
  getColumnSeats,
  type ScoreboardLayout,
} from './scoreboard-layout';

/** The columns of the score grid. Saving a round leaves this object unchanged. */
export interface ScoreboardGrid {
  columnSeats: Seat[];
  layout: ScoreboardLayout;
  getPlayer: GetPlayer;
}

export function useScoreboardGrid(seats: Seat[]): ScoreboardGrid {
  const getPlayer = usePlayerLookup(seats);
  const contentWidth = useContentWidth();
  const { fontScale } = useWindowDimensions();
  return {
    columnSeats: getColumnSeats(seats),
    layout: calculateScoreboardLayout(seats.length, contentWidth, fontScale),
    getPlayer,
  };
}
