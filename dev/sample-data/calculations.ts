import type { Database } from '@/database/connection';
import { insertHistoryEntries } from '@/database/history-repo';
import type { RowIdentitySource } from '@/database/row-identity';
import { createCalculation } from '@/domain/calculator/calculation';
import { buildCalculationEntry } from '@/domain/calculator/calculation-history';
import { tokenizeExpression } from '@/domain/calculator/tokenize-expression';
import { buildFinanceEntry } from '@/domain/finance/finance-history';
import { EMI_FORM } from '@/domain/finance/forms/emi-form';
import type { FinanceForm } from '@/domain/finance/forms/finance-form';
import { GST_FORM } from '@/domain/finance/forms/gst-form';
import type { HistoryEntryDraft } from '@/domain/history/history-entry';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';

const ENTRY_INTERVAL_MS = 25 * 60 * 1000;

function createCalculationEntry(expressionText: string): HistoryEntryDraft {
  const calculation = createCalculation(tokenizeExpression(expressionText) ?? [], 'deg');
  if (calculation === null) throw new Error(`Invalid sample expression "${expressionText}"`);
  return buildCalculationEntry(calculation, 'standard');
}

function createFinanceEntry<Values extends object, Input, Result, Errors>(
  form: FinanceForm<Values, Input, Result, Errors>,
  changes: Partial<Values>,
): HistoryEntryDraft {
  const values = { ...form.emptyValues, ...changes };
  const { input, errors } = form.parseValues(values, DEFAULT_SETTINGS);
  if (input === null) {
    throw new Error(`Invalid sample values for ${form.tool}: ${JSON.stringify(errors)}`);
  }
  return buildFinanceEntry(
    form.tool,
    values,
    form.buildReport(input, form.calculateResult(input), DEFAULT_SETTINGS),
  );
}

export function seedCalculations(
  database: Database,
  { clock, generateId }: RowIdentitySource,
): Promise<void> {
  const newestFirst = [
    createCalculationEntry('12+7×3'),
    createFinanceEntry(GST_FORM, { amount: '1,180', ratePct: '18', gstMode: 'remove' }),
    createCalculationEntry('48×12'),
    createFinanceEntry(EMI_FORM, {
      principal: '1,00,000',
      annualRatePct: '10',
      tenure: { text: '12', unit: 'months' },
    }),
    createCalculationEntry('1250−10%'),
    createCalculationEntry('2450÷14'),
    createCalculationEntry('85×6+120'),
  ];
  return insertHistoryEntries(
    database,
    newestFirst.map((draft, index) => ({
      ...draft,
      id: generateId(),
      createdAt: clock.getTimestamp() - (index + 1) * ENTRY_INTERVAL_MS,
    })),
  );
}
