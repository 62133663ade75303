import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CategoryBreakdown } from '@/components/business/CategoryBreakdown';
import { ClassificationFilters } from '@/components/business/ClassificationFilters';
import { SummaryCard } from '@/components/business/SummaryCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterBar } from '@/components/ui/FilterBar';
import { Footnote } from '@/components/ui/Footnote';
import { createOptions } from '@/components/ui/option';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/layout';
import type { SummaryFilters } from '@/context/business-store';
import { useCurrentDate } from '@/context/CurrentDateContext';
import { useStores } from '@/context/StoresContext';
import { getWindowRange, listPeriods, PERIOD_UNITS } from '@/domain/business/period';
import { filterSumsByPeriod } from '@/domain/business/summary';
import {
  canShowProfit,
  TRANSACTION_TYPES,
  type ClassificationFilter,
} from '@/domain/business/transaction';
import { usePeriodSums } from '@/hooks/business/useTransactionQueries';

const UNIT_OPTIONS = createOptions(PERIOD_UNITS, {
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
});

export function SummariesSection() {
  const { businessStore } = useStores();
  const { unit, classification, selectedStartDate } = useStore(
    businessStore,
    (state) => state.summary,
  );
  const currentDate = useCurrentDate();
  const windowRange = getWindowRange(unit, currentDate);
  const periods = listPeriods(unit, currentDate);
  const selectedPeriod = periods.find(({ startDate }) => startDate === selectedStartDate);
  const query = usePeriodSums(unit, { ...classification, dateRange: windowRange });
  const selectedSums = filterSumsByPeriod(query.data ?? [], selectedPeriod);
  const showsProfit = canShowProfit(classification);

  function changeFilters(changes: Partial<SummaryFilters>) {
    businessStore.setState(({ summary }) => ({ summary: { ...summary, ...changes } }));
  }

  function openLedger(category: ClassificationFilter) {
    const dateSelection = selectedPeriod ?? windowRange;
    businessStore.setState({
      section: 'ledger',
      ledger: { searchQuery: '', dateSelection, classification: category },
    });
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.controls}>
        <SegmentedControl
          label="Period"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={(nextUnit) => changeFilters({ unit: nextUnit, selectedStartDate: null })}
        />
        <FilterBar>
          <ClassificationFilters
            filter={classification}
            onChange={(nextFilter) => changeFilters({ classification: nextFilter })}
          />
        </FilterBar>
      </View>
      {query.isSuccess ? (
        <>
          <SummaryCard
            unit={unit}
            periods={periods}
            sums={query.data}
            showsProfit={showsProfit}
            selectedPeriod={selectedPeriod}
            onSelectPeriod={(period) =>
              changeFilters({ selectedStartDate: period?.startDate ?? null })
            }
          />
          <Footnote>
            {showsProfit
              ? 'Profit is sales minus expenses and purchases.'
              : 'Profit is hidden while a filter is on.'}
          </Footnote>
          {TRANSACTION_TYPES.map((type) => (
            <CategoryBreakdown key={type} type={type} sums={selectedSums} onSelect={openLedger} />
          ))}
          {selectedSums.length === 0 && (
            <EmptyState
              icon="bar-chart"
              title="No transactions in this period."
              message="Add one from Today, or choose another period or filter."
            />
          )}
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
  controls: { gap: SPACING.xs, marginBottom: -SPACING.sm },
});
