import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AmountFigures } from '@/components/business/AmountFigures';
import { Card } from '@/components/ui/Card';
import { PILL_SLIDE_DURATION_MS, RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { Totals } from '@/domain/business/totals';

type CollapsedTodayBarProps = { totals: Totals };

/** What Today's cards collapse to once they have scrolled away. */
export function CollapsedTodayBar({ totals }: CollapsedTodayBarProps) {
  const { colors } = useTheme();

  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(PILL_SLIDE_DURATION_MS)}
      style={[styles.container, { backgroundColor: colors.background }]}
    >
      <Card style={styles.bar}>
        <AmountFigures amounts={totals} showsProfit />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  bar: { paddingVertical: SPACING.sm, borderRadius: RADII.row },
});
