import { acceptField, combineFields } from '@/domain/field-result';
import { parseRequiredAmount } from '@/domain/finance/forms/fields';
import type { FinanceForm } from '@/domain/finance/forms/finance-form';
import {
  calculateGst,
  GST_MODES,
  balanceGstLines,
  SUPPLY_TYPES,
  type GstInput,
  type GstResult,
} from '@/domain/finance/gst';
import { omitZeroLines, type FinanceReport } from '@/domain/finance/report';
import { formatPercent, type NumberFormat } from '@/domain/numbers/format-number';
import { parseRate } from '@/domain/numbers/parse-number';
import { hasShape, isOneOf, isString } from '@/domain/type-guards';

type GstValues = Pick<GstInput, 'gstMode' | 'supplyType'> & { amount: string; ratePct: string };

function buildReport(
  input: GstInput,
  result: GstResult,
  { decimals }: NumberFormat,
): FinanceReport {
  const lines = balanceGstLines(result, decimals);
  const isAdding = input.gstMode === 'add';
  const rateText = formatPercent(input.ratePct);
  const halfRateText = formatPercent(input.ratePct / 2);
  const taxLines =
    input.supplyType === 'interState'
      ? [{ label: `IGST ${rateText}`, value: lines.igst }]
      : [
          { label: `CGST ${halfRateText}`, value: lines.cgst },
          { label: `SGST ${halfRateText}`, value: lines.sgst },
          { label: 'Total GST', value: lines.gstAmount },
        ];

  return {
    inputs: [
      { label: 'Amount', value: input.amount },
      { label: 'GST rate', value: rateText },
    ],
    headline: isAdding
      ? { label: 'Price with GST', value: lines.grossAmount }
      : { label: 'Price before GST', value: lines.netAmount },
    details: [
      { label: 'Net', value: lines.netAmount },
      ...taxLines,
      ...omitZeroLines([{ label: 'Round off', value: lines.roundOff }]),
      { label: 'Gross', value: lines.grossAmount },
    ],
    title: [`GST ${isAdding ? 'added' : 'removed'} at ${rateText}`],
    summary: [result.grossAmount, ' gross · ', result.netAmount, ' net'],
  };
}

export const GST_FORM: FinanceForm<GstValues, GstInput, GstResult> = {
  tool: 'gst',
  emptyValues: { amount: '', ratePct: '', gstMode: 'add', supplyType: 'intraState' },
  isValues: hasShape<GstValues>({
    amount: isString,
    ratePct: isString,
    gstMode: isOneOf(GST_MODES),
    supplyType: isOneOf(SUPPLY_TYPES),
  }),
  parseValues: (values, format) =>
    combineFields({
      amount: parseRequiredAmount(values.amount, format),
      ratePct: parseRate(values.ratePct),
      gstMode: acceptField(values.gstMode),
      supplyType: acceptField(values.supplyType),
    }),
  calculateResult: calculateGst,
  buildReport,
};
