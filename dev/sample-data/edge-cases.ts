import type { Database } from '@/database/connection';
import { createRepositories } from '@/database/repositories';
import type { RowIdentitySource } from '@/database/row-identity';
import { TRANSACTION_TYPES } from '@/domain/business/transaction';
import { getLocalDate } from '@/domain/dates/iso-date';
import { asMinorUnits } from '@/domain/money';

const LONGEST_CATEGORY_NAME = 'Wholesale household provisions';
const LONGEST_NOTE = 'थोक बाज़ार से चावल, दाल, तेल और मसाले मँगवाए। '.repeat(5).slice(0, 200).trim();

/** One transaction of each type, with the longest amount, category name and note. */
export async function seedExtremeValues(
  database: Database,
  identity: RowIdentitySource,
): Promise<void> {
  const { categoryRepo, transactionRepo } = createRepositories(database, identity);
  const date = getLocalDate(identity.clock.getTimestamp());

  for (const type of TRANSACTION_TYPES) {
    const { id: categoryId } = await categoryRepo.addCategory({
      name: LONGEST_CATEGORY_NAME,
      type,
    });
    await transactionRepo.addTransaction({
      type,
      amount: asMinorUnits(99_99_99_999_99),
      categoryId,
      date,
      note: LONGEST_NOTE,
    });
  }
}

/** A ledger whose only transaction is an expense. */
export async function seedOneLoss(database: Database, identity: RowIdentitySource): Promise<void> {
  await createRepositories(database, identity).transactionRepo.addTransaction({
    type: 'expense',
    amount: asMinorUnits(12_000_00),
    categoryId: null,
    date: getLocalDate(identity.clock.getTimestamp()),
    note: 'Shop rent',
  });
}
