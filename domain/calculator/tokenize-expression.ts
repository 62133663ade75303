import { isNumeric, SYMBOL_TOKENS, type Token } from '@/domain/calculator/token';
import { replaceCurrencyMarkers, stripCurrency } from '@/domain/currency';
import { convertDigitsToAscii, parseDecimalDigits } from '@/domain/numbers/parse-number';

/**
 * Digits with their grouping, then an optional exponent. The exponent is `E±n`, or `e-n` with an
 * ASCII hyphen: on the keypad, `2e+3` and `2e−3` use Euler's number.
 */
const NUMBER_PREFIX = /^([\d.](?:[\d.,]|\s(?=\d))*)(E[+-]?\d+|e-\d+)?/;

const KEYPAD_EQUIVALENTS: [RegExp, string][] = [
  [/\/-(?![\d.(])/g, ''], // The rupee suffix of 500/-
  [/(\d)e([+-]?\d)/g, '$1E$2'],
  [/(^|[^E])[-–]/g, '$1−'],
  [/\*\*/g, '^'],
  [/[*x]/g, '×'],
  [/\//g, '÷'],
  [/sqrt/g, '√'],
  [/pi/g, 'π'],
  [/=$/, ''],
];

function createNumberToken(digitsText: string, exponentText: string | undefined): Token | null {
  const digits = parseDecimalDigits(digitsText);
  if (digits === null) return null;

  const integer = digits.integer.replace(/^0+(?=\d)/, '');
  const text = digits.fraction === '' ? integer : `${integer}.${digits.fraction}`;
  if (exponentText === undefined) return { kind: 'number', text };
  const valueText = text + exponentText.toLowerCase();
  return Number.isFinite(Number(valueText)) ? { kind: 'result', text: valueText } : null;
}

/** Reads keypad notation. Returns null when `expressionText` contains anything else. */
export function tokenizeExpression(expressionText: string): Token[] | null {
  const tokens: Token[] = [];
  let remainingText = expressionText.trim();

  while (remainingText !== '') {
    const [numberText, digitsText = '', exponentText] = NUMBER_PREFIX.exec(remainingText) ?? [];
    const token = numberText
      ? createNumberToken(digitsText, exponentText)
      : SYMBOL_TOKENS.find(({ text }) => remainingText.startsWith(text));
    if (!token || (isNumeric(token) && isNumeric(tokens.at(-1)))) return null;

    tokens.push(token);
    remainingText = remainingText.slice((numberText ?? token.text).length).trimStart();
  }
  return tokens.length > 0 ? tokens : null;
}

/** Reads one line as other apps write it: ASCII operators, currency symbols and exponents. */
export function tokenizePastedText(pastedText: string): Token[] | null {
  const line = convertDigitsToAscii(stripCurrency(pastedText)).toLowerCase();
  // Separate lines or spreadsheet cells would otherwise be read as one space-grouped number.
  if (/[\t\r\n]/.test(line)) return null;

  // Two spaces keep ₹100 ₹200 from joining into one space-grouped number.
  const unmarkedLine = replaceCurrencyMarkers(line, '  ');
  return tokenizeExpression(
    KEYPAD_EQUIVALENTS.reduce(
      (text, [pattern, symbol]) => text.replace(pattern, symbol),
      unmarkedLine,
    ),
  );
}
