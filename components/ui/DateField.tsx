import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { useCurrentDate } from '@/context/CurrentDateContext';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { formatRelativeDate } from '@/domain/dates/format-date';
import type { IsoDate } from '@/domain/dates/iso-date';
import { useDisclosure } from '@/hooks/useDisclosure';

type DateFieldProps = FieldProps & { date: IsoDate; onChange: (date: IsoDate) => void };

/** Opens the platform's date picker, capped at today. */
export function DateField({ date, onChange, ...fieldProps }: DateFieldProps) {
  const { DatePicker } = useServices();
  const theme = useTheme();
  const currentDate = useCurrentDate();
  const picker = useDisclosure();
  const dateText = formatRelativeDate(date, currentDate);

  function openPicker() {
    Keyboard.dismiss();
    picker.onOpen();
  }

  function selectDate(selectedDate: IsoDate) {
    picker.onClose();
    onChange(selectedDate);
  }

  return (
    <FieldFrame {...fieldProps} isFocused={picker.isOpen}>
      <Touchable
        aria-label={`${fieldProps.label}, ${dateText}`}
        onPress={openPicker}
        style={styles.button}
      >
        <AppText variant="titleSmall">{dateText}</AppText>
        <Icon name="event" />
      </Touchable>
      {picker.isOpen && (
        <DatePicker
          {...theme}
          // A summary period can end after today.
          date={date > currentDate ? currentDate : date}
          maximumDate={currentDate}
          onSelect={selectDate}
          onDismiss={picker.onClose}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADII.field,
  },
});
