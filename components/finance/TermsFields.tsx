import { AmountField } from '@/components/finance/AmountField';
import { NumberField } from '@/components/finance/NumberField';
import { TenureField } from '@/components/finance/TenureField';
import { Columns } from '@/components/ui/Columns';
import type { FieldErrors } from '@/domain/field-result';
import type { LoanTerms } from '@/domain/finance/emi';
import type { TermsValues } from '@/domain/finance/forms/terms';

type TermsFieldsProps = {
  principalLabel?: string;
  /** Tells a screen reader which of several sets of terms a field belongs to. */
  groupName?: string;
  values: TermsValues;
  errors: FieldErrors<LoanTerms>;
  onChange: (changes: Partial<TermsValues>) => void;
};

export function getLabelProps(label: string, groupName: string | undefined) {
  return { label, 'aria-label': groupName ? `${label}, ${groupName}` : label };
}

export function TermsFields({
  principalLabel = 'Principal',
  groupName,
  values,
  errors,
  onChange,
}: TermsFieldsProps) {
  return (
    <>
      <AmountField
        {...getLabelProps(principalLabel, groupName)}
        value={values.principal}
        error={errors.principal}
        onChange={(principal) => onChange({ principal })}
      />
      <Columns>
        <NumberField
          {...getLabelProps('Annual rate', groupName)}
          suffix="%"
          value={values.annualRatePct}
          error={errors.annualRatePct}
          onChange={(annualRatePct) => onChange({ annualRatePct })}
        />
        <TenureField
          {...getLabelProps('Tenure', groupName)}
          value={values.tenure}
          error={errors.tenureMonths}
          onChange={(tenure) => onChange({ tenure })}
        />
      </Columns>
    </>
  );
}
