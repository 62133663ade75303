import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { ChartFrame, getBareChartProps, getValueOffset } from '@/components/charts/ChartFrame';
import type { ChartSeries } from '@/components/charts/ChartLegend';
import { ChartMarks } from '@/components/charts/ChartMarks';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { formatMoney } from '@/domain/money';
import { calculateAxisScale, type AxisScale } from '@/domain/numbers/axis-scale';
import { useNumberFormat } from '@/hooks/useNumberFormat';

/** Amounts are in major units. */
export type ChartPeriod = {
  title: string;
  axisLabel: string;
  sales: number;
  costs: number;
  profit: number;
};

export const PERIOD_CHART_SERIES = {
  sales: { label: 'Sales', color: 'success' },
  costs: { label: 'Costs', color: 'outline' },
  profit: { label: 'Profit', color: 'primary' },
} satisfies Record<string, ChartSeries>;

const BAR_GAP = 1;
const BAR_WIDTH_RATIO = 0.3;
const POINT_SIZE = 8;

type PeriodMarksProps = {
  periods: ChartPeriod[];
  showsProfit: boolean;
  scale: AxisScale;
  plotWidth: number;
};

function PeriodMarks({ periods, showsProfit, scale, plotWidth }: PeriodMarksProps) {
  const { colors } = useTheme();
  const slotWidth = plotWidth / periods.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const groupGap = slotWidth - 2 * barWidth - BAR_GAP;
  const groupCenter = barWidth + BAR_GAP / 2;
  const lineColor = colors[PERIOD_CHART_SERIES.profit.color];

  return (
    <ChartMarks inset={groupGap / 2}>
      <BarChart
        {...getBareChartProps(scale, plotWidth)}
        disablePress
        data={periods.flatMap(({ sales, costs }) => [
          { value: sales, frontColor: colors[PERIOD_CHART_SERIES.sales.color], spacing: BAR_GAP },
          { value: costs, frontColor: colors[PERIOD_CHART_SERIES.costs.color], spacing: groupGap },
        ])}
        barWidth={barWidth}

        barBorderTopLeftRadius={3}
        barBorderTopRightRadius={3}
        showLine={showsProfit}
        lineData={periods.map(({ profit }) => ({ value: profit }))}
        lineConfig={{
          color: lineColor,
          thickness: 2,
          // The library adds one bar width to `spacing`, and half of one to `initialSpacing`.
          spacing: slotWidth - barWidth,
          initialSpacing: groupCenter - barWidth / 2,
          // The library's points cannot be hollow or differ in colour, so they are drawn below.
          hideDataPoints: true,
        }}
      />
      {showsProfit &&
        periods.map(({ profit }, index) => (
          <View
            key={index}
            style={[
              styles.point,
              { left: index * slotWidth + groupCenter, top: getValueOffset(profit, scale) },
              {
                backgroundColor: colors.surface,
                borderColor: profit < 0 ? colors.error : lineColor,
              },
            ]}
          />
        ))}
    </ChartMarks>
  );
}

type PeriodChartProps = {
  periods: ChartPeriod[];
  showsProfit: boolean;
  selectedIndex: number;
  onPressPeriod: (index: number) => void;
};

/**
 * Grouped sales and cost bars with a profit line. Each period is a button that reads its values.
 */
export function PeriodChart({
  periods,
  showsProfit,
  selectedIndex,
  onPressPeriod,
}: PeriodChartProps) {
  const { colors } = useTheme();
  const format = useNumberFormat();
  const scale = calculateAxisScale(
    periods.flatMap(({ sales, costs, profit }) => [sales, costs, showsProfit ? profit : 0]),
  );

  function renderPlot(plotWidth: number) {
    return (
      <>
        <View role="radiogroup" aria-label="Sales and costs by period" style={styles.periods}>
          {periods.map(({ title, sales, costs }, index) => (
            <Touchable
              key={title}
              role="radio"
              aria-label={`${title}: sales ${formatMoney(sales, format)}, costs ${formatMoney(costs, format)}`}
              aria-checked={index === selectedIndex}
              onPress={() => onPressPeriod(index)}
              style={[
                styles.period,
                index === selectedIndex && { backgroundColor: colors.selection },
              ]}
            />
          ))}
        </View>
        {plotWidth > 0 && (
          <PeriodMarks
            periods={periods}
            showsProfit={showsProfit}
            scale={scale}
            plotWidth={plotWidth}
          />
        )}
      </>
    );
  }

  return (
    <ChartFrame
      scale={scale}
      slotLabels={periods.map(({ axisLabel }) => axisLabel)}
      renderPlot={renderPlot}
    />
  );
}

const styles = StyleSheet.create({
  periods: { flex: 1, flexDirection: 'row', marginVertical: -6 },
  period: { flex: 1, borderRadius: SPACING.sm },
  point: {
    position: 'absolute',
    margin: -POINT_SIZE / 2,
    width: POINT_SIZE,
    height: POINT_SIZE,
    borderRadius: POINT_SIZE / 2,
    borderWidth: 2,
  },
});
