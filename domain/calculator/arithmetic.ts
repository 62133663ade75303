import type { Decimal } from 'decimal.js';

import {
  EvaluationError,
  PreciseDecimal,
  removeResidue,
  TRUSTED_DIGITS,
  ZERO,
} from '@/domain/calculator/precision';

/** 171! exceeds 1e308. */
const MAX_FACTORIAL_ARGUMENT = 170;

/** Returns 0 when the operands cancel in every trusted digit, as in 1÷7×7−1. */
export function addDecimals(left: Decimal, right: Decimal): Decimal {
  const sum = left.plus(right);
  const cancelledDigitCount = Math.min(left.e, right.e) - sum.e;
  return cancelledDigitCount > TRUSTED_DIGITS ? ZERO : sum;
}

export function divideDecimals(dividend: Decimal, divisor: Decimal): Decimal {
  if (divisor.isZero()) throw new EvaluationError('undefined');
  return dividend.dividedBy(divisor);
}

export function calculatePower(base: Decimal, exponent: Decimal): Decimal {
  if (base.isZero() && exponent.lessThanOrEqualTo(0)) throw new EvaluationError('undefined');
  return removeResidue(base).toPower(removeResidue(exponent));
}

export function calculateFactorial(value: Decimal): Decimal {
  if (!value.isInteger() || value.lessThan(0)) throw new EvaluationError('undefined');
  if (value.greaterThan(MAX_FACTORIAL_ARGUMENT)) throw new EvaluationError('overflow');

  let product = new PreciseDecimal(1);
  for (let factor = value.toNumber(); factor > 1; factor--) product = product.times(factor);
  return product;
}

export function requirePositive(value: Decimal): Decimal {
  if (value.lessThanOrEqualTo(0)) throw new EvaluationError('undefined');
  return value;
}
