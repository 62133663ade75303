import { getCategoryNameKey } from '@/domain/business/category';
import type { ImportedRow } from '@/domain/business/csv/csv-format';

export type DuplicateIndex = ReturnType<typeof createDuplicateIndex>;

function getRowKey({ date, type, amount, note }: ImportedRow): string {
  return `${date} ${type} ${amount} ${note ?? ''}`;
}

/** Holds the ledger's transactions. Taking a match removes it, so each matches at most one row. */
export function createDuplicateIndex() {
  const categoriesByRow = new Map<string, string[]>();

  function listCategories(row: ImportedRow): string[] {
    return categoriesByRow.get(getRowKey(row)) ?? [];
  }

  return {
    addTransaction(transaction: ImportedRow) {
      const categories = listCategories(transaction);
      categories.push(getCategoryNameKey(transaction.categoryName ?? ''));
      categoriesByRow.set(getRowKey(transaction), categories);
    },

    takeExactMatch(row: ImportedRow): boolean {
      const categories = listCategories(row);
      const index = categories.lastIndexOf(getCategoryNameKey(row.categoryName ?? ''));
      if (index >= 0) categories.splice(index, 1);
      return index >= 0;
    },

    /** Matches on everything but the category. */
    takeSimilarMatch: (row: ImportedRow) => listCategories(row).pop() !== undefined,
  };
}
