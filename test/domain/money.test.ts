import {
  formatEditableAmount,
  formatMinorUnits,
  formatMoney,
  formatPlainAmount,
  parseAmount,
} from '@/domain/money';
import { DOLLARS, RUPEES } from '@/test/support/constants';

describe('parseAmount', () => {
  test.each([
    ['70.10', 7010],
    ['1,00,000', 1_00_000_00],
    ['100,000', 1_00_000_00],
    [' 1000 ', 1000_00],
    ['3 000', 3000_00],
    ['.5', 50],
    ['5.', 500],
    ['12,5', 1250],
    ['1250,50', 1250_50],
    ['1.250,50', 1250_50],
    ['₹1,25,000.50', 1_25_000_50],
    ['Rs. 500/-', 500_00],
    ['१२५०', 1250_00],
    ['1000000000', 1_000_000_000_00],
  ])('reads %p as %p minor units', (text, expected) => {
    expect(parseAmount(text)).toEqual({ ok: true, value: expected });
  });

  test.each([
    ['', 'Enter an amount'],
    ['0', 'Enter an amount above 0'],
    ['-5', 'Enter the amount without a minus sign'],
    ['1,2,3', 'Enter a number, like 1,250.50'],
    ['1e3', 'Enter a number, like 1,250.50'],
    ['.', 'Enter a number, like 1,250.50'],
    ['70.105', 'Use at most 2 decimal places'],
    ['1,0000', 'Use at most 2 decimal places'],
    ['1000000000.01', 'Enter an amount up to 1,00,00,00,000'],
  ])('rejects %p with %p', (text, message) => {
    expect(parseAmount(text)).toEqual({ ok: false, message });
  });

  test.each(['', '0'])('reads an optional %p as 0', (text) => {
    expect(parseAmount(text, { isOptional: true })).toEqual({ ok: true, value: 0 });
  });
});

describe('formatMoney', () => {
  test.each([
    [0.575, '₹0.58'],
    [106 * 0.85 * 0.95, '₹85.60'],
    [1234567, '₹12,34,567.00'],
    [-300, '−₹300.00'],
    [-0.001, '₹0.00'],
    [NaN, '—'],
    [Infinity, '—'],
  ])('formats %p as %p', (value, expected) => {
    expect(formatMoney(value, RUPEES)).toBe(expected);
  });

  test('groups by thousands for any symbol but ₹', () => {
    expect(formatMoney(1234567, DOLLARS)).toBe('$1,234,567.00');
  });
});

test.each([
  [0, '₹1,251'],
  [4, '₹1,250.5000'],
])('formats minor units with %p decimals as %p', (decimals, expected) => {
  expect(formatMinorUnits(1250_50, { ...RUPEES, decimals })).toBe(expected);
});

test.each([
  [4709_00, '4709.00'],
  [5, '0.05'],
])('formats %p minor units for a file as %p', (amount, expected) => {
  expect(formatPlainAmount(amount)).toBe(expected);
});

test.each([
  [1250_00, '1250'],
  [7010, '70.10'],
])('formats %p minor units for a form as %p', (amount, expected) => {
  expect(formatEditableAmount(amount)).toBe(expected);
});
