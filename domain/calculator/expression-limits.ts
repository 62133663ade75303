import { formatPlainResult } from '@/domain/calculator/format-expression';
import type { Token } from '@/domain/calculator/token';

const MAX_DIGITS = 15;
const MAX_CHARACTERS = 500;
const MAX_FUNCTIONS_AND_POWERS = 20;

function hasTooManyDigits({ kind, text }: Token): boolean {
  return kind === 'number' && text.replace('.', '').length > MAX_DIGITS;
}

function getTokenLength({ kind, text }: Token): number {
  return (kind === 'result' ? formatPlainResult(text) : text).length;
}

function isFunctionOrPower({ kind, text }: Token): boolean {
  return kind === 'open' ? text !== '(' : ['^', '²', '!'].includes(text);
}

/** Returns the message for the first limit that `tokens` exceed, or null. */
export function findLimitMessage(tokens: Token[]): string | null {
  if (tokens.some(hasTooManyDigits)) return `A number can have up to ${MAX_DIGITS} digits`;
  if (tokens.reduce((length, token) => length + getTokenLength(token), 0) > MAX_CHARACTERS) {
    return `A calculation can have up to ${MAX_CHARACTERS} characters`;
  }
  if (tokens.filter(isFunctionOrPower).length > MAX_FUNCTIONS_AND_POWERS) {
    return `A calculation can have up to ${MAX_FUNCTIONS_AND_POWERS} functions and powers`;
  }
  return null;
}
