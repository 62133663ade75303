import { ComparisonPanels } from '@/components/finance/ComparisonPanels';
import { Banner } from '@/components/ui/Banner';
import { subtractRounded } from '@/domain/finance/amount-math';
import { listOfferLines, type Offer } from '@/domain/finance/forms/loan-comparison-form';
import type { LoanComparison } from '@/domain/finance/loan-comparison';
import { formatMoney } from '@/domain/money';
import { joinDetails } from '@/domain/text';
import { useNumberFormat } from '@/hooks/useNumberFormat';

type OfferPanelsProps = { comparison: LoanComparison<Offer> };

export function OfferPanels({ comparison }: OfferPanelsProps) {
  const { offers, lowestCost, cheapestIndexes, lowestAprIndexes, hasUnequalPrincipals } =
    comparison;
  const format = useNumberFormat();
  const isLowestAprElsewhere = !lowestAprIndexes.some((index) => cheapestIndexes.includes(index));
  const formatExtraCost = (cost: number) =>
    `${formatMoney(subtractRounded(cost, [lowestCost], format.decimals), format)} more`;
  const panels = offers.map((offer, index) => ({
    title: offer.label,
    verdict: joinDetails([
      cheapestIndexes.includes(index) ? 'Cheapest' : formatExtraCost(offer.borrowingCost),
      isLowestAprElsewhere && lowestAprIndexes.includes(index) ? 'Lowest APR' : null,
    ]),
    isHighlighted: cheapestIndexes.includes(index),
    lines: listOfferLines(offer),
  }));

  return (
    <>
      <ComparisonPanels panels={panels} />
      {hasUnequalPrincipals && (
        <Banner icon="warning-amber" tone="tertiary">
          These offers lend different amounts. A smaller loan can cost less at a worse rate, so
          compare the APR too.
        </Banner>
      )}
    </>
  );
}
