import { MONTHS_PER_YEAR } from '@/domain/dates/date-range';
import { calculateGrowth, getMonthlyRate } from '@/domain/finance/amount-math';
import type { Loan, LoanTerms } from '@/domain/finance/emi';

export type ScheduleRow = {
  month: number;
  /** Includes a prepayment made after this instalment. */
  principalPaid: number;
  interestPaid: number;
  balance: number;
};

/** The closed form P((1+r)ⁿ − (1+r)ᵏ)/((1+r)ⁿ − 1). A running balance in doubles would drift. */
export function calculateBalance(
  { principal, annualRatePct, tenureMonths }: LoanTerms,
  paidMonths: number,
): number {
  const rate = getMonthlyRate(annualRatePct);
  const repaidFraction =
    rate === 0
      ? paidMonths / tenureMonths
      : calculateGrowth(rate, paidMonths) / calculateGrowth(rate, tenureMonths);
  return principal * Math.max(0, 1 - repaidFraction);
}

/**
 * Returns the balance after each instalment. A fractional tenure ends with a smaller instalment.
 */
export function listBalances(terms: LoanTerms): number[] {
  return Array.from({ length: Math.ceil(terms.tenureMonths) }, (_, index) =>
    calculateBalance(terms, index + 1),
  );
}

export function createScheduleRows(
  loan: Omit<Loan, 'processingFee'>,
  balances: number[],
): ScheduleRow[] {
  const rate = getMonthlyRate(loan.annualRatePct);
  return balances.map((balance, index) => {
    const openingBalance = balances[index - 1] ?? loan.principal;
    return {
      month: index + 1,
      principalPaid: openingBalance - balance,
      interestPaid: (loan.rateType === 'flat' ? loan.principal : openingBalance) * rate,
      balance,
    };
  });
}

export function buildAmortizationSchedule(loan: Loan): ScheduleRow[] {
  // A flat-rate loan repays its principal in equal parts, as an interest-free one does.
  const balances = listBalances(loan.rateType === 'flat' ? { ...loan, annualRatePct: 0 } : loan);
  return createScheduleRows(loan, balances);
}

export function sumScheduleColumn(
  rows: ScheduleRow[],
  column: 'principalPaid' | 'interestPaid',
): number {
  return rows.reduce((total, row) => total + row[column], 0);
}

export function splitScheduleByYear(rows: ScheduleRow[]): ScheduleRow[][] {
  return Array.from({ length: Math.ceil(rows.length / MONTHS_PER_YEAR) }, (_, yearIndex) =>
    rows.slice(yearIndex * MONTHS_PER_YEAR, (yearIndex + 1) * MONTHS_PER_YEAR),
  );
}
