import {
  applyGstKey,
  convertToLedgerAmount,
  createCalculation,
} from '@/domain/calculator/calculation';
import {
  buildCalculationEntry,
  describeCalculationEntry,
  parseCalculationEntry,
} from '@/domain/calculator/calculation-history';
import { needsEvaluation } from '@/domain/calculator/token';
import { tokenizeExpression } from '@/domain/calculator/tokenize-expression';
import { DOLLARS } from '@/test/support/constants';

function calculateText(expressionText) {
  return createCalculation(tokenizeExpression(expressionText), 'deg');
}

test.each([
  ['1000', '+GST', '1180'],
  ['1180', '−GST', '1000'],
])('%s with %s is %s', (expressionText, gstKey, expected) => {
  expect(applyGstKey(calculateText(expressionText), gstKey, 18).value).toBe(expected);
});

test.each([
  ['200÷3', 66_67],
  ['1÷3×3×0.005', 1],
])('rounds %s to %p paise for the ledger', (expressionText, expected) => {
  expect(convertToLedgerAmount(calculateText(expressionText))).toEqual({
    ok: true,
    value: expected,
  });
});

test.each(['2−5', '0.004', '10^10'])('refuses %s as a ledger amount', (expressionText) => {
  expect(convertToLedgerAmount(calculateText(expressionText)).ok).toBe(false);
});

test.each([
  ['5', false],
  ['−(5)', false],
  ['π', true],
  ['5%', true],
])('needsEvaluation(%s) is %p', (expressionText, expected) => {
  expect(needsEvaluation(tokenizeExpression(expressionText))).toBe(expected);
});

test('stores the unrounded result in history', () => {
  const entry = buildCalculationEntry(calculateText('2÷3'), 'standard');

  expect(parseCalculationEntry(entry).value).toBe(`0.${'6'.repeat(49)}7`);
});

test('describes an entry with the current grouping and its angle mode', () => {
  const entry = buildCalculationEntry(calculateText('400000×sin(30'), 'scientific');

  expect(describeCalculationEntry(entry, DOLLARS)).toEqual({
    title: '400,000 × sin(30)',
    summary: '= 200,000 · DEG',
  });
});
