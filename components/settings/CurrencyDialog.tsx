import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { RadioList } from '@/components/ui/RadioList';
import { TextField } from '@/components/ui/TextField';
import { getFieldError } from '@/domain/field-result';
import { parseCurrencySymbol } from '@/domain/settings/settings';

const COMMON_OPTIONS = [
  { value: '₹', label: 'Indian rupee' },
  { value: '$', label: 'Dollar' },
  { value: '€', label: 'Euro' },
  { value: '£', label: 'Pound' },
  { value: 'Rs', label: 'Rupee' },
].map((option) => ({ ...option, description: option.value }));

type CurrencyDialogProps = {
  symbol: string;
  onSubmit: (symbol: string) => void;
  onDismiss: () => void;
};

export function CurrencyDialog({ symbol, onSubmit, onDismiss }: CurrencyDialogProps) {
  const isCommon = COMMON_OPTIONS.some(({ value }) => value === symbol);
  const [customText, setCustomText] = useState(isCommon ? '' : symbol);
  const customSymbol = parseCurrencySymbol(customText);

  function submitCustomSymbol() {
    if (customSymbol.ok) onSubmit(customSymbol.value);
  }

  return (
    <Dialog
      title="Currency symbol"
      message="Only the symbol changes. Your amounts are not converted."
      action={
        <Button
          variant="text"
          label="Save"
          disabled={!customSymbol.ok}
          onPress={submitCustomSymbol}
        />
      }
      onDismiss={onDismiss}
    >
      {/* The field comes first, so that it stays in view when the keyboard shortens the dialog. */}
      <TextField
        label="Your own symbol"
        backdrop="surface"
        value={customText}
        error={customText === '' ? undefined : getFieldError(customSymbol)}
        autoCorrect={false}
        onChangeText={setCustomText}
        onSubmitEditing={submitCustomSymbol}
      />
      <RadioList options={COMMON_OPTIONS} value={customText || symbol} onChange={onSubmit} />
    </Dialog>
  );
}
