import { StyleSheet, View } from 'react-native';

import type { KeypadLayout } from '@/components/calculator/calculator-layout';
import { CalculatorKey } from '@/components/calculator/CalculatorKey';
import type { KeyDefinition } from '@/components/calculator/key-definitions';

type KeyGridProps = {
  keys: KeyDefinition[];
  columnCount: number;
  layout: KeypadLayout;
  onKeyPress: (id: KeyDefinition['id']) => void;
};

export function KeyGrid({ keys, columnCount, layout, onKeyPress }: KeyGridProps) {
  const rows = Array.from({ length: keys.length / columnCount }, (_, rowIndex) =>
    keys.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <View style={[{ gap: layout.keyGap }, layout.isWide && { flex: columnCount }]}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap: layout.keyGap }]}>
          {row.map((definition) => (
            <CalculatorKey
              key={definition.id}
              definition={definition}
              height={layout.keyHeight}
              onPress={onKeyPress}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
