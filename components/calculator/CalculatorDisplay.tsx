import { StyleSheet, View } from 'react-native';

import { DisplayActions } from '@/components/calculator/DisplayActions';
import { Readout } from '@/components/calculator/Readout';
import { RecentLines } from '@/components/calculator/RecentLines';
import { RecentLinesButton } from '@/components/calculator/RecentLinesButton';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { useLayoutSize } from '@/hooks/useLayoutSize';

const RECENT_LINE_HEIGHT = 32;

/** A lower display uses smaller text and leaves the recent lines to their button. */
const MIN_FULL_HEIGHT = 160;

export function CalculatorDisplay() {
  const { height, onLayout } = useLayoutSize();
  const isCompact = height < MIN_FULL_HEIGHT;

  return (
    <Card style={styles.display} onLayout={onLayout}>
      <Readout isCompact={isCompact}>
        {!isCompact && <RecentLines lineHeight={RECENT_LINE_HEIGHT} />}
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
