import { useAppStorage } from '@/context/DatabaseContext';
import { useStores } from '@/context/StoresContext';
import { useTask } from '@/hooks/useTask';
import { BINARY_FILE_TYPE } from '@/services/file-service';
import { createBackup } from '@/services/settings/create-backup';

type BackupDestination = 'shareSheet' | 'directory';

/** `shared` means only that the share sheet has closed. */
type BackupDelivery = { outcome: 'shared' | 'saved' | 'cancelled'; fileName: string };

export function useCreateBackup(onSuccess: (delivery: BackupDelivery) => void) {
  const storage = useAppStorage();
  const { settingsStore } = useStores();

  async function deliverBackup(destination: BackupDestination): Promise<BackupDelivery> {
    const { files } = storage;
    const file = await createBackup(storage, settingsStore.getState());

    if (destination === 'shareSheet' && (await files.isSharingAvailable())) {
      await files.shareFile(file, BINARY_FILE_TYPE);
      return { outcome: 'shared', fileName: file.name };
    }
    const isSaved = await files.copyToPickedDirectory(file);
    return { outcome: isSaved ? 'saved' : 'cancelled', fileName: file.name };
  }

  return useTask({
    mutationFn: deliverBackup,
    failureMessage: 'Could not back up. Check the free space and try again.',
    onSuccess,
  });
}
