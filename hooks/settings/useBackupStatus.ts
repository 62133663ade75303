import { useQuery } from '@tanstack/react-query';

import { useCurrentDate } from '@/context/CurrentDateContext';
import { useAppStorage, useRepositories } from '@/context/DatabaseContext';
import { useServices } from '@/context/ServicesContext';
import { countRecords } from '@/database/tables';
import { formatBackupAge, isReminderDue } from '@/domain/settings/backup';
import { useTask } from '@/hooks/useTask';
import {
  loadBackupStatus,
  saveBackupStatus,
  type BackupStatus,
} from '@/services/settings/backup-status';

/** Returns undefined until the status has loaded. */
export function useBackupAge(): string | undefined {
  const { settingsStorage } = useServices();
  const currentDate = useCurrentDate();
  const { data: status } = useQuery({
    queryKey: ['backup', 'status'],
    queryFn: () => loadBackupStatus(settingsStorage),
  });
  return status && formatBackupAge(status.lastBackupAt, currentDate);
}

export function useIsReminderDue(): boolean {
  const { settingsStorage, clock } = useServices();
  const { transactionRepo } = useRepositories();

  const { data: isDue = false } = useQuery({
    queryKey: ['backup', 'reminder', useCurrentDate()],
    async queryFn() {
      const { lastBackupAt, reminderDismissedAt } = await loadBackupStatus(settingsStorage);
      const firstChangeAt = await transactionRepo.findFirstSaveAfter(lastBackupAt ?? 0);
      return isReminderDue(firstChangeAt, reminderDismissedAt, clock.getTimestamp());
    },
  });
  return isDue;
}

/** Sets one timestamp of the backup status to now. */
export function useRecordBackupEvent(event: keyof BackupStatus, onSuccess?: () => void) {
  const { settingsStorage, clock } = useServices();
  const mutationFn = () => saveBackupStatus(settingsStorage, { [event]: clock.getTimestamp() });
  return useTask({ mutationFn, scopes: ['backup'], onSuccess });
}

export function useRecordCounts() {
  const { database } = useAppStorage();
  return useQuery({
    queryKey: ['backup', 'recordCounts'],
    queryFn: () => countRecords(database),
    gcTime: 0,
  });
}
