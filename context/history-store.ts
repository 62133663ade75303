import { createStore } from 'zustand';

import type { DateRangeSelection } from '@/domain/dates/date-range';
import type { FinanceTool, HistoryCategory } from '@/domain/history/history-entry';

type HistoryFilters = {
  searchQuery: string;
  dateSelection: DateRangeSelection;
  tool: FinanceTool | undefined;
};

/** `category` is the selected tab; undefined is All. */
type HistoryState = HistoryFilters & { category: HistoryCategory | undefined };

export const NO_HISTORY_FILTERS: HistoryFilters = {
  searchQuery: '',
  dateSelection: 'all',
  tool: undefined,
};

export function createHistoryStore() {
  return createStore<HistoryState>(() => ({ ...NO_HISTORY_FILTERS, category: undefined }));
}
