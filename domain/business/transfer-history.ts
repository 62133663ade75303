import { TRANSACTION_TYPES, type TransactionType } from '@/domain/business/transaction';
import type { DateRange } from '@/domain/dates/date-range';
import { formatDateRange } from '@/domain/dates/format-date';
import { isIsoDate } from '@/domain/dates/iso-date';
import type { HistoryDescription, HistoryEntryDraft } from '@/domain/history/history-entry';
import { formatCount, type NumberFormat } from '@/domain/numbers/format-number';
import { buildSearchText } from '@/domain/search';
import { joinDetails } from '@/domain/text';
import { hasShape, isNullOr, isNumber, isOneOf, parseJson } from '@/domain/type-guards';

/** A CSV export or import. */
type Transfer = {
  tool: keyof typeof TITLES;
  dateRange: DateRange;
  /** The export's type filter. */
  type?: TransactionType;
  rowCount: number;
};

const TITLES = { export: 'CSV exported', import: 'CSV imported' };

const isStoredInputs = hasShape({
  dateRange: hasShape<DateRange>({ startDate: isIsoDate, endDate: isIsoDate }),
  type: isNullOr(isOneOf(TRANSACTION_TYPES)),
});
const isStoredResult = hasShape({ rowCount: isNumber });

export function buildTransferEntry({
  tool,
  dateRange,
  type,
  rowCount,
}: Transfer): HistoryEntryDraft {
  return {
    category: 'business',
    tool,
    title: TITLES[tool],
    inputs: JSON.stringify({ dateRange, type: type ?? null }),
    result: JSON.stringify({ rowCount }),
    searchText: buildSearchText([
      TITLES[tool],
      rowCount,
      `${type ?? 'transaction'}s`,
      formatDateRange(dateRange),
    ]),
  };
}

export function describeTransferEntry(
  entry: HistoryEntryDraft,
  format: NumberFormat,
): HistoryDescription | null {
  const inputs = parseJson(entry.inputs, isStoredInputs);
  const result = parseJson(entry.result, isStoredResult);
  if (inputs === null || result === null) return null;

  const countText = formatCount(result.rowCount, inputs.type ?? 'transaction', format);
  return {
    title: entry.title,
    summary: joinDetails([countText, formatDateRange(inputs.dateRange)]),
  };
}
