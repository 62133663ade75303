import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useRepositories } from '@/context/DatabaseContext';
import type { PeriodUnit } from '@/domain/business/period';
import { calculateProfit } from '@/domain/business/totals';
import {
  canShowProfit,
  type Transaction,
  type TransactionFilter,
} from '@/domain/business/transaction';
import type { IsoDate } from '@/domain/dates/iso-date';
import type { MinorUnits } from '@/domain/money';
import { usePagedQuery } from '@/hooks/usePagedQuery';

/** `dayProfit` covers the whole day, including rows on other pages. A filter can hide it. */
export type LedgerRow = Transaction & { dayProfit?: MinorUnits };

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
    subscribed: useIsFocused(),
  });
}

export function useTransactions(filter: TransactionFilter) {
  const { transactionRepo } = useRepositories();
  return usePagedQuery<Transaction>(['business', 'transactions', filter], (page) =>
    transactionRepo.listTransactions(filter, page),
  );
}

export function useLedgerRows(filter: TransactionFilter) {
  const { transactionRepo } = useRepositories();

  return usePagedQuery<LedgerRow>(['business', 'ledger', filter], async (page) => {
    const transactions = await transactionRepo.listTransactions(filter, page);
    const [endDate, startDate] = [transactions[0]?.date, transactions.at(-1)?.date];
    if (!startDate || !endDate || !canShowProfit(filter)) return transactions;

    const dailyTotals = await transactionRepo.listDailyTotals({ startDate, endDate });
    const profits = new Map(dailyTotals.map((totals) => [totals.date, calculateProfit(totals)]));
    return transactions.map((transaction) => ({
      ...transaction,
      dayProfit: profits.get(transaction.date),
    }));
  });
}
