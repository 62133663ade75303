import type { IsoDate } from '@/domain/dates/iso-date';
import { asMinorUnits, type MinorUnits } from '@/domain/money';

/** The sums of a set of transactions. */
export type Totals = {
  sales: MinorUnits;
  expenses: MinorUnits;
  purchases: MinorUnits;
  saleCount: number;
  transactionCount: number;
};

export type DailyTotals = Totals & { date: IsoDate };

export type Amounts = Pick<Totals, 'sales' | 'expenses' | 'purchases'>;

export function calculateCosts({ expenses, purchases }: Amounts): MinorUnits {
  return asMinorUnits(expenses + purchases);
}

export function calculateProfit(amounts: Amounts): MinorUnits {
  return asMinorUnits(amounts.sales - calculateCosts(amounts));
}
