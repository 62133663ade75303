import { MONTHS_PER_YEAR } from '@/domain/dates/date-range';
import { calculateGrowth, getMonthlyRate, subtractAmounts } from '@/domain/finance/amount-math';

export type SipInput = { monthlyAmount: number; annualRatePct: number; tenureMonths: number };
export type SipResult = { investedAmount: number; estimatedReturns: number; maturityValue: number };

/** Each instalment is invested at the start of its month. */
export function calculateSip({ monthlyAmount, annualRatePct, tenureMonths }: SipInput): SipResult {
  const rate = getMonthlyRate(annualRatePct);
  const investedAmount = monthlyAmount * tenureMonths;
  const maturityValue =
    rate === 0
      ? investedAmount
      : ((monthlyAmount * calculateGrowth(rate, tenureMonths)) / rate) * (1 + rate);
  return {
    investedAmount,
    estimatedReturns: subtractAmounts(maturityValue, investedAmount),
    maturityValue,
  };
}

/** Returns the position at the end of each year. The last year can be a partial one. */
export function listSipYears(input: SipInput): SipResult[] {
  return Array.from({ length: Math.ceil(input.tenureMonths / MONTHS_PER_YEAR) }, (_, index) =>
    calculateSip({
      ...input,
      tenureMonths: Math.min(input.tenureMonths, (index + 1) * MONTHS_PER_YEAR),
    }),
  );
}
