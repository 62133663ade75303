import { useAppStorage } from '@/context/DatabaseContext';
import { useResetCaches } from '@/hooks/settings/useResetCaches';
import { useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import { deleteAllData } from '@/services/settings/delete-all-data';

export function useDeleteAllData(onDeleted: () => void) {
  const storage = useAppStorage();
  const resetCaches = useResetCaches();
  const showToast = useToast();

  return useTask({
    mutationFn: () => deleteAllData(storage),
    onSuccess({ isFullyErased }) {
      resetCaches();
      onDeleted();
      showToast(
        isFullyErased
          ? 'All data deleted'
          : 'Your records are deleted, but traces may remain. Delete all data again.',
      );
    },
  });
}
