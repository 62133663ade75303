import { ComparisonPanel, MIN_PANEL_WIDTH } from '@/components/finance/ComparisonPanel';
import { Banner } from '@/components/ui/Banner';
import { Columns } from '@/components/ui/Columns';
import { SPACING } from '@/constants/layout';
import { listOfferLines, type Offer } from '@/domain/finance/forms/loan-comparison-form';
import type { LoanComparison } from '@/domain/finance/loan-comparison';
import { formatMoney } from '@/domain/money';
import { joinDetails } from '@/domain/text';
import { useNumberFormat } from '@/hooks/useNumberFormat';

type OfferPanelsProps = { comparison: LoanComparison<Offer> };

export function OfferPanels({ comparison }: OfferPanelsProps) {
  const { offers, cheapestIndexes, lowestAprIndexes, hasUnequalPrincipals } = comparison;
  const format = useNumberFormat();
  const isLowestAprElsewhere = !lowestAprIndexes.some((index) => cheapestIndexes.includes(index));

  return (
    <>
      <Columns minColumnWidth={MIN_PANEL_WIDTH} gap={SPACING.sm}>
        {offers.map((offer, index) => (
          <ComparisonPanel
            key={index}
            title={offer.label}
            verdict={joinDetails([
              cheapestIndexes.includes(index)
                ? 'Cheapest'
                : `${formatMoney(offer.extraCost, format)} more`,
              isLowestAprElsewhere && lowestAprIndexes.includes(index) ? 'Lowest APR' : null,
            ])}
            isHighlighted={cheapestIndexes.includes(index)}
            lines={listOfferLines(offer)}
          />
        ))}
      </Columns>
      {hasUnequalPrincipals && (
        <Banner icon="warning-amber" tone="tertiary">
          These offers lend different amounts. A smaller loan can cost less at a worse rate, so
          compare the APR too.
        </Banner>
      )}
    </>
  );
}
