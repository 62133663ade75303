import { useState } from 'react';
import { View } from 'react-native';

import type { KeypadLayout } from '@/components/calculator/calculator-layout';
import {
  INVERSE_SCIENTIFIC_KEYS,
  SCIENTIFIC_KEYS,
  STANDARD_KEYS,
  type KeyDefinition,
} from '@/components/calculator/key-definitions';
import { KeyGrid } from '@/components/calculator/KeyGrid';
import { useCalculatorCommands } from '@/hooks/calculator/useCalculatorCommands';
import { useCalculatorInput } from '@/hooks/calculator/useCalculatorInput';

type KeypadProps = { isScientific: boolean; layout: KeypadLayout };

/** Beside the digits, four rows of scientific keys fill the height of five rows. */
function getScientificLayout(layout: KeypadLayout): KeypadLayout {
  return layout.isWide
    ? { ...layout, keyHeight: (layout.keyHeight * 5 + layout.keyGap) / 4 }
    : layout;
}

export function Keypad({ isScientific, layout }: KeypadProps) {
  const { pressKey } = useCalculatorInput();
  const { evaluateInput } = useCalculatorCommands();
  const [isInverse, setIsInverse] = useState(false);

  function handleKeyPress(id: KeyDefinition['id']) {
    if (id === 'inverse') setIsInverse(!isInverse);
    else if (id === 'equals') evaluateInput();
    else pressKey(id);
  }

  return (
    <View style={{ flexDirection: layout.isWide ? 'row' : 'column', gap: layout.keyGap }}>
      {isScientific && (
        <KeyGrid
          keys={isInverse ? INVERSE_SCIENTIFIC_KEYS : SCIENTIFIC_KEYS}
          columnCount={layout.isWide ? 3 : 6}
          layout={getScientificLayout(layout)}
          onKeyPress={handleKeyPress}
        />
      )}
      <KeyGrid keys={STANDARD_KEYS} columnCount={4} layout={layout} onKeyPress={handleKeyPress} />
    </View>
  );
}
