import { DEPOSITS_FORM } from '@/domain/finance/forms/deposits-form';
import { DISCOUNT_FORM } from '@/domain/finance/forms/discount-form';
import { EMI_FORM } from '@/domain/finance/forms/emi-form';
import { parseSipYears, parseTenure } from '@/domain/finance/forms/fields';
import { GST_FORM } from '@/domain/finance/forms/gst-form';
import { INCOME_TAX_FORM } from '@/domain/finance/forms/income-tax-form';
import { INTEREST_FORM } from '@/domain/finance/forms/interest-form';
import { LOAN_COMPARISON_FORM } from '@/domain/finance/forms/loan-comparison-form';
import { PROFIT_AND_LOSS_FORM } from '@/domain/finance/forms/profit-and-loss-form';
import { SIP_FORM } from '@/domain/finance/forms/sip-form';
import { formatReportValue } from '@/domain/finance/report';
import { RUPEES } from '@/test/support/constants';

function parseForm(form, changes) {
  return form.parseValues({ ...form.emptyValues, ...changes }, RUPEES);
}

/** Returns the displayed text of each result line by its label. */
function displayResult(form, changes, format = RUPEES) {
  const { input } = parseForm(form, changes);
  const { headline, details } = form.buildReport(input, form.calculateResult(input), format);
  return Object.fromEntries(
    [headline, ...details].map(({ label, value }) => [label, formatReportValue(value, format)]),
  );
}

function createTerms(principal, annualRatePct, months) {
  return { principal, annualRatePct, tenure: { text: months, unit: 'months' } };
}

function createOffer(terms, changes = {}) {
  return { ...LOAN_COMPARISON_FORM.emptyValues.offers[0], ...createTerms(...terms), ...changes };
}

function compareOffers(...offers) {
  return LOAN_COMPARISON_FORM.calculateResult(parseForm(LOAN_COMPARISON_FORM, { offers }).input);
}

test.each([
  ['2.5', 'years', { ok: true, value: 30 }],
  ['481', 'months', { ok: false, message: 'Enter 1 to 480 months' }],
  ['41', 'years', { ok: false, message: 'Enter 1 month to 40 years' }],
  ['1.1', 'years', { ok: false, message: 'Use whole months (this is 13.2)' }],
])('parses a tenure of %s %s', (text, unit, expected) => {
  expect(parseTenure({ text, unit })).toEqual(expected);
});

test.each(['0.5', '51'])('rejects a SIP of %s years', (text) => {
  expect(parseSipYears(text)).toEqual({ ok: false, message: 'Enter 1 to 50 years' });
});

test.each([
  {
    form: EMI_FORM,
    changes: createTerms('1000', '0', '3'),
    expected: { 'Monthly EMI': '₹333.33', 'Total interest': '₹0.00' },
  },
  {
    form: SIP_FORM,
    changes: { monthlyAmount: '500', annualRatePct: '0', years: '2' },
    expected: { 'Maturity value': '₹12,000.00' },
  },
  { form: GST_FORM, changes: { amount: '99', ratePct: '0' }, expected: { Gross: '₹99.00' } },
  {
    form: DEPOSITS_FORM,
    changes: { recurring: createTerms('100', '0', '6') },
    expected: { 'RD maturity': '₹600.00' },
  },
])('a rate of 0 works in $form.tool', ({ form, changes, expected }) => {
  expect(displayResult(form, changes)).toMatchObject(expected);
});

test('shows the true APR of a flat rate', () => {
  const result = displayResult(EMI_FORM, {
    ...createTerms('500000', '10', '36'),
    rateType: 'flat',
  });

  expect(result['True rate (APR)']).toBe('17.92%');
});

test('needs a prepayment before the last instalment', () => {
  const { errors } = parseForm(EMI_FORM, {
    ...createTerms('1000', '10', '12'),
    prepaymentAmount: '100',
    prepaymentMonth: '12',
  });

  expect(errors).toEqual({ prepaymentMonth: 'Enter a month from 1 to 11' });
});

test('adds a round-off line when GST lines would not add up', () => {
  expect(
    displayResult(GST_FORM, { amount: '100', ratePct: '18', gstMode: 'remove' }),
  ).toMatchObject({
    Net: '₹84.75',
    'CGST 9%': '₹7.63',
    'SGST 9%': '₹7.63',
    'Round off': '−₹0.01',
    Gross: '₹100.00',
  });
});

test('shows IGST in place of the split for another state', () => {
  expect(
    displayResult(GST_FORM, { amount: '1000', ratePct: '40', supplyType: 'interState' }),
  ).toEqual({
    'Price with GST': '₹1,400.00',
    Net: '₹1,000.00',
    'IGST 40%': '₹400.00',
    Gross: '₹1,400.00',
  });
});

