import { useWindowDimensions, View } from 'react-native';

import { NumberField, type NumberFieldProps } from '@/components/finance/NumberField';
import { formatAmountEcho } from '@/domain/finance/forms/fields';
import type { NumberFormat } from '@/domain/numbers/format-number';
import { joinDetails } from '@/domain/text';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useNumberFormat } from '@/hooks/useNumberFormat';

/** The width that holds the longest amount and its words on one line. */
const MIN_WIDTH_FOR_INLINE_ECHO = 280;

type AmountFieldProps = NumberFieldProps & {
  /** Overrides the format from the settings. */
  format?: NumberFormat;
};

/**
 * Echoes the amount in words, so that a missed zero shows. It adds no grouping to the text, because
 * one backspace would turn the comma of 50,000 into a decimal comma.
 */
export function AmountField({ format: formatOverride, hint, ...fieldProps }: AmountFieldProps) {
  const settingsFormat = useNumberFormat();
  const format = formatOverride ?? settingsFormat;
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useLayoutSize();
  const echo = formatAmountEcho(fieldProps.value, format);
  const hasInlineEcho = width >= MIN_WIDTH_FOR_INLINE_ECHO * fontScale;

  return (
    <View onLayout={onLayout}>
      <NumberField
        {...fieldProps}
        prefix={format.currencySymbol}
        suffix={echo && hasInlineEcho ? echo : undefined}
        hint={echo && !hasInlineEcho ? joinDetails([echo, hint]) : hint}
      />
    </View>
  );
}
