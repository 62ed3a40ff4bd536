import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

export const PERIOD_PRESETS = [
  'allTime',
  'thisMonth',
  'last3Months',
  'last12Months',
  'thisYear',
  'lastYear',
] as const;

/** Both bounds are inclusive. */
export interface DateRange {
  startTime: number;
  endTime: number;
}

export type Period = { kind: (typeof PERIOD_PRESETS)[number] } | ({ kind: 'custom' } & DateRange);

function createDayRange(firstDay: Date | number, lastDay: Date | number): DateRange {
  return { startTime: startOfDay(firstDay).getTime(), endTime: endOfDay(lastDay).getTime() };
}

/** Extends `period` to whole local calendar days. */
export function resolveDateRange(period: Period, now: number): DateRange {
  switch (period.kind) {
    case 'allTime':
      return { startTime: Number.MIN_SAFE_INTEGER, endTime: Number.MAX_SAFE_INTEGER };
    case 'thisMonth':
      return createDayRange(startOfMonth(now), now);
    case 'last3Months':
      return createDayRange(subMonths(now, 3), now);
    case 'last12Months':
      return createDayRange(subMonths(now, 12), now);
    case 'thisYear':
      return createDayRange(startOfYear(now), now);
    case 'lastYear':
      return createDayRange(startOfYear(subMonths(now, 12)), subDays(startOfYear(now), 1));
    case 'custom':
      return createDayRange(period.startTime, period.endTime);
  }
}
