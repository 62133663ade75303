import type { Database, SqlExecutor } from '@/database/connection';
import type { RowIdentitySource } from '@/database/row-identity';
import {
  DEFAULT_CATEGORY_NAME,
  getCategoryNameKey,
  type Category,
  type CategoryDraft,
} from '@/domain/business/category';
import { TRANSACTION_TYPES } from '@/domain/business/transaction';
import { buildSearchText } from '@/domain/search';

export type CategoryRepo = {
  /** Returns the categories of every type, in name order. */
  listCategories: () => Promise<Category[]>;
  addCategory: (draft: CategoryDraft) => Promise<Category>;
};

export async function insertCategory(
  executor: SqlExecutor,
  identity: RowIdentitySource,
  { name, type }: CategoryDraft,
): Promise<Category> {
  const id = identity.generateId();
  const createdAt = identity.clock.getTimestamp();
  await executor.runStatement(
    `INSERT INTO categories (id, name, type, nameKey, searchText, createdAt)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, name, type, getCategoryNameKey(name), buildSearchText([name]), createdAt],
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

export function createCategoryRepo(database: Database, identity: RowIdentitySource): CategoryRepo {
  return {
    listCategories: () =>
      database.selectRows('SELECT id, name, type, createdAt FROM categories ORDER BY nameKey'),

    addCategory: (draft) => insertCategory(database, identity, draft),
  };
}
