import { useMemo } from 'react';
import { useStore } from 'zustand';

import { ClassificationFilters } from '@/components/business/ClassificationFilters';
import { LedgerDayHeading } from '@/components/business/LedgerDayHeading';
import { LedgerTotals } from '@/components/business/LedgerTotals';
import { TransactionRow } from '@/components/business/TransactionRow';
import { DateRangeFilter } from '@/components/ui/DateRangeFilter';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListControls } from '@/components/ui/ListControls';
import { NoMatchesState } from '@/components/ui/NoMatchesState';
import { PagedList } from '@/components/ui/PagedList';
import { FAB_CLEARANCE } from '@/constants/layout';
import { NO_LEDGER_FILTERS, type LedgerFilters } from '@/context/business-store';
import { useCurrentDate } from '@/context/CurrentDateContext';
import { useStores } from '@/context/StoresContext';
import { hasContentFilter, type LedgerRow } from '@/domain/business/transaction';
import { resolveDateRange } from '@/domain/dates/date-range';
import { groupRowsByDate, type DatedListItem } from '@/domain/dates/group-by-date';
import { useLedgerRows } from '@/hooks/business/useTransactionQueries';

function renderItem({ item: { kind, row } }: { item: DatedListItem<LedgerRow> }) {
  return kind === 'heading' ? (
    <LedgerDayHeading date={row.date} profit={row.dayProfit} />
  ) : (
    <TransactionRow transaction={row} />
  );
}

export function LedgerSection() {
  const { businessStore } = useStores();
  const { searchQuery, dateSelection, classification } = useStore(
    businessStore,
    (state) => state.ledger,
  );
  const filter = {
    ...classification,
    searchQuery,
    dateRange: resolveDateRange(dateSelection, useCurrentDate()),
  };
  const query = useLedgerRows(filter);
  const items = useMemo(() => groupRowsByDate(query.rows, (row) => row.date), [query.rows]);
  const isFiltered = dateSelection !== 'all' || hasContentFilter(filter);

  function changeFilters(changes: Partial<LedgerFilters>) {
    businessStore.setState(({ ledger }) => ({ ledger: { ...ledger, ...changes } }));
  }

  return (
    <>
      <ListControls
        label="Search notes, categories, amounts"
        query={searchQuery}
        onSearch={(nextQuery) => changeFilters({ searchQuery: nextQuery })}
      >
        <DateRangeFilter
          selection={dateSelection}
          onChange={(selection) => changeFilters({ dateSelection: selection })}
        />
        <ClassificationFilters
          filter={classification}
          onChange={(nextFilter) => changeFilters({ classification: nextFilter })}
        />
      </ListControls>
      <PagedList
        query={query}
        items={items}
        renderItem={renderItem}
        ListHeaderComponent={
          query.status === 'success' && items.length > 0 ? <LedgerTotals filter={filter} /> : null
        }
        emptyState={
          isFiltered ? (
            <NoMatchesState onClear={() => changeFilters(NO_LEDGER_FILTERS)} />
          ) : (
            <EmptyState icon="menu-book" title={'No transactions yet.\nTap + to add one.'} />
          )
        }
        bottomPadding={FAB_CLEARANCE}
      />
    </>
  );
}
