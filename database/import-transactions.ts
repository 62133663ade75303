import { insertCategory, selectCategories } from '@/database/category-repo';
import type { Database, SqlExecutor } from '@/database/connection';
import { insertHistoryEntry } from '@/database/history-repo';
import type { RowIdentitySource } from '@/database/row-identity';
import { scanTransactions } from '@/database/transaction-queries';
import { insertTransactions } from '@/database/transaction-repo';
import type { ImportedRow } from '@/domain/business/csv/csv-format';
import { createDuplicateIndex } from '@/domain/business/csv/duplicate-index';
import {
  createImportPlan,
  getCategoryKey,
  type ImportPlan,
  type PlanOptions,
} from '@/domain/business/csv/import-plan';
import { buildTransferEntry } from '@/domain/business/transfer-history';
import { extendDateRange, type DateRange } from '@/domain/dates/date-range';
import { processInBatches, scaleProgress, type ProgressListener } from '@/domain/progress';

async function findDateRange(
  rows: ImportedRow[],
  onProgress: ProgressListener,
): Promise<DateRange | undefined> {
  let dateRange: DateRange | undefined;

  function extendRange(batch: ImportedRow[]) {
    for (const { date } of batch) dateRange = extendDateRange(dateRange, date);
  }

  await processInBatches(rows, extendRange, onProgress);
  return dateRange;
}

/** Compares `rows` with the transactions in their date range. Changes nothing. */
export async function planImport(
  executor: SqlExecutor,
  rows: ImportedRow[],
  { skipsSimilarRows, onProgress }: PlanOptions,
): Promise<ImportPlan> {
  const duplicates = createDuplicateIndex();
  const dateRange = await findDateRange(rows, scaleProgress(onProgress, 0, 0.1));
  await scanTransactions(
    executor,
    { dateRange },
    {
      onPage: (page) => page.forEach(duplicates.addTransaction),
      onProgress: scaleProgress(onProgress, 0.1, 0.5),
    },
  );

  const ledger = { categories: await selectCategories(executor), duplicates };
  return createImportPlan(rows, ledger, {
    skipsSimilarRows,
    onProgress: scaleProgress(onProgress, 0.5, 1),
  });
}

/** Stores the new categories, the new rows and one history entry, or none of them. */
export function applyImportPlan(
  storage: RowIdentitySource & { database: Database },
  { newRows, newCategories, dateRange }: ImportPlan,
  onProgress: ProgressListener,
): Promise<void> {
  return storage.database.runTransaction(async (executor) => {
    if (dateRange === undefined) return;

    for (const category of newCategories) await insertCategory(executor, storage, category);
    const categories = await selectCategories(executor);
    const categoryIds = new Map(
      categories.map((category) => [getCategoryKey(category), category.id]),
    );
    const createdAt = storage.clock.getTimestamp();

    function createRow({ date, type, amount, note, categoryName }: ImportedRow) {
      const categoryId =
        categoryIds.get(getCategoryKey({ type, name: categoryName ?? '' })) ?? null;
      return { id: storage.generateId(), createdAt, date, type, amount, note, categoryId };
    }

    await processInBatches(
      newRows,
      (batch) => insertTransactions(executor, batch.map(createRow)),
      onProgress,
    );
    const entry = buildTransferEntry({ tool: 'import', dateRange, rowCount: newRows.length });
    await insertHistoryEntry(executor, storage, entry);
  });
}
