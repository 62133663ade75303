import { Decimal } from 'decimal.js';
import * as fc from 'fast-check';

import { buildAmortizationSchedule, sumScheduleColumn } from '@/domain/finance/amortization';
import { calculateDiscount } from '@/domain/finance/discount';
import { calculateEmi } from '@/domain/finance/emi';
import { calculateGst, balanceGstLines } from '@/domain/finance/gst';
import { calculateIncomeTax } from '@/domain/finance/income-tax';
import {
  calculateCompoundInterest,
  calculateRecurringDeposit,
  calculateSimpleInterest,
} from '@/domain/finance/interest';
import { calculatePrepayment } from '@/domain/finance/prepayment';
import { calculateProfitAndLoss } from '@/domain/finance/profit-and-loss';
import { calculateSip } from '@/domain/finance/sip';
import { formatNumber } from '@/domain/numbers/format-number';
import { PROPERTY_SEED, RUPEES } from '@/test/support/constants';

const HALF_A_PAISA = 0.005;

const amount = fc
  .oneof(fc.integer({ min: 1, max: 1e11 }), fc.integer({ min: 1, max: 1e8 }))
  .map((paise) => paise / 100);
const ratePct = fc.integer({ min: 0, max: 500_000 }).map((value) => value / 10_000);
const tenureMonths = fc.integer({ min: 1, max: 480 });
const terms = { principal: amount, annualRatePct: ratePct, tenureMonths };

const loan = fc
  .record({
    ...terms,
    rateType: fc.constantFrom('reducing', 'flat'),
    processingFee: fc.oneof(fc.constant(0), amount),
  })
  .filter(({ principal, processingFee }) => processingFee < principal);

const prepaidLoan = fc
  .record({
    ...terms,
    prepaymentAmount: amount,
    prepaymentMonth: tenureMonths,
    strategy: fc.constantFrom('reduceEmi', 'reduceTenure'),
  })
  .filter((input) => input.prepaymentMonth < input.tenureMonths);

const gstInput = fc.record({
  amount,
  ratePct,
  gstMode: fc.constantFrom('add', 'remove'),
  supplyType: fc.constantFrom('intraState', 'interState'),
});

const incomeNearThreshold = fc
  .tuple(
    fc.constantFrom(5e5, 12e5, 5e6, 1e7, 2e7, 5e7),
    fc.integer({ min: -100_000, max: 400_000 }),
  )
  .map(([threshold, offset]) => threshold + offset);

const taxInput = fc.record({
  regime: fc.constantFrom('new', 'old'),
  ageGroup: fc.constantFrom('below60', 'senior', 'superSenior'),
  salaryIncome: fc.nat(100_000),
  otherIncome: fc.oneof(amount, incomeNearThreshold),
  oldRegimeDeductions: fc.nat(50_000),
  employerNpsDeduction: fc.nat(10_000),
});

function checkProperty(arbitrary, assertProperty) {
  fc.assert(fc.property(arbitrary, assertProperty), { seed: PROPERTY_SEED, numRuns: 1000 });
}

function listNumbers(value) {
  if (typeof value === 'number') return [value];
  return Object.values(value ?? {}).flatMap(listNumbers);
}

test.each([
  ['EMI', calculateEmi, loan],
  ['schedule', buildAmortizationSchedule, loan],
  ['prepayment', calculatePrepayment, prepaidLoan],
  ['GST', calculateGst, gstInput],
  ['income tax', calculateIncomeTax, taxInput],
  ['simple interest', calculateSimpleInterest, fc.record(terms)],
  [
    'compound interest',
    calculateCompoundInterest,
    fc.record({ ...terms, periodsPerYear: fc.constantFrom(1, 2, 4, 12) }),
  ],
  ['RD', calculateRecurringDeposit, fc.record({ ...terms, monthlyDeposit: amount })],
  [
    'SIP',
    calculateSip,
    fc.record({ ...terms, monthlyAmount: amount, tenureMonths: fc.integer({ min: 12, max: 600 }) }),
  ],
  [
    'discount',
    calculateDiscount,
    fc.record({ originalPrice: amount, discountPct: fc.nat(100), secondDiscountPct: ratePct }),
  ],
  [
    'profit and loss',
    calculateProfitAndLoss,
    fc.record({ costPrice: amount, sellingPrice: amount }),
  ],
])('no valid %s input gives NaN or Infinity', (_name, calculateResult, anyInput) => {
  checkProperty(anyInput, (input) => {
    expect(listNumbers(calculateResult(input)).every(Number.isFinite)).toBe(true);
  });
});

test.each([
  ['a schedule', buildAmortizationSchedule, loan],
  ['a schedule with a prepayment', (input) => calculatePrepayment(input).schedule, prepaidLoan],
])('%s repays exactly the principal', (_name, buildSchedule, anyInput) => {
  checkProperty(anyInput, (input) => {
    const schedule = buildSchedule(input);

    expect(schedule.at(-1).balance).toBe(0);
    expect(sumScheduleColumn(schedule, 'principalPaid')).toBeCloseTo(input.principal, 4);
  });
});

test('every instalment of a schedule equals the EMI', () => {
  checkProperty(loan, (input) => {
    const { emi } = calculateEmi(input);
    const deviations = buildAmortizationSchedule(input).map((row) =>
      Math.abs(row.principalPaid + row.interestPaid - emi),
    );

    expect(Math.max(...deviations)).toBeLessThan(HALF_A_PAISA);
  });
});

test('every full instalment after a prepayment equals the new EMI', () => {
  checkProperty(prepaidLoan, (input) => {
    const { schedule, newEmi } = calculatePrepayment(input);
    const deviations = schedule
      .slice(input.prepaymentMonth, -1)
      .map((row) => Math.abs(row.principalPaid + row.interestPaid - newEmi));

    expect(Math.max(0, ...deviations)).toBeLessThan(HALF_A_PAISA);
  });
});

test('the displayed GST lines add up to the gross at every decimals setting', () => {
  checkProperty(fc.tuple(gstInput, fc.nat(4)), ([input, decimals]) => {
    const { netAmount, cgst, sgst, igst, roundOff, grossAmount } = balanceGstLines(
      calculateGst(input),
      decimals,
    );
    const readDisplayed = (value) =>
      formatNumber(value, { ...RUPEES, decimals })
        .replaceAll(',', '')
        .replace('−', '-');

    const sum = Decimal.sum(...[netAmount, cgst, sgst, igst, roundOff].map(readDisplayed));

    expect(sum.toFixed(decimals)).toBe(readDisplayed(grossAmount));
  });
});

test('tax never falls as income rises', () => {
  checkProperty(fc.tuple(taxInput, fc.nat(200_000)), ([input, increase]) => {
    const higherInput = { ...input, otherIncome: input.otherIncome + increase };

    expect(calculateIncomeTax(higherInput).totalTax).toBeGreaterThanOrEqual(
      calculateIncomeTax(input).totalTax,
    );
  });
});
