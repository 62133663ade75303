import { hasShape, isOneOf, isString } from '@/domain/type-guards';

const CONSTANTS = ['π', 'e'] as const;
const OPERATORS = ['+', '−', '×', '÷', '^'] as const;
const POSTFIX_OPERATORS = ['%', '²', '!'] as const;
const OPENERS = [
  '(',
  '√(',
  'sin(',
  'cos(',
  'tan(',
  'asin(',
  'acos(',
  'atan(',
  'log(',
  'ln(',
] as const;

export type Constant = (typeof CONSTANTS)[number];
export type Operator = (typeof OPERATORS)[number];
export type PostfixOperator = (typeof POSTFIX_OPERATORS)[number];
/** An opening bracket, with the name of its function if it has one. */
export type Opener = (typeof OPENERS)[number];

export type Token =
  /** Unsigned digits as typed, such as `12.` or `0.50`. */
  | { kind: 'number'; text: string }
  /** A signed, unrounded value that acts as one operand and cannot be edited digit by digit. */
  | { kind: 'result'; text: string }
  | { kind: 'constant'; text: Constant }
  | { kind: 'operator'; text: Operator }
  | { kind: 'postfix'; text: PostfixOperator }
  | { kind: 'open'; text: Opener }
  | { kind: 'close'; text: ')' };

export const PLUS: Token = { kind: 'operator', text: '+' };
export const MINUS: Token = { kind: 'operator', text: '−' };
export const MULTIPLY: Token = { kind: 'operator', text: '×' };
export const OPEN_BRACKET: Token = { kind: 'open', text: '(' };
export const CLOSE_BRACKET: Token = { kind: 'close', text: ')' };

/** Every token whose text is fixed. */
export const SYMBOL_TOKENS: Token[] = [
  ...CONSTANTS.map((text): Token => ({ kind: 'constant', text })),
  ...OPERATORS.map((text): Token => ({ kind: 'operator', text })),
  ...POSTFIX_OPERATORS.map((text): Token => ({ kind: 'postfix', text })),
  ...OPENERS.map((text): Token => ({ kind: 'open', text })),
  CLOSE_BRACKET,
];

const hasTokenShape = hasShape({ kind: isString, text: isString });
const isNumericKind = isOneOf(['number', 'result']);

export function isToken(value: unknown): value is Token {
  if (!hasTokenShape(value)) return false;
  if (isNumericKind(value.kind)) return /^-?\d+\.?\d*(e[+-]?\d+)?$/.test(value.text);
  return SYMBOL_TOKENS.some(({ kind, text }) => kind === value.kind && text === value.text);
}

export function isNumeric(token: Token | undefined): boolean {
  return isNumericKind(token?.kind);
}

/** True when `token` completes an operand, so that an operator after it is binary. */
export function isOperandEnd(token: Token | undefined): boolean {
  return token !== undefined && token.kind !== 'operator' && token.kind !== 'open';
}

export function countUnclosedBrackets(tokens: Token[]): number {
  const countKind = (kind: Token['kind']) => tokens.filter((token) => token.kind === kind).length;
  return countKind('open') - countKind('close');
}

/** False for an empty expression and for a bare number, with or without a sign or brackets. */
export function needsEvaluation(tokens: Token[]): boolean {
  const unbracketed = tokens.filter(({ text }) => text !== '(' && text !== ')');
  const unsigned = unbracketed[0]?.text === '−' ? unbracketed.slice(1) : unbracketed;
  const isBareNumber = unsigned.length === 1 && isNumeric(unsigned[0]);
  return tokens.length > 0 && !isBareNumber;
}
