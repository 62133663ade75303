import type { Decimal } from 'decimal.js';
import type { MathJsInstance } from 'mathjs';

import { addDecimals, calculatePower, divideDecimals } from '@/domain/calculator/arithmetic';
import { checkRange } from '@/domain/calculator/precision';

/** mathjs's operator functions, replaced with range-checked decimal arithmetic. */
const DECIMAL_OPERATORS = {
  add: (left: Decimal, right: Decimal) => checkRange(addDecimals(left, right)),
  subtract: (left: Decimal, right: Decimal) => checkRange(addDecimals(left, right.negated())),
  multiply: (left: Decimal, right: Decimal) => checkRange(left.times(right)),
  divide: (left: Decimal, right: Decimal) => checkRange(divideDecimals(left, right)),
  pow: (left: Decimal, right: Decimal) => checkRange(calculatePower(left, right)),
  unaryMinus: (value: Decimal) => checkRange(value.negated()),
  unaryPlus: (value: Decimal) => value,
};

let engine: MathJsInstance | undefined;

/** Loads mathjs on the first call. A static import would delay the app's first frame. */
export function loadMathEngine(): MathJsInstance {
  if (engine === undefined) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { create, parseDependencies }: typeof import('mathjs/number') = require('mathjs/number');
    engine = create({ ...parseDependencies });
    engine.import(DECIMAL_OPERATORS, { override: true });
  }
  return engine;
}

/** Evaluates `formula`, which contains only operators and the names in `variables`. */
export function evaluateFormula(formula: string, variables: Map<string, Decimal>): Decimal {
  return loadMathEngine().parse(formula).evaluate(variables);
}
