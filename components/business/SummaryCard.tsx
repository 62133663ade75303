import { StyleSheet, View } from 'react-native';

import { AmountFigures } from '@/components/business/AmountFigures';
import { ChartLegend } from '@/components/charts/ChartLegend';
import {
  PERIOD_CHART_SERIES,
  PeriodChart,
  type ChartPeriod,
} from '@/components/charts/PeriodChart';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/layout';
import {
  formatPeriodAxisLabel,
  formatPeriodTitle,
  SUMMARY_WINDOWS,
  type PeriodUnit,
} from '@/domain/business/period';
import { filterSumsByPeriod, sumAmounts, type PeriodSum } from '@/domain/business/summary';
import { calculateCosts, calculateProfit } from '@/domain/business/totals';
import type { DateRange } from '@/domain/dates/date-range';
import { convertToMajorUnits } from '@/domain/money';

type SummaryCardProps = {
  unit: PeriodUnit;
  periods: DateRange[];
  sums: PeriodSum[];
  showsProfit: boolean;
  /** undefined selects the whole window. */
  selectedPeriod: DateRange | undefined;
  onSelectPeriod: (period: DateRange | undefined) => void;
};

function createChartPeriod(unit: PeriodUnit, period: DateRange, sums: PeriodSum[]): ChartPeriod {
  const amounts = sumAmounts(filterSumsByPeriod(sums, period));
  return {
    title: formatPeriodTitle(unit, period),
    axisLabel: formatPeriodAxisLabel(unit, period),
    sales: convertToMajorUnits(amounts.sales),
    costs: convertToMajorUnits(calculateCosts(amounts)),
    profit: convertToMajorUnits(calculateProfit(amounts)),
  };
}

export function SummaryCard({
  unit,
  periods,
  sums,
  showsProfit,
  selectedPeriod,
  onSelectPeriod,
}: SummaryCardProps) {
  const { sales, costs, profit } = PERIOD_CHART_SERIES;
  // The arrows treat the whole window as the step after the last period.
  const selectedIndex = selectedPeriod ? periods.indexOf(selectedPeriod) : periods.length;

  return (
    <Card>
      <SectionHeading title={SUMMARY_WINDOWS[unit].label}>
        <ChartLegend series={showsProfit ? [sales, costs, profit] : [sales, costs]} />
      </SectionHeading>
      <PeriodChart
        periods={periods.map((period) => createChartPeriod(unit, period, sums))}
        showsProfit={showsProfit}
        selectedIndex={selectedIndex}
        onPressPeriod={(index) =>
          onSelectPeriod(index === selectedIndex ? undefined : periods[index])
        }
      />
      <View>
        <Divider />
        <View style={styles.stepper}>
          <AppText role="heading" variant="overline" color="onSurfaceVariant" style={styles.title}>
            {selectedPeriod ? formatPeriodTitle(unit, selectedPeriod) : 'Total'}
          </AppText>
          {selectedPeriod && (
            <IconButton
              icon="close"
              label="Show the total"
              onPress={() => onSelectPeriod(undefined)}
            />
          )}
          <IconButton
            icon="chevron-left"
            label="Previous period"
            disabled={selectedIndex === 0}
            onPress={() => onSelectPeriod(periods[selectedIndex - 1])}
          />
          <IconButton
            icon="chevron-right"
            label="Next period"
            disabled={!selectedPeriod}
            onPress={() => onSelectPeriod(periods[selectedIndex + 1])}
          />
        </View>
        <AmountFigures
          amounts={sumAmounts(filterSumsByPeriod(sums, selectedPeriod))}
          showsProfit={showsProfit}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  title: { flex: 1 },
});
