import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type ChartMarksProps = {
  /** The space before the first bar. */
  inset: number;
  children: ReactNode;
};

/**
 * Aligns a gifted-charts chart with the frame's grid, and hides it from touches and screen
 * readers.
 */
export function ChartMarks({ inset, children }: ChartMarksProps) {
  return (
    <View aria-hidden style={[styles.marks, { left: inset }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: {
    position: 'absolute',
    top: 0,

    right: 0,
    pointerEvents: 'none',
  },
});
