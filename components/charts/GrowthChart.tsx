import { memo } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { ChartFrame, getBareChartProps } from '@/components/charts/ChartFrame';
import type { ChartSeries } from '@/components/charts/ChartLegend';
import { ChartMarks } from '@/components/charts/ChartMarks';
import { useTheme } from '@/context/ThemeContext';
import { listSipYears, type SipInput } from '@/domain/finance/sip';
import { formatMoney } from '@/domain/money';
import { calculateAxisScale } from '@/domain/numbers/axis-scale';
import { useNumberFormat } from '@/hooks/useNumberFormat';

export const GROWTH_CHART_SERIES = {
  invested: { label: 'Invested', color: 'primary' },
  returns: { label: 'Returns', color: 'success' },
} satisfies Record<string, ChartSeries>;

const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_WIDTH = 40;
const MAX_BAR_COUNT = 15;

/** The value of a SIP at the end of each year, split into the amount invested and its returns. */
export const GrowthChart = memo(function GrowthChart(input: SipInput) {
  const { colors } = useTheme();
  const format = useNumberFormat();
  const years = listSipYears(input, MAX_BAR_COUNT);
  const scale = calculateAxisScale(years.map(({ maturityValue }) => maturityValue));
  const summary = years
    .map(({ year, maturityValue }) => `Year ${year}: ${formatMoney(maturityValue, format)}`)
    .join('. ');

  function renderPlot(plotWidth: number) {
    if (plotWidth === 0) return null;
    const slotWidth = plotWidth / years.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);

    return (
      <ChartMarks inset={(slotWidth - barWidth) / 2}>
        <BarChart
          {...getBareChartProps(scale, plotWidth)}
          disablePress
          stackData={years.map(({ investedAmount, estimatedReturns }) => ({
            stacks: [
              { value: investedAmount, color: colors[GROWTH_CHART_SERIES.invested.color] },
              { value: estimatedReturns, color: colors[GROWTH_CHART_SERIES.returns.color] },
            ],
          }))}
          barWidth={barWidth}
          spacing={slotWidth - barWidth}
        />
      </ChartMarks>
    );
  }

  return (
    <View accessible role="img" aria-label={summary}>
      <ChartFrame
        scale={scale}
        slotLabels={years.map(({ year }) => String(year))}
        renderPlot={renderPlot}
      />
    </View>
  );
});
