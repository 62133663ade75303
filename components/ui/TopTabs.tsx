import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import type { SelectionProps } from '@/components/ui/option';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

export function TopTabs<Value>({ options, value, onChange }: SelectionProps<Value>) {
  const { colors } = useTheme();

  return (
    <View>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="tab"
              aria-label={option.description ?? option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.tab}
            >
              <View style={styles.label}>
                <AppText
                  variant="labelLarge"
                  color={isSelected ? 'primary' : 'onSurfaceVariant'}
                  maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
                >
                  {option.label}
                </AppText>
                {isSelected && (
                  <View style={[styles.indicator, { backgroundColor: colors.primary }]} />
                )}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  label: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
