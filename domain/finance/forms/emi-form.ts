import { acceptField, combineFields, type FieldResult } from '@/domain/field-result';
import {
  buildAmortizationSchedule,
  calculateBalance,
  type ScheduleRow,
} from '@/domain/finance/amortization';
import { calculateEmi, RATE_TYPES, type Loan, type RateType } from '@/domain/finance/emi';
import { formatMonths, parseMonths, parseOptionalAmount } from '@/domain/finance/forms/fields';
import type { FinanceForm } from '@/domain/finance/forms/finance-form';
import {
  createEmptyTerms,
  listTermsLines,
  parseTermsFields,
  summarizeTerms,
  TERMS_GUARDS,
  type TermsValues,
} from '@/domain/finance/forms/terms';
import {
  calculatePrepayment,
  PREPAYMENT_STRATEGIES,
  type Prepayment,
  type PrepaymentResult,
  type PrepaymentStrategy,
} from '@/domain/finance/prepayment';
import { PERCENT_DECIMALS, type FinanceReport, type ReportLine } from '@/domain/finance/report';
import { formatPercent, type NumberFormat } from '@/domain/numbers/format-number';
import { hasShape, isOneOf, isString } from '@/domain/type-guards';

type EmiValues = TermsValues & {
  rateType: RateType;
  prepaymentAmount: string;
  prepaymentMonth: string;
  strategy: PrepaymentStrategy;
};

/** A `prepaymentAmount` of 0 means no prepayment. */
type EmiInput = Loan & Prepayment;

/** `totalInterest` and `schedule` include the effect of the prepayment. */
type Repayment = {
  emi: number;
  aprPct: number;
  totalInterest: number;
  schedule: ScheduleRow[];
  prepayment: PrepaymentResult | null;
};

function parsePrepaymentMonth(text: string, tenureMonths: number): FieldResult<number> {
  const maxMonths = tenureMonths - 1;
  const rangeMessage =
    maxMonths > 0 ? `Enter a month from 1 to ${maxMonths}` : 'A 1-month loan cannot be prepaid';
  return parseMonths({ text, unit: 'months' }, { minMonths: 1, maxMonths, rangeMessage });
}

function parseValues(values: EmiValues, format: NumberFormat) {
  const terms = parseTermsFields(values, format);
  const prepaymentText = values.rateType === 'reducing' ? values.prepaymentAmount : '';
  const prepaymentAmount = parseOptionalAmount(prepaymentText, format);
  const hasPrepayment = prepaymentAmount.ok && prepaymentAmount.value > 0;

  return combineFields<EmiInput>({
    ...terms,
    rateType: acceptField(values.rateType),
    processingFee: acceptField(0),
    strategy: acceptField(values.strategy),
    prepaymentAmount,
    prepaymentMonth:
      hasPrepayment && terms.tenureMonths.ok
        ? parsePrepaymentMonth(values.prepaymentMonth, terms.tenureMonths.value)
        : acceptField(0),
  });
}

function calculateResult(input: EmiInput): Repayment {
  const { emi, aprPct, totalInterest } = calculateEmi(input);
  const prepayment = input.prepaymentAmount > 0 ? calculatePrepayment(input) : null;
  return {
    emi,
    aprPct,
    totalInterest: prepayment?.totalInterest ?? totalInterest,
    schedule: prepayment?.schedule ?? buildAmortizationSchedule(input),
    prepayment,
  };
}

function listSavingsLines(
  { interestSaved, monthsSaved, newEmi }: PrepaymentResult,
  strategy: PrepaymentStrategy,
): ReportLine[] {
  return [
    { label: 'Interest saved', value: interestSaved },
    strategy === 'reduceEmi' && newEmi > 0
      ? { label: 'EMI after prepayment', value: newEmi }
      : { label: 'Time saved', value: formatMonths(monthsSaved) },
  ];
}

function buildReport(input: EmiInput, { emi, aprPct, totalInterest, prepayment }: Repayment) {
  const report: FinanceReport = {
    inputs: listTermsLines(input),
    headline: { label: 'Monthly EMI', value: emi },
    details: [
      { label: 'Principal', value: input.principal },
      { label: 'Total interest', value: totalInterest },
      { label: 'Total payment', value: input.principal + totalInterest },
    ],
    title: ['EMI ', emi],
    summary: summarizeTerms(input),
  };

  if (input.rateType === 'flat') {
    report.inputs.push({ label: 'Rate type', value: 'Flat' });
    report.details.push({
      label: 'True rate (APR)',
      value: formatPercent(aprPct, PERCENT_DECIMALS),
    });
    report.summary.push(' · flat rate');
  }
  if (prepayment) {
    // A prepayment above the balance only closes the loan.
    const paidAmount = Math.min(
      input.prepaymentAmount,
      calculateBalance(input, input.prepaymentMonth),
    );
    report.inputs.push({
      label: `Prepayment after month ${input.prepaymentMonth}`,
      value: paidAmount,
    });
    report.details.push(...listSavingsLines(prepayment, input.strategy));
    report.summary.push(' · ', paidAmount, ' prepaid');
  }
  return report;
}

export const EMI_FORM: FinanceForm<EmiValues, EmiInput, Repayment> = {
  tool: 'emi',
  emptyValues: {
    ...createEmptyTerms('months'),
    rateType: 'reducing',
    prepaymentAmount: '',
    prepaymentMonth: '',
    strategy: 'reduceTenure',
  },
  isValues: hasShape<EmiValues>({
    ...TERMS_GUARDS,
    rateType: isOneOf(RATE_TYPES),
    prepaymentAmount: isString,
    prepaymentMonth: isString,
    strategy: isOneOf(PREPAYMENT_STRATEGIES),
  }),
  parseValues,
  calculateResult,
  buildReport,
};
