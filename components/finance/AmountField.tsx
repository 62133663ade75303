import { useWindowDimensions, View } from 'react-native';

import { NumberField, type NumberFieldProps } from '@/components/finance/NumberField';
import { convertToMajorUnits, formatEditableAmount, parseAmount } from '@/domain/money';
import { formatNumberInWords } from '@/domain/numbers/format-magnitude';
import { groupDigits, type NumberFormat } from '@/domain/numbers/format-number';
import { joinDetails } from '@/domain/text';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useNumberFormat } from '@/hooks/useNumberFormat';

/** The width that holds the longest amount and its words on one line. */
const MIN_WIDTH_FOR_INLINE_WORDS = 280;

type AmountFieldProps = NumberFieldProps & {
  /** Overrides the format from the settings. */
  format?: NumberFormat;
};

/** Echoes the amount in words so that a missed zero shows, and groups its digits on blur. */
export function AmountField({ format: formatOverride, hint, ...fieldProps }: AmountFieldProps) {
  const settingsFormat = useNumberFormat();
  const format = formatOverride ?? settingsFormat;
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useLayoutSize();
  const amount = parseAmount(fieldProps.value);
  const words = amount.ok ? formatNumberInWords(convertToMajorUnits(amount.value), format) : null;
  const hasInlineWords = width >= MIN_WIDTH_FOR_INLINE_WORDS * fontScale;

  function groupAmount() {
    if (amount.ok) fieldProps.onChange(groupDigits(formatEditableAmount(amount.value), format));
  }

  return (
    <View onLayout={onLayout}>
      <NumberField
        {...fieldProps}
        prefix={format.currencySymbol}
        suffix={words && hasInlineWords ? words : undefined}
        hint={words && !hasInlineWords ? joinDetails([words, hint]) : hint}
        onBlur={groupAmount}
      />
    </View>
  );
}
