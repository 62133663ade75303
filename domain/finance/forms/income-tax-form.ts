import { acceptField, combineFields, rejectField } from '@/domain/field-result';
import { subtractRounded } from '@/domain/finance/amount-math';
import { parseOptionalAmount } from '@/domain/finance/forms/fields';
import type { FinanceForm } from '@/domain/finance/forms/finance-form';
import {
  calculateIncomeTax,
  type IncomeTaxInput,
  type IncomeTaxResult,
  type SlabLine,
} from '@/domain/finance/income-tax';
import { omitZeroLines, type FinanceReport, type ReportLine } from '@/domain/finance/report';
import {
  AGE_GROUPS,
  REGIME_IDS,
  TAX_RULES,
  type AgeGroup,
  type RegimeId,
} from '@/domain/finance/tax-regime';
import { formatCompactNumber } from '@/domain/numbers/format-magnitude';
import { formatPercent, type NumberFormat } from '@/domain/numbers/format-number';
import { hasShape, isOneOf, isString } from '@/domain/type-guards';

type AmountField = 'salaryIncome' | 'otherIncome' | 'oldRegimeDeductions' | 'employerNpsDeduction';
type IncomeTaxValues = Record<AmountField, string> & { regime: RegimeId; ageGroup: AgeGroup };

export type TaxEstimate = IncomeTaxResult & { otherRegime: RegimeId; otherRegimeTax: number };

export const AGE_GROUP_LABELS: Record<AgeGroup, string> = {
  below60: 'Below 60',
  senior: '60 to 79',
  superSenior: '80 or over',
};

function parseValues(values: IncomeTaxValues, format: NumberFormat) {
  const hasIncome = (values.salaryIncome + values.otherIncome).trim() !== '';
  const salary = parseOptionalAmount(values.salaryIncome, format);
  const nps = parseOptionalAmount(values.employerNpsDeduction, format);
  const isNpsTooHigh = salary.ok && nps.ok && nps.value > salary.value;

  return combineFields<IncomeTaxInput>({
    regime: acceptField(values.regime),
    ageGroup: acceptField(values.ageGroup),
    salaryIncome: hasIncome ? salary : rejectField('Enter at least one income'),
    otherIncome: parseOptionalAmount(values.otherIncome, format),
    oldRegimeDeductions: parseOptionalAmount(values.oldRegimeDeductions, format),
    employerNpsDeduction: isNpsTooHigh
      ? rejectField('Enter at most your salary. Your own NPS goes under Other deductions')
      : nps,
  });
}

function calculateResult(input: IncomeTaxInput): TaxEstimate {
  const otherRegime = input.regime === 'new' ? 'old' : 'new';
  const otherRegimeTax = calculateIncomeTax({ ...input, regime: otherRegime }).totalTax;
  return { ...calculateIncomeTax(input), otherRegime, otherRegimeTax };
}

function createSlabLine({ from, upTo, ratePct, tax }: SlabLine, format: NumberFormat): ReportLine {
  const fromText = formatCompactNumber(from, format);
  const rangeText =
    upTo === null ? `Above ${fromText}` : `${fromText} to ${formatCompactNumber(upTo, format)}`;
  return { label: `${rangeText} at ${formatPercent(ratePct)}`, value: tax };
}

function buildReport(
  input: IncomeTaxInput,
  result: TaxEstimate,
  format: NumberFormat,
): FinanceReport {
  const regime = TAX_RULES.regimes[input.regime];
  const { slabLines, rebate, rebateRelief, surcharge, cess, totalTax } = result;
  const taxParts = [...slabLines.map(({ tax }) => tax), -rebate, -rebateRelief, surcharge, cess];

  return {
    inputs: omitZeroLines([
      { label: 'Tax year', value: TAX_RULES.taxYear },
      { label: 'Regime', value: regime.label },
      { label: 'Age', value: AGE_GROUP_LABELS[input.ageGroup] },
      { label: 'Salary or pension', value: input.salaryIncome },
      { label: 'Business and other income', value: input.otherIncome },
      { label: 'Employer’s NPS', value: input.employerNpsDeduction },
      { label: 'Deductions (old regime only)', value: input.oldRegimeDeductions },
    ]),
    headline: { label: 'Estimated tax', value: totalTax },
    details: [
      ...omitZeroLines([{ label: 'Standard deduction', value: result.standardDeduction }]),
      { label: 'Taxable income', value: result.taxableIncome },
      ...slabLines.map((slabLine) => createSlabLine(slabLine, format)),
      ...omitZeroLines([
        { label: 'Rebate', value: -rebate },
        { label: 'Marginal relief', value: -rebateRelief },
        { label: 'Surcharge', value: surcharge },
      ]),
      { label: `Cess ${formatPercent(regime.cessPct)}`, value: cess },
      ...omitZeroLines([
        { label: 'Round off', value: subtractRounded(totalTax, taxParts, format.decimals) },
      ]),
    ],
    title: ['Income tax ', totalTax],
    summary: [input.salaryIncome + input.otherIncome, ` · ${regime.label} · ${TAX_RULES.taxYear}`],
  };
}

export const INCOME_TAX_FORM: FinanceForm<IncomeTaxValues, IncomeTaxInput, TaxEstimate> = {
  tool: 'tax',
  emptyValues: {
    regime: 'new',
    ageGroup: 'below60',
    salaryIncome: '',
    otherIncome: '',
    oldRegimeDeductions: '',
    employerNpsDeduction: '',
  },
  isValues: hasShape<IncomeTaxValues>({
    regime: isOneOf(REGIME_IDS),
    ageGroup: isOneOf(AGE_GROUPS),
    salaryIncome: isString,
    otherIncome: isString,
    oldRegimeDeductions: isString,
    employerNpsDeduction: isString,
  }),
  parseValues,
  calculateResult,
  buildReport,
};
