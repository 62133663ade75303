import * as fc from 'fast-check';
import { parse } from 'papaparse';

import { getWindowRange, listPeriods, PERIOD_UNITS } from '@/domain/business/period';
import { filterSumsByPeriod, sumAmounts } from '@/domain/business/summary';
import { anyTransaction } from '@/test/support/arbitraries';
import { PROPERTY_SEED } from '@/test/support/constants';
import { exportCsvText } from '@/test/support/data-transfers';
import { addTransactions, createDraft, openTestStorage, TODAY } from '@/test/support/test-storage';

const anyOperation = fc.record({
  kind: fc.constantFrom('add', 'add', 'add', 'edit', 'delete', 'reassign'),
  values: anyTransaction,
  index: fc.nat(),
});

/**
 * Applies `operation` to the database and to `model`, a plain array of the expected
 * transactions.
 */
async function applyOperation(storage, model, { kind, values, index }) {
  const modelIndex = index % model.length;

  if (kind === 'add' || model.length === 0) {
    const [{ id }] = await addTransactions(storage, [values]);
    model.push({ ...values, id });
  } else if (kind === 'edit') {
    await storage.transactionRepo.updateTransaction(model[modelIndex].id, createDraft(values));
    Object.assign(model[modelIndex], values);
  } else if (kind === 'delete') {
    await storage.transactionRepo.deleteTransaction(model.splice(modelIndex, 1)[0].id);
  } else {
    const categories = await storage.categoryRepo.listCategories();
    const [deleted, replacement] = categories.filter(({ type }) => type === values.type);
    if (deleted) await storage.categoryRepo.deleteCategory(deleted.id, replacement?.id ?? null);
  }
}

function sumRows(rows, { startDate, endDate } = { startDate: '', endDate: TODAY }) {
  const amounts = { sales: 0, expenses: 0, purchases: 0 };
  for (const { date, type, amount } of rows) {
    if (date >= startDate && date <= endDate) amounts[`${type}s`] += amount;
  }
  return amounts;
}

async function readAllPages({ transactionRepo }, after) {
  const page = await transactionRepo.listLedgerRows({}, { limit: 3, after });
  return page.length === 0
    ? []
    : [...page, ...(await readAllPages({ transactionRepo }, page.at(-1)))];
}

async function listCsvRows(storage) {
  const { data } = parse(await exportCsvText(storage), {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  });
  return data.map((row) => ({ ...row, amount: Number(row.amount.replace('.', '')) }));
}

test('Today, Ledger, Summaries and the CSV agree to the paisa after any changes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyOperation, { maxLength: 40, size: 'max' }), async (operations) => {
      const storage = await openTestStorage();
      const model = [];
      for (const operation of operations) await applyOperation(storage, model, operation);

      const today = { startDate: TODAY, endDate: TODAY };
      expect(await storage.transactionRepo.getTotals({ dateRange: today })).toMatchObject(
        sumRows(model, today),
      );
      expect(await storage.transactionRepo.getTotals({})).toMatchObject(sumRows(model));
      expect(sumRows(await readAllPages(storage))).toEqual(sumRows(model));
      expect(sumRows(await listCsvRows(storage))).toEqual(sumRows(model));
      for (const unit of PERIOD_UNITS) {
        const sums = await storage.transactionRepo.listPeriodSums(unit, {
          dateRange: getWindowRange(unit, TODAY),
        });
        for (const period of listPeriods(unit, TODAY)) {
          expect(sumAmounts(filterSumsByPeriod(sums, period))).toEqual(sumRows(model, period));
        }
      }
    }),
    { seed: PROPERTY_SEED, numRuns: 80 },
  );
});
