import { AmountField } from '@/components/finance/AmountField';
import { FinanceScreen } from '@/components/finance/FinanceScreen';
import { NumberField } from '@/components/finance/NumberField';
import { ResultCard } from '@/components/finance/ResultCard';
import { DISCOUNT_FORM } from '@/domain/finance/forms/discount-form';
import { useFinanceForm } from '@/hooks/finance/useFinanceForm';

export function DiscountScreen() {
  const form = useFinanceForm(DISCOUNT_FORM);
  const { errors, bindField } = form;

  const fields = (
    <>
      <AmountField
        label="Original price"
        error={errors.originalPrice}
        {...bindField('originalPrice')}
      />
      <NumberField
        label="Discount"
        suffix="%"
        error={errors.discountPct}
        {...bindField('discountPct')}
      />
      <NumberField
        label="Second discount (optional)"
        suffix="%"
        hint="Taken off the price after the first discount"
        error={errors.secondDiscountPct}
        {...bindField('secondDiscountPct')}
      />
    </>
  );

  return (
    <FinanceScreen
      form={form}
      fields={fields}
      placeholder="Your final price and savings will show here."
    >
      <ResultCard form={form} />
    </FinanceScreen>
  );
}
