import {
  addTransactions,
  createDraft,
  listAllEntries,
  listAllTransactions,
  openTestStorage,
} from '@/test/support/test-storage';

async function listNotes(storage, filter = {}) {
  return (await listAllTransactions(storage, filter)).map(({ note }) => note);
}

test('orders by date, then by creation, newest first', async () => {
  const storage = await openTestStorage();
  await addTransactions(storage, [
    { note: 'first' },
    { note: 'backdated', date: '2027-01-05' },
    { note: 'last' },
  ]);

  expect(await listNotes(storage)).toEqual(['last', 'first', 'backdated']);
});

test('continues a page after a row with the same timestamp', async () => {
  const storage = await openTestStorage();
  const [, second] = await addTransactions(storage, [{ note: 'a' }, { note: 'b' }, { note: 'c' }]);

  const page = await storage.transactionRepo.listLedgerRows({}, { limit: 2, after: second });

  expect(page).toMatchObject([{ note: 'a' }]);
});

test('includes both ends of a date range', async () => {
  const storage = await openTestStorage();
  const dates = ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01'];
  await addTransactions(
    storage,
    dates.map((date) => ({ date, note: date })),
  );

  const dateRange = { startDate: '2026-12-01', endDate: '2026-12-31' };

  expect(await listNotes(storage, { dateRange })).toEqual(['2026-12-31', '2026-12-01']);
});

test('sums each type', async () => {
  const storage = await openTestStorage();
  await addTransactions(storage, [
    { amount: 1_000_000_000_00 },
    { amount: 1 },
    { type: 'expense', amount: 300_00 },
    { type: 'purchase', amount: 70_10 },
  ]);

  expect(await storage.transactionRepo.getTotals({})).toEqual({
    sales: 1_000_000_000_01,
    expenses: 300_00,
    purchases: 70_10,
    saleCount: 2,
    transactionCount: 4,
  });
});

test('records an add, an edit and a delete in history', async () => {
  const storage = await openTestStorage();
  const { id } = await storage.transactionRepo.addTransaction(createDraft());

  await storage.transactionRepo.updateTransaction(id, createDraft({ type: 'expense' }));
  await storage.transactionRepo.deleteTransaction(id);

  const titles = (await listAllEntries(storage)).map(({ title }) => title);
  expect(titles).toEqual(['Expense deleted', 'Expense edited', 'Sale added']);
});

test.each([
  ['a zero amount', { amount: 0 }],
  ['a fractional amount', { amount: 1.5 }],
  ['an unknown type', { type: 'loan' }],
  ['an impossible date', { date: '2026-02-30' }],
  ['a note of 201 characters', { note: 'x'.repeat(201) }],
  ['an unknown category', { categoryId: 'missing' }],
  ['a category of another type', { type: 'expense', categoryId: 'id-1' }],
])('refuses to store %s', async (_description, overrides) => {
  const { transactionRepo } = await openTestStorage();

  await expect(transactionRepo.addTransaction(createDraft(overrides))).rejects.toThrow(
    /constraint failed|cannot store/,
  );
});

describe('search', () => {
  const TRANSACTIONS = [
    { note: 'Insurance premium', amount: 1_00_000_00, category: 'Fees' },
    { note: 'EMI (tempo)', amount: 8791_59, category: 'Fees' },
    { note: 'चावल और दाल', category: 'किराना' },
    { note: 'Bills 12,13', category: 'Fees' },
    { note: '50% off', category: 'Fees' },
    { note: 'bill_7 Café', category: 'Fees' },
    { note: 'Shop’s advance of 2,50,000' },
  ];

  test.each([
    ['emi', ['EMI (tempo)']],
    ['TEMP', ['EMI (tempo)']],
    ['100000', ['Insurance premium']],
    ['₹1,00,0', ['Insurance premium']],
    ['8,791.59', ['EMI (tempo)']],
    ['250000', ['Shop’s advance of 2,50,000']],
    ['दाल', ['चावल और दाल']],
    ['किरा', ['चावल और दाल']],
    ['fees prem', ['Insurance premium']],
    ['emi premium', []],
    ['Rs 8791', ['EMI (tempo)']],
    ['12,13', ['Bills 12,13']],
    ['13', ['Bills 12,13']],
    ['%', ['50% off']],
    ['_', ['bill_7 Café']],
    ['CAFÉ', ['bill_7 Café']],
    ["shop's", ['Shop’s advance of 2,50,000']],
    ['uncat', ['Shop’s advance of 2,50,000']],
    ["' OR 1=1 --", []],
  ])('%p finds %p', async (searchQuery, expected) => {
    const storage = await openTestStorage();
    await addTransactions(storage, TRANSACTIONS);

    expect(await listNotes(storage, { searchQuery })).toEqual(expected);
  });
});
