import dayjs from 'dayjs';

import { getMonthRange, type DateRange } from '@/domain/dates/date-range';
import { formatDateRange } from '@/domain/dates/format-date';
import { addDays, addMonths, getWeekStart, type IsoDate } from '@/domain/dates/iso-date';

export const PERIOD_UNITS = ['daily', 'weekly', 'monthly'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export const SUMMARY_WINDOWS: Record<PeriodUnit, { periodCount: number; label: string }> = {
  daily: { periodCount: 14, label: 'Last 14 days' },
  weekly: { periodCount: 8, label: 'Last 8 weeks' },
  monthly: { periodCount: 12, label: 'Last 12 months' },
};

/** `offset` counts periods from the one that contains `currentDate`: −1 is the previous one. */
function getPeriod(unit: PeriodUnit, currentDate: IsoDate, offset: number): DateRange {
  switch (unit) {
    case 'daily': {
      const date = addDays(currentDate, offset);
      return { startDate: date, endDate: date };
    }
    case 'weekly': {
      const startDate = addDays(getWeekStart(currentDate), offset * 7);
      return { startDate, endDate: addDays(startDate, 6) };
    }
    case 'monthly':
      return getMonthRange(addMonths(currentDate, offset));
  }
}

/** Returns the periods of a summary window, oldest first, ending with the current one. */
export function listPeriods(unit: PeriodUnit, currentDate: IsoDate): DateRange[] {
  const { periodCount } = SUMMARY_WINDOWS[unit];
  return Array.from({ length: periodCount }, (_, index) =>
    getPeriod(unit, currentDate, index + 1 - periodCount),
  );
}

export function getWindowRange(unit: PeriodUnit, currentDate: IsoDate): DateRange {
  return {
    startDate: getPeriod(unit, currentDate, 1 - SUMMARY_WINDOWS[unit].periodCount).startDate,
    endDate: getPeriod(unit, currentDate, 0).endDate,
  };
}

export function formatPeriodAxisLabel(unit: PeriodUnit, { startDate }: DateRange): string {
  return dayjs(startDate).format(unit === 'monthly' ? 'MMM' : 'D MMM');
}

export function formatPeriodTitle(unit: PeriodUnit, period: DateRange): string {
  if (unit === 'weekly') return formatDateRange(period);
  return dayjs(period.startDate).format(unit === 'monthly' ? 'MMMM YYYY' : 'ddd, D MMM YYYY');
}
