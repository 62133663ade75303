import { acceptField, rejectField, type FieldResult } from '@/domain/field-result';

/** The digits of an unsigned decimal number, without separators. `fraction` can be empty. */
type DecimalDigits = { integer: string; fraction: string };

const MAX_RATE_PCT = 50;
export const MAX_RATE_DECIMALS = 4;

const DEVANAGARI_DIGITS = '०१२३४५६७८९';

/** Tried in order, so `1,250` is a grouped integer and `12,5` has a decimal comma. */
const NUMBER_PATTERNS = [
  /^(\d*)(?:\.(\d*))?$/, // 1250.5
  /^([1-9]\d{0,2}(?:[,\s]\d{3})+)(?:\.(\d*))?$/, // 1,250,000.5
  /^([1-9]\d{0,2}(?:[,\s]\d{2})+[,\s]\d{3})(?:\.(\d*))?$/, // 12,50,000.5
  /^(\d*),(\d*)$/, // 1250,5
  /^([1-9]\d{0,2}(?:[.\s]\d{3})+),(\d*)$/, // 1.250,5
];

export function convertDigitsToAscii(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)));
}

/** Reads an unsigned number as people type it. Returns null when `text` fits no pattern. */
export function parseDecimalDigits(text: string): DecimalDigits | null {
  const numberText = convertDigitsToAscii(text.trim());
  if (!/\d/.test(numberText)) return null;

  for (const pattern of NUMBER_PATTERNS) {
    const match = pattern.exec(numberText);
    if (match) {
      const [, groupedInteger = '', fraction = ''] = match;
      return { integer: groupedInteger.replace(/\D/g, '') || '0', fraction };
    }
  }
  return null;
}

export function convertDigitsToNumber({ integer, fraction }: DecimalDigits): number {
  return Number(`${integer}.${fraction}`);
}

type PercentLimit = {
  /** The field's name in the error message: "rate" gives "Enter a rate from 0 to 50%". */
  noun: string;
  maxPct: number;
};

export function parsePercent(text: string, { noun, maxPct }: PercentLimit): FieldResult<number> {
  const digits = parseDecimalDigits(text.replace(/%\s*$/, ''));
  if (digits === null || convertDigitsToNumber(digits) > maxPct) {
    return rejectField(`Enter a ${noun} from 0 to ${maxPct}%`);
  }
  if (digits.fraction.length > MAX_RATE_DECIMALS) {
    return rejectField(`Use at most ${MAX_RATE_DECIMALS} decimal places`);
  }
  return acceptField(convertDigitsToNumber(digits));
}

/** Parses an interest, return or GST rate. */
export function parseRate(text: string): FieldResult<number> {
  return parsePercent(text, { noun: 'rate', maxPct: MAX_RATE_PCT });
}
