import { useQuery } from '@tanstack/react-query';

import { useRepositories } from '@/context/DatabaseContext';
import type { HistoryCategory, HistoryEntry } from '@/domain/history/history-entry';
import type { HistoryFilter } from '@/domain/history/history-filter';
import { usePagedQuery } from '@/hooks/usePagedQuery';

export function useHistoryEntries(filter: HistoryFilter) {
  const { historyRepo } = useRepositories();
  return usePagedQuery<HistoryEntry>(['history', 'entries', filter], (page) =>
    historyRepo.listEntries(filter, page),
  );
}

export function useHistoryCount(category: HistoryCategory | undefined) {
  const { historyRepo } = useRepositories();
  // gcTime 0: a confirmation must never show an outdated count.
  return useQuery({
    queryKey: ['history', 'count', category],
    queryFn: () => historyRepo.countEntries({ category }),
    gcTime: 0,
  });
}
