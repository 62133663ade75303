import { useAppStorage } from '@/context/DatabaseContext';
import type { TransactionFilter } from '@/domain/business/transaction';
import { useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import { deliverCsvFile, writeCsvFile } from '@/services/business/export-csv';
import type { StoredFile } from '@/services/file-service';

export function useExportCsv() {
  const storage = useAppStorage();
  const showToast = useToast();

  async function deliverFile(file: StoredFile) {
    try {
      if ((await deliverCsvFile(storage.files, file)) === 'saved') {
        showToast(`Saved as ${file.name}`);
      }
    } catch {
      showToast('Could not share the file, try again');
    }
  }

  return useTask({
    mutationFn: (filter: TransactionFilter, onProgress) =>
      writeCsvFile(storage, filter, onProgress),
    scopes: ['history'],
    onSuccess(file) {
      if (file) void deliverFile(file);
      else showToast('No records in range');
    },
  });
}
