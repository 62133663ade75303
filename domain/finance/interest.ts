import { MONTHS_PER_YEAR } from '@/domain/dates/date-range';
import { calculateGrowth, getMonthlyRate } from '@/domain/finance/amount-math';

type SimpleInterestInput = { principal: number; annualRatePct: number; tenureMonths: number };
export type CompoundInterestInput = SimpleInterestInput & { periodsPerYear: number };
type RecurringDepositInput = {
  monthlyDeposit: number;
  annualRatePct: number;
  tenureMonths: number;
};

export type DepositResult = { depositedAmount: number; interest: number; maturityValue: number };

const QUARTERS_PER_YEAR = 4;

function createDepositResult(depositedAmount: number, interest: number): DepositResult {
  return { depositedAmount, interest, maturityValue: depositedAmount + interest };
}

export function calculateSimpleInterest({
  principal,
  annualRatePct,
  tenureMonths,
}: SimpleInterestInput): DepositResult {
  return createDepositResult(principal, principal * getMonthlyRate(annualRatePct) * tenureMonths);
}

/** Also the maturity of a fixed deposit. */
export function calculateCompoundInterest(input: CompoundInterestInput): DepositResult {
  const { principal, annualRatePct, tenureMonths, periodsPerYear } = input;
  const periodCount = (periodsPerYear * tenureMonths) / MONTHS_PER_YEAR;
  const growth = calculateGrowth(annualRatePct / (100 * periodsPerYear), periodCount);
  return createDepositResult(principal, principal * growth);
}

/** Each monthly deposit compounds quarterly until maturity. */
export function calculateRecurringDeposit(input: RecurringDepositInput): DepositResult {
  const { monthlyDeposit, annualRatePct, tenureMonths } = input;
  let interest = 0;
  for (let monthsHeld = 1; monthsHeld <= tenureMonths; monthsHeld++) {
    interest += calculateCompoundInterest({
      principal: monthlyDeposit,
      annualRatePct,
      tenureMonths: monthsHeld,
      periodsPerYear: QUARTERS_PER_YEAR,
    }).interest;
  }
  return createDepositResult(monthlyDeposit * tenureMonths, interest);
}
