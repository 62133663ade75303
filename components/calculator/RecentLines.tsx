import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/layout';
import { formatExpression, formatResult } from '@/domain/calculator/format-expression';
import { useCalculatorInput } from '@/hooks/calculator/useCalculatorInput';
import { useRecentCalculations } from '@/hooks/calculator/useRecentCalculations';
import { useNumberFormat } from '@/hooks/useNumberFormat';

type RecentLinesProps = { lineHeight: number; onSelect?: () => void };

/** The last five calculations. A tap reuses a line's result. */
export function RecentLines({ lineHeight, onSelect }: RecentLinesProps) {
  const calculations = useRecentCalculations();
  const { insertResult } = useCalculatorInput();
  const format = useNumberFormat();

  function selectResult(value: string) {
    insertResult(value);
    onSelect?.();
  }

  return (
    <View>
      {calculations.map(({ tokens, value }, index) => (
        <Touchable
          key={index}
          accessibilityHint="Uses this result"
          onPress={() => selectResult(value)}
          style={[styles.line, { minHeight: lineHeight }]}
        >
          <AppText color="onSurfaceVariant" align="right">
            {formatExpression(tokens, format)} ={' '}
            <AppText variant="titleSmall">{formatResult(value, format)}</AppText>
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center', borderRadius: RADII.chip } });
