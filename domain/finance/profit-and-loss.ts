import { subtractAmounts } from '@/domain/finance/amount-math';

export type ProfitAndLossInput = { costPrice: number; sellingPrice: number };

/** Every field is negative for a loss. */
export type ProfitAndLossResult = { profit: number; marginPct: number; markupPct: number };

export function calculateProfitAndLoss({
  costPrice,
  sellingPrice,
}: ProfitAndLossInput): ProfitAndLossResult {
  const profit = subtractAmounts(sellingPrice, costPrice);
  return {
    profit,
    marginPct: (profit / sellingPrice) * 100,
    markupPct: (profit / costPrice) * 100,
  };
}
