import type { DateRange } from '@/domain/dates/date-range';
import type { HistoryCategory, HistoryTool } from '@/domain/history/history-entry';

/** An omitted field matches every entry. */
export type HistoryFilter = {
  category?: HistoryCategory;
  tool?: HistoryTool;
  dateRange?: DateRange;
  searchQuery?: string;
};
