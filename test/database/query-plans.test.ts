import { addTransactions, createDraft, openTestStorage } from '@/test/support/test-storage';

const dateRange = { startDate: '2026-02-01', endDate: '2027-01-31' };
const NEXT_PAGE = { limit: 50, after: { date: '2026-06-01', createdAt: 1, sequence: 1 } };

const LEDGER_FILTERS = [
  {},
  { dateRange },
  { type: 'sale' },
  { categoryId: 'id-1' },
  { categoryId: null },
  { dateRange, type: 'sale', categoryId: 'id-1' },
];
const HISTORY_FILTERS = [
  {},
  { dateRange },
  { category: 'calc' },
  { tool: 'emi' },
  { dateRange, category: 'finance', tool: 'emi' },
];

/** A step that reads a whole table or index. */
const FULL_SCAN = /SCAN (transactions|history)/;
const SORT = /TEMP B-TREE/;

/** Returns the query plans of every statement that `runQueries` executes, one step a line. */
async function explainQueries(runQueries) {
  const storage = await openTestStorage();
  const [transaction] = await addTransactions(storage, [{}]);
  storage.statements.length = 0;
  await runQueries({ ...storage, transaction });

  const steps = [];
  for (const { sql, parameters } of [...storage.statements]) {
    steps.push(...(await storage.database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
  }
  expect(steps).not.toHaveLength(0);
  return steps.map(({ detail }) => detail).join('\n');
}

describe.each([
  ...LEDGER_FILTERS.map((filter) => [
    'ledger',
    filter,
    ({ transactionRepo }, page) => transactionRepo.listLedgerRows(filter, page),
  ]),
  ...HISTORY_FILTERS.map((filter) => [
    'history',
    filter,
    ({ historyRepo }, page) => historyRepo.listEntries(filter, page),
  ]),
])('the %s with filter %j', (_name, _filter, loadPage) => {
  test('reads its first page in index order', async () => {
    expect(await explainQueries((storage) => loadPage(storage, { limit: 50 }))).not.toMatch(SORT);
  });

  test('seeks to a later page', async () => {
    const plan = await explainQueries((storage) => loadPage(storage, NEXT_PAGE));

    expect(plan).not.toMatch(FULL_SCAN);
    expect(plan).not.toMatch(SORT);
  });
});

test.each(
  Object.entries({
    'totals of a date range': ({ transactionRepo }) => transactionRepo.getTotals({ dateRange }),
    'a page with its daily totals': ({ transactionRepo }) =>
      transactionRepo.listLedgerRows({ dateRange }, { limit: 50 }),
    'a filtered summary': ({ transactionRepo }) =>
      transactionRepo.listPeriodSums('weekly', { dateRange, type: 'sale' }),
    'the last used category': ({ transactionRepo }) =>
      transactionRepo.findLastSavedTransaction('sale'),
    'the backup reminder': ({ transactionRepo }) => transactionRepo.findFirstSaveAfter(0),
    'a save': ({ transactionRepo }) => transactionRepo.addTransaction(createDraft()),
    'an edit': ({ transactionRepo, transaction }) =>
      transactionRepo.updateTransaction(transaction.id, createDraft()),
    'a delete': ({ transactionRepo, transaction }) =>
      transactionRepo.deleteTransaction(transaction.id),
  }),
)('%s scans no table', async (_name, runQueries) => {
  expect(await explainQueries(runQueries)).not.toMatch(FULL_SCAN);
});

test.each(['daily', 'weekly', 'monthly'])(
  'the %s summary reads only its range of the covering index',
  async (unit) => {
    const plan = await explainQueries(({ transactionRepo }) =>
      transactionRepo.listPeriodSums(unit, { dateRange }),
    );

    expect(plan).toContain(
      'SEARCH transactions USING COVERING INDEX transactions_for_totals (date>? AND date<?)',
    );
  },
);

test('a page of one type’s uncategorised transactions skips those of other types', async () => {
  const plan = await explainQueries(({ transactionRepo }) =>
    transactionRepo.listLedgerRows({ type: 'sale', categoryId: null }, { limit: 50 }),
  );

  expect(plan).toContain('transactions_uncategorised (categoryId=? AND type=?)');
});
