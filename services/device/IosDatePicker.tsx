import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';

import { getDayStartTimestamp, getLocalDate } from '@/domain/dates/iso-date';
import type { DatePickerProps } from '@/services/app-services';
import { DatePickerDialog } from '@/services/device/DatePickerDialog';

/** The inline calendar also reports a change of month or year, so a choice needs confirming. */
export function IosDatePicker(props: DatePickerProps) {
  const { date, maximumDate, colors, colorScheme, onSelect, onDismiss } = props;
  const [selectedDate, setSelectedDate] = useState(date);

  return (
    <DatePickerDialog
      colors={colors}
      onConfirm={() => onSelect(selectedDate)}
      onDismiss={onDismiss}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={new Date(getDayStartTimestamp(selectedDate))}
        maximumDate={new Date(getDayStartTimestamp(maximumDate))}
        accentColor={colors.primary}
        themeVariant={colorScheme}
        onValueChange={(_event, value) => setSelectedDate(getLocalDate(value))}
      />
    </DatePickerDialog>
  );
}
