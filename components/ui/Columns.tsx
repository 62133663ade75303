import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/layout';

type ColumnsProps = { minColumnWidth?: number; gap?: number; children: ReactNode };

/** Equal columns that wrap when each cannot have `minColumnWidth` at the system font scale. */
export function Columns({ minColumnWidth = 150, gap = SPACING.md, children }: ColumnsProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.row, { gap }]}>
      {Children.map(children, (child) => (
        <View style={[styles.column, { width: minColumnWidth * fontScale }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});
