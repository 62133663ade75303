import { createStore } from 'zustand';

import type { PeriodUnit } from '@/domain/business/period';
import type { ClassificationFilter } from '@/domain/business/transaction';
import type { DateRangeSelection } from '@/domain/dates/date-range';
import type { IsoDate } from '@/domain/dates/iso-date';

export type BusinessSection = 'today' | 'ledger' | 'summaries';

export type LedgerFilters = {
  searchQuery: string;
  dateSelection: DateRangeSelection;
  classification: ClassificationFilter;
};

export type SummaryFilters = {
  unit: PeriodUnit;
  classification: ClassificationFilter;
  /** The first date of the selected period, or null for the whole window. */
  selectedStartDate: IsoDate | null;
};

type BusinessState = { section: BusinessSection; ledger: LedgerFilters; summary: SummaryFilters };

export const NO_LEDGER_FILTERS: LedgerFilters = {
  searchQuery: '',
  dateSelection: 'all',
  classification: {},
};

export function createBusinessStore() {
  return createStore<BusinessState>(() => ({
    section: 'today',
    ledger: NO_LEDGER_FILTERS,
    summary: { unit: 'daily', classification: {}, selectedStartDate: null },
  }));
}
