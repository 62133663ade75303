import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DonutChart } from '@/components/charts/DonutChart';
import { ReportLines } from '@/components/finance/ReportLines';
import { SPACING } from '@/constants/layout';
import type { ReportLine } from '@/domain/finance/report';
import { useNumberFormat } from '@/hooks/useNumberFormat';

/** Below this width for the lines, the chart moves above them. */
const MIN_LINES_WIDTH = 216;

type InterestBreakdownProps = {
  principal: number;
  totalInterest: number;
  /** Starts with the principal and the total interest. */
  lines: ReportLine[];
};

export function InterestBreakdown({ principal, totalInterest, lines }: InterestBreakdownProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.breakdown}>
      <DonutChart
        slices={[
          { label: 'Principal', value: principal, color: 'primary' },
          { label: 'Interest', value: totalInterest, color: 'tertiary' },
        ]}
      />
      <View style={[styles.lines, { width: MIN_LINES_WIDTH * fontScale }]}>
        <ReportLines
          lines={lines}
          format={useNumberFormat()}
          swatchColors={['primary', 'tertiary']}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  // No flexShrink: Yoga would give the row's only flexible child a basis of 0, and never wrap it.
  lines: { flexGrow: 1, maxWidth: '100%' },
});
