import { Decimal } from 'decimal.js';

import { MAX_RATE_DECIMALS } from '@/domain/numbers/parse-number';

/** The settings that decide how a number is displayed. ₹ selects Indian digit grouping. */
export type NumberFormat = { currencySymbol: string; decimals: number };

export const RUPEE_SYMBOL = '₹';
export const MINUS_SIGN = '−';

/** The decimal digits that a double holds reliably. Later digits are binary residue. */
const DOUBLE_PRECISION_DIGITS = 15;

export function convertToDecimal(value: number | Decimal): Decimal {
  return typeof value === 'number'
    ? new Decimal(value.toPrecision(DOUBLE_PRECISION_DIGITS))
    : value;
}

/** Rounds half away from zero, ignoring binary residue: 0.575 → 0.58. */
export function roundHalfUp(value: number | Decimal, decimals: number): Decimal {
  return convertToDecimal(value).toDecimalPlaces(decimals, Decimal.ROUND_HALF_UP);
}

/** Groups the first run of digits in `numberText`: `1234567.891` → `12,34,567.891`. */
export function groupDigits(numberText: string, format: NumberFormat): string {
  const groupBoundary =
    format.currencySymbol === RUPEE_SYMBOL ? /\B(?=(?:\d{2})*\d{3}$)/g : /\B(?=(?:\d{3})+$)/g;
  return numberText.replace(/\d+/, (integer) => integer.replace(groupBoundary, ','));
}

/** Prefixes the sign of `value`. Negative zero has none, and a non-finite value is a dash. */
function applySign(value: Decimal, magnitudeText: string): string {
  if (!value.isFinite()) return '—';
  return value.isNegative() && !value.isZero() ? MINUS_SIGN + magnitudeText : magnitudeText;
}

/** Formats with grouping and exactly `format.decimals` decimals. `prefix` follows the sign. */
export function formatNumber(value: number | Decimal, format: NumberFormat, prefix = ''): string {
  const rounded = roundHalfUp(value, format.decimals);
  return applySign(rounded, prefix + groupDigits(rounded.abs().toFixed(format.decimals), format));
}

/** Formats without grouping or trailing zeros: 12.50 → `12.5`. */
export function formatTrimmedNumber(value: number, maxDecimals: number): string {
  const rounded = roundHalfUp(value, maxDecimals);
  return applySign(rounded, rounded.abs().toFixed());
}

export function formatPercent(valuePct: number, maxDecimals = MAX_RATE_DECIMALS): string {
  return `${formatTrimmedNumber(valuePct, maxDecimals)}%`;
}

/** Formats `count` with `noun`, given in the singular: "1 sale", "1,200 entries". */
export function formatCount(count: number, noun: string, format: NumberFormat): string {
  const pluralNoun = `${noun.replace(/([^aeiou])y$/, '$1ie')}s`;
  return `${groupDigits(String(count), format)} ${count === 1 ? noun : pluralNoun}`;
}
