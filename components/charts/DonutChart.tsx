import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import type { ChartSeries } from '@/components/charts/ChartLegend';
import { useTheme } from '@/context/ThemeContext';
import { formatPercent } from '@/domain/numbers/format-number';

const RADIUS = 44;
const INNER_RADIUS = 27;

type DonutChartProps = { slices: (ChartSeries & { value: number })[] };

export function DonutChart({ slices }: DonutChartProps) {
  const { colors } = useTheme();
  const total = slices.reduce((sum, { value }) => sum + value, 0);
  const shares = slices.map(
    ({ label, value }) => `${label} ${formatPercent((value / total) * 100, 0)}`,
  );

  return (
    <View accessible role="img" aria-label={`Pie chart: ${shares.join(', ')}`}>
      <PieChart
        donut
        radius={RADIUS}
        innerRadius={INNER_RADIUS}
        innerCircleColor={colors.surface}
        data={slices.map(({ value, color }) => ({ value, color: colors[color] }))}
      />
    </View>
  );
}
