import { combineFields } from '@/domain/field-result';
import { subtractRounded } from '@/domain/finance/amount-math';
import {
  calculateDiscount,
  type DiscountInput,
  type DiscountResult,
} from '@/domain/finance/discount';
import { parseRequiredAmount } from '@/domain/finance/forms/fields';
import type { FinanceForm } from '@/domain/finance/forms/finance-form';
import type { FinanceReport } from '@/domain/finance/report';
import { formatPercent, type NumberFormat } from '@/domain/numbers/format-number';
import { parsePercent } from '@/domain/numbers/parse-number';
import { hasShape, isString } from '@/domain/type-guards';

type DiscountValues = Record<keyof DiscountInput, string>;

const DISCOUNT_LIMIT = { noun: 'discount', maxPct: 100 };

function buildReport(
  input: DiscountInput,
  result: DiscountResult,
  { decimals }: NumberFormat,
): FinanceReport {
  const { originalPrice, discountPct, secondDiscountPct } = input;
  const discountsPct = secondDiscountPct > 0 ? [discountPct, secondDiscountPct] : [discountPct];
  const discountText = discountsPct.map((valuePct) => formatPercent(valuePct)).join(' then ');
  // At half a paisa both figures would round up, and add to more than the original price.
  const displayedSavings = subtractRounded(originalPrice, [result.finalPrice], decimals);

  return {
    inputs: [
      { label: 'Original price', value: originalPrice },
      { label: 'Discount', value: discountText },
    ],
    headline: { label: 'Final price', value: result.finalPrice },
    details: [
      { label: 'You save', value: displayedSavings },
      { label: 'Total discount', value: formatPercent(result.effectiveDiscountPct) },
    ],
    title: ['Discounted to ', result.finalPrice],
    summary: [originalPrice, ` less ${discountText}`],
  };
}

export const DISCOUNT_FORM: FinanceForm<DiscountValues, DiscountInput, DiscountResult> = {
  tool: 'discount',
  emptyValues: { originalPrice: '', discountPct: '', secondDiscountPct: '' },
  isValues: hasShape<DiscountValues>({
    originalPrice: isString,
    discountPct: isString,
    secondDiscountPct: isString,
  }),
  parseValues: (values, format) =>
    combineFields({
      originalPrice: parseRequiredAmount(values.originalPrice, format),
      discountPct: parsePercent(values.discountPct, DISCOUNT_LIMIT),
      secondDiscountPct: parsePercent(values.secondDiscountPct.trim() || '0', DISCOUNT_LIMIT),
    }),
  calculateResult: calculateDiscount,
  buildReport,
};
