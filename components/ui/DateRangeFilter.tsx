import { DateRangePicker, type DateRangePickerProps } from '@/components/ui/DateRangePicker';
import { Dialog } from '@/components/ui/Dialog';
import { FilterChip } from '@/components/ui/FilterChip';
import { DATE_RANGE_PRESET_LABELS, type DateRangeSelection } from '@/domain/dates/date-range';
import { formatDateRange } from '@/domain/dates/format-date';
import { useDisclosure } from '@/hooks/useDisclosure';

function formatSelection(selection: DateRangeSelection): string | undefined {
  if (selection === 'all') return undefined;
  return typeof selection === 'string'
    ? DATE_RANGE_PRESET_LABELS[selection]
    : formatDateRange(selection);
}

export function DateRangeFilter({ selection, onChange }: DateRangePickerProps) {
  const dialog = useDisclosure();

  function changeSelection(nextSelection: DateRangeSelection) {
    // A custom range keeps the dialog open for its two dates.
    if (typeof nextSelection === 'string') dialog.onClose();
    onChange(nextSelection);
  }

  return (
    <>
      <FilterChip name="Date" selectedLabel={formatSelection(selection)} onPress={dialog.onOpen} />
      {dialog.isOpen && (
        <Dialog title="Date range" dismissLabel="Done" onDismiss={dialog.onClose}>
          <DateRangePicker selection={selection} onChange={changeSelection} />
        </Dialog>
      )}
    </>
  );
}
