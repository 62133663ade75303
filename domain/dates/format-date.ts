import dayjs from 'dayjs';

import type { DateRange } from '@/domain/dates/date-range';
import { addDays, type IsoDate } from '@/domain/dates/iso-date';

/** "8 Jan 2027" */
export function formatDate(date: IsoDate): string {
  return dayjs(date).format('D MMM YYYY');
}

/** "Friday, 8 January", with the year when it is not that of `currentDate`. */
export function formatLongDate(date: IsoDate, currentDate: IsoDate): string {
  const day = dayjs(date);
  return day.format(day.isSame(currentDate, 'year') ? 'dddd, D MMMM' : 'ddd, D MMM YYYY');
}

function getRelativeDayName(date: IsoDate, currentDate: IsoDate): string | null {
  if (date === currentDate) return 'Today';
  return date === addDays(currentDate, -1) ? 'Yesterday' : null;
}

/** "Today", "Yesterday" or "5 Jan 2027". */
export function formatRelativeDate(date: IsoDate, currentDate: IsoDate): string {
  return getRelativeDayName(date, currentDate) ?? formatDate(date);
}

/** "Today", "Yesterday" or "Tuesday, 5 January". */
export function formatDayHeading(date: IsoDate, currentDate: IsoDate): string {
  return getRelativeDayName(date, currentDate) ?? formatLongDate(date, currentDate);
}

/** "4 – 10 Jan 2027": the start omits the month and year that it shares with the end. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const start = dayjs(startDate);
  const endText = formatDate(endDate);
  if (startDate === endDate) return endText;
  if (start.isSame(endDate, 'month')) return `${start.format('D')} – ${endText}`;
  if (start.isSame(endDate, 'year')) return `${start.format('D MMM')} – ${endText}`;
  return `${formatDate(startDate)} – ${endText}`;
}

/** "6:42 pm" */
export function formatTime(timestamp: number): string {
  return dayjs(timestamp).format('h:mm a');
}
