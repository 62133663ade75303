import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The padding that gifted-charts adds above its top value. */
const LIBRARY_TOP_PADDING = 10;

type ChartMarksProps = { children: ReactNode };

/** Aligns a gifted-charts chart with the frame's grid, and hides it from touches and screen readers. */
export function ChartMarks({ children }: ChartMarksProps) {
  return (
    <View aria-hidden style={styles.marks}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: {
    position: 'absolute',
    top: -LIBRARY_TOP_PADDING,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
