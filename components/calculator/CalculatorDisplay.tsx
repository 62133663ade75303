import { StyleSheet, View } from 'react-native';

import { DisplayActions } from '@/components/calculator/DisplayActions';
import { Readout } from '@/components/calculator/Readout';
import { RecentLines } from '@/components/calculator/RecentLines';
import { RecentLinesButton } from '@/components/calculator/RecentLinesButton';
import { Card } from '@/components/ui/Card';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useLayoutSize } from '@/hooks/useLayoutSize';

/**
 * The height at which all five lines fit on a phone. From MIN_TALL_HEIGHT they are full targets.
 */
const DENSE_LINE_HEIGHT = 32;
const MIN_TALL_HEIGHT = 380;

/** A lower display uses smaller text and leaves the recent lines to their button. */
const MIN_FULL_HEIGHT = 160;

export function CalculatorDisplay() {
  const { height, onLayout } = useLayoutSize();
  const isCompact = height < MIN_FULL_HEIGHT;
  const lineHeight = height >= MIN_TALL_HEIGHT ? TOUCH_TARGET_SIZE : DENSE_LINE_HEIGHT;

  return (
    <Card style={styles.display} onLayout={onLayout}>
      <Readout isCompact={isCompact}>
        {!isCompact && <RecentLines lineHeight={lineHeight} />}
      </Readout>
      <DisplayActions />
      <View style={styles.corner}>
        <RecentLinesButton />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, gap: 0, padding: 0, paddingVertical: SPACING.xs, overflow: 'hidden' },
  corner: { position: 'absolute', top: 0, left: 0 },
});
