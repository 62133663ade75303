import { insertCategory } from '@/database/category-repo';
import type { Database, SqlExecutor } from '@/database/connection';
import { insertHistoryEntries } from '@/database/history-repo';
import type { RowIdentitySource } from '@/database/row-identity';
import { insertTransactions } from '@/database/transaction-repo';
import type { CategoryDraft } from '@/domain/business/category';
import type { Transaction } from '@/domain/business/transaction';
import { buildTransactionEntry } from '@/domain/business/transaction-history';
import { addDays, getDayStartTimestamp, getLocalDate } from '@/domain/dates/iso-date';
import { asMinorUnits } from '@/domain/money';

/** `frequency` is the category's weight in the random choice, and `typicalAmount` is in rupees. */
type CategoryProfile = CategoryDraft & {
  frequency: number;
  typicalAmount: number;
  notes: string[];
};

const CATEGORY_PROFILES: CategoryProfile[] = [
  {
    type: 'sale',
    name: 'Groceries',
    frequency: 26,
    typicalAmount: 1900,
    notes: ['Rice and dal', 'Monthly ration', 'आटा और चीनी'],
  },
  {
    type: 'sale',
    name: 'Dairy',
    frequency: 14,
    typicalAmount: 720,
    notes: ['Milk and curd', 'Paneer'],
  },
  {
    type: 'sale',
    name: 'Snacks',
    frequency: 10,
    typicalAmount: 460,
    notes: ['Biscuits', 'Cold drinks'],
  },
  { type: 'expense', name: 'Transport', frequency: 6, typicalAmount: 320, notes: ['Tempo hire'] },
  { type: 'expense', name: 'Wages', frequency: 3, typicalAmount: 1200, notes: ['Weekly wages'] },
  {
    type: 'expense',
    name: 'Electricity',
    frequency: 1,
    typicalAmount: 1500,
    notes: ['Meter recharge'],
  },
  {
    type: 'purchase',
    name: 'Stock',
    frequency: 10,
    typicalAmount: 3900,
    notes: ['Cooking oil', 'Wholesale market'],
  },
];

/** Returns a seeded generator of numbers in [0, 1): the Park–Miller generator. */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

async function insertDay(
  executor: SqlExecutor,
  transactions: Transaction[],
  generateId: () => string,
) {
  await insertTransactions(executor, transactions);
  await insertHistoryEntries(
    executor,
    transactions.map((transaction) => ({
      ...buildTransactionEntry({ tool: 'txn_add', transaction }),
      id: generateId(),
      createdAt: transaction.createdAt,
    })),
  );
}

type LedgerSize = { transactionCount: number; transactionsPerDay: number };

/** Fills the days up to today with a grocery shop's transactions, each with its history entry. */
export function seedShopLedger(
  database: Database,
  identity: RowIdentitySource,
  { transactionCount, transactionsPerDay }: LedgerSize,
): Promise<void> {
  const { clock, generateId } = identity;
  const getRandom = createRandom(20_270_108);
  const currentDate = getLocalDate(clock.getTimestamp());
  const elapsedToday = clock.getTimestamp() - getDayStartTimestamp(currentDate);

  return database.runTransaction(async (executor) => {
    const weightedProfiles: (CategoryProfile & { id: string })[] = [];
    for (const profile of CATEGORY_PROFILES) {
      const { id } = await insertCategory(executor, identity, profile);
      weightedProfiles.push(
        ...Array.from({ length: profile.frequency }, () => ({ ...profile, id })),
      );
    }

    function createTransaction(date: Transaction['date'], createdAt: number): Transaction {
      const profile = weightedProfiles[Math.floor(getRandom() * weightedProfiles.length)]!;
      const rupees = Math.round((profile.typicalAmount * (0.4 + 1.2 * getRandom())) / 5) * 5;
      return {
        id: generateId(),
        type: profile.type,
        amount: asMinorUnits(rupees * 100),
        categoryId: profile.id,
        categoryName: profile.name,
        date,
        // About a third of the transactions have no note.
        note: profile.notes[Math.floor(getRandom() * profile.notes.length * 1.5)] ?? null,
        createdAt,
        updatedAt: createdAt,
        sequence: 0,
      };
    }

    for (
      let daysAgo = Math.ceil(transactionCount / transactionsPerDay) - 1;
      daysAgo >= 0;
      daysAgo--
    ) {
      const date = addDays(currentDate, -daysAgo);
      const rowCount = Math.min(
        transactionsPerDay,
        transactionCount - daysAgo * transactionsPerDay,
      );
      // Each day's trading fills the second half of the time that has passed today.
      const openingTime = getDayStartTimestamp(date) + elapsedToday / 2;
      const transactions = Array.from({ length: rowCount }, (_, index) =>
        createTransaction(date, Math.floor(openingTime + (elapsedToday / 2) * (index / rowCount))),
      );
      await insertDay(executor, transactions, generateId);
    }
  });
}
