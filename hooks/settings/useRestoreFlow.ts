import { useServices } from '@/context/ServicesContext';
import type { ProgressListener } from '@/domain/progress';
import type { BackupContents } from '@/domain/settings/backup';
import { useUpdateSettings } from '@/hooks/settings/useUpdateSettings';
import { useTask } from '@/hooks/useTask';
import { stageBackup, type BackupSource } from '@/services/settings/restore-backup';

export type RestoreFlow = ReturnType<typeof useRestoreFlow>;

/** Chooses and checks a backup, then runs `replaceRows` and applies the backup's settings. */
export function useRestoreFlow(
  replaceRows: (onProgress: ProgressListener) => Promise<void>,
  onRestored: () => void,
) {
  const services = useServices();
  const updateSettings = useUpdateSettings(
    'Your records are restored, but the settings could not be saved',
  );

  /**
   * Without a `source` it opens the file picker. Its result is null when the picker is
   * cancelled.
   */
  const inspection = useTask({
    async mutationFn(source: BackupSource | null) {
      const chosenSource = source ?? (await services.files.pickFile());
      return chosenSource && stageBackup(services, chosenSource);
    },
    failureMessage: 'Could not read that file. Download it to this phone and try again.',
  });

  const replacement = useTask({
    async mutationFn({ metadata }: BackupContents, onProgress) {
      await replaceRows(onProgress);
      if (metadata) await updateSettings(metadata.settings);
    },
    failureMessage:
      'Could not restore, so nothing was changed. Check the free space and try again.',
    onSuccess: onRestored,
  });

  return { inspection, replacement };
}
