import { calculateGrowth, getMonthlyRate, subtractAmounts } from '@/domain/finance/amount-math';

export const RATE_TYPES = ['reducing', 'flat'] as const;
export type RateType = (typeof RATE_TYPES)[number];

export type LoanTerms = { principal: number; annualRatePct: number; tenureMonths: number };
export type Loan = LoanTerms & { rateType: RateType; processingFee: number };

export type EmiResult = {
  emi: number;
  totalInterest: number;
  totalPayment: number;
  /** The payments plus the processing fee. */
  totalCost: number;
  aprPct: number;
};

/** Enough halvings to narrow the widest starting interval to the precision of a double. */
const BISECTION_STEP_COUNT = 120;

export function calculateReducingEmi({
  principal,
  annualRatePct,
  tenureMonths,
}: LoanTerms): number {
  const rate = getMonthlyRate(annualRatePct);
  if (rate === 0) return principal / tenureMonths;
  return principal * rate * (1 + 1 / calculateGrowth(rate, tenureMonths));
}

function calculateFlatEmi({ principal, annualRatePct, tenureMonths }: LoanTerms): number {
  return (principal * (1 + getMonthlyRate(annualRatePct) * tenureMonths)) / tenureMonths;
}

/** RBI's method: the reducing rate at which the EMIs repay the principal less the fee. */
function calculateApr(loan: Loan, emi: number): number {
  if (loan.rateType === 'reducing' && loan.processingFee === 0) return loan.annualRatePct;

  const principal = subtractAmounts(loan.principal, loan.processingFee);
  let lowerPct = 0;
  // At this rate one month's interest alone equals the EMI.
  let upperPct = emi / principal / getMonthlyRate(1);

  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const annualRatePct = (lowerPct + upperPct) / 2;
    const candidateEmi = calculateReducingEmi({
      principal,
      annualRatePct,
      tenureMonths: loan.tenureMonths,
    });
    if (candidateEmi < emi) lowerPct = annualRatePct;
    else upperPct = annualRatePct;
  }
  return lowerPct;
}

export function calculateEmi(loan: Loan): EmiResult {
  const emi = loan.rateType === 'flat' ? calculateFlatEmi(loan) : calculateReducingEmi(loan);
  const totalPayment = emi * loan.tenureMonths;
  return {
    emi,
    totalInterest: subtractAmounts(totalPayment, loan.principal),
    totalPayment,
    totalCost: totalPayment + loan.processingFee,
    aprPct: calculateApr(loan, emi),
  };
}
