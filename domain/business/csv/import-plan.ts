import { getCategoryNameKey, type CategoryDraft } from '@/domain/business/category';
import type { ImportedRow } from '@/domain/business/csv/csv-format';
import type { DuplicateIndex } from '@/domain/business/csv/duplicate-index';
import type { TransactionType } from '@/domain/business/transaction';
import { extendDateRange, type DateRange } from '@/domain/dates/date-range';
import { processInBatches, scaleProgress, type ProgressListener } from '@/domain/progress';

/** What importing a file would add to the ledger. */
export type ImportPlan = {
  newRows: ImportedRow[];
  skippedCount: number;
  /** Rows that match a transaction in everything but the category, as they do after a rename. */
  similarCount: number;
  newCategories: CategoryDraft[];
  /** undefined when there are no new rows. */
  dateRange: DateRange | undefined;
  /** The sums of the new rows, in minor units. */
  amounts: Record<TransactionType, number>;
};

export type PlanOptions = { skipsSimilarRows?: boolean; onProgress: ProgressListener };

type ExistingLedger = { categories: CategoryDraft[]; duplicates: DuplicateIndex };

export function getCategoryKey({ type, name }: CategoryDraft): string {
  return `${type} ${getCategoryNameKey(name)}`;
}

/** Each existing transaction cancels one equal row, so two equal sales in one file stay two. */
export async function createImportPlan(
  rows: ImportedRow[],
  { categories, duplicates }: ExistingLedger,
  { skipsSimilarRows, onProgress }: PlanOptions,
): Promise<ImportPlan> {
  const categoryKeys = new Set(categories.map(getCategoryKey));
  const plan: ImportPlan = {
    newRows: [],
    skippedCount: 0,
    similarCount: 0,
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
    const isSimilar = duplicates.takeSimilarMatch(row);
    if (isSimilar) plan.similarCount++;
    if (isSimilar && skipsSimilarRows) return;

    plan.newRows.push(row);
    plan.amounts[row.type] += row.amount;
    plan.dateRange = extendDateRange(plan.dateRange, row.date);
    if (row.categoryName !== null) planCategory({ type: row.type, name: row.categoryName });
  }

  // Exact matches go first, so that a similar row cannot take the transaction that another row
  // equals.
  const unmatchedRows: ImportedRow[] = [];
  function matchBatch(batch: ImportedRow[]) {
    unmatchedRows.push(...batch.filter((row) => !duplicates.takeExactMatch(row)));
  }

  await processInBatches(rows, matchBatch, scaleProgress(onProgress, 0, 0.5));
  await processInBatches(
    unmatchedRows,
    (batch) => batch.forEach(planRow),
    scaleProgress(onProgress, 0.5, 1),
  );
  return { ...plan, skippedCount: rows.length - plan.newRows.length };
}
