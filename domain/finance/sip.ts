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

/** Returns at most `maxCount` evenly spaced year ends, the last of which is the maturity. */
export function listSipYears(input: SipInput, maxCount: number): (SipResult & { year: number })[] {
  const yearCount = Math.ceil(input.tenureMonths / MONTHS_PER_YEAR);
  const interval = Math.ceil(yearCount / maxCount);

  return Array.from({ length: yearCount }, (_, index) => index + 1)
    .filter((year) => (yearCount - year) % interval === 0)
    .map((year) => {
      const tenureMonths = Math.min(input.tenureMonths, year * MONTHS_PER_YEAR);
      return { ...calculateSip({ ...input, tenureMonths }), year };
    });
}
