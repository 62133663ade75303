import { createCalculation } from '@/domain/calculator/calculation';
import { formatPlainResult } from '@/domain/calculator/format-expression';
import { tokenizePastedText } from '@/domain/calculator/tokenize-expression';

test.each([
  ['₹1,25,000.50', '125000.5'],
  ['3 000', '3000'],
  ['1e-3', '0.001'],
  ['1.5e+20', '1.5e+20'],
  ['-1250.5', '-1250.5'],
  ['−₹300.00', '-300'],
  ['Rs. 500/-', '500'],
  ['500/- + 200/-', '700'],
  ['Rs. 500 - Rs. 200', '300'],
  ['6/-2', '-3'],
  ['12,5', '12.5'],
  ['12 * 3 / 4 - 1 =', '8'],
  ['₹40 x 3\n', '120'],
  ['SQRT(16) + 2**3', '12'],
])('pasting %p gives %s', (pastedText, expected) => {
  const { value } = createCalculation(tokenizePastedText(pastedText), 'deg');

  expect(formatPlainResult(value)).toBe(expected);
});

test.each([
  '',
  'hello',
  '1,2,3',
  '1.2.3',
  '12 34',
  '₹100 ₹200',
  '1e999999999999999999',
  '100\n200',
  '100\t200',
])('refuses to paste %p', (pastedText) => {
  expect(tokenizePastedText(pastedText)).toBeNull();
});
