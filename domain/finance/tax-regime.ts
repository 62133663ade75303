import taxData from '@/domain/finance/tax-regimes.json';

export const REGIME_IDS = ['new', 'old'] as const;
export type RegimeId = (typeof REGIME_IDS)[number];

export const AGE_GROUPS = ['below60', 'senior', 'superSenior'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

/** `upTo` is null for the top slab. */
export type TaxSlab = { upTo: number | null; ratePct: number };

export type TaxRegime = {
  id: string;
  label: string;
  /** Deducted from salary or pension only. */
  standardDeduction: number;
  /** 80C, 80D, HRA and home-loan interest. */
  allowsOtherDeductions: boolean;
  slabs: TaxSlab[];
  /** Replaces `slabs` for the age groups that it lists. */
  slabsByAgeGroup: Partial<Record<AgeGroup, TaxSlab[]>>;
  rebateLimit: number;
  rebateMax: number;
  hasRebateMarginalRelief: boolean;
  /** In ascending order of `above`. */
  surcharges: { above: number; ratePct: number }[];
  cessPct: number;
};

type TaxRules = {
  taxYear: string;
  /** Taxable income and total tax are rounded to a multiple of this. */
  roundingUnit: number;
  deductionCaps: { section80C: number; homeLoanInterest: number };
  regimes: Record<RegimeId, TaxRegime>;
};

export const TAX_RULES: TaxRules = taxData;
