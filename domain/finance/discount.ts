import { subtractAmounts } from '@/domain/finance/amount-math';

export type DiscountInput = {
  originalPrice: number;
  discountPct: number;
  secondDiscountPct: number;
};
export type DiscountResult = { finalPrice: number; savings: number; effectiveDiscountPct: number };

/** The second discount applies to the price after the first: 20% then 10% is 28%. */
export function calculateDiscount({
  originalPrice,
  discountPct,
  secondDiscountPct,
}: DiscountInput): DiscountResult {
  const payablePct =
    (subtractAmounts(100, discountPct) * subtractAmounts(100, secondDiscountPct)) / 100;
  const finalPrice = (originalPrice * payablePct) / 100;
  return {
    finalPrice,
    savings: subtractAmounts(originalPrice, finalPrice),
    effectiveDiscountPct: subtractAmounts(100, payablePct),
  };
}
