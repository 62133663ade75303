import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';
import { useStores } from '@/context/StoresContext';
import { ANGLE_MODE_LABELS, ANGLE_MODES } from '@/domain/settings/settings';
import { useCalculatorCommands } from '@/hooks/calculator/useCalculatorCommands';
import { useCalculatorInput } from '@/hooks/calculator/useCalculatorInput';
import { useKeyHaptic } from '@/hooks/calculator/useKeyHaptic';
import { useLayoutSize } from '@/hooks/useLayoutSize';

/** In a narrower row the chips give up their padding and their icon. */
const MIN_FULL_WIDTH = 350;

export function DisplayActions() {
  const { calculatorStore } = useStores();
  const mode = useStore(calculatorStore, (state) => state.mode);
  const angleMode = useStore(calculatorStore, (state) => state.angleMode);
  const { pressKey } = useCalculatorInput();
  const { applyGst, addToLedger, copyResult } = useCalculatorCommands();
  const { width, onLayout } = useLayoutSize();
  const isNarrow = width < MIN_FULL_WIDTH;
  const chipProps = { isDense: isNarrow, maxFontScale: FIXED_LAYOUT_MAX_FONT_SCALE };

  return (
    <View style={styles.row} onLayout={onLayout}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {mode === 'standard' ? (
          <>
            <Chip
              {...chipProps}
              label="+GST"
              accessibilityLabel="Add GST"
              onPress={() => applyGst('+GST')}
            />
            <Chip
              {...chipProps}
              label="−GST"
              accessibilityLabel="Remove GST"
              onPress={() => applyGst('−GST')}
            />
            <Chip
              {...chipProps}
              isSelected
              leadingIcon={isNarrow ? undefined : 'add'}
              label="Ledger"
              accessibilityLabel="Add to ledger"
              onPress={addToLedger}
            />
          </>
        ) : (
          ANGLE_MODES.map((option) => (
            <Chip
              key={option}
              {...chipProps}
              role="radio"
              label={option.toUpperCase()}
              accessibilityLabel={ANGLE_MODE_LABELS[option]}
              isSelected={option === angleMode}
              onPress={() => calculatorStore.setState({ angleMode: option })}
            />
          ))
        )}
      </ScrollView>
      <IconButton icon="content-copy" label="Copy result" onPress={copyResult} />
      <IconButton
        icon="backspace"
        label="Backspace"
        color="primary"
        onPressIn={useKeyHaptic()}
        onPress={() => pressKey('backspace')}
        onLongPress={() => pressKey('clear')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: 10, paddingRight: SPACING.xs },
  chips: { gap: 6 },
});
