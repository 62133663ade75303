/** The text of each field by its accessible name, for each calculator by its name. */
type FinanceInputs = Record<string, Record<string, string>>;

const MAX_AMOUNT = '999999999.99';

export function createTermsInputs(
  groupName: string,
  [principal, ratePct, tenure]: [string, string, string],
) {
  return {
    [`${groupName === 'RD' ? 'Monthly deposit' : 'Principal'}, ${groupName}`]: principal,
    [`Annual rate, ${groupName}`]: ratePct,
    [`Tenure, ${groupName}`]: tenure,
  };
}

export const TYPICAL_INPUTS: FinanceInputs = {
  EMI: { Principal: '100,000', 'Annual rate': '10', Tenure: '12' },
  GST: { Amount: '8400' },
  SIP: { 'Monthly amount': '10000', 'Expected return': '12', Duration: '20' },
  'FD/RD': {
    ...createTermsInputs('FD', ['120000', '7', '1']),
    ...createTermsInputs('RD', ['10000', '7', '12']),
  },
  Discount: { 'Original price': '600', Discount: '15', 'Second discount (optional)': '20' },
  'Profit & Loss': { 'Cost price': '1750', 'Selling price': '1610' },
  Interest: { Principal: '50000', 'Annual rate': '7.5', Tenure: '3' },
  'Income Tax': { 'Business and other income': '12,75,000' },
  'Loan Comparison': {
    ...createTermsInputs('Offer 1', ['500000', '9', '60']),
    ...createTermsInputs('Offer 2', ['500000', '11', '60']),
  },
};

export const LARGEST_INPUTS: FinanceInputs = {
  EMI: {
    Principal: MAX_AMOUNT,
    'Annual rate': '50',
    Tenure: '480',
    Prepayment: '100000',
    'Paid after month': '470',
  },
  GST: { Amount: MAX_AMOUNT, 'Custom rate': '49.9998' },
  SIP: { 'Monthly amount': MAX_AMOUNT, 'Expected return': '50', Duration: '50' },
  'FD/RD': {
    ...createTermsInputs('FD', [MAX_AMOUNT, '50', '40']),
    ...createTermsInputs('RD', [MAX_AMOUNT, '50', '480']),
  },
  Discount: {
    'Original price': MAX_AMOUNT,
    Discount: '33.3333',
    'Second discount (optional)': '12.5',
  },
  'Profit & Loss': { 'Cost price': '0.01', 'Selling price': MAX_AMOUNT },
  Interest: { Principal: MAX_AMOUNT, 'Annual rate': '50', Tenure: '40' },
  'Income Tax': {
    'Salary or pension': MAX_AMOUNT,
    'Business and other income': MAX_AMOUNT,
    'Other deductions': '350000',
  },
  'Loan Comparison': {
    ...createTermsInputs('Offer 1', [MAX_AMOUNT, '47', '480']),
    ...createTermsInputs('Offer 2', [MAX_AMOUNT, '48', '360']),
    ...createTermsInputs('Offer 3', [MAX_AMOUNT, '49', '480']),
    ...createTermsInputs('Offer 4', ['999999999', '50', '480']),
    'Processing fee, Offer 4': '2500000',
    'Name (optional), Offer 4': 'District cooperative bank loan',
  },
};
