import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Swatch } from '@/components/ui/Swatch';
import type { ColorRole } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

export type ChartSeries = { label: string; color: ColorRole };

type ChartLegendProps = { series: ChartSeries[] };

export function ChartLegend({ series }: ChartLegendProps) {
  return (
    <View aria-hidden style={styles.legend}>
      {series.map(({ label, color }) => (
        <View key={label} style={styles.item}>
          <Swatch color={color} />
          <AppText variant="labelSmall">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', columnGap: SPACING.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
