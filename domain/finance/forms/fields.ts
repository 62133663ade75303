import { Decimal } from 'decimal.js';

import { MONTHS_PER_YEAR } from '@/domain/dates/date-range';
import { acceptField, rejectField, type FieldResult } from '@/domain/field-result';
import {
  convertToMajorUnits,
  formatPlainAmount,
  parseAmount,
  type MinorUnits,
} from '@/domain/money';
import { formatNumberInWords } from '@/domain/numbers/format-magnitude';
import type { NumberFormat } from '@/domain/numbers/format-number';
import { convertDigitsToNumber, parseDecimalDigits } from '@/domain/numbers/parse-number';
import { hasShape, isOneOf, isString } from '@/domain/type-guards';

export type TenureValue = { text: string; unit: 'months' | 'years' };

export const isTenureValue = hasShape<TenureValue>({
  text: isString,
  unit: isOneOf(['months', 'years']),
});

export const COMPOUNDING_OPTIONS = [
  { value: 12, label: 'Monthly' },
  { value: 4, label: 'Quarterly' },
  { value: 2, label: 'Half-yearly' },
  { value: 1, label: 'Yearly' },
];

export const isPeriodsPerYear = isOneOf(COMPOUNDING_OPTIONS.map(({ value }) => value));

const MAX_TENURE_MONTHS = 480;
const MAX_SIP_YEARS = 50;

function convertAmountField(amount: FieldResult<MinorUnits>): FieldResult<number> {
  return amount.ok ? acceptField(convertToMajorUnits(amount.value)) : amount;
}

/** Returns major units. */
export function parseRequiredAmount(text: string, format: NumberFormat): FieldResult<number> {
  return convertAmountField(parseAmount(text, { format }));
}

/** Returns major units. Empty text is 0. */
export function parseOptionalAmount(text: string, format: NumberFormat): FieldResult<number> {
  return convertAmountField(parseAmount(text, { format, isOptional: true }));
}

/** Says how `text` is read: a large amount in words, and one with a decimal comma in full. */
export function formatAmountEcho(text: string, format: NumberFormat): string | null {
  const amount = parseAmount(text);
  if (!amount.ok) return null;
  if (/,\d\d?$/.test(text)) return `= ${formatPlainAmount(amount.value)}`;
  return formatNumberInWords(convertToMajorUnits(amount.value), format);
}

type MonthLimits = { minMonths: number; maxMonths: number; rangeMessage: string };

export function parseMonths({ text, unit }: TenureValue, limits: MonthLimits): FieldResult<number> {
  const digits = parseDecimalDigits(text);
  if (digits === null) return rejectField(limits.rangeMessage);

  const monthsPerUnit = unit === 'years' ? MONTHS_PER_YEAR : 1;
  const months = new Decimal(convertDigitsToNumber(digits)).times(monthsPerUnit).toNumber();
  if (months < limits.minMonths || months > limits.maxMonths) {
    return rejectField(limits.rangeMessage);
  }
  return Number.isInteger(months)
    ? acceptField(months)
    : rejectField(`Use whole months (this is ${months})`);
}

export function parseTenure(tenure: TenureValue): FieldResult<number> {
  const rangeMessage =
    tenure.unit === 'years'
      ? `Enter 1 month to ${MAX_TENURE_MONTHS / MONTHS_PER_YEAR} years`
      : `Enter 1 to ${MAX_TENURE_MONTHS} months`;
  return parseMonths(tenure, { minMonths: 1, maxMonths: MAX_TENURE_MONTHS, rangeMessage });
}

/** Returns months. */
export function parseSipYears(text: string): FieldResult<number> {
  return parseMonths(
    { text, unit: 'years' },
    {
      minMonths: MONTHS_PER_YEAR,
      maxMonths: MAX_SIP_YEARS * MONTHS_PER_YEAR,
      rangeMessage: `Enter 1 to ${MAX_SIP_YEARS} years`,
    },
  );
}

export function formatMonths(monthCount: number): string {
  return monthCount === 1 ? '1 month' : `${monthCount} months`;
}

/** Uses years from two whole years up: "18 months", "20 years". */
export function formatTenure(monthCount: number): string {
  const yearCount = monthCount / MONTHS_PER_YEAR;
  return Number.isInteger(yearCount) && yearCount > 1
    ? `${yearCount} years`
    : formatMonths(monthCount);
}

export function formatCompounding(periodsPerYear: number): string {
  return COMPOUNDING_OPTIONS.find(({ value }) => value === periodsPerYear)?.label ?? '';
}
