import { Decimal } from 'decimal.js';

import { closeBrackets } from '@/domain/calculator/edit-tokens';
import { evaluateExpression } from '@/domain/calculator/evaluate-expression';
import { PLUS, type Token } from '@/domain/calculator/token';
import type { FieldResult } from '@/domain/field-result';
import { MINOR_UNIT_DECIMALS, parseAmount, type MinorUnits } from '@/domain/money';
import { roundHalfUp } from '@/domain/numbers/format-number';
import type { AngleMode } from '@/domain/settings/settings';

export const GST_KEYS = ['+GST', '−GST'] as const;
export type GstKey = (typeof GST_KEYS)[number];

export type Calculation = {
  tokens: Token[];
  angleMode: AngleMode;
  /** The key that generated `tokens`, or null when the user typed them. */
  gstKey: GstKey | null;
  /** The unrounded result. */
  value: string;
};

export function createResultToken(value: string): Token {
  return { kind: 'result', text: value };
}

/** Evaluates `tokens` as `=` does. Returns null when they are incomplete or have no value. */
export function createCalculation(tokens: Token[], angleMode: AngleMode): Calculation | null {
  const evaluation = evaluateExpression(tokens, angleMode);
  if (!evaluation.ok) return null;
  return {
    tokens: closeBrackets(tokens),
    angleMode,
    gstKey: null,
    value: evaluation.value.toString(),
  };
}

/** Continues `calculation` with `+ 18%` or with its inverse, `÷ 1.18`. */
export function applyGstKey(
  calculation: Calculation,
  gstKey: GstKey,
  ratePct: number,
): Calculation | null {
  const operation: Token[] =
    gstKey === '+GST'
      ? [PLUS, { kind: 'number', text: String(ratePct) }, { kind: 'postfix', text: '%' }]
      : [
          { kind: 'operator', text: '÷' },
          { kind: 'number', text: new Decimal(ratePct).dividedBy(100).plus(1).toFixed() },
        ];
  const tokens = [createResultToken(calculation.value), ...operation];
  const gstCalculation = createCalculation(tokens, calculation.angleMode);
  return gstCalculation && { ...gstCalculation, gstKey };
}

/** Rounds the result to paise and checks it against the ledger's limits. */
export function convertToLedgerAmount({ value }: Calculation): FieldResult<MinorUnits> {
  return parseAmount(roundHalfUp(new Decimal(value), MINOR_UNIT_DECIMALS).toFixed());
}
