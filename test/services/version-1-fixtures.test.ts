// The fixtures were written by version 1.0.0. Never regenerate them: add new ones for a new format.

import fs from 'node:fs';

import { createRepositories } from '@/database/repositories';
import { DEPOSITS_FORM } from '@/domain/finance/forms/deposits-form';
import { DISCOUNT_FORM } from '@/domain/finance/forms/discount-form';
import { EMI_FORM } from '@/domain/finance/forms/emi-form';
import { GST_FORM } from '@/domain/finance/forms/gst-form';
import { INCOME_TAX_FORM } from '@/domain/finance/forms/income-tax-form';
import { INTEREST_FORM } from '@/domain/finance/forms/interest-form';
import { LOAN_COMPARISON_FORM } from '@/domain/finance/forms/loan-comparison-form';
import { PROFIT_AND_LOSS_FORM } from '@/domain/finance/forms/profit-and-loss-form';
import { SIP_FORM } from '@/domain/finance/forms/sip-form';
import { describeEntry } from '@/domain/history/describe-entry';
import { DATABASE_FILE, openAppDatabase } from '@/services/app-database';
import { RUPEES } from '@/test/support/constants';
import { restoreBytes, stageBytes } from '@/test/support/data-transfers';
import {
  createStorageServices,
  listAllEntries,
  listAllTransactions,
  openTestStorage,
} from '@/test/support/test-storage';

const DATABASE_BYTES = fs.readFileSync('test/fixtures/database-v1.db');
const BACKUP_BYTES = fs.readFileSync('test/fixtures/backup-v1.db');
const FINANCE_FORMS = [
  EMI_FORM,
  GST_FORM,
  SIP_FORM,
  DEPOSITS_FORM,
  DISCOUNT_FORM,
  PROFIT_AND_LOSS_FORM,
  INTEREST_FORM,
  INCOME_TAX_FORM,
  LOAN_COMPARISON_FORM,
];

async function openAsDatabase(bytes) {
  const services = createStorageServices({ isOnDisk: true });
  fs.writeFileSync(services.files.getPath(DATABASE_FILE), bytes);
  return createRepositories(await openAppDatabase(services), services);
}

async function openAsBackup(bytes) {
  const storage = await openTestStorage();
  await restoreBytes(storage, bytes);
  return storage;
}

describe.each([
  ['database', () => openAsDatabase(DATABASE_BYTES)],
  ['backup', () => openAsBackup(BACKUP_BYTES)],
  ['database restored as a backup', () => openAsBackup(DATABASE_BYTES)],
])('a version 1 %s', (_name, openFixture) => {
  test('has every transaction', async () => {
    expect(await listAllTransactions(await openFixture())).toMatchObject([
      {
        date: '2027-01-08',
        type: 'sale',
        categoryName: 'किराना',
        amount: 1250_50,
        note: 'चावल, "दाल" 🙏',
      },
      { date: '2027-01-05', type: 'expense', categoryName: null, amount: 300_00, note: null },
      {
        date: '2026-03-31',
        type: 'purchase',
        categoryName: 'Stock',
        amount: 1_000_000_000_00,
        note: '=2+2',
      },
      { date: '2026-01-15', type: 'sale', categoryName: null, amount: 70_10, note: null },
    ]);
  });

  test('has every category', async () => {
    const categories = await (await openFixture()).categoryRepo.listCategories();

    expect(categories.map(({ name }) => name)).toEqual([
      'General',
      'General',
      'General',
      'Stock',
      'किराना',
    ]);
  });

  test('is searchable', async () => {
    expect(
      await listAllTransactions(await openFixture(), { searchQuery: 'दाल किराना 1,250' }),
    ).toHaveLength(1);
  });

  test('has a readable description for every history entry', async () => {
    const entries = await listAllEntries(await openFixture());

    expect(entries.filter((entry) => describeEntry(entry, RUPEES) !== null)).toHaveLength(19);
  });

  test.each(FINANCE_FORMS)('has an entry that reopens in $tool', async ({ tool, isValues }) => {
    const [entry] = await listAllEntries(await openFixture(), { tool });

    expect(isValues(JSON.parse(entry.inputs))).toBe(true);
  });
});

test('a version 1 backup has its date and every setting', async () => {
  const { contents } = await stageBytes(await openTestStorage(), BACKUP_BYTES);

  expect(contents.metadata).toEqual({
    createdAt: Date.parse('2027-01-08T18:42+05:30'),
    settings: {
      theme: 'dark',
      currencySymbol: 'Rs',
      decimals: 0,
      defaultGstPct: 5,
      angleMode: 'rad',
      isKeyVibrationEnabled: false,
    },
  });
});
