import { createDraft, listAllTransactions, openTestStorage } from '@/test/support/test-storage';

test('keeps a concurrent write out of a transaction that rolls back', async () => {
  const storage = await openTestStorage();
  storage.faults.failNextMatch(/INSERT INTO history/);

  await Promise.allSettled([
    storage.transactionRepo.addTransaction(createDraft({ note: 'fails' })),
    storage.transactionRepo.addTransaction(createDraft({ note: 'succeeds' })),
  ]);

  expect(await listAllTransactions(storage)).toMatchObject([{ note: 'succeeds' }]);
});

test('keeps a single statement out of a transaction that rolls back', async () => {
  const { faults, transactionRepo, categoryRepo } = await openTestStorage();
  faults.failNextMatch(/COMMIT/);

  await Promise.allSettled([
    transactionRepo.addTransaction(createDraft()),
    categoryRepo.addCategory({ name: 'Dairy', type: 'sale' }),
  ]);

  expect(await categoryRepo.listCategories()).toContainEqual(
    expect.objectContaining({ name: 'Dairy' }),
  );
});

test('hides uncommitted rows from a concurrent read', async () => {
  const storage = await openTestStorage();
  storage.faults.failNextMatch(/COMMIT/);

  const [, read] = await Promise.allSettled([
    storage.transactionRepo.addTransaction(createDraft()),
    listAllTransactions(storage),
  ]);

  expect(read.value).toEqual([]);
});

test('reports the original error when SQLite has already rolled back', async () => {
  const { database } = await openTestStorage();

  const transaction = database.runTransaction(async (executor) => {
    await executor.runScript('ROLLBACK');
    throw new Error('disk is full');
  });

  await expect(transaction).rejects.toThrow('disk is full');
});
