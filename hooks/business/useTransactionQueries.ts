import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useRepositories } from '@/context/DatabaseContext';
import type { PeriodUnit } from '@/domain/business/period';
import { type LedgerRow, type TransactionFilter } from '@/domain/business/transaction';
import type { IsoDate } from '@/domain/dates/iso-date';
import { usePagedQuery } from '@/hooks/usePagedQuery';

export function createDayFilter(date: IsoDate): TransactionFilter {
  return { dateRange: { startDate: date, endDate: date } };
}

export function useTotals(filter: TransactionFilter) {
  const { transactionRepo } = useRepositories();
  return useQuery({
    queryKey: ['business', 'totals', filter],
    queryFn: () => transactionRepo.getTotals(filter),
    subscribed: useIsFocused(),
  });
}

export function usePeriodSums(unit: PeriodUnit, filter: TransactionFilter) {
  const { transactionRepo } = useRepositories();
  return useQuery({
    queryKey: ['business', 'periodSums', unit, filter],
    queryFn: () => transactionRepo.listPeriodSums(unit, filter),
  });
}

export function useLedgerRows(filter: TransactionFilter) {
  const { transactionRepo } = useRepositories();

  return usePagedQuery<LedgerRow>(['business', 'ledger', filter], (page) =>
    transactionRepo.listLedgerRows(filter, page),
  );
}
