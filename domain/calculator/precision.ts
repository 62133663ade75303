import { Decimal } from 'decimal.js';

/** decimal.js's maxE and minE are left alone: setting them makes atan and cos loop forever. */
export const PreciseDecimal = Decimal.clone({ precision: 50 });

/** Digits after this many are treated as rounding residue. */
export const TRUSTED_DIGITS = 34;

/** A value is snapped only when at least ten of its trusted digits are trailing zeros. */
const MAX_SNAPPED_DIGITS = TRUSTED_DIGITS - 10;

const MAX_MAGNITUDE = new PreciseDecimal('1e308');
const MIN_MAGNITUDE = new PreciseDecimal('1e-308');

export const ZERO = new PreciseDecimal(0);

export type EvaluationErrorCode = 'syntax' | 'undefined' | 'overflow';

export class EvaluationError extends Error {
  readonly errorCode: EvaluationErrorCode;

  constructor(errorCode: EvaluationErrorCode) {
    super(`Expression evaluation failed with error code "${errorCode}"`);
    this.errorCode = errorCode;
  }
}

/** Snaps 0.999…97 to 1. Any other value keeps its full precision, so no new error is introduced. */
export function removeResidue(value: Decimal): Decimal {
  const rounded = value.toSignificantDigits(TRUSTED_DIGITS);
  return rounded.precision() <= MAX_SNAPPED_DIGITS ? rounded : value;
}

/** Throws for NaN and beyond 1e308, and flushes a magnitude below 1e-308 to zero. */
export function checkRange(value: Decimal): Decimal {
  if (value.isNaN()) throw new EvaluationError('undefined');
  if (value.abs().greaterThan(MAX_MAGNITUDE)) throw new EvaluationError('overflow');
  return value.abs().lessThan(MIN_MAGNITUDE) ? ZERO : value;
}
