import { useMemo } from 'react';

import { HistoryRow } from '@/components/history/HistoryRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoMatchesState } from '@/components/ui/NoMatchesState';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCurrentDate } from '@/context/CurrentDateContext';
import { formatDayHeading } from '@/domain/dates/format-date';
import { groupRowsByDate } from '@/domain/dates/group-by-date';
import { getLocalDate } from '@/domain/dates/iso-date';
import type { HistoryFilter } from '@/domain/history/history-filter';
import { useDeleteEntry } from '@/hooks/history/useHistoryMutations';
import { useHistoryEntries } from '@/hooks/history/useHistoryQueries';
import { useReopenEntry } from '@/hooks/history/useReopenEntry';

type HistoryListProps = { filter: HistoryFilter; onClearFilters: () => void };

export function HistoryList({ filter, onClearFilters }: HistoryListProps) {
  const currentDate = useCurrentDate();
  const query = useHistoryEntries(filter);
  const reopenEntry = useReopenEntry();
  const deletion = useDeleteEntry();
  const items = useMemo(
    () => groupRowsByDate(query.rows, ({ createdAt }) => getLocalDate(createdAt)),
    [query.rows],
  );
  const isFiltered = Boolean(filter.tool ?? filter.dateRange ?? filter.searchQuery?.trim());

  return (
    <PagedList
      query={query}
      items={items}
      renderItem={({ item }) =>
        item.kind === 'heading' ? (
          <SectionHeading isInList title={formatDayHeading(item.date, currentDate)} />
        ) : (
          <HistoryRow entry={item.row} onOpen={reopenEntry} onDelete={deletion.mutate} />
        )
      }
      emptyState={
        isFiltered ? (
          <NoMatchesState onClear={onClearFilters} />
        ) : (
          <EmptyState
            icon="history"
            title="Nothing here yet."
            message="Calculate something or add a transaction, and it is recorded here."
          />
        )
      }
    />
  );
}
