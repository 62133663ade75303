import { ComparisonPanels } from '@/components/finance/ComparisonPanels';
import { FinanceScreen } from '@/components/finance/FinanceScreen';
import { ResultCard } from '@/components/finance/ResultCard';
import { TermsFields } from '@/components/finance/TermsFields';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Footnote } from '@/components/ui/Footnote';
import { Section } from '@/components/ui/Section';
import { DEPOSITS_FORM, listDepositLines } from '@/domain/finance/forms/deposits-form';
import { COMPOUNDING_OPTIONS } from '@/domain/finance/forms/fields';
import { useFinanceForm } from '@/hooks/finance/useFinanceForm';

export function DepositsScreen() {
  const form = useFinanceForm(DEPOSITS_FORM);
  const { values, errors, outcome, changeValues } = form;

  const fields = (
    <>
      <Footnote>Fill in either deposit, or both to compare them.</Footnote>
      <Section title="Fixed deposit (FD)">
        <TermsFields
          groupName="FD"
          values={values.fixed}
          errors={errors.fixed}
          onChange={(changes) => changeValues({ fixed: { ...values.fixed, ...changes } })}
        />
      </Section>
      <ChoiceChips
        title="FD compounding"
        options={COMPOUNDING_OPTIONS}
        {...form.bindField('periodsPerYear')}
      />
      <Section title="Recurring deposit (RD)">
        <TermsFields
          groupName="RD"
          principalLabel="Monthly deposit"
          values={values.recurring}
          errors={errors.recurring}
          onChange={(changes) => changeValues({ recurring: { ...values.recurring, ...changes } })}
        />
      </Section>
    </>
  );

  return (
    <FinanceScreen form={form} fields={fields} placeholder="The maturity values will show here.">
      <ResultCard form={form}>
        {outcome && (
          <ComparisonPanels
            panels={outcome.result.map((deposit) => ({
              title: deposit.kind,
              lines: listDepositLines(deposit),
            }))}
          />
        )}
      </ResultCard>
      <Footnote>Before tax. An RD compounds quarterly, as at banks and the post office.</Footnote>
    </FinanceScreen>
  );
}
