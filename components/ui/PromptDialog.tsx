import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { getFieldError, type FieldResult } from '@/domain/field-result';

type PromptDialogProps<Value> = {
  title: string;
  message?: string;
  field: Pick<TextFieldProps, 'label' | 'suffix' | 'keyboardType' | 'autoCapitalize'>;
  initialText?: string;
  submitLabel: string;
  isBusy?: boolean;
  parseText: (text: string) => FieldResult<Value>;
  onSubmit: (value: Value) => void;
  onDismiss: () => void;
};

/** A dialog that asks for one validated value. */
export function PromptDialog<Value>(props: PromptDialogProps<Value>) {
  const {
    field,
    initialText = '',
    submitLabel,
    isBusy,
    parseText,
    onSubmit,
    ...dialogProps
  } = props;
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseText(text);

  function submitText() {
    setIsSubmitted(true);
    if (result.ok) onSubmit(result.value);
  }

  return (
    <Dialog
      {...dialogProps}
      action={<Button variant="text" label={submitLabel} isBusy={isBusy} onPress={submitText} />}
      // autoFocus runs before Android attaches the dialog's window, and opens no keyboard.
      onShow={() => inputRef.current?.focus()}
    >
      <TextField
        {...field}
        ref={inputRef}
        backdrop="surface"
        value={text}
        error={isSubmitted || text !== '' ? getFieldError(result) : undefined}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}
