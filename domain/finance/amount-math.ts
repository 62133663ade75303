import { MONTHS_PER_YEAR } from '@/domain/dates/date-range';
import { convertToDecimal, roundHalfUp } from '@/domain/numbers/format-number';

export function getMonthlyRate(annualRatePct: number): number {
  return annualRatePct / MONTHS_PER_YEAR / 100;
}

/**
 * Returns (1 + rate)^periodCount − 1, without the cancellation that loses digits at small rates.
 */
export function calculateGrowth(rate: number, periodCount: number): number {
  return Math.expm1(periodCount * Math.log1p(rate));
}

/** Subtracts without exposing binary residue: in doubles, 100.1 − 100 is 0.09999999999999432. */
export function subtractAmounts(minuend: number, subtrahend: number): number {
  return convertToDecimal(minuend).minus(convertToDecimal(subtrahend)).toNumber();
}

/** Subtracts `parts` from `total` as each is displayed, so that the lines on screen add up. */
export function subtractRounded(total: number, parts: number[], decimals: number): number {
  return parts
    .reduce(
      (remainder, part) => remainder.minus(roundHalfUp(part, decimals)),
      roundHalfUp(total, decimals),
    )
    .toNumber();
}
