import { useState } from 'react';

import { NumberField, type NumberFieldProps } from '@/components/finance/NumberField';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { GST_RATES_PCT } from '@/domain/finance/gst';
import { formatPercent } from '@/domain/numbers/format-number';

const PRESET_OPTIONS = GST_RATES_PCT.map((ratePct) => ({
  value: String(ratePct),
  label: formatPercent(ratePct),
}));
const CUSTOM_OPTION = { value: '', label: 'Custom' };

type GstRateFieldProps = Pick<NumberFieldProps, 'value' | 'error' | 'onChange'>;

/** The standard rates as chips, and a field for any other. */
export function GstRateField({ value, error, onChange }: GstRateFieldProps) {
  // Typing a standard rate on the way to a custom one, such as the 5 of 5.5, must not hide the
  // field.
  const [isTyped, setIsTyped] = useState(false);
  const isCustom = isTyped || PRESET_OPTIONS.every((option) => option.value !== value);

  function changeRate(text: string, source: 'chip' | 'keyboard') {
    setIsTyped(source === 'keyboard');
    onChange(text);
  }

  return (
    <>
      <ChoiceChips
        title="GST rate"
        options={[...PRESET_OPTIONS, CUSTOM_OPTION]}
        value={isCustom ? CUSTOM_OPTION.value : value}
        onChange={(text) => changeRate(text, 'chip')}
      />
      {isCustom && (
        <NumberField
          label="Custom rate"
          suffix="%"
          value={value}
          error={error}
          onChange={(text) => changeRate(text, 'keyboard')}
        />
      )}
    </>
  );
}
