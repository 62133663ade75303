import { useQuery } from '@tanstack/react-query';

import { useRepositories } from '@/context/DatabaseContext';
import type { Calculation } from '@/domain/calculator/calculation';
import { parseCalculationEntry } from '@/domain/calculator/calculation-history';

const RECENT_LINE_COUNT = 5;

/** The newest calculations in history, oldest first. History itself reports a failed read. */
export function useRecentCalculations(): Calculation[] {
  const { historyRepo } = useRepositories();
  const { data: calculations = [] } = useQuery({
    queryKey: ['history', 'recentCalculations'],
    async queryFn() {
      const entries = await historyRepo.listEntries(
        { category: 'calc' },
        { limit: RECENT_LINE_COUNT },
      );
      return entries.flatMap((entry) => parseCalculationEntry(entry) ?? []).reverse();
    },
  });
  return calculations;
}
