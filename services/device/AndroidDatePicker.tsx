import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { getDayStartTimestamp, getLocalDate } from '@/domain/dates/iso-date';
import type { DatePickerProps } from '@/services/app-services';

const MONDAY = 1;

/** Uses the imperative API: the component API resets the dialog whenever a callback changes. */
export function AndroidDatePicker({ date, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(getDayStartTimestamp(date)),
      maximumDate: new Date(getDayStartTimestamp(maximumDate)),
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, selectedDate) => onSelect(getLocalDate(selectedDate)),
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
