import type { Database, SqlExecutor } from '@/database/connection';
import type { RowIdentitySource } from '@/database/row-identity';
import {
  DEFAULT_CATEGORY_NAME,
  getCategoryNameKey,
  type Category,
  type CategoryDraft,
  type CategoryUsage,
} from '@/domain/business/category';
import { TRANSACTION_TYPES } from '@/domain/business/transaction';
import { buildSearchText } from '@/domain/search';

export type CategoryRepo = {
  /** Returns the categories of every type, in name order. */
  listCategories: () => Promise<Category[]>;
  listCategoryUsage: () => Promise<CategoryUsage[]>;
  addCategory: (draft: CategoryDraft) => Promise<Category>;
  renameCategory: (id: string, name: string) => Promise<void>;
  /** Moves the category's transactions to `replacementId`, where null is Uncategorised. */
  deleteCategory: (id: string, replacementId: string | null) => Promise<void>;
};

/** Returns the values of the name, nameKey and searchText columns. */
function listNameValues(name: string): string[] {
  return [name, getCategoryNameKey(name), buildSearchText([name])];
}

export async function insertCategory(
  executor: SqlExecutor,
  identity: RowIdentitySource,
  { name, type }: CategoryDraft,
): Promise<Category> {
  const id = identity.generateId();
  const createdAt = identity.clock.getTimestamp();
  await executor.runStatement(
    `INSERT INTO categories (id, type, createdAt, name, nameKey, searchText)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, type, createdAt, ...listNameValues(name)],
  );
  return { id, name, type, createdAt };
}

export async function insertDefaultCategories(
  executor: SqlExecutor,
  identity: RowIdentitySource,
): Promise<void> {
  for (const type of TRANSACTION_TYPES) {
    await insertCategory(executor, identity, { name: DEFAULT_CATEGORY_NAME, type });
  }
}

export function selectCategories(executor: SqlExecutor): Promise<Category[]> {
  return executor.selectRows('SELECT id, name, type, createdAt FROM categories ORDER BY nameKey');
}

export function createCategoryRepo(database: Database, identity: RowIdentitySource): CategoryRepo {
  return {
    listCategories: () => selectCategories(database),

    listCategoryUsage: () =>
      database.selectRows(
        `SELECT id, name, type, createdAt,
           (SELECT count(*) FROM transactions WHERE categoryId = categories.id) AS transactionCount
         FROM categories ORDER BY nameKey`,
      ),

    addCategory: (draft) => insertCategory(database, identity, draft),

    async renameCategory(id, name) {
      await database.runStatement(
        'UPDATE categories SET name = ?, nameKey = ?, searchText = ? WHERE id = ?',
        [...listNameValues(name), id],
      );
    },

    deleteCategory: (id, replacementId) =>
      database.runTransaction(async (executor) => {
        await executor.runStatement('UPDATE transactions SET categoryId = ? WHERE categoryId = ?', [
          replacementId,
          id,
        ]);
        await executor.runStatement('DELETE FROM categories WHERE id = ?', [id]);
      }),
  };
}
