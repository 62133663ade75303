import type { IsoDate } from '@/domain/dates/iso-date';

/** A `heading` carries the first row of its date. */
export type DatedListItem<Row> = { kind: 'heading' | 'row'; id: string; date: IsoDate; row: Row };

/** Flattens `rows`, which are in date order, into list items with a heading before each date. */
export function groupRowsByDate<Row extends { id: string }>(
  rows: Row[],
  getDate: (row: Row) => IsoDate,
): DatedListItem<Row>[] {
  const items: DatedListItem<Row>[] = [];
  for (const row of rows) {
    const date = getDate(row);
    if (date !== items.at(-1)?.date) items.push({ kind: 'heading', id: date, date, row });
    items.push({ kind: 'row', id: row.id, date, row });
  }
  return items;
}
