// The principal, rate and tenure that the loan, interest and deposit forms share.

import type { LoanTerms } from '@/domain/finance/emi';
import {
  formatTenure,
  isTenureValue,
  parseRequiredAmount,
  parseTenure,
  type TenureValue,
} from '@/domain/finance/forms/fields';
import type { ReportLine, ReportValue } from '@/domain/finance/report';
import { formatPercent, type NumberFormat } from '@/domain/numbers/format-number';
import { parseRate } from '@/domain/numbers/parse-number';
import { isString } from '@/domain/type-guards';

export type TermsValues = { principal: string; annualRatePct: string; tenure: TenureValue };

export const TERMS_GUARDS = { principal: isString, annualRatePct: isString, tenure: isTenureValue };

export function createEmptyTerms(unit: TenureValue['unit']): TermsValues {
  return { principal: '', annualRatePct: '', tenure: { text: '', unit } };
}

export function parseTermsFields(values: TermsValues, format: NumberFormat) {
  return {
    principal: parseRequiredAmount(values.principal, format),
    annualRatePct: parseRate(values.annualRatePct),
    tenureMonths: parseTenure(values.tenure),
  };
}

export function listTermsLines(terms: LoanTerms, principalLabel = 'Principal'): ReportLine[] {
  return [
    { label: principalLabel, value: terms.principal },
    { label: 'Annual rate', value: formatPercent(terms.annualRatePct) },
    { label: 'Tenure', value: formatTenure(terms.tenureMonths) },
  ];
}

export function summarizeTerms({
  principal,
  annualRatePct,
  tenureMonths,
}: LoanTerms): ReportValue[] {
  return [principal, ` · ${formatPercent(annualRatePct)} · ${formatTenure(tenureMonths)}`];
}
