import { useState } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export type NumberFieldProps = Pick<
  TextFieldProps,
  'label' | 'aria-label' | 'error' | 'hint' | 'prefix' | 'suffix' | 'trailing'
> & { value: string; onChange: (text: string) => void };

/** A field with the number keyboard. It is not marked invalid while it is empty and untouched. */
export function NumberField({ error, onChange, ...fieldProps }: NumberFieldProps) {
  const [isEdited, setIsEdited] = useState(false);

  function changeText(text: string) {
    setIsEdited(true);
    onChange(text);
  }

  return (
    <TextField
      {...fieldProps}
      keyboardType="decimal-pad"
      error={isEdited || fieldProps.value !== '' ? error : undefined}
      onChangeText={changeText}
    />
  );
}
