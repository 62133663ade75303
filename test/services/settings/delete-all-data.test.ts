import fs from 'node:fs';

import { STORAGE_DIRECTORIES } from '@/services/file-service';
import { deleteAllData } from '@/services/settings/delete-all-data';
import { exportCsvText, readBackupBytes, restoreBytes } from '@/test/support/data-transfers';
import { addTransactions, dumpTables, openTestStorage } from '@/test/support/test-storage';

function listFilesContaining({ files }, text) {
  return STORAGE_DIRECTORIES.flatMap((directory) => files.listFiles(directory))
    .filter((file) => fs.readFileSync(files.getPath(file)).includes(text))
    .map(({ name }) => name);
}

test('leaves only the three General categories', async () => {
  const storage = await openTestStorage();
  await addTransactions(storage, [{ category: 'Dairy' }]);

  await deleteAllData(storage);

  expect(await dumpTables(storage)).toMatchObject({
    categories: [{ name: 'General' }, { name: 'General' }, { name: 'General' }],
    transactions: [],
    history: [],
  });
});

test('leaves a deleted note in no file, the database and its WAL included', async () => {
  const storage = await openTestStorage({ isOnDisk: true });
  await addTransactions(storage, [{ note: 'confidential' }]);
  await storage.database.runScript('PRAGMA wal_checkpoint');
  await restoreBytes(storage, await readBackupBytes(storage));
  await exportCsvText(storage);
  expect(listFilesContaining(storage, 'confidential')).toEqual([
    'transactions_20270108-20270108.csv',
    expect.stringMatching(/^before-restore-/),
    'ginti.db',
    'ginti.db-wal',
  ]);

  await deleteAllData(storage);

  expect(listFilesContaining(storage, 'confidential')).toEqual([]);
});
