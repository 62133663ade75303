import { OptionDialog } from '@/components/ui/OptionDialog';
import { formatMoney } from '@/domain/money';
import { DECIMALS_OPTIONS } from '@/domain/settings/settings';
import { useNumberFormat } from '@/hooks/useNumberFormat';

const EXAMPLE_AMOUNT = 123456.7891;

type DecimalsDialogProps = { onChange: (decimals: number) => void; onDismiss: () => void };

export function DecimalsDialog(props: DecimalsDialogProps) {
  const format = useNumberFormat();
  const options = DECIMALS_OPTIONS.map((decimals) => ({
    value: decimals,
    label: String(decimals),
    description: formatMoney(EXAMPLE_AMOUNT, { ...format, decimals }),
  }));

  return (
    <OptionDialog
      {...props}
      title="Decimal places"
      message="This changes how amounts are shown, not what is saved."
      options={options}
      value={format.decimals}
    />
  );
}
