import type { Decimal } from 'decimal.js';

import { evaluateFormula } from '@/domain/calculator/math-engine';
import {
  checkRange,
  EvaluationError,
  PreciseDecimal,
  removeResidue,
  type EvaluationErrorCode,
} from '@/domain/calculator/precision';
import type { Constant, Operator, Token } from '@/domain/calculator/token';
import { PI } from '@/domain/calculator/trigonometry';
import { applyUnaryFunction } from '@/domain/calculator/unary-functions';
import type { AngleMode } from '@/domain/settings/settings';

type Evaluation = { ok: true; value: Decimal } | { ok: false; errorCode: EvaluationErrorCode };

/** A value with its postfix operators applied. `isPercentage` is true when the last one is %. */
type Operand = { value: Decimal; isPercentage: boolean };

const CONSTANT_VALUES: Record<Constant, Decimal> = {
  π: PI,
  e: new PreciseDecimal('2.7182818284590452353602874713526624977572470937000'),
};

const FORMULA_OPERATORS: Record<Operator, string> = {
  '+': '+',
  '−': '-',
  '×': '*',
  '÷': '/',
  '^': '^',
};

// Each read function consumes its tokens from the front of `queue`.

/** Reads the binary operator and the signs before an operand. No operator means multiplication. */
function readOperators(queue: Token[], isFirstOperand: boolean): string {
  let operators = '';
  for (let token = queue[0]; token?.kind === 'operator'; token = queue[0]) {
    operators += FORMULA_OPERATORS[token.text];
    queue.shift();
  }
  const signs = isFirstOperand ? operators : operators.slice(1);
  if (/[^+-]/.test(signs)) throw new EvaluationError('syntax');
  return operators === '' && !isFirstOperand ? '*' : operators;
}

function readValue(queue: Token[], angleMode: AngleMode): Decimal {
  const token = queue.shift();
  switch (token?.kind) {
    case 'number':
    case 'result':
      return checkRange(new PreciseDecimal(token.text));
    case 'constant':
      return CONSTANT_VALUES[token.text];
    case 'open': {
      const argument = readGroup(queue, angleMode);
      queue.shift(); // The closing bracket, which the end of the expression implies.
      return applyUnaryFunction(token.text, argument, angleMode);
    }
    default:
      throw new EvaluationError('syntax');
  }
}

function readOperand(queue: Token[], angleMode: AngleMode): Operand {
  let value = readValue(queue, angleMode);
  let isPercentage = false;
  for (let token = queue[0]; token?.kind === 'postfix'; token = queue[0]) {
    value = applyUnaryFunction(token.text, value, angleMode);
    isPercentage = token.text === '%';
    queue.shift();
  }
  return { value, isPercentage };
}

function isGroupEnd([token]: Token[]): boolean {
  return token === undefined || token.kind === 'close';
}

function isTermEnd(queue: Token[]): boolean {
  return isGroupEnd(queue) || queue[0]?.text === '+' || queue[0]?.text === '−';
}

/**
 * Evaluates up to the next unmatched closing bracket. Operands reach mathjs as variables, because
 * it would parse a literal as a double.
 */
function readGroup(queue: Token[], angleMode: AngleMode): Decimal {
  const variables = new Map<string, Decimal>();
  let formula = '';

  do {
    const operators = readOperators(queue, formula === '');
    const { value, isPercentage } = readOperand(queue, angleMode);
    const name = `operand${variables.size}`;
    variables.set(name, value);

    // A whole term b% after + or − is a share of the running total: 500−10% is 450.
    if (isPercentage && formula !== '' && /^[+-]/.test(operators) && isTermEnd(queue)) {
      variables.set('total', evaluateFormula(formula, variables));
      formula = `total${operators}total*${name}`;
    } else {
      formula += operators + name;
    }
  } while (!isGroupEnd(queue));

  return evaluateFormula(formula, variables);
}

export function evaluateExpression(tokens: Token[], angleMode: AngleMode): Evaluation {
  const queue = [...tokens];
  try {
    const value = removeResidue(readGroup(queue, angleMode));
    return queue.length === 0 ? { ok: true, value } : { ok: false, errorCode: 'syntax' };
  } catch (error) {
    if (error instanceof EvaluationError) return { ok: false, errorCode: error.errorCode };
    throw error;
  }
}
