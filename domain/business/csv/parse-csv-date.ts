import { isIsoDate, type IsoDate } from '@/domain/dates/iso-date';
import { convertDigitsToAscii } from '@/domain/numbers/parse-number';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s+/;
const TIME_SUFFIX = /(?:t|,?\s+)\d{1,2}:\d{2}.*$/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b/;

/** Returns 0 for text that is neither a number nor at least three letters of a month's name. */
function parseMonth(text: string): number {
  if (/^\d{1,2}$/.test(text)) return Number(text);
  return MONTH_NAMES.findIndex((name) => text.length >= 3 && name.startsWith(text)) + 1;
}

function createDate(yearText: string, monthText: string, dayText: string): IsoDate | null {
  if (!/^(?:19|20)?\d\d$/.test(yearText)) return null;
  const month = String(parseMonth(monthText)).padStart(2, '0');
  const date = `${yearText.padStart(4, '20')}-${month}-${dayText.padStart(2, '0')}`;
  return isIsoDate(date) ? date : null;
}

/** `dateOrder` applies only when the year is last and the month is a number. A time is ignored. */
export function parseCsvDate(cell: string, dateOrder: DateOrder): IsoDate | null {
  const parts = convertDigitsToAscii(cell.toLowerCase())
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .split(/[\s,./-]+/);
  if (parts.length !== 3) return null;

  const [first = '', second = '', third = ''] = parts;
  if (/^\d{4}$/.test(first)) return createDate(first, second, third);

  const isMonthFirst = /\D/.test(first) || (dateOrder === 'monthFirst' && !/\D/.test(second));
  return isMonthFirst ? createDate(third, first, second) : createDate(third, second, first);
}
