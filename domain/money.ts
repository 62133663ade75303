import { Decimal } from 'decimal.js';

import { stripCurrency } from '@/domain/currency';
import { acceptField, rejectField, type FieldResult } from '@/domain/field-result';
import {
  formatNumber,
  groupDigits,
  RUPEE_SYMBOL,
  type NumberFormat,
} from '@/domain/numbers/format-number';
import { parseDecimalDigits } from '@/domain/numbers/parse-number';

/** An integer count of 1/100 of the currency unit, whatever the decimals setting is. */
export type MinorUnits = number & { readonly brand: 'MinorUnits' };

export const MINOR_UNIT_DECIMALS = 2;
const MINOR_UNITS_PER_MAJOR_UNIT = 100;

/** The largest amount that a field accepts, in major units. */
const MAX_AMOUNT = 1_000_000_000;

const RUPEE_FORMAT: NumberFormat = { currencySymbol: RUPEE_SYMBOL, decimals: MINOR_UNIT_DECIMALS };

export function isMinorUnits(value: unknown): value is MinorUnits {
  return Number.isInteger(value);
}

/** Types an integer that is already in minor units. */
export function asMinorUnits(value: number): MinorUnits {
  if (!isMinorUnits(value)) throw new RangeError(`Minor units must be an integer, got ${value}`);
  return value;
}

export function convertToMajorUnits(amount: MinorUnits): number {
  return amount / MINOR_UNITS_PER_MAJOR_UNIT;
}

type AmountOptions = {
  /** Accepts 0, and reads empty text as 0. */
  isOptional?: boolean;
  /** Groups the limit in the error message. */
  format?: NumberFormat;
};

/** Parses an amount from its digits, so that no float is involved: `70.10` → 7010. */
export function parseAmount(
  text: string,
  { isOptional = false, format = RUPEE_FORMAT }: AmountOptions = {},
): FieldResult<MinorUnits> {
  const numberText = stripCurrency(text);
  if (numberText === '') {
    return isOptional ? acceptField(asMinorUnits(0)) : rejectField('Enter an amount');
  }
  if (/^[-−]/.test(numberText)) return rejectField('Enter the amount without a minus sign');

  const digits = parseDecimalDigits(numberText);
  if (digits === null) return rejectField('Enter a number, like 1,250.50');
  if (digits.fraction.length > MINOR_UNIT_DECIMALS) {
    return rejectField(`Use at most ${MINOR_UNIT_DECIMALS} decimal places`);
  }

  const amount = Number(digits.integer + digits.fraction.padEnd(MINOR_UNIT_DECIMALS, '0'));
  if (amount === 0 && !isOptional) return rejectField('Enter an amount above 0');
  if (amount > MAX_AMOUNT * MINOR_UNITS_PER_MAJOR_UNIT) {
    return rejectField(`Enter an amount up to ${groupDigits(String(MAX_AMOUNT), format)}`);
  }
  return acceptField(asMinorUnits(amount));
}

/** Formats a value in major units for display: −300 → `−₹300.00`. */
export function formatMoney(value: number | Decimal, format: NumberFormat): string {
  return formatNumber(value, format, format.currencySymbol);
}

/** Formats a stored amount for display: 125000 → `₹1,250.00`. */
export function formatMinorUnits(amount: MinorUnits, format: NumberFormat): string {
  return formatMoney(new Decimal(amount).dividedBy(MINOR_UNITS_PER_MAJOR_UNIT), format);
}

/** Formats a non-negative amount independently of the settings: 470900 → `4709.00`. */
export function formatPlainAmount(amount: MinorUnits): string {
  const digits = String(amount).padStart(MINOR_UNIT_DECIMALS + 1, '0');
  return `${digits.slice(0, -MINOR_UNIT_DECIMALS)}.${digits.slice(-MINOR_UNIT_DECIMALS)}`;
}

/** Formats the initial text of an amount field: 125000 → `1250`, 7010 → `70.10`. */
export function formatEditableAmount(amount: MinorUnits): string {
  return formatPlainAmount(amount).replace(/\.00$/, '');
}
