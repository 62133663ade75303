import { subtractAmounts } from '@/domain/finance/amount-math';
import {
  TAX_RULES,
  type AgeGroup,
  type RegimeId,
  type TaxRegime,
  type TaxSlab,
} from '@/domain/finance/tax-regime';
import { convertToDecimal } from '@/domain/numbers/format-number';

export type IncomeTaxInput = {
  regime: RegimeId;
  ageGroup: AgeGroup;
  salaryIncome: number;
  otherIncome: number;
  oldRegimeDeductions: number;
  employerNpsDeduction: number;
};

export type SlabLine = TaxSlab & { from: number; tax: number };

export type IncomeTaxResult = {
  standardDeduction: number;
  taxableIncome: number;
  /** The slabs that the taxable income reaches. */
  slabLines: SlabLine[];
  slabTax: number;
  rebate: number;
  /** The marginal relief just above the rebate limit. */
  rebateRelief: number;
  /** After its own marginal relief. */
  surcharge: number;
  taxBeforeCess: number;
  cess: number;
  totalTax: number;
};

/** Drops the paise, then rounds half up to the rounding unit. */
function roundToTaxUnit(amount: number): number {
  const rupees = convertToDecimal(amount).floor().toNumber();
  return Math.round(rupees / TAX_RULES.roundingUnit) * TAX_RULES.roundingUnit;
}

function listSlabLines(income: number, slabs: TaxSlab[]): SlabLine[] {
  return slabs.flatMap((slab, index) => {
    const from = slabs[index - 1]?.upTo ?? 0;
    const incomeInSlab = Math.min(income, slab.upTo ?? Infinity) - from;
    return incomeInSlab > 0 ? [{ ...slab, from, tax: (incomeInSlab * slab.ratePct) / 100 }] : [];
  });
}

function calculateSlabTax(income: number, slabs: TaxSlab[]): number {
  return listSlabLines(income, slabs).reduce((total, { tax }) => total + tax, 0);
}

/** Tax plus surcharge exceeds the amount due at a threshold by no more than the income above it. */
function calculateSurcharge(income: number, slabs: TaxSlab[], regime: TaxRegime): number {
  const band = regime.surcharges.filter(({ above }) => income > above).at(-1);
  if (band === undefined) return 0;

  const slabTax = calculateSlabTax(income, slabs);
  const dueAtThreshold =
    calculateSlabTax(band.above, slabs) + calculateSurcharge(band.above, slabs, regime);
  return Math.min((slabTax * band.ratePct) / 100, dueAtThreshold + (income - band.above) - slabTax);
}

export function calculateIncomeTax(input: IncomeTaxInput): IncomeTaxResult {
  const regime = TAX_RULES.regimes[input.regime];
  const slabs = regime.slabsByAgeGroup[input.ageGroup] ?? regime.slabs;

  const standardDeduction = Math.min(input.salaryIncome, regime.standardDeduction);
  const otherDeductions = regime.allowsOtherDeductions ? input.oldRegimeDeductions : 0;
  const netIncome = subtractAmounts(
    input.salaryIncome + input.otherIncome,
    standardDeduction + input.employerNpsDeduction + otherDeductions,
  );
  const taxableIncome = roundToTaxUnit(Math.max(0, netIncome));

  const slabTax = calculateSlabTax(taxableIncome, slabs);
  const incomeAboveRebateLimit = taxableIncome - regime.rebateLimit;
  const hasRebate = incomeAboveRebateLimit <= 0;
  const rebate = hasRebate ? Math.min(slabTax, regime.rebateMax) : 0;
  const rebateRelief =
    !hasRebate && regime.hasRebateMarginalRelief
      ? Math.max(0, slabTax - incomeAboveRebateLimit)
      : 0;

  const surcharge = calculateSurcharge(taxableIncome, slabs, regime);
  const taxBeforeCess = slabTax - rebate - rebateRelief + surcharge;
  const cess = (taxBeforeCess * regime.cessPct) / 100;

  return {
    standardDeduction,
    taxableIncome,
    slabLines: listSlabLines(taxableIncome, slabs),
    slabTax,
    rebate,
    rebateRelief,
    surcharge,
    taxBeforeCess,
    cess,
    totalTax: roundToTaxUnit(taxBeforeCess + cess),
  };
}
