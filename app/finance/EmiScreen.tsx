import { AmountField } from '@/components/finance/AmountField';
import { FinanceScreen } from '@/components/finance/FinanceScreen';
import { InterestBreakdown } from '@/components/finance/InterestBreakdown';
import { NumberField } from '@/components/finance/NumberField';
import { RateTypeControl } from '@/components/finance/RateTypeControl';
import { ResultCard } from '@/components/finance/ResultCard';
import { ScheduleCard } from '@/components/finance/ScheduleCard';
import { TermsFields } from '@/components/finance/TermsFields';
import { Columns } from '@/components/ui/Columns';
import { Expander } from '@/components/ui/Expander';
import { Footnote } from '@/components/ui/Footnote';
import { createOptions } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { EMI_FORM } from '@/domain/finance/forms/emi-form';
import { PREPAYMENT_STRATEGIES } from '@/domain/finance/prepayment';
import { useFinanceForm } from '@/hooks/finance/useFinanceForm';

const STRATEGY_OPTIONS = createOptions(PREPAYMENT_STRATEGIES, {
  reduceTenure: 'Finish sooner',
  reduceEmi: 'Lower the EMI',
});

export function EmiScreen() {
  const form = useFinanceForm(EMI_FORM);
  const { values, errors, outcome, bindField } = form;
  const isFlatRate = values.rateType === 'flat';
  const hasPrepayment = !isFlatRate && values.prepaymentAmount !== '';
  const prepaymentDetail = hasPrepayment ? 'With prepayment' : undefined;

  const fields = (
    <>
      <TermsFields values={values} errors={errors} onChange={form.changeValues} />
      <Expander
        title="More options"
        titleColor="primary"
        detail={isFlatRate ? 'Flat rate' : prepaymentDetail}
        isInitiallyExpanded={isFlatRate || hasPrepayment}
      >
        <RateTypeControl {...bindField('rateType')} />
        {isFlatRate ? (
          <Footnote>
            A flat rate charges interest on the whole principal until the last month, so it costs
            more than it sounds.
          </Footnote>
        ) : (
          <>
            <Columns>
              <AmountField
                label="Prepayment"
                hint="Optional"
                error={errors.prepaymentAmount}
                {...bindField('prepaymentAmount')}
              />
              <NumberField
                label="Paid after month"
                hint={errors.prepaymentMonth}
                error={errors.prepaymentMonth}
                {...bindField('prepaymentMonth')}
              />
            </Columns>
            <SegmentedControl
              label="Use the prepayment to"
              options={STRATEGY_OPTIONS}
              {...bindField('strategy')}
            />
          </>
        )}
      </Expander>
    </>
  );

  return (
    <FinanceScreen
      form={form}
      fields={fields}
      placeholder="Your EMI and repayment schedule will show here."
    >
      {outcome && (
        <>
          <ResultCard form={form}>
            <InterestBreakdown
              principal={outcome.input.principal}
              totalInterest={outcome.result.totalInterest}
              lines={outcome.report.details}
            />
          </ResultCard>
          <ScheduleCard rows={outcome.result.schedule} />
          <Footnote>
            Each figure is rounded, so a row can differ from the EMI in its last digit.
          </Footnote>
        </>
      )}
    </FinanceScreen>
  );
}
