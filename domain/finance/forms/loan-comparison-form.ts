import { acceptField, combineFields, rejectField, type FieldErrors } from '@/domain/field-result';
import { RATE_TYPES, type Loan, type RateType } from '@/domain/finance/emi';
import { parseOptionalAmount } from '@/domain/finance/forms/fields';
import type { FinanceForm } from '@/domain/finance/forms/finance-form';
import {
  createEmptyTerms,
  listTermsLines,
  parseTermsFields,
  TERMS_GUARDS,
  type TermsValues,
} from '@/domain/finance/forms/terms';
import {
  compareLoans,
  type LoanComparison,
  type OfferResult,
} from '@/domain/finance/loan-comparison';
import {
  omitZeroLines,
  PERCENT_DECIMALS,
  prefixLines,
  type FinanceReport,
  type ReportLine,
} from '@/domain/finance/report';
import { formatPercent, type NumberFormat } from '@/domain/numbers/format-number';
import { joinDetails } from '@/domain/text';
import { hasShape, isArrayOf, isOneOf, isString } from '@/domain/type-guards';

export const MIN_OFFER_COUNT = 2;
export const MAX_OFFER_COUNT = 4;

export type OfferValues = TermsValues & {
  label: string;
  processingFee: string;
  rateType: RateType;
};
export type Offer = Loan & { label: string };

export const EMPTY_OFFER: OfferValues = {
  ...createEmptyTerms('months'),
  label: '',
  processingFee: '',
  rateType: 'reducing',
};

const isOfferValues = hasShape<OfferValues>({
  ...TERMS_GUARDS,
  label: isString,
  processingFee: isString,
  rateType: isOneOf(RATE_TYPES),
});

export function getDefaultOfferLabel(index: number): string {
  return `Offer ${index + 1}`;
}

function parseOffer(values: OfferValues, index: number, format: NumberFormat) {
  const terms = parseTermsFields(values, format);
  const fee = parseOptionalAmount(values.processingFee, format);
  const isFeeTooHigh = fee.ok && terms.principal.ok && fee.value >= terms.principal.value;

  return combineFields<Offer>({
    ...terms,
    label: acceptField(values.label.trim() || getDefaultOfferLabel(index)),
    rateType: acceptField(values.rateType),
    processingFee: isFeeTooHigh ? rejectField('Enter a fee below the principal') : fee,
  });
}

function parseValues(values: { offers: OfferValues[] }, format: NumberFormat) {
  const results = values.offers.map((offer, index) => parseOffer(offer, index, format));
  const offers = results.flatMap(({ input }) => input ?? []);
  return {
    input: offers.length === results.length ? { offers } : null,
    errors: results.map(({ errors }) => errors),
  };
}

function listInputLines(offer: Offer): ReportLine[] {
  return omitZeroLines([
    ...listTermsLines(offer),
    { label: 'Rate type', value: offer.rateType === 'flat' ? 'Flat' : 'Reducing' },
    { label: 'Processing fee', value: offer.processingFee },
  ]);
}

export function listOfferLines(offer: OfferResult): ReportLine[] {
  return [
    { label: 'EMI', value: offer.emi },
    { label: 'Total interest', value: offer.totalInterest },
    { label: 'Total cost', value: offer.totalCost },
    { label: 'APR with fee', value: formatPercent(offer.aprPct, PERCENT_DECIMALS) },
  ];
}

function buildReport({ offers, cheapestIndexes }: LoanComparison<Offer>): FinanceReport {
  const cheapestLabels = cheapestIndexes.map((index) => offers[index]?.label).join(', ');
  return {
    inputs: offers.flatMap((offer) => prefixLines(offer.label, listInputLines(offer))),
    headline: {
      label: cheapestIndexes.length > 1 ? 'Equally cheap' : 'Cheapest offer',
      value: cheapestLabels,
    },
    details: offers.flatMap((offer) => prefixLines(offer.label, listOfferLines(offer))),
    title: [`Cheapest loan: ${cheapestLabels}`],
    summary: [
      joinDetails(offers.map((offer) => `${offer.label} at ${formatPercent(offer.annualRatePct)}`)),
    ],
  };
}

export const LOAN_COMPARISON_FORM: FinanceForm<
  { offers: OfferValues[] },
  { offers: Offer[] },
  LoanComparison<Offer>,
  FieldErrors<Offer>[]
> = {
  tool: 'loancompare',
  emptyValues: { offers: [EMPTY_OFFER, EMPTY_OFFER] },
  isValues: hasShape({ offers: isArrayOf(isOfferValues) }),
  parseValues,
  calculateResult: compareLoans,
  buildReport: (_input, comparison) => buildReport(comparison),
};
