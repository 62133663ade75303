import type { Decimal } from 'decimal.js';

import { divideDecimals } from '@/domain/calculator/arithmetic';
import {
  EvaluationError,
  PreciseDecimal,
  removeResidue,
  ZERO,
} from '@/domain/calculator/precision';
import type { AngleMode } from '@/domain/settings/settings';

export const PI = PreciseDecimal.acos(-1);

const RIGHT_ANGLES: Record<AngleMode, Decimal> = {
  deg: new PreciseDecimal(90),
  rad: PI.dividedBy(2),
};
const MAX_ANGLE = 1e15;

/** Converts `angle` to right angles, in which every zero and pole is an exact integer. */
function countRightAngles(angle: Decimal, angleMode: AngleMode): Decimal {
  if (angle.abs().greaterThanOrEqualTo(MAX_ANGLE)) throw new EvaluationError('undefined');
  return removeResidue(angle.dividedBy(RIGHT_ANGLES[angleMode]));
}

export function calculateSine(angle: Decimal, angleMode: AngleMode): Decimal {
  const rightAngles = countRightAngles(angle, angleMode);
  return rightAngles.modulo(2).isZero() ? ZERO : rightAngles.times(RIGHT_ANGLES.rad).sine();
}

export function calculateCosine(angle: Decimal, angleMode: AngleMode): Decimal {
  const rightAngles = countRightAngles(angle, angleMode).abs();
  return rightAngles.modulo(2).equals(1) ? ZERO : rightAngles.times(RIGHT_ANGLES.rad).cosine();
}

export function calculateTangent(angle: Decimal, angleMode: AngleMode): Decimal {
  return divideDecimals(calculateSine(angle, angleMode), calculateCosine(angle, angleMode));
}

export function convertFromRadians(radians: Decimal, angleMode: AngleMode): Decimal {
  return radians.dividedBy(RIGHT_ANGLES.rad).times(RIGHT_ANGLES[angleMode]);
}
