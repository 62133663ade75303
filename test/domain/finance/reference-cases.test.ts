import { buildAmortizationSchedule } from '@/domain/finance/amortization';
import { calculateDiscount } from '@/domain/finance/discount';
import { calculateEmi } from '@/domain/finance/emi';
import { calculateGst } from '@/domain/finance/gst';
import { calculateIncomeTax } from '@/domain/finance/income-tax';
import {
  calculateCompoundInterest,
  calculateRecurringDeposit,
  calculateSimpleInterest,
} from '@/domain/finance/interest';
import { compareLoans } from '@/domain/finance/loan-comparison';
import { calculatePrepayment } from '@/domain/finance/prepayment';
import { calculateProfitAndLoss } from '@/domain/finance/profit-and-loss';
import { calculateSip } from '@/domain/finance/sip';
import referenceCases from '@/test/fixtures/finance-cases.json';

const FUNCTIONS = {
  buildAmortizationSchedule,
  calculateCompoundInterest,
  calculateDiscount,
  calculateEmi,
  calculateGst,
  calculateIncomeTax,
  calculatePrepayment,
  calculateProfitAndLoss,
  calculateRecurringDeposit,
  calculateSimpleInterest,
  calculateSip,
  compareLoans,
};

/** Replaces each number in `expected` with a matcher that allows `tolerance` either way. */
function applyTolerance(expected, tolerance) {
  if (typeof expected === 'number') return expect.closeTo(expected, -Math.log10(2 * tolerance));
  if (Array.isArray(expected)) return expected.map((item) => applyTolerance(item, tolerance));
  return Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [key, applyTolerance(value, tolerance)]),
  );
}

test.each(referenceCases)(
  'case $#: $functionName matches $source',
  ({ functionName, inputs, expected, tolerance }) => {
    expect(FUNCTIONS[functionName](inputs)).toMatchObject(applyTolerance(expected, tolerance));
  },
);
