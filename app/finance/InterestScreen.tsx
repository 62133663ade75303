import { FinanceScreen } from '@/components/finance/FinanceScreen';
import { InterestBreakdown } from '@/components/finance/InterestBreakdown';
import { ResultCard } from '@/components/finance/ResultCard';
import { TermsFields } from '@/components/finance/TermsFields';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { createOptions } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { COMPOUNDING_OPTIONS } from '@/domain/finance/forms/fields';
import { INTEREST_FORM, INTEREST_TYPES } from '@/domain/finance/forms/interest-form';
import { useFinanceForm } from '@/hooks/finance/useFinanceForm';

const TYPE_OPTIONS = createOptions(INTEREST_TYPES, { simple: 'Simple', compound: 'Compound' });

export function InterestScreen() {
  const form = useFinanceForm(INTEREST_FORM);
  const { values, errors, outcome, bindField } = form;

  const fields = (
    <>
      <SegmentedControl
        label="Interest type"
        options={TYPE_OPTIONS}
        {...bindField('interestType')}
      />
      <TermsFields values={values} errors={errors} onChange={form.changeValues} />
      {values.interestType === 'compound' && (
        <ChoiceChips
          title="Compounding"
          options={COMPOUNDING_OPTIONS}
          {...bindField('periodsPerYear')}
        />
      )}
    </>
  );

  return (
    <FinanceScreen
      form={form}
      fields={fields}
      placeholder="The interest and the total will show here."
    >
      {outcome && (
        <ResultCard form={form}>
          <InterestBreakdown
            principal={outcome.input.principal}
            totalInterest={outcome.result.interest}
            lines={outcome.report.details}
          />
        </ResultCard>
      )}
    </FinanceScreen>
  );
}
