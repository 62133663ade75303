import { ChartLegend } from '@/components/charts/ChartLegend';
import { GROWTH_CHART_SERIES, GrowthChart } from '@/components/charts/GrowthChart';
import { AmountField } from '@/components/finance/AmountField';
import { FinanceScreen } from '@/components/finance/FinanceScreen';
import { NumberField } from '@/components/finance/NumberField';
import { ResultCard } from '@/components/finance/ResultCard';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Footnote } from '@/components/ui/Footnote';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SIP_FORM } from '@/domain/finance/forms/sip-form';
import { useFinanceForm } from '@/hooks/finance/useFinanceForm';

export function SipScreen() {
  const form = useFinanceForm(SIP_FORM);
  const { errors, outcome, bindField } = form;

  const fields = (
    <>
      <AmountField
        label="Monthly amount"
        error={errors.monthlyAmount}
        {...bindField('monthlyAmount')}
      />
      <Columns>
        <NumberField
          label="Expected return"
          suffix="% a year"
          error={errors.annualRatePct}
          {...bindField('annualRatePct')}
        />
        <NumberField
          label="Duration"
          suffix="years"
          error={errors.tenureMonths}
          {...bindField('years')}
        />
      </Columns>
    </>
  );

  return (
    <FinanceScreen
      form={form}
      fields={fields}
      placeholder="What your SIP could grow to will show here."
    >
      <ResultCard form={form} />
      <Card>
        <SectionHeading title="Growth by year">
          <ChartLegend series={Object.values(GROWTH_CHART_SERIES)} />
        </SectionHeading>
        {outcome && <GrowthChart {...outcome.input} />}
      </Card>
      <Footnote>An estimate before tax. Mutual fund returns vary and are not guaranteed.</Footnote>
    </FinanceScreen>
  );
}
