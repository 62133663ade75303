import { getCategoryNameKey, type CategoryDraft } from '@/domain/business/category';
import type { ImportedRow } from '@/domain/business/csv/csv-format';
import type { TransactionType } from '@/domain/business/transaction';
import { extendDateRange, type DateRange } from '@/domain/dates/date-range';
import { processInBatches, type ProgressListener } from '@/domain/progress';

/** What importing a file would add to the ledger. */
export type ImportPlan = {
  newRows: ImportedRow[];
  skippedCount: number;
  newCategories: CategoryDraft[];
  /** undefined when there are no new rows. */
  dateRange: DateRange | undefined;
  /** The sums of the new rows, in minor units. */
  amounts: Record<TransactionType, number>;
};

type ExistingLedger = {
  categories: CategoryDraft[];
  /** The number of transactions for each `getRowKey`. Planning consumes these counts. */
  rowCounts: Map<string, number>;
};

export function getCategoryKey({ type, name }: CategoryDraft): string {
  return `${type} ${getCategoryNameKey(name)}`;
}

/** Rows with equal keys are duplicates. */
export function getRowKey({ date, type, amount, categoryName, note }: ImportedRow): string {
  return [date, type, amount, getCategoryNameKey(categoryName ?? ''), note].join('\0');
}

/** Each existing transaction cancels one equal row, so two equal sales in one file stay two. */
export async function createImportPlan(
  rows: ImportedRow[],
  { categories, rowCounts }: ExistingLedger,
  onProgress: ProgressListener,
): Promise<ImportPlan> {
  const categoryKeys = new Set(categories.map(getCategoryKey));
  const plan: ImportPlan = {
    newRows: [],
    skippedCount: 0,
    newCategories: [],
    dateRange: undefined,
    amounts: { sale: 0, expense: 0, purchase: 0 },
  };

  function planCategory(category: CategoryDraft) {
    const categoryKey = getCategoryKey(category);
    if (!categoryKeys.has(categoryKey)) plan.newCategories.push(category);
    categoryKeys.add(categoryKey);
  }

  function planRow(row: ImportedRow) {
    const rowKey = getRowKey(row);
    const existingCount = rowCounts.get(rowKey) ?? 0;
    if (existingCount > 0) {
      rowCounts.set(rowKey, existingCount - 1);
      plan.skippedCount++;
      return;
    }
    plan.newRows.push(row);
    plan.amounts[row.type] += row.amount;
    plan.dateRange = extendDateRange(plan.dateRange, row.date);
    if (row.categoryName !== null) planCategory({ type: row.type, name: row.categoryName });
  }

  await processInBatches(rows, (batch) => batch.forEach(planRow), onProgress);
  return plan;
}
