import { StyleSheet, View } from 'react-native';

import { ValueRow } from '@/components/ui/ValueRow';
import type { ColorRole } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { formatReportValue, type ReportLine } from '@/domain/finance/report';
import type { NumberFormat } from '@/domain/numbers/format-number';

type ReportLinesProps = {
  lines: ReportLine[];
  format: NumberFormat;
  /** The chart colours of the first lines. */
  swatchColors?: ColorRole[];
};

export function ReportLines({ lines, format, swatchColors = [] }: ReportLinesProps) {
  return (
    <View style={styles.lines}>
      {lines.map(({ label, value }, index) => (
        <ValueRow
          key={label}
          label={label}
          value={formatReportValue(value, format)}
          swatchColor={swatchColors[index]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: SPACING.sm } });
