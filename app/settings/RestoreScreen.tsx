import { useNavigation } from '@react-navigation/native';

import { RestoreActions } from '@/components/settings/RestoreActions';
import { RestoreSteps } from '@/components/settings/RestoreSteps';
import { UndoRestoreRows } from '@/components/settings/UndoRestoreRows';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAppStorage } from '@/context/DatabaseContext';
import { useStores } from '@/context/StoresContext';
import { useRecordCounts } from '@/hooks/settings/useBackupStatus';
import { useResetCaches } from '@/hooks/settings/useResetCaches';
import { useRestoreFlow } from '@/hooks/settings/useRestoreFlow';
import { useTaskLock } from '@/hooks/useTaskLock';
import { restoreStagedBackup } from '@/services/settings/restore-backup';

const APP_BAR = { title: 'Restore a backup', navigationButton: 'back' } as const;

export function RestoreScreen() {
  const navigation = useNavigation();
  const storage = useAppStorage();
  const { settingsStore } = useStores();
  const { data: phoneCounts } = useRecordCounts();

  const flow = useRestoreFlow(
    (onProgress) => restoreStagedBackup(storage, settingsStore.getState(), onProgress),
    useResetCaches(),
  );
  const { inspection, replacement } = flow;
  useTaskLock(inspection.isPending || replacement.isPending);

  if (replacement.isSuccess) {
    return (
      <Screen {...APP_BAR} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <EmptyState
          icon="check-circle"
          tone="success"
          title="Your records are restored"
          message="To go back to what was here before, open this screen again and choose Undo last restore."
        />
      </Screen>
    );
  }

  const footer = (
    <RestoreActions flow={flow}>
      <Button
        icon="folder-open"
        label="Choose backup file"
        isBusy={inspection.isPending}
        onPress={() => inspection.mutate(null)}
      />
    </RestoreActions>
  );

  return (
    <Screen {...APP_BAR} footer={footer}>
      <RestoreSteps
        flow={flow}
        phoneCounts={phoneCounts}
        warning="This replaces the records and settings on this phone. Ginti keeps a copy of them, so you can undo it."
      >
        <EmptyState
          icon="settings-backup-restore"
          title="Get your records back"
          message="Choose a Ginti backup file. You see what is in it before anything is replaced."
        />
      </RestoreSteps>
      {!inspection.isPending && !inspection.data?.ok && (
        <UndoRestoreRows onSelect={inspection.mutate} />
      )}
    </Screen>
  );
}
