import { Dialog } from '@/components/ui/Dialog';
import type { SelectionProps } from '@/components/ui/option';
import { RadioList } from '@/components/ui/RadioList';

type OptionDialogProps<Value> = SelectionProps<Value> & {
  title: string;
  message?: string;
  onDismiss: () => void;
};

/** A list of choices that closes as soon as one is chosen. */
export function OptionDialog<Value>({
  options,
  value,
  onChange,
  ...dialogProps
}: OptionDialogProps<Value>) {
  function selectOption(selectedValue: Value) {
    dialogProps.onDismiss();
    onChange(selectedValue);
  }

  return (
    <Dialog {...dialogProps}>
      <RadioList options={options} value={value} onChange={selectOption} />
    </Dialog>
  );
}
