import * as fc from 'fast-check';

import { writeCsvFile } from '@/services/business/export-csv';
import { readCsvFile } from '@/services/business/import-csv';
import { anyLedger } from '@/test/support/arbitraries';
import { PROPERTY_SEED } from '@/test/support/constants';
import { exportCsvText, ignoreProgress, importCsvText } from '@/test/support/data-transfers';
import {
  addTransactions,
  listAllEntries,
  listAllTransactions,
  openTestStorage,
} from '@/test/support/test-storage';

const HEADER = 'date,type,category,amount,note\n';
const SALE = '2027-01-08,sale,Dairy,100,Milk\n';

async function listColumns(storage) {
  const transactions = await listAllTransactions(storage);
  return transactions.map(({ date, type, categoryName, amount, note }) => [
    date,
    type,
    categoryName,
    amount,
    note,
  ]);
}

test.each([
  ['चावल', 'चावल'],
  ['rice, dal', '"rice, dal"'],
  ['5" pipe', '"5"" pipe"'],
  ['two\nlines', '"two\nlines"'],
  ['=2+2', `"'=2+2"`],
  ['=1+\n1', `"'=1+\n1"`],
  ['@shop', `"'@shop"`],
])('exports the note %p as %s', async (note, expectedCell) => {
  const storage = await openTestStorage();
  await addTransactions(storage, [{ note }]);

  expect(await exportCsvText(storage)).toContain(`2027-01-08,sale,,100.00,${expectedCell}\r\n`);
});

test('names an export of all dates after its first and last rows', async () => {
  const storage = await openTestStorage();
  await addTransactions(storage, [
    { date: '2026-11-02' },
    { date: '2025-04-17' },
    { date: '2027-01-01', type: 'expense' },
  ]);

  const file = await writeCsvFile(storage, { type: 'sale' }, ignoreProgress);

  expect(file.name).toBe('transactions_20250417-20261102.csv');
});

test('exports every row of several pages once', async () => {
  const storage = await openTestStorage();
  const rowsText = Array.from(
    { length: 700 },
    (_, index) => `2027-01-08,sale,,${index + 1}.00,\r\n`,
  ).join('');
  await importCsvText(storage, HEADER + rowsText);

  expect(await exportCsvText(storage)).toBe(`\uFEFFdate,type,category,amount,note\r\n${rowsText}`);
});

test('leaves no partial file when a later page cannot be written', async () => {
  const storage = await openTestStorage();
  await importCsvText(storage, HEADER + SALE.repeat(700));
  const { appendText } = storage.files;
  storage.files.appendText = jest
    .fn(() => {
      throw new Error('No space left');
    })
    .mockImplementationOnce(appendText);

  await expect(exportCsvText(storage)).rejects.toThrow('No space left');

  expect(storage.files.listFiles('cache')).toEqual([]);
});

test('keeps two equal sales of one file', async () => {
  const storage = await openTestStorage();

  await importCsvText(storage, HEADER + SALE + SALE);

  expect(await listAllTransactions(storage)).toHaveLength(2);
});

test('adds nothing when a file is imported twice', async () => {
  const storage = await openTestStorage();
  await importCsvText(storage, HEADER + SALE + SALE);

  expect(await importCsvText(storage, HEADER + SALE + SALE)).toMatchObject({
    newRows: [],
    skippedCount: 2,
  });
});

test('skips only as many equal rows as the ledger has', async () => {
  const storage = await openTestStorage();
  await importCsvText(storage, HEADER + SALE);

  await importCsvText(storage, HEADER + SALE.repeat(3));

  expect(await listAllTransactions(storage)).toHaveLength(3);
});

test('matches an existing category whatever its case', async () => {
  const storage = await openTestStorage();

  await importCsvText(storage, `${HEADER}2027-01-08,sale,GENERAL,100,`);

  expect(await listAllTransactions(storage)).toMatchObject([{ categoryName: 'General' }]);
});

test('records an import as one history entry', async () => {
  const storage = await openTestStorage();

  await importCsvText(storage, HEADER + SALE.repeat(3));

  expect(await listAllEntries(storage)).toMatchObject([
    { title: 'CSV imported', result: '{"rowCount":3}' },
  ]);
});

test('refuses a file over 25 MB without reading it', async () => {
  const readText = jest.fn();

  const { errors } = await readCsvFile({ byteCount: 25 * 1024 * 1024 + 1, readText });

  expect(errors).toMatchObject([{ code: 'fileTooLarge' }]);
  expect(readText).not.toHaveBeenCalled();
});

test('export then import returns the five columns of every transaction', async () => {
  await fc.assert(
    fc.asyncProperty(anyLedger, async (transactions) => {
      const [source, destination] = [await openTestStorage(), await openTestStorage()];
      await addTransactions(source, transactions);

      await importCsvText(destination, await exportCsvText(source));

      expect(await listColumns(destination)).toEqual(await listColumns(source));
    }),
    { seed: PROPERTY_SEED, numRuns: 150 },
  );
});
