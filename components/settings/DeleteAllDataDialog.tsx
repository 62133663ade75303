import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useDeleteAllData } from '@/hooks/settings/useDeleteAllData';

const CONFIRMATION_WORD = 'DELETE';

type DeleteAllDataDialogProps = { onDismiss: () => void };

export function DeleteAllDataDialog({ onDismiss }: DeleteAllDataDialogProps) {
  const [text, setText] = useState('');
  const deletion = useDeleteAllData(onDismiss);

  return (
    <Dialog
      title="Delete all data?"
      message="Every transaction, category and history entry is erased for good, with the exports and backups kept inside Ginti. Your settings, and files that you saved elsewhere, stay."
      action={
        <Button
          variant="destructive"
          label="Delete everything"
          disabled={text.trim() !== CONFIRMATION_WORD}
          isBusy={deletion.isPending}
          onPress={deletion.mutate}
        />
      }
      onDismiss={onDismiss}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        backdrop="surface"
        value={text}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setText}
      />
    </Dialog>
  );
}
