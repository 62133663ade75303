export const HISTORY_CATEGORIES = ['calc', 'business', 'finance'] as const;
export type HistoryCategory = (typeof HISTORY_CATEGORIES)[number];

export const HISTORY_CATEGORY_LABELS: Record<HistoryCategory, string> = {
  calc: 'Calculations',
  business: 'Business',
  finance: 'Finance',
};

export const FINANCE_TOOLS = [
  'emi',
  'gst',
  'sip',
  'fdrd',
  'discount',
  'pnl',
  'interest',
  'tax',
  'loancompare',
] as const;

export type FinanceTool = (typeof FINANCE_TOOLS)[number];
export type CalculatorTool = 'standard' | 'scientific';
type BusinessTool = 'txn_add' | 'txn_edit' | 'txn_delete' | 'export' | 'import';
export type HistoryTool = CalculatorTool | BusinessTool | FinanceTool;

/** What an area supplies to record an entry. */
export type HistoryEntryDraft = {
  category: HistoryCategory;
  tool: HistoryTool;
  /** Independent of the settings. Displayed when `inputs` or `result` cannot be parsed. */
  title: string;
  /** JSON. The area that owns `tool` defines its shape. */
  inputs: string;
  /** JSON. The area that owns `tool` defines its shape. */
  result: string;
  /** The output of `buildSearchText`. */
  searchText: string;
};

export type HistoryEntry = HistoryEntryDraft & {
  id: string;
  createdAt: number;
  /** Insertion order. Breaks ties between equal `createdAt` values. */
  sequence: number;
};

/** The text of a history row, formatted from the stored values with the current settings. */
export type HistoryDescription = { title: string; summary: string };
