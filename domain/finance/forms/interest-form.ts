import { acceptField, combineFields } from '@/domain/field-result';
import { formatCompounding, isPeriodsPerYear } from '@/domain/finance/forms/fields';
import type { FinanceForm } from '@/domain/finance/forms/finance-form';
import {
  createEmptyTerms,
  listTermsLines,
  parseTermsFields,
  summarizeTerms,
  TERMS_GUARDS,
  type TermsValues,
} from '@/domain/finance/forms/terms';
import {
  calculateCompoundInterest,
  calculateSimpleInterest,
  type CompoundInterestInput,
  type DepositResult,
} from '@/domain/finance/interest';
import type { FinanceReport } from '@/domain/finance/report';
import { hasShape, isOneOf } from '@/domain/type-guards';

export const INTEREST_TYPES = ['simple', 'compound'] as const;
type InterestType = (typeof INTEREST_TYPES)[number];

type InterestValues = TermsValues & { interestType: InterestType; periodsPerYear: number };
type InterestInput = CompoundInterestInput & { interestType: InterestType };

function buildReport(input: InterestInput, result: DepositResult): FinanceReport {
  const isCompound = input.interestType === 'compound';
  const label = isCompound ? 'Compound interest' : 'Simple interest';
  const compoundingLine = { label: 'Compounding', value: formatCompounding(input.periodsPerYear) };

  return {
    inputs: isCompound ? [...listTermsLines(input), compoundingLine] : listTermsLines(input),
    headline: { label, value: result.interest },
    details: [
      { label: 'Principal', value: input.principal },
      { label: 'Interest', value: result.interest },
      { label: 'Total', value: result.maturityValue },
    ],
    title: [`${label} `, result.interest],
    summary: summarizeTerms(input),
  };
}

export const INTEREST_FORM: FinanceForm<InterestValues, InterestInput, DepositResult> = {
  tool: 'interest',
  emptyValues: { ...createEmptyTerms('years'), interestType: 'simple', periodsPerYear: 1 },
  isValues: hasShape<InterestValues>({
    ...TERMS_GUARDS,
    interestType: isOneOf(INTEREST_TYPES),
    periodsPerYear: isPeriodsPerYear,
  }),
  parseValues: (values, format) =>
    combineFields({
      ...parseTermsFields(values, format),
      interestType: acceptField(values.interestType),
      periodsPerYear: acceptField(values.periodsPerYear),
    }),
  calculateResult: (input) =>
    input.interestType === 'compound'
      ? calculateCompoundInterest(input)
      : calculateSimpleInterest(input),
  buildReport,
};
