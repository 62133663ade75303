import { AmountField } from '@/components/finance/AmountField';
import { FinanceScreen } from '@/components/finance/FinanceScreen';
import { GstRateField } from '@/components/finance/GstRateField';
import { ResultCard } from '@/components/finance/ResultCard';
import { createOptions } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSetting } from '@/context/StoresContext';
import { GST_FORM } from '@/domain/finance/forms/gst-form';
import { GST_MODES, SUPPLY_TYPES } from '@/domain/finance/gst';
import { useFinanceForm } from '@/hooks/finance/useFinanceForm';

const MODE_OPTIONS = createOptions(GST_MODES, { add: 'Add GST', remove: 'Remove GST' });
const SUPPLY_OPTIONS = createOptions(SUPPLY_TYPES, {
  intraState: 'Same state',
  interState: 'Other state (IGST)',
});

export function GstScreen() {
  const form = useFinanceForm(GST_FORM, { ratePct: String(useSetting('defaultGstPct')) });
  const { errors, bindField } = form;

  const fields = (
    <>
      <SegmentedControl label="Mode" options={MODE_OPTIONS} {...bindField('gstMode')} />
      <AmountField label="Amount" error={errors.amount} {...bindField('amount')} />
      <GstRateField error={errors.ratePct} {...bindField('ratePct')} />
      <SegmentedControl label="Supply" options={SUPPLY_OPTIONS} {...bindField('supplyType')} />
    </>
  );

  return (
    <FinanceScreen
      form={form}
      fields={fields}
      placeholder="The net, GST and gross amounts will show here."
    >
      <ResultCard form={form} />
    </FinanceScreen>
  );
}
