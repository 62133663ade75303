import {
  appendBracket,
  appendDigit,
  appendOperand,
  appendOperator,
  deleteLastCharacter,
  negateLastOperand,
} from '@/domain/calculator/edit-tokens';
import { findLimitMessage } from '@/domain/calculator/expression-limits';
import {
  isOperandEnd,
  SYMBOL_TOKENS,
  type Constant,
  type Opener,
  type Operator,
  type PostfixOperator,
  type Token,
} from '@/domain/calculator/token';
import { acceptField, rejectField, type FieldResult } from '@/domain/field-result';

type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.';
type CommandKey = 'clear' | 'backspace' | 'bracket' | 'negate' | '10^' | 'e^';

/** Every key but `=`. */
export type EditKey = DigitKey | CommandKey | Operator | PostfixOperator | Constant | Opener;

export type CalculatorInput = {
  tokens: Token[];
  /** `evaluated`: `tokens` is the result of `=`. `error`: `=` failed and `tokens` is unchanged. */
  status: 'editing' | 'evaluated' | 'error';
};

export const EMPTY_INPUT: CalculatorInput = { tokens: [], status: 'editing' };

const POWER: Token = { kind: 'operator', text: '^' };

function editTokens({ tokens, status }: CalculatorInput, key: EditKey): Token[] {
  // After `=`, an operand starts a new expression and an operator continues from the result.
  const tokensBeforeOperand = status === 'evaluated' ? [] : tokens;

  switch (key) {
    case 'clear':
      return [];
    case 'backspace':
      return deleteLastCharacter(tokens);
    case 'negate':
      return negateLastOperand(tokens);
    case 'bracket':
      return appendBracket(tokensBeforeOperand);
    case '10^':
      return appendOperand(tokensBeforeOperand, [{ kind: 'number', text: '10' }, POWER]);
    case 'e^':
      return appendOperand(tokensBeforeOperand, [{ kind: 'constant', text: 'e' }, POWER]);
  }

  const symbol = SYMBOL_TOKENS.find(({ text }) => text === key);
  if (symbol === undefined) return appendDigit(tokensBeforeOperand, key);
  if (symbol.kind === 'operator') return appendOperator(tokens, symbol);
  if (symbol.kind === 'postfix') return isOperandEnd(tokens.at(-1)) ? [...tokens, symbol] : tokens;
  return appendOperand(tokensBeforeOperand, [symbol]);
}

function acceptWithinLimits(tokens: Token[]): FieldResult<CalculatorInput> {
  const limitMessage = findLimitMessage(tokens);
  return limitMessage ? rejectField(limitMessage) : acceptField({ tokens, status: 'editing' });
}

/** Returns the input after `key`, or the message of the limit that refuses the key. */
export function applyKey(input: CalculatorInput, key: EditKey): FieldResult<CalculatorInput> {
  const tokens = editTokens(input, key);
  // The brackets that `=` closed can put a reopened expression past the length limit.
  return key === 'backspace'
    ? acceptField({ tokens, status: 'editing' })
    : acceptWithinLimits(tokens);
}

/** Appends `insertedTokens` where an operand is expected. Otherwise they replace the expression. */
export function insertTokens(
  { tokens }: CalculatorInput,
  insertedTokens: Token[],
): FieldResult<CalculatorInput> {
  const prefix = isOperandEnd(tokens.at(-1)) ? [] : tokens;
  return acceptWithinLimits([...prefix, ...insertedTokens]);
}
