import { AmountField } from '@/components/finance/AmountField';
import { RateTypeControl } from '@/components/finance/RateTypeControl';
import { getLabelProps, TermsFields } from '@/components/finance/TermsFields';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import type { FieldErrors } from '@/domain/field-result';
import type { Offer, OfferValues } from '@/domain/finance/forms/loan-comparison-form';

const MAX_LABEL_LENGTH = 30;

type OfferFieldsProps = {
  name: string;
  values: OfferValues;
  firstOffer: OfferValues;
  errors: FieldErrors<Offer>;
  onChange: (changes: Partial<OfferValues>) => void;
  /** undefined when the offer cannot be removed. */
  onRemove: (() => void) | undefined;
};

export function OfferFields({
  name,
  values,
  firstOffer,
  errors,
  onChange,
  onRemove,
}: OfferFieldsProps) {
  const { principal, tenure } = firstOffer;

  return (
    <Section
      title={name}
      action={
        onRemove && <IconButton icon="delete-outline" label={`Remove ${name}`} onPress={onRemove} />
      }
    >
      <TermsFields groupName={name} values={values} errors={errors} onChange={onChange} />
      {values.principal === '' && principal !== '' && (
        <Button
          variant="text"
          icon="content-copy"
          label="Same amount and tenure"
          onPress={() => onChange({ principal, tenure })}
        />
      )}
      <Columns>
        <AmountField
          {...getLabelProps('Processing fee', name)}
          value={values.processingFee}
          error={errors.processingFee}
          onChange={(processingFee) => onChange({ processingFee })}
        />
        <TextField
          {...getLabelProps('Name (optional)', name)}
          value={values.label}
          maxLength={MAX_LABEL_LENGTH}
          autoCapitalize="words"
          onChangeText={(label) => onChange({ label })}
        />
      </Columns>
      <RateTypeControl value={values.rateType} onChange={(rateType) => onChange({ rateType })} />
    </Section>
  );
}
