import * as fc from 'fast-check';
import fs from 'node:fs';

import { seedShopLedger } from '@/dev/sample-data/shop-ledger';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { createBackup } from '@/services/settings/create-backup';
import { deleteAllData } from '@/services/settings/delete-all-data';
import {
  listUndoBackups,
  restoreStagedBackup,
  stageBackup,
} from '@/services/settings/restore-backup';
import { anyLedger } from '@/test/support/arbitraries';
import { PROPERTY_SEED } from '@/test/support/constants';
import {
  createBackupBytes,
  ignoreProgress,
  readBackupBytes,
  restoreBytes,
  stageBytes,
} from '@/test/support/data-transfers';
import {
  addTransactions,
  dumpTables,
  listAllTransactions,
  openTestStorage,
} from '@/test/support/test-storage';

const USER_VERSION_OFFSET = 60;
const APPLICATION_ID_OFFSET = 68;
const PAGE_SIZE = 4096;

const anySettings = fc.record({
  theme: fc.constantFrom('system', 'light', 'dark'),
  currencySymbol: fc.constantFrom('₹', '$', 'रु', '"'),
  decimals: fc.nat(4),
  defaultGstPct: fc.constantFrom(0, 0.25, 18, 40),
  angleMode: fc.constantFrom('deg', 'rad'),
  isKeyVibrationEnabled: fc.boolean(),
});

function setHeaderField(bytes, offset, value) {
  bytes.writeUInt32BE(value, offset);
  return bytes;
}

async function undoRestore(storage, index) {
  await stageBackup(storage, listUndoBackups(storage.files)[index]);
  await restoreStagedBackup(storage, DEFAULT_SETTINGS, ignoreProgress);
}

test('backup, delete all and restore returns every row and setting', async () => {
  await fc.assert(
    fc.asyncProperty(anyLedger, anySettings, async (transactions, settings) => {
      const storage = await openTestStorage({ isOnDisk: true });
      await addTransactions(storage, transactions);
      const expectedTables = await dumpTables(storage);
      const bytes = await readBackupBytes(storage, settings);
      await deleteAllData(storage);

      const { metadata } = await restoreBytes(storage, bytes);

      expect(await dumpTables(storage)).toEqual(expectedTables);
      expect(metadata.settings).toEqual(settings);
    }),
    { seed: PROPERTY_SEED, numRuns: 25 },
  );
});

test('a restore of 200,000 transactions loses nothing', async () => {
  const [source, destination] = [await openTestStorage(), await openTestStorage()];
  await seedShopLedger(source.database, source, {
    transactionCount: 200_000,
    transactionsPerDay: 55,
  });
  const backupPath = source.files.getPath(await createBackup(source, DEFAULT_SETTINGS));

  await restoreBytes(destination, fs.readFileSync(backupPath));

  await destination.database.runStatement('ATTACH DATABASE ? AS source', [backupPath]);
  const identicalRowCounts = await destination.database.selectRow(
    `SELECT (SELECT count(*) FROM (SELECT * FROM main.transactions INTERSECT SELECT * FROM source.transactions)) AS transactions,
       (SELECT count(*) FROM (SELECT * FROM main.history INTERSECT SELECT * FROM source.history)) AS history`,
  );
  expect(identicalRowCounts).toEqual({ transactions: 200_000, history: 200_000 });
}, 600_000);

test.each([
  ['notDatabase', 'a CSV', () => 'date,type,category,amount,note\r\n2027-01-08,sale,,100.00,\r\n'],
  ['damaged', 'an empty file', () => ''],
  ['damaged', 'half a backup', (bytes) => bytes.subarray(0, bytes.length / 2)],
  ['damaged', 'a backup without its last byte', (bytes) => bytes.subarray(0, -1)],
  [
    'damaged',
    'a backup with an overwritten page',
    (bytes) => bytes.fill(0xff, 5 * PAGE_SIZE, 6 * PAGE_SIZE),
  ],
  [
    'otherApp',
    'another app’s database',
    (bytes) => setHeaderField(bytes, APPLICATION_ID_OFFSET, 0),
  ],
  ['newerVersion', 'a newer version', (bytes) => setHeaderField(bytes, USER_VERSION_OFFSET, 999)],
])('reports %s for %s', async (errorCode, _description, createFile) => {
  const file = createFile(await createBackupBytes([{}]));

  expect(await stageBytes(await openTestStorage(), file)).toEqual({ ok: false, errorCode });
});

test.each([
  [0, 'first'],
  [1, 'original'],
])('after two restores, undo backup %p holds the %s records', async (index, note) => {
  const storage = await openTestStorage();
  await addTransactions(storage, [{ note: 'original' }]);
  await restoreBytes(storage, await createBackupBytes([{ note: 'first' }]));
  await restoreBytes(storage, await createBackupBytes([{ note: 'second' }]));

  await undoRestore(storage, index);

  expect(await listAllTransactions(storage)).toMatchObject([{ note }]);
});

test('a restore deletes undo backups older than 30 days', async () => {
  const storage = await openTestStorage();
  await restoreBytes(storage, await createBackupBytes([]));
  storage.clock.setLocalTime('2027-02-08T09:00');

  await restoreBytes(storage, await createBackupBytes([]));

  expect(listUndoBackups(storage.files)).toHaveLength(1);
});

test('keeps the earlier undo backup when a restore fails', async () => {
  const storage = await openTestStorage();
  await addTransactions(storage, [{ note: 'original' }]);
  await restoreBytes(storage, await createBackupBytes([{ note: 'first' }]));
  storage.faults.failNextMatch(/INSERT INTO main.history/);
  await Promise.allSettled([restoreBytes(storage, await createBackupBytes([{ note: 'second' }]))]);

  await undoRestore(storage, 0);

  expect(await listAllTransactions(storage)).toMatchObject([{ note: 'original' }]);
});

test('leaves no file when a backup fails', async () => {
  const storage = await openTestStorage();
  storage.faults.failNextMatch(/backup_metadata/);

  await expect(createBackup(storage, DEFAULT_SETTINGS)).rejects.toThrow('Injected failure');

  expect(storage.files.listFiles('cache')).toEqual([]);
});

test('reports a committed restore as done when its working copy cannot be deleted', async () => {
  const storage = await openTestStorage();
  await stageBytes(storage, await createBackupBytes([{}]));
  jest.spyOn(storage.files, 'deleteFile').mockImplementation(() => {
    throw new Error('File is busy');
  });

  await expect(
    restoreStagedBackup(storage, DEFAULT_SETTINGS, ignoreProgress),
  ).resolves.toBeUndefined();
});
