import { formatCompactNumber, formatNumberInWords } from '@/domain/numbers/format-magnitude';
import { formatCount } from '@/domain/numbers/format-number';
import { parseRate } from '@/domain/numbers/parse-number';
import { DOLLARS, RUPEES } from '@/test/support/constants';

test.each([
  ['0', 0],
  ['8,5', 8.5],
  ['7.1234', 7.1234],
  ['18%', 18],
  ['50', 50],
])('reads the rate %p as %p', (text, expected) => {
  expect(parseRate(text)).toEqual({ ok: true, value: expected });
});

test.each([
  ['50.01', 'Enter a rate from 0 to 50%'],
  ['-1', 'Enter a rate from 0 to 50%'],
  ['7.12345', 'Use at most 4 decimal places'],
])('rejects the rate %p with %p', (text, message) => {
  expect(parseRate(text)).toEqual({ ok: false, message });
});

test.each([
  [800, '800', RUPEES],
  [-40_000, '−40K', RUPEES],
  [1_250_000, '12.5L', RUPEES],
  [1_000_000_000, '100Cr', RUPEES],
  [1_250_000, '1.25M', DOLLARS],
  [2_000_000_000, '2B', DOLLARS],
])('abbreviates %p as %p', (value, expected, format) => {
  expect(formatCompactNumber(value, format)).toBe(expected);
});

test.each([
  [999, null],
  [1_250_000, '12.5 lakh'],
  [1_234_567, '≈ 12.35 lakh'],
  [20_000_000, '2 crore'],
])('echoes %p as %p', (value, expected) => {
  expect(formatNumberInWords(value, RUPEES)).toBe(expected);
});

test.each([
  [1, 'entry', '1 entry'],
  [200_000, 'entry', '2,00,000 entries'],
  [0, 'day', '0 days'],
])('counts %p of %p as %p', (count, noun, expected) => {
  expect(formatCount(count, noun, RUPEES)).toBe(expected);
});
