import { Decimal } from 'decimal.js';

import { isOperandEnd, type Token } from '@/domain/calculator/token';
import { groupDigits, MINUS_SIGN, type NumberFormat } from '@/domain/numbers/format-number';

/** Rounds to 12 significant digits, and prints an exponent from 1e12 and below 1e-9. */
const DisplayDecimal = Decimal.clone({ precision: 12, toExpPos: 12, toExpNeg: -10 });

type ExpressionSegment = { text: string; isOperator: boolean };

/** Formats as ASCII with no grouping, for the clipboard: `-1250.5`. */
export function formatPlainResult(value: Decimal | string): string {
  return new DisplayDecimal(value).toSignificantDigits().toString();
}

export function formatResult(value: Decimal | string, format: NumberFormat): string {
  return groupDigits(formatPlainResult(value), format).replace(/^-/, MINUS_SIGN);
}

function formatOperand(token: Token, isAlone: boolean, format: NumberFormat): string {
  if (token.kind === 'number') return groupDigits(token.text, format);
  if (token.kind !== 'result') return token.text;

  // The brackets show that a reused −3 squares to 9, unlike a typed −3².
  const resultText = formatResult(token.text, format);
  return token.text.startsWith('-') && !isAlone ? `(${resultText})` : resultText;
}

/** Returns one segment for each token. Binary operators other than ^ are spaced. */
export function listExpressionSegments(tokens: Token[], format: NumberFormat): ExpressionSegment[] {
  return tokens.map((token, index) => {
    const isOperator = token.kind === 'operator' && isOperandEnd(tokens[index - 1]);
    if (!isOperator) return { text: formatOperand(token, tokens.length === 1, format), isOperator };
    return { text: token.text === '^' ? token.text : ` ${token.text} `, isOperator };
  });
}

export function formatExpression(tokens: Token[], format: NumberFormat): string {
  return listExpressionSegments(tokens, format)
    .map(({ text }) => text)
    .join('');
}
