import { AmountField } from '@/components/finance/AmountField';
import { FinanceScreen } from '@/components/finance/FinanceScreen';
import { RegimeComparison } from '@/components/finance/RegimeComparison';
import { ReportLines } from '@/components/finance/ReportLines';
import { ResultCard } from '@/components/finance/ResultCard';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Footnote } from '@/components/ui/Footnote';
import { createOptions } from '@/components/ui/option';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { AGE_GROUP_LABELS, INCOME_TAX_FORM } from '@/domain/finance/forms/income-tax-form';
import { AGE_GROUPS, REGIME_IDS, TAX_RULES } from '@/domain/finance/tax-regime';
import { formatNumberInWords } from '@/domain/numbers/format-magnitude';
import { useFinanceForm } from '@/hooks/finance/useFinanceForm';

const REGIME_OPTIONS = REGIME_IDS.map((id) => ({ value: id, label: TAX_RULES.regimes[id].label }));
const AGE_OPTIONS = createOptions(AGE_GROUPS, AGE_GROUP_LABELS);

export function IncomeTaxScreen() {
  const form = useFinanceForm(INCOME_TAX_FORM);
  const { values, errors, outcome, format, bindField } = form;
  const section80CCap = formatNumberInWords(TAX_RULES.deductionCaps.section80C, format);
  const homeLoanCap = formatNumberInWords(TAX_RULES.deductionCaps.homeLoanInterest, format);

  const fields = (
    <>
      <SegmentedControl label="Tax regime" options={REGIME_OPTIONS} {...bindField('regime')} />
      <Section title={`Income in ${TAX_RULES.taxYear}`}>
        <AmountField
          label="Salary or pension"
          format={format}
          error={errors.salaryIncome}
          {...bindField('salaryIncome')}
        />
        <AmountField
          label="Business and other income"
          hint="Business profit, plus any interest or rent you earn"
          format={format}
          error={errors.otherIncome}
          {...bindField('otherIncome')}
        />
      </Section>
      <Section title="Deductions (optional)">
        <AmountField
          label="Employer’s NPS"
          hint="Both regimes. Only what your employer pays in"
          format={format}
          error={errors.employerNpsDeduction}
          {...bindField('employerNpsDeduction')}
        />
        <AmountField
          label="Other deductions"
          hint={`Old regime only. Your eligible total of 80C (up to ₹${section80CCap}), 80D, HRA and home-loan interest (up to ₹${homeLoanCap})`}
          format={format}
          error={errors.oldRegimeDeductions}
          {...bindField('oldRegimeDeductions')}
        />
      </Section>
      <ChoiceChips title="Age" options={AGE_OPTIONS} {...bindField('ageGroup')} />
    </>
  );

  return (
    <FinanceScreen
      form={form}
      fields={fields}
      placeholder="Your tax, slab by slab, will show here."
    >
      {outcome && (
        <ResultCard
          form={form}
          caption={`${TAX_RULES.regimes[values.regime].label} · Tax year ${TAX_RULES.taxYear}`}
        >
          <RegimeComparison estimate={outcome.result} format={format} />
          <ReportLines lines={outcome.report.details} format={format} />
        </ResultCard>
      )}
      <Footnote>
        This is an estimate only, for a resident individual. It leaves out capital gains.
      </Footnote>
    </FinanceScreen>
  );
}
