import { Banner } from '@/components/ui/Banner';
import type { TaxEstimate } from '@/domain/finance/forms/income-tax-form';
import { formatMoney } from '@/domain/money';
import type { NumberFormat } from '@/domain/numbers/format-number';

type RegimeComparisonProps = { estimate: TaxEstimate; format: NumberFormat };

export function RegimeComparison({ estimate, format }: RegimeComparisonProps) {
  const difference = estimate.otherRegimeTax - estimate.totalTax;
  const differenceText = formatMoney(Math.abs(difference), format);
  const subject = `The ${estimate.otherRegime} regime costs`;

  if (difference < 0) {
    return <Banner icon="lightbulb" tone="tertiary">{`${subject} ${differenceText} less.`}</Banner>;
  }
  return (
    <Banner icon="check-circle" tone="success">
      {difference === 0 ? `${subject} the same.` : `${subject} ${differenceText} more.`}
    </Banner>
  );
}
