import { useRepositories } from '@/context/DatabaseContext';
import type { HistoryCategory, HistoryEntry } from '@/domain/history/history-entry';
import { useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';

/** Deletes one entry and offers Undo in a toast. */
export function useDeleteEntry() {
  const { historyRepo } = useRepositories();
  const showToast = useToast();
  const undo = useTask({
    mutationFn: historyRepo.restoreEntry,
    scopes: ['history'],
    allowsOverlap: true,
  });

  return useTask({
    mutationFn: (entry: HistoryEntry) => historyRepo.deleteEntry(entry.id),
    scopes: ['history'],
    allowsOverlap: true,
    onSuccess: (_output, entry) =>
      showToast('Entry deleted', { label: 'Undo', onPress: () => undo.mutate(entry) }),
  });
}

export function useClearHistory(category: HistoryCategory | undefined, onSuccess: () => void) {
  const { historyRepo } = useRepositories();
  return useTask({
    mutationFn: () => historyRepo.clearEntries({ category }),
    scopes: ['history'],
    onSuccess,
  });
}