test('applies discounts successively', () => {
  const result = displayResult(DISCOUNT_FORM, {
    originalPrice: '100',
    discountPct: '20',
    secondDiscountPct: '10',
  });

  expect(result['Total discount']).toBe('28%');
});

test('keeps price plus savings equal to the original at half a paisa', () => {
  const result = displayResult(DISCOUNT_FORM, {
    originalPrice: '106',
    discountPct: '15',
    secondDiscountPct: '5',
  });

  expect(result).toMatchObject({ 'Final price': '₹85.60', 'You save': '₹20.40' });
});

test('rounds interest of exactly half a paisa up', () => {
  const result = displayResult(INTEREST_FORM, {
    ...createTerms('1000', '5', '36'),
    interestType: 'compound',
  });

  expect(result).toMatchObject({ Interest: '₹157.63', Total: '₹1,157.63' });
});

test('names a loss and gives negative percentages', () => {
  expect(displayResult(PROFIT_AND_LOSS_FORM, { costPrice: '100', sellingPrice: '80' })).toEqual({
    Loss: '₹20.00',
    'Margin (of selling price)': '−25%',
    'Markup (on cost price)': '−20%',
  });
});

test('calculates an FD alone', () => {
  expect(
    displayResult(DEPOSITS_FORM, { fixed: createTerms('120000', '7', '12') })['FD maturity'],
  ).toBe('₹1,28,623.08');
});

test('gives the difference between an FD and an RD', () => {
  const result = displayResult(DEPOSITS_FORM, {
    fixed: createTerms('120000', '7', '12'),
    recurring: createTerms('10000', '7', '12'),
  });

  expect(result['FD matures higher by']).toBe('₹4,001.76');
});

test('does not ignore a half-filled deposit', () => {
  const { input } = parseForm(DEPOSITS_FORM, {
    fixed: createTerms('120000', '7', '12'),
    recurring: createTerms('10000', '', ''),
  });

  expect(input).toBeNull();
});

test.each([
  [{ otherIncome: '12,75,000' }, '₹74,100.00'],
  [{ salaryIncome: '12,75,000' }, '₹0.00'],
  [{ salaryIncome: '14,25,000', oldRegimeDeductions: '1,50,000' }, '₹85,800.00'],
  [{ salaryIncome: '12,85,000' }, '₹10,400.00'],
  [{ salaryIncome: '60,00,000' }, '₹15,52,980.00'],
])('the new regime taxes %j at %s', (changes, expected) => {
  expect(displayResult(INCOME_TAX_FORM, changes)['Estimated tax']).toBe(expected);
});

test('marks every offer that ties as cheapest', () => {
  expect(
    compareOffers(createOffer(['1000', '9', '12']), createOffer(['1000', '9', '12']))
      .cheapestIndexes,
  ).toEqual([0, 1]);
});

test('tells the cheapest offer from the one with the lowest APR', () => {
  const comparison = compareOffers(
    createOffer(['500000', '14', '36']),
    createOffer(['500000', '9', '60']),
  );

  expect(comparison).toMatchObject({ cheapestIndexes: [0], lowestAprIndexes: [1] });
});

test('counts the fee in the cost of an offer', () => {
  const comparison = compareOffers(
    createOffer(['100000', '9', '12'], { processingFee: '2000' }),
    createOffer(['100000', '10', '12']),
  );

  expect(comparison.cheapestIndexes).toEqual([1]);
});

test('rejects a fee that is not below the principal', () => {
  const { errors } = parseForm(LOAN_COMPARISON_FORM, {
    offers: [createOffer(['1000', '9', '12'], { processingFee: '1000' })],
  });

  expect(errors).toEqual([{ processingFee: 'Enter a fee below the principal' }]);
});

test('rejects employer’s NPS without a salary', () => {
  const { errors } = parseForm(INCOME_TAX_FORM, {
    otherIncome: '1500000',
    employerNpsDeduction: '300000',
  });

  expect(errors.employerNpsDeduction).toMatch(/^Enter at most your salary/);
});

test('makes the tax lines add up with no decimals', () => {
  const result = displayResult(
    INCOME_TAX_FORM,
    { otherIncome: '12,79,110' },
    { ...RUPEES, decimals: 0 },
  );

  expect(result).toMatchObject({
    '12L to 16L at 15%': '₹11,867',
    'Cess 4%': '₹2,875',
    'Round off': '−₹2',
    'Estimated tax': '₹74,740',
  });
});

test('reports a prepayment above the balance as the balance', () => {
  const { input } = parseForm(EMI_FORM, {
    ...createTerms('1200', '0', '12'),
    prepaymentAmount: '5000',
    prepaymentMonth: '6',
  });

  const { inputs } = EMI_FORM.buildReport(input, EMI_FORM.calculateResult(input), RUPEES);

  expect(inputs).toContainEqual({ label: 'Prepayment after month 6', value: 600 });
});
