import { subtractRounded } from '@/domain/finance/amount-math';

export const GST_RATES_PCT = [0, 5, 12, 18, 28, 40];
export const GST_MODES = ['add', 'remove'] as const;
export const SUPPLY_TYPES = ['intraState', 'interState'] as const;

export type GstInput = {
  amount: number;
  ratePct: number;
  gstMode: (typeof GST_MODES)[number];
  supplyType: (typeof SUPPLY_TYPES)[number];
};

export type GstResult = {
  netAmount: number;
  gstAmount: number;
  cgst: number;
  sgst: number;
  igst: number;
  grossAmount: number;
};

export function calculateGst({ amount, ratePct, gstMode, supplyType }: GstInput): GstResult {
  const netAmount = gstMode === 'add' ? amount : (amount * 100) / (100 + ratePct);
  const gstAmount = (netAmount * ratePct) / 100;
  const igst = supplyType === 'interState' ? gstAmount : 0;
  const cgst = (gstAmount - igst) / 2;
  const grossAmount = gstMode === 'add' ? amount + gstAmount : amount;
  return { netAmount, gstAmount, cgst, sgst: cgst, igst, grossAmount };
}

/** As on an invoice, the displayed net, taxes and `roundOff` add up to the displayed gross. */
export function balanceGstLines(
  result: GstResult,
  decimals: number,
): GstResult & { roundOff: number } {
  const { netAmount, cgst, sgst, igst, grossAmount } = result;
  const roundOff = subtractRounded(grossAmount, [netAmount, cgst, sgst, igst], decimals);
  return {
    ...result,
    roundOff,
    gstAmount: subtractRounded(grossAmount, [netAmount, roundOff], decimals),
  };
}
