import { createCategoryRepo, type CategoryRepo } from '@/database/category-repo';
import type { Database } from '@/database/connection';
import { createHistoryRepo, type HistoryRepo } from '@/database/history-repo';
import type { RowIdentitySource } from '@/database/row-identity';
import { createTransactionRepo, type TransactionRepo } from '@/database/transaction-repo';

export type Repositories = {
  transactionRepo: TransactionRepo;
  categoryRepo: CategoryRepo;
  historyRepo: HistoryRepo;
};

export function createRepositories(database: Database, identity: RowIdentitySource): Repositories {
  return {
    transactionRepo: createTransactionRepo(database, identity),
    categoryRepo: createCategoryRepo(database, identity),
    historyRepo: createHistoryRepo(database, identity),
  };
}
