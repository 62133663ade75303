import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';
import { estimateWidestText } from '@/hooks/useFittedFont';

type DataTableProps = { label: string; headings: string[]; rows: string[][] };

/** A table of numbers. It scrolls sideways rather than wrap or cut a cell. */
export function DataTable({ label, headings, rows }: DataTableProps) {
  const { fontScale } = useWindowDimensions();
  const emSize = TYPOGRAPHY.labelSmall.fontSize * fontScale;
  const columnWidths = headings.map((heading, columnIndex) => {
    // Tabular digits all have the width of an 8.
    const cells = rows.map((row) => (row[columnIndex] ?? '').replace(/\d/g, '8'));
    return estimateWidestText([heading, ...cells], emSize);
  });

  function renderCells(cells: string[], color: AppTextProps['color']) {
    return cells.map((cell, columnIndex) => (
      <AppText
        key={columnIndex}
        variant="labelSmall"
        color={color}
        align={columnIndex === 0 ? 'left' : 'right'}
        isTabular
        style={[styles.cell, { width: columnWidths[columnIndex] }]}
      >
        {cell}
      </AppText>
    ));
  }

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      tabIndex={0}
      contentContainerStyle={styles.table}
    >
      <View style={styles.table}>
        <View aria-hidden style={styles.row}>
          {renderCells(headings, 'onSurfaceVariant')}
        </View>
        {rows.map((row, rowIndex) => (
          <View
            key={rowIndex}
            accessible
            role="group"
            aria-label={row.map((cell, index) => `${headings[index]} ${cell}`.trim()).join(', ')}
          >
            <Divider />
            <View style={styles.row}>{renderCells(row, 'onSurface')}</View>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1 },
  row: { flexDirection: 'row', gap: SPACING.xs, paddingVertical: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 0 },
});
