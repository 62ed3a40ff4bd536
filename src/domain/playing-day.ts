import { getHours } from 'date-fns/getHours';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

/** A playing day starts at this local hour, so that an evening can continue past midnight. */
export const PLAYING_DAY_START_HOUR = 5;

/** Whether `timestamp` belongs to the playing day that started on the previous date. */
export function isOvernight(timestamp: number): boolean {
  return getHours(timestamp) < PLAYING_DAY_START_HOUR;
}

export function getPlayingDayStart(timestamp: number): number {
  const date = subDays(startOfDay(timestamp), isOvernight(timestamp) ? 1 : 0);
  return setHours(date, PLAYING_DAY_START_HOUR).getTime();
}
