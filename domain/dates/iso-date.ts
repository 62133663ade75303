import dayjs from 'dayjs';

/** A local calendar date as `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string & { readonly brand: 'IsoDate' };

export type Clock = {
  /** Returns milliseconds since the Unix epoch. */
  getTimestamp: () => number;
};

const DAYS_PER_WEEK = 7;

/** Checks the format and that the day exists: `2027-02-29` fails. */
export function isIsoDate(value: unknown): value is IsoDate {
  if (typeof value !== 'string' || !/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  return new Date(value).getUTCDate() === Number(value.slice(-2));
}

function asIsoDate(text: string): IsoDate {
  if (!isIsoDate(text)) throw new RangeError(`Expected a YYYY-MM-DD date, got "${text}"`);
  return text;
}

/** Returns the date of `instant` in the local time zone. */
export function getLocalDate(instant: number | Date | dayjs.Dayjs): IsoDate {
  return asIsoDate(dayjs(instant).format('YYYY-MM-DD'));
}

/** Returns the timestamp at which `date` starts in the local time zone. */
export function getDayStartTimestamp(date: IsoDate): number {
  return dayjs(date).valueOf();
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getLocalDate(dayjs(date).add(dayCount, 'day'));
}

export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return getLocalDate(dayjs(date).add(monthCount, 'month'));
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: IsoDate): IsoDate {
  const daysSinceMonday = (dayjs(date).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

export function getMonthStart(date: IsoDate): IsoDate {
  return getLocalDate(dayjs(date).startOf('month'));
}
