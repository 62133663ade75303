import { StyleSheet, View } from 'react-native';

import { Columns } from '@/components/ui/Columns';
import { DateField } from '@/components/ui/DateField';
import { createOptions } from '@/components/ui/option';
import { RadioList } from '@/components/ui/RadioList';
import { SPACING } from '@/constants/layout';
import { useCurrentDate } from '@/context/CurrentDateContext';
import {
  DATE_RANGE_PRESET_LABELS,
  DATE_RANGE_PRESETS,
  moveRangeEnd,
  moveRangeStart,
  type DateRangeSelection,
} from '@/domain/dates/date-range';
import { getMonthStart } from '@/domain/dates/iso-date';

const RANGE_OPTIONS = createOptions([...DATE_RANGE_PRESETS, 'custom'], {
  ...DATE_RANGE_PRESET_LABELS,
  custom: 'Custom range',
});

export type DateRangePickerProps = {
  selection: DateRangeSelection;
  onChange: (selection: DateRangeSelection) => void;
};

/** The presets and, for a custom range, its two dates. It sits on a card or in a dialog. */
export function DateRangePicker({ selection, onChange }: DateRangePickerProps) {
  const currentDate = useCurrentDate();
  const isCustom = typeof selection !== 'string';
  const range = isCustom
    ? selection
    : { startDate: getMonthStart(currentDate), endDate: currentDate };

  return (
    <View style={styles.picker}>
      <RadioList
        options={RANGE_OPTIONS}
        value={isCustom ? 'custom' : selection}
        onChange={(value) => onChange(value === 'custom' ? range : value)}
      />
      {isCustom && (
        <Columns>
          <DateField
            label="From"
            backdrop="surface"
            date={range.startDate}
            onChange={(date) => onChange(moveRangeStart(range, date))}
          />
          <DateField
            label="To"
            backdrop="surface"
            date={range.endDate}
            onChange={(date) => onChange(moveRangeEnd(range, date))}
          />
        </Columns>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACING.xs } });
