import { combineFields, type FieldErrors } from '@/domain/field-result';
import { subtractRounded } from '@/domain/finance/amount-math';
import type { LoanTerms } from '@/domain/finance/emi';
import { formatCompounding, isPeriodsPerYear } from '@/domain/finance/forms/fields';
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
  calculateCompoundInterest,
  calculateRecurringDeposit,
  type DepositResult,
} from '@/domain/finance/interest';
import { prefixLines, type FinanceReport, type ReportLine } from '@/domain/finance/report';
import type { NumberFormat } from '@/domain/numbers/format-number';
import { hasShape } from '@/domain/type-guards';

/** The `principal` of the recurring side is its monthly deposit. */
type DepositsValues = { fixed: TermsValues; periodsPerYear: number; recurring: TermsValues };
type DepositsErrors = Record<'fixed' | 'recurring', FieldErrors<LoanTerms>>;

type Deposit = LoanTerms & ({ kind: 'FD'; periodsPerYear: number } | { kind: 'RD' });
type MaturedDeposit = Deposit & DepositResult;

/** One side alone, or the FD followed by the RD. */
type OneOrTwo<Item> = [Item] | [Item, Item];

function isBlank({ principal, annualRatePct, tenure }: TermsValues): boolean {
  return (principal + annualRatePct + tenure.text).trim() === '';
}

function parseValues(values: DepositsValues, format: NumberFormat) {
  const fixed = combineFields(parseTermsFields(values.fixed, format));
  const recurring = combineFields(parseTermsFields(values.recurring, format));
  const fixedDeposit: Deposit | null = fixed.input && {
    ...fixed.input,
    kind: 'FD',
    periodsPerYear: values.periodsPerYear,
  };
  const recurringDeposit: Deposit | null = recurring.input && { ...recurring.input, kind: 'RD' };

  function selectDeposits(): OneOrTwo<Deposit> | null {
    if (isBlank(values.recurring)) return fixedDeposit && [fixedDeposit];
    if (isBlank(values.fixed)) return recurringDeposit && [recurringDeposit];
    return fixedDeposit && recurringDeposit && [fixedDeposit, recurringDeposit];
  }

  return {
    input: selectDeposits(),
    errors: {
      fixed: isBlank(values.fixed) ? {} : fixed.errors,
      recurring: isBlank(values.recurring) ? {} : recurring.errors,
    },
  };
}

function calculateMaturity(deposit: Deposit): MaturedDeposit {
  const result =
    deposit.kind === 'FD'
      ? calculateCompoundInterest(deposit)
      : calculateRecurringDeposit({ ...deposit, monthlyDeposit: deposit.principal });
  return { ...deposit, ...result };
}

function listInputLines(deposit: Deposit): ReportLine[] {
  if (deposit.kind === 'RD') return listTermsLines(deposit, 'Monthly deposit');
  return [
    ...listTermsLines(deposit),
    { label: 'Compounding', value: formatCompounding(deposit.periodsPerYear) },
  ];
}

export function listDepositLines({
  depositedAmount,
  interest,
  maturityValue,
}: DepositResult): ReportLine[] {
  return [
    { label: 'Deposited', value: depositedAmount },
    { label: 'Interest', value: interest },
    { label: 'Maturity', value: maturityValue },
  ];
}

function describeDeposit(deposit: MaturedDeposit) {
  return {
    headline: { label: `${deposit.kind} maturity`, value: deposit.maturityValue },
    title: [`${deposit.kind} matures at `, deposit.maturityValue],
    summary: summarizeTerms(deposit),
  };
}

function describeComparison(fixed: MaturedDeposit, recurring: MaturedDeposit, decimals: number) {
  const difference = subtractRounded(fixed.maturityValue, [recurring.maturityValue], decimals);
  const higherKind = difference < 0 ? 'RD' : 'FD';
  const label = difference === 0 ? 'Difference at maturity' : `${higherKind} matures higher by`;
  return {
    headline: { label, value: Math.abs(difference) },
    title: ['FD and RD compared'],
    summary: ['FD ', fixed.maturityValue, ' · RD ', recurring.maturityValue],
  };
}

function buildReport(
  deposits: OneOrTwo<MaturedDeposit>,
  { decimals }: NumberFormat,
): FinanceReport {
  const [first, second] = deposits;
  return {
    inputs: deposits.flatMap((deposit) => prefixLines(deposit.kind, listInputLines(deposit))),
    details: deposits.flatMap((deposit) => prefixLines(deposit.kind, listDepositLines(deposit))),
    ...(second ? describeComparison(first, second, decimals) : describeDeposit(first)),
  };
}

export const DEPOSITS_FORM: FinanceForm<
  DepositsValues,
  OneOrTwo<Deposit>,
  OneOrTwo<MaturedDeposit>,
  DepositsErrors
> = {
  tool: 'fdrd',
  emptyValues: {
    fixed: createEmptyTerms('years'),
    periodsPerYear: 4,
    recurring: createEmptyTerms('months'),
  },
  isValues: hasShape<DepositsValues>({
    fixed: hasShape<TermsValues>(TERMS_GUARDS),
    periodsPerYear: isPeriodsPerYear,
    recurring: hasShape<TermsValues>(TERMS_GUARDS),
  }),
  parseValues,
  calculateResult: ([first, second]) =>
    second ? [calculateMaturity(first), calculateMaturity(second)] : [calculateMaturity(first)],
  buildReport: (_input, deposits, format) => buildReport(deposits, format),
};
