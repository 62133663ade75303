import { UNCATEGORISED_NAME } from '@/domain/business/category';
import type { Amounts } from '@/domain/business/totals';
import type { Transaction, TransactionType } from '@/domain/business/transaction';
import type { DateRange } from '@/domain/dates/date-range';
import type { IsoDate } from '@/domain/dates/iso-date';
import { asMinorUnits, type MinorUnits } from '@/domain/money';

/** The sum of one category in the period that starts on `startDate`. */
export type PeriodSum = Pick<Transaction, 'type' | 'categoryId' | 'categoryName' | 'amount'> & {
  startDate: IsoDate;
};

type CategoryShare = {
  categoryId: string | null;
  name: string;
  amount: MinorUnits;
  /** The category's share of its type's total, from 0 to 1. */
  fraction: number;
};

function sumType(sums: PeriodSum[], type: TransactionType): MinorUnits {
  return asMinorUnits(
    sums.reduce((total, sum) => (sum.type === type ? total + sum.amount : total), 0),
  );
}

/** Without a `period`, keeps the whole window. */
export function filterSumsByPeriod(sums: PeriodSum[], period: DateRange | undefined): PeriodSum[] {
  return period ? sums.filter(({ startDate }) => startDate === period.startDate) : sums;
}

export function sumAmounts(sums: PeriodSum[]): Amounts {
  return {
    sales: sumType(sums, 'sale'),
    expenses: sumType(sums, 'expense'),
    purchases: sumType(sums, 'purchase'),
  };
}

/** Returns the categories of `type`, largest first. */
export function listCategoryShares(sums: PeriodSum[], type: TransactionType): CategoryShare[] {
  const typeSums = sums.filter((sum) => sum.type === type);
  const typeTotal = sumType(typeSums, type);
  const namesById = new Map(typeSums.map((sum) => [sum.categoryId, sum.categoryName]));

  return Array.from(namesById, ([categoryId, name]) => {
    const amount = sumType(
      typeSums.filter((sum) => sum.categoryId === categoryId),
      type,
    );
    return { categoryId, name: name ?? UNCATEGORISED_NAME, amount, fraction: amount / typeTotal };
  }).sort((left, right) => right.amount - left.amount);
}
