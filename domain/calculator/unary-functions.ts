import type { Decimal } from 'decimal.js';

import { calculateFactorial, requirePositive } from '@/domain/calculator/arithmetic';
import { checkRange, removeResidue } from '@/domain/calculator/precision';
import type { Opener, PostfixOperator } from '@/domain/calculator/token';
import {
  calculateCosine,
  calculateSine,
  calculateTangent,
  convertFromRadians,
} from '@/domain/calculator/trigonometry';
import type { AngleMode } from '@/domain/settings/settings';

type UnarySymbol = Opener | PostfixOperator;

const UNARY_FUNCTIONS: Record<UnarySymbol, (value: Decimal, angleMode: AngleMode) => Decimal> = {
  '(': (value) => value,
  '√(': (value) => value.squareRoot(),
  'sin(': calculateSine,
  'cos(': calculateCosine,
  'tan(': calculateTangent,
  'asin(': (value, angleMode) => convertFromRadians(value.inverseSine(), angleMode),
  'acos(': (value, angleMode) => convertFromRadians(value.inverseCosine(), angleMode),
  'atan(': (value, angleMode) => convertFromRadians(value.inverseTangent(), angleMode),
  'log(': (value) => requirePositive(value).logarithm(),
  'ln(': (value) => requirePositive(value).naturalLogarithm(),
  '%': (value) => value.dividedBy(100),
  '²': (value) => value.times(value),
  '!': calculateFactorial,
};

export function applyUnaryFunction(
  symbol: UnarySymbol,
  argument: Decimal,
  angleMode: AngleMode,
): Decimal {
  return checkRange(UNARY_FUNCTIONS[symbol](removeResidue(argument), angleMode));
}
