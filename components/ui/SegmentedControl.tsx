import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { FittedText } from '@/components/ui/FittedText';
import type { SelectionProps } from '@/components/ui/option';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { findLongestText } from '@/domain/text';
import { useSlidingPill } from '@/hooks/useSlidingPill';

type SegmentedControlProps<Value> = SelectionProps<Value> & { label: string };

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const pillStyle = useSlidingPill(selectedIndex, options.length);
  const longestLabel = findLongestText(options.map((option) => option.label));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        { backgroundColor: colors.surfaceContainer, borderColor: colors.outlineVariant },
      ]}
    >
      <Animated.View style={[styles.pillSlot, pillStyle]}>
        <View style={[styles.pill, { backgroundColor: colors.primaryContainer }]} />
      </Animated.View>
      {options.map((option, index) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <FittedText
            variant="labelLarge"
            color={index === selectedIndex ? 'onPrimaryContainer' : 'onSurfaceVariant'}
            align="center"
            sizingText={longestLabel}
            maxFontScale={FIXED_LAYOUT_MAX_FONT_SCALE}
          >
            {option.label}
          </FittedText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.full, borderWidth: 1 },
  pillSlot: { top: 0, bottom: 0, padding: 3 },
  pill: { flex: 1, borderRadius: RADII.full },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
  },
});
