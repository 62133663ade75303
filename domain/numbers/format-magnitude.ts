import { Decimal } from 'decimal.js';

import {
  formatTrimmedNumber,
  groupDigits,
  roundHalfUp,
  RUPEE_SYMBOL,
  type NumberFormat,
} from '@/domain/numbers/format-number';

type Magnitude = { size: number; abbreviation: string; word: string };

const THOUSAND: Magnitude = { size: 1e3, abbreviation: 'K', word: 'thousand' };

const INDIAN_MAGNITUDES: Magnitude[] = [
  { size: 1e7, abbreviation: 'Cr', word: 'crore' },
  { size: 1e5, abbreviation: 'L', word: 'lakh' },
  THOUSAND,
];

const INTERNATIONAL_MAGNITUDES: Magnitude[] = [
  { size: 1e9, abbreviation: 'B', word: 'billion' },
  { size: 1e6, abbreviation: 'M', word: 'million' },
  THOUSAND,
];

const MAGNITUDE_DECIMALS = 2;
const MIN_ECHOED_VALUE = 10_000;

/** From here on, a count of crores is too long for an axis. */
const MIN_EXPONENT_FORM_VALUE = 1e13;

function findMagnitude(value: number, format: NumberFormat): Magnitude | undefined {
  const magnitudes =
    format.currencySymbol === RUPEE_SYMBOL ? INDIAN_MAGNITUDES : INTERNATIONAL_MAGNITUDES;
  return magnitudes.find(({ size }) => Math.abs(value) >= size);
}

function formatMultiple(multiple: number, format: NumberFormat): string {
  return groupDigits(formatTrimmedNumber(multiple, MAGNITUDE_DECIMALS), format);
}

/** Formats a chart axis value: 1250000 → `12.5L`. */
export function formatCompactNumber(value: number, format: NumberFormat): string {
  if (value >= MIN_EXPONENT_FORM_VALUE) return new Decimal(value.toPrecision(3)).toExponential();
  const magnitude = findMagnitude(value, format);
  if (!magnitude) return formatMultiple(value, format);
  return formatMultiple(value / magnitude.size, format) + magnitude.abbreviation;
}

/** Echoes an amount as "12.5 lakh", with "≈" when rounded. Returns null for a small one. */
export function formatNumberInWords(value: number, format: NumberFormat): string | null {
  const magnitude = findMagnitude(value, format);
  if (!magnitude || value < MIN_ECHOED_VALUE) return null;

  const multiple = value / magnitude.size;
  const isExact = roundHalfUp(multiple, MAGNITUDE_DECIMALS).times(magnitude.size).equals(value);
  return `${isExact ? '' : '≈ '}${formatMultiple(multiple, format)} ${magnitude.word}`;
}
