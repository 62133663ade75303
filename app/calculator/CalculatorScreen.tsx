import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { calculateLayout } from '@/components/calculator/calculator-layout';
import { CalculatorDisplay } from '@/components/calculator/CalculatorDisplay';
import { Keypad } from '@/components/calculator/Keypad';
import { SettingsButton } from '@/components/settings/SettingsButton';
import { createOptions } from '@/components/ui/option';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useStores } from '@/context/StoresContext';
import { useEnginePreload } from '@/hooks/calculator/useEnginePreload';
import { useLayoutSize } from '@/hooks/useLayoutSize';

const MODE_OPTIONS = createOptions(['standard', 'scientific'], {
  standard: 'Standard',
  scientific: 'Scientific',
});

export function CalculatorScreen() {
  const { calculatorStore } = useStores();
  const mode = useStore(calculatorStore, (state) => state.mode);
  const insets = useSafeAreaInsets();
  const height = useWindowDimensions().height - insets.top - insets.bottom - TAB_BAR_HEIGHT;
  const { width, onLayout } = useLayoutSize();
  const layout = calculateLayout(width, height, mode);
  useEnginePreload();

  const modeToggle = (
    <SegmentedControl
      label="Calculator mode"
      options={MODE_OPTIONS}
      value={mode}
      onChange={(nextMode) => calculatorStore.setState({ mode: nextMode })}
    />
  );

  return (
    <Screen
      variant="wide"
      title="Calculator"
      titleControl={layout.isShort ? modeToggle : undefined}
      actions={<SettingsButton />}
    >
      <View style={styles.content} onLayout={onLayout}>
        {!layout.isShort && modeToggle}
        <CalculatorDisplay />
        <Keypad isScientific={mode === 'scientific'} layout={layout} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
