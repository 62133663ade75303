import { FilterChip, formatAnyLabel } from '@/components/ui/FilterChip';
import type { Option } from '@/components/ui/option';
import { OptionDialog } from '@/components/ui/OptionDialog';
import { useDisclosure } from '@/hooks/useDisclosure';

type OptionFilterProps<Value> = {
  name: string;
  options: readonly Option<Value>[];
  /** undefined turns the filter off. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

export function OptionFilter<Value>({ name, options, value, onChange }: OptionFilterProps<Value>) {
  const dialog = useDisclosure();
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <>
      <FilterChip name={name} selectedLabel={selectedLabel} onPress={dialog.onOpen} />
      {dialog.isOpen && (
        <OptionDialog<Value | undefined>
          title={name}
          options={[{ value: undefined, label: formatAnyLabel(name) }, ...options]}
          value={value}
          onChange={onChange}
          onDismiss={dialog.onClose}
        />
      )}
    </>
  );
}
