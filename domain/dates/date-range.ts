import dayjs from 'dayjs';

import { addDays, addMonths, getMonthStart, type IsoDate } from '@/domain/dates/iso-date';

/** Includes both `startDate` and `endDate`. */
export type DateRange = { startDate: IsoDate; endDate: IsoDate };

export const DATE_RANGE_PRESETS = [
  'thisMonth',
  'lastMonth',
  'thisFinancialYear',
  'lastFinancialYear',
  'all',
] as const;

export type DateRangePreset = (typeof DATE_RANGE_PRESETS)[number];

/** A preset, which follows the current date, or a fixed custom range. */
export type DateRangeSelection = DateRangePreset | DateRange;

export const DATE_RANGE_PRESET_LABELS: Record<DateRangePreset, string> = {
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisFinancialYear: 'This financial year',
  lastFinancialYear: 'Last financial year',
  all: 'All',
};

export const MONTHS_PER_YEAR = 12;
const APRIL_MONTH_INDEX = 3;

/** Returns `monthCount` whole months, starting with the month of `date`. */
export function getMonthRange(date: IsoDate, monthCount = 1): DateRange {
  const startDate = getMonthStart(date);
  return { startDate, endDate: addDays(addMonths(startDate, monthCount), -1) };
}

function getFinancialYearRange(date: IsoDate): DateRange {
  const monthsSinceApril =
    (dayjs(date).month() - APRIL_MONTH_INDEX + MONTHS_PER_YEAR) % MONTHS_PER_YEAR;
  return getMonthRange(addMonths(date, -monthsSinceApril), MONTHS_PER_YEAR);
}

/** Returns undefined for `all`, which has no bounds. */
export function resolveDateRange(
  selection: DateRangeSelection,
  currentDate: IsoDate,
): DateRange | undefined {
  switch (selection) {
    case 'all':
      return undefined;
    case 'thisMonth':
      return getMonthRange(currentDate);
    case 'lastMonth':
      return getMonthRange(addMonths(currentDate, -1));
    case 'thisFinancialYear':
      return getFinancialYearRange(currentDate);
    case 'lastFinancialYear':
      return getFinancialYearRange(addMonths(currentDate, -MONTHS_PER_YEAR));
    default:
      return selection;
  }
}

/** Moves the end too when `startDate` is after it. */
export function moveRangeStart({ endDate }: DateRange, startDate: IsoDate): DateRange {
  return { startDate, endDate: startDate > endDate ? startDate : endDate };
}

/** Moves the start too when `endDate` is before it. */
export function moveRangeEnd({ startDate }: DateRange, endDate: IsoDate): DateRange {
  return { startDate: endDate < startDate ? endDate : startDate, endDate };
}

/** Returns the smallest range that contains `range` and `date`. */
export function extendDateRange(range: DateRange | undefined, date: IsoDate): DateRange {
  if (range === undefined) return { startDate: date, endDate: date };
  if (date < range.startDate) return { ...range, startDate: date };
  return date > range.endDate ? { ...range, endDate: date } : range;
}
