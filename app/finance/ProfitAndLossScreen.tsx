import { AmountField } from '@/components/finance/AmountField';
import { FinanceScreen } from '@/components/finance/FinanceScreen';
import { ResultCard } from '@/components/finance/ResultCard';
import { PROFIT_AND_LOSS_FORM } from '@/domain/finance/forms/profit-and-loss-form';
import { useFinanceForm } from '@/hooks/finance/useFinanceForm';

export function ProfitAndLossScreen() {
  const form = useFinanceForm(PROFIT_AND_LOSS_FORM);
  const { errors, outcome, bindField } = form;

  const fields = (
    <>
      <AmountField label="Cost price" error={errors.costPrice} {...bindField('costPrice')} />
      <AmountField
        label="Selling price"
        error={errors.sellingPrice}
        {...bindField('sellingPrice')}
      />
    </>
  );

  return (
    <FinanceScreen
      form={form}
      fields={fields}
      placeholder="Your profit or loss, margin and markup will show here."
    >
      {outcome && (
        <ResultCard form={form} headlineColor={outcome.result.profit < 0 ? 'error' : 'success'} />
      )}
    </FinanceScreen>
  );
}
