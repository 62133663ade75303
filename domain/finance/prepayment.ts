import {
  calculateBalance,
  createScheduleRows,
  listBalances,
  sumScheduleColumn,
  type ScheduleRow,
} from '@/domain/finance/amortization';
import { calculateGrowth, getMonthlyRate, subtractAmounts } from '@/domain/finance/amount-math';
import {
  calculateEmi,
  calculateReducingEmi,
  type Loan,
  type LoanTerms,
} from '@/domain/finance/emi';

export const PREPAYMENT_STRATEGIES = ['reduceTenure', 'reduceEmi'] as const;
export type PrepaymentStrategy = (typeof PREPAYMENT_STRATEGIES)[number];

export type Prepayment = {
  prepaymentAmount: number;
  /** The prepayment is made right after this instalment. */
  prepaymentMonth: number;
  strategy: PrepaymentStrategy;
};

export type PrepaymentResult = {
  /** 0 when the prepayment closes the loan. */
  newEmi: number;
  monthsSaved: number;
  interestSaved: number;
  totalInterest: number;
  schedule: ScheduleRow[];
};

/** A balance below half a paisa is rounding residue, not a debt. */
const NEGLIGIBLE_BALANCE = 0.005;

/** Solves the EMI formula for the months left after `prepaymentAmount`, at an unchanged `emi`. */
function calculateShortenedTenure(
  remaining: LoanTerms,
  prepaymentAmount: number,
  emi: number,
): number {
  const rate = getMonthlyRate(remaining.annualRatePct);
  if (rate === 0) return remaining.principal / emi;

  const discountFactor = 1 / (1 + calculateGrowth(rate, remaining.tenureMonths));
  return -Math.log(discountFactor + (prepaymentAmount * rate) / emi) / Math.log1p(rate);
}

/** Ends `balances` with an exact 0 at the first negligible balance. */
function truncateAtPayoff(balances: number[]): number[] {
  return [...balances.filter((balance) => balance >= NEGLIGIBLE_BALANCE), 0];
}

/** Applies one prepayment to a reducing-rate loan. */
export function calculatePrepayment(input: LoanTerms & Prepayment): PrepaymentResult {
  const { prepaymentAmount, prepaymentMonth, strategy } = input;
  const loan: Loan = { ...input, rateType: 'reducing', processingFee: 0 };
  const original = calculateEmi(loan);
  const remaining: LoanTerms = {
    principal: Math.max(0, calculateBalance(loan, prepaymentMonth) - prepaymentAmount),
    annualRatePct: loan.annualRatePct,
    tenureMonths: loan.tenureMonths - prepaymentMonth,
  };
  const isClosed = remaining.principal < NEGLIGIBLE_BALANCE;
  const tenureMonths =
    strategy === 'reduceEmi'
      ? remaining.tenureMonths
      : calculateShortenedTenure(remaining, prepaymentAmount, original.emi);

  const schedule = createScheduleRows(loan, [
    ...listBalances(loan).slice(0, prepaymentMonth - 1),
    ...truncateAtPayoff(
      isClosed ? [] : [remaining.principal, ...listBalances({ ...remaining, tenureMonths })],
    ),
  ]);
  const totalInterest = sumScheduleColumn(schedule, 'interestPaid');
  const continuingEmi = strategy === 'reduceEmi' ? calculateReducingEmi(remaining) : original.emi;

  return {
    newEmi: isClosed ? 0 : continuingEmi,
    monthsSaved: loan.tenureMonths - schedule.length,
    interestSaved: subtractAmounts(original.totalInterest, totalInterest),
    totalInterest,
    schedule,
  };
}
