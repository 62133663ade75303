import { calculateEmi, type EmiResult, type Loan } from '@/domain/finance/emi';
import { roundHalfUp } from '@/domain/numbers/format-number';

export type OfferResult = EmiResult & {
  /** The interest plus the processing fee. */
  borrowingCost: number;
};

export type LoanComparison<Offer> = {
  offers: (Offer & OfferResult)[];
  /** The borrowing cost of the cheapest offer. */
  lowestCost: number;
  cheapestIndexes: number[];
  lowestAprIndexes: number[];
  hasUnequalPrincipals: boolean;
};

/** Costs that agree to the paisa tie, and so do APRs that agree to a hundredth of a percent. */
const TIE_DECIMALS = 2;

function findMinimumIndexes(values: number[]): number[] {
  const roundedValues = values.map((value) => roundHalfUp(value, TIE_DECIMALS).toNumber());
  const minimum = Math.min(...roundedValues);
  return roundedValues.flatMap((value, index) => (value === minimum ? [index] : []));
}

export function compareLoans<Offer extends Loan>({
  offers,
}: {
  offers: Offer[];
}): LoanComparison<Offer> {
  const results = offers.map((offer) => {
    const result = calculateEmi(offer);
    return { ...offer, ...result, borrowingCost: result.totalInterest + offer.processingFee };
  });
  const borrowingCosts = results.map(({ borrowingCost }) => borrowingCost);

  return {
    offers: results,
    lowestCost: Math.min(...borrowingCosts),
    cheapestIndexes: findMinimumIndexes(borrowingCosts),
    lowestAprIndexes: findMinimumIndexes(results.map(({ aprPct }) => aprPct)),
    hasUnequalPrincipals: new Set(offers.map(({ principal }) => principal)).size > 1,
  };
}
