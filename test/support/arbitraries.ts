import * as fc from 'fast-check';

import { addDays } from '@/domain/dates/iso-date';
import { TODAY } from '@/test/support/test-storage';

const TEXT_FRAGMENTS = [
  'चावल',
  '🙏',
  '"',
  ',',
  ';',
  '\t',
  '\n',
  '\r\n',
  '\r',
  ' ',
  '=',
  "'",
  '+',
  '-',
  '@',
  '\\',
  '%',
  'rice',
  '007',
];

function createTextArbitrary(maxFragmentCount) {
  return fc
    .array(fc.constantFrom(...TEXT_FRAGMENTS), { maxLength: maxFragmentCount })
    .map((fragments) => fragments.join('').trim() || null);
}

/** The input of `addTransactions`, with text that is hard on CSV and SQL. */
export const anyTransaction = fc.record({
  type: fc.constantFrom('sale', 'expense', 'purchase'),
  amount: fc.integer({ min: 1, max: 1_000_000_000_00 }),
  date: fc
    .oneof(fc.constant(0), fc.nat(20), fc.nat(400))
    .map((daysAgo) => addDays(TODAY, -daysAgo)),
  category: createTextArbitrary(4),
  note: createTextArbitrary(12),
});

export const anyLedger = fc.array(anyTransaction, { minLength: 1, maxLength: 25 });
