import { combineFields } from '@/domain/field-result';
import { formatTenure, parseRequiredAmount, parseSipYears } from '@/domain/finance/forms/fields';
import type { FinanceForm } from '@/domain/finance/forms/finance-form';
import { calculateSip, type SipInput, type SipResult } from '@/domain/finance/sip';
import { formatPercent } from '@/domain/numbers/format-number';
import { parseRate } from '@/domain/numbers/parse-number';
import { hasShape, isString } from '@/domain/type-guards';

type SipValues = { monthlyAmount: string; annualRatePct: string; years: string };

export const SIP_FORM: FinanceForm<SipValues, SipInput, SipResult> = {
  tool: 'sip',
  emptyValues: { monthlyAmount: '', annualRatePct: '', years: '' },
  isValues: hasShape<SipValues>({
    monthlyAmount: isString,
    annualRatePct: isString,
    years: isString,
  }),
  parseValues: (values, format) =>
    combineFields({
      monthlyAmount: parseRequiredAmount(values.monthlyAmount, format),
      annualRatePct: parseRate(values.annualRatePct),
      tenureMonths: parseSipYears(values.years),
    }),
  calculateResult: calculateSip,
  buildReport: ({ monthlyAmount, annualRatePct, tenureMonths }, result) => ({
    inputs: [
      { label: 'Monthly amount', value: monthlyAmount },
      { label: 'Expected return', value: formatPercent(annualRatePct) },
      { label: 'Duration', value: formatTenure(tenureMonths) },
    ],
    headline: { label: 'Maturity value', value: result.maturityValue },
    details: [
      { label: 'Amount invested', value: result.investedAmount },
      { label: 'Estimated returns', value: result.estimatedReturns },
    ],
    title: ['SIP grows to ', result.maturityValue],
    summary: [
      monthlyAmount,
      ` a month · ${formatPercent(annualRatePct)} · ${formatTenure(tenureMonths)}`,
    ],
  }),
};
