import { combineFields } from '@/domain/field-result';
import { parseRequiredAmount } from '@/domain/finance/forms/fields';
import type { FinanceForm } from '@/domain/finance/forms/finance-form';
import {
  calculateProfitAndLoss,
  type ProfitAndLossInput,
  type ProfitAndLossResult,
} from '@/domain/finance/profit-and-loss';
import { PERCENT_DECIMALS } from '@/domain/finance/report';
import { formatPercent } from '@/domain/numbers/format-number';
import { hasShape, isString } from '@/domain/type-guards';

type ProfitAndLossValues = Record<keyof ProfitAndLossInput, string>;

function getOutcomeLabel(profit: number): string {
  if (profit === 0) return 'Break-even';
  return profit > 0 ? 'Profit' : 'Loss';
}

export const PROFIT_AND_LOSS_FORM: FinanceForm<
  ProfitAndLossValues,
  ProfitAndLossInput,
  ProfitAndLossResult
> = {
  tool: 'pnl',
  emptyValues: { costPrice: '', sellingPrice: '' },
  isValues: hasShape<ProfitAndLossValues>({ costPrice: isString, sellingPrice: isString }),
  parseValues: (values, format) =>
    combineFields({
      costPrice: parseRequiredAmount(values.costPrice, format),
      sellingPrice: parseRequiredAmount(values.sellingPrice, format),
    }),
  calculateResult: calculateProfitAndLoss,
  buildReport: ({ costPrice, sellingPrice }, { profit, marginPct, markupPct }) => ({
    inputs: [
      { label: 'Cost price', value: costPrice },
      { label: 'Selling price', value: sellingPrice },
    ],
    headline: { label: getOutcomeLabel(profit), value: Math.abs(profit) },
    details: [
      { label: 'Margin (of selling price)', value: formatPercent(marginPct, PERCENT_DECIMALS) },
      { label: 'Markup (on cost price)', value: formatPercent(markupPct, PERCENT_DECIMALS) },
    ],
    title: [`${getOutcomeLabel(profit)} `, Math.abs(profit)],
    summary: ['Cost ', costPrice, ' · sold for ', sellingPrice],
  }),
};
