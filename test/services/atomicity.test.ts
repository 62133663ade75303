import { createDatabase } from '@/database/connection';
import { runMigrations } from '@/database/migrations/run-migrations';
import { DATABASE_FILE } from '@/services/app-database';
import { deleteAllData } from '@/services/settings/delete-all-data';
import {
  createBackupBytes,
  exportCsvText,
  importCsvText,
  restoreBytes,
} from '@/test/support/data-transfers';
import {
  addTransactions,
  createDraft,
  createStorageServices,
  dumpTables,
  openTestStorage,
} from '@/test/support/test-storage';

const CSV_TEXT = `date,type,category,amount\n${'2027-01-02,sale,Snacks,5\n'.repeat(600)}`;

const WRITES = {
  save: ({ transactionRepo }) => transactionRepo.addTransaction(createDraft()),
  edit: ({ transactionRepo, transaction }) =>
    transactionRepo.updateTransaction(transaction.id, createDraft({ amount: 1 })),
  delete: ({ transactionRepo, transaction }) => transactionRepo.deleteTransaction(transaction.id),
  reassign: ({ categoryRepo, transaction }) =>
    categoryRepo.deleteCategory(transaction.categoryId, null),
  export: (storage) => exportCsvText(storage),
  import: (storage) => importCsvText(storage, CSV_TEXT),
  restore: async (storage) =>
    restoreBytes(storage, await createBackupBytes([{ note: 'From the backup' }])),
  'delete all': (storage) => deleteAllData(storage),
};

async function openLedger() {
  const storage = await openTestStorage();
  const [transaction] = await addTransactions(storage, [
    { category: 'Dairy' },
    { type: 'expense' },
  ]);
  return { ...storage, transaction };
}

/**
 * Runs `write` once for each of its statements, failing that one, and then once with no failure.
 */
async function injectEachFailure({ openStorage, write, readState }) {
  const failedRuns = [];
  for (let statementIndex = 0; ; statementIndex++) {
    const storage = await openStorage();
    const oldState = await readState(storage);
    storage.faults.failStatementAt(statementIndex);
    const [{ status }] = await Promise.allSettled([write(storage)]);
    const isFaultUnused = storage.faults.hasPendingFault();
    storage.faults.clearFault();

    const state = await readState(storage);
    if (isFaultUnused) return { oldState, newState: state, failedRuns };
    failedRuns.push({ status, state });
  }
}

function expectAllOrNothing({ oldState, newState, failedRuns }) {
  expect(newState).not.toEqual(oldState);
  expect(failedRuns.length).toBeGreaterThan(3);
  for (const { status, state } of failedRuns) {
    expect(state).toEqual(status === 'rejected' ? oldState : newState);
  }
}

test.each(Object.entries(WRITES))(
  'a failure at any statement of %s leaves the data entirely old or entirely new',
  async (_name, write) => {
    expectAllOrNothing(
      await injectEachFailure({ openStorage: openLedger, write, readState: dumpTables }),
    );
  },
);

test('a failure at any statement of a migration leaves the schema entirely old or entirely new', async () => {
  const runs = await injectEachFailure({
    async openStorage() {
      const services = createStorageServices();
      return { ...services, database: createDatabase(await services.openDatabase(DATABASE_FILE)) };
    },
    write: (storage) => runMigrations(storage.database, storage),
    readState: ({ database }) =>
      database.selectRows(
        'SELECT name, user_version, application_id FROM pragma_user_version, pragma_application_id LEFT JOIN sqlite_schema',
      ),
  });

  expectAllOrNothing(runs);
});
