import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { useStores } from '@/context/StoresContext';
import { ANGLE_MODE_LABELS, ANGLE_MODES } from '@/domain/settings/settings';
import { useCalculatorCommands } from '@/hooks/calculator/useCalculatorCommands';
import { useCalculatorInput } from '@/hooks/calculator/useCalculatorInput';
import { useKeyHaptic } from '@/hooks/calculator/useKeyHaptic';
import { useLayoutSize } from '@/hooks/useLayoutSize';

const MIN_WIDTH_FOR_LEDGER_ICON = 320;

export function DisplayActions() {
  const { calculatorStore } = useStores();
  const mode = useStore(calculatorStore, (state) => state.mode);
  const angleMode = useStore(calculatorStore, (state) => state.angleMode);
  const { pressKey } = useCalculatorInput();
  const { applyGst, addToLedger, copyResult } = useCalculatorCommands();
  const { width, onLayout } = useLayoutSize();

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
              isDense
              label="+GST"
              accessibilityLabel="Add GST"
              onPress={() => applyGst('+GST')}
            />
            <Chip
              isDense
              label="−GST"
              accessibilityLabel="Remove GST"
              onPress={() => applyGst('−GST')}
            />
            <Chip
              isDense
              isSelected
              leadingIcon={width >= MIN_WIDTH_FOR_LEDGER_ICON ? 'add' : undefined}
              label="Ledger"
              accessibilityLabel="Add to ledger"
              onPress={addToLedger}
            />
          </>
        ) : (
          ANGLE_MODES.map((option) => (
            <Chip
              key={option}
              isDense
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
  chips: { gap: SPACING.xs },
});
