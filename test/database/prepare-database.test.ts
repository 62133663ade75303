import { NewerSchemaError } from '@/database/migrations/run-migrations';
import { openAppDatabase } from '@/services/app-database';
import { openTestStorage } from '@/test/support/test-storage';

test('uses write-ahead logging', async () => {
  const { database } = await openTestStorage({ isOnDisk: true });

  expect(await database.selectRow('PRAGMA journal_mode')).toEqual({ journal_mode: 'wal' });
});

test('seeds General for each type on first launch', async () => {
  const { categoryRepo } = await openTestStorage();

  const categories = await categoryRepo.listCategories();

  expect(categories.map(({ type, name }) => `${type} ${name}`).sort()).toEqual([
    'expense General',
    'purchase General',
    'sale General',
  ]);
});

test('does not seed General again on a later launch', async () => {
  const storage = await openTestStorage({ isOnDisk: true });
  await storage.database.runScript('DELETE FROM categories');
  await storage.closeConnections();

  const database = await openAppDatabase(storage);

  expect(await database.selectRows('SELECT * FROM categories')).toEqual([]);
});

test('refuses a database from a newer version', async () => {
  const storage = await openTestStorage({ isOnDisk: true });
  await storage.database.runScript('PRAGMA user_version = 99');
  await storage.closeConnections();

  await expect(openAppDatabase(storage)).rejects.toThrow(NewerSchemaError);
});
