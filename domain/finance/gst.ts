import { roundHalfUp } from '@/domain/numbers/format-number';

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

/** Rounds each line as an invoice does, so that net + taxes + `roundOff` is exactly the gross. */
export function roundGstLines(
  result: GstResult,
  decimals: number,
): GstResult & { roundOff: number } {
  const netAmount = roundHalfUp(result.netAmount, decimals);
  const cgst = roundHalfUp(result.cgst, decimals);
  const igst = roundHalfUp(result.igst, decimals);
  const grossAmount = roundHalfUp(result.grossAmount, decimals);
  const gstAmount = cgst.times(2).plus(igst);

  return {
    netAmount: netAmount.toNumber(),
    gstAmount: gstAmount.toNumber(),
    cgst: cgst.toNumber(),
    sgst: cgst.toNumber(),
    igst: igst.toNumber(),
    grossAmount: grossAmount.toNumber(),
    roundOff: grossAmount.minus(netAmount).minus(gstAmount).toNumber(),
  };
}
