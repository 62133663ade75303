import { RADII, SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';
import { isIsoDate } from '@/domain/dates/iso-date';
import type { DatePickerProps } from '@/services/app-services';
import { DatePickerDialog } from '@/services/device/DatePickerDialog';
import { useState } from 'react';

export function BrowserDatePicker({
  date,
  maximumDate,
  colors,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const [text, setText] = useState<string>(date);
  const { fontFamily, fontSize } = TYPOGRAPHY.titleMedium;

  function confirmDate() {
    if (isIsoDate(text) && text <= maximumDate) onSelect(text);
  }

  return (
    <DatePickerDialog colors={colors} onConfirm={confirmDate} onDismiss={onDismiss}>
      <input
        type="date"
        aria-label="Selected date"
        value={text}
        max={maximumDate}
        onChange={(event) => setText(event.target.value)}
        style={{
          fontFamily,
          fontSize,
          margin: SPACING.lg,
          padding: SPACING.lg,
          borderRadius: RADII.field,
          border: `1px solid ${colors.outline}`,
          background: colors.surface,
          color: colors.onSurface,
        }}
      />
    </DatePickerDialog>
  );
}
