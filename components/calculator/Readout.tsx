import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ExpressionText } from '@/components/calculator/ExpressionText';
import { FittedText } from '@/components/ui/FittedText';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';
import { useStores } from '@/context/StoresContext';
import { evaluateExpression } from '@/domain/calculator/evaluate-expression';
import { formatResult } from '@/domain/calculator/format-expression';
import type { CalculatorInput } from '@/domain/calculator/input-reducer';
import { needsEvaluation } from '@/domain/calculator/token';
import type { NumberFormat } from '@/domain/numbers/format-number';
import type { AngleMode } from '@/domain/settings/settings';
import { useCalculatorCommands } from '@/hooks/calculator/useCalculatorCommands';
import { useCalculatorInput } from '@/hooks/calculator/useCalculatorInput';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNumberFormat } from '@/hooks/useNumberFormat';

/** Keeps the height of a blank preview line. */
const NO_BREAK_SPACE = '\u00a0';

function formatPreview(
  { tokens, status }: CalculatorInput,
  angleMode: AngleMode,
  format: NumberFormat,
): string | null {
  if (status === 'error') return 'Error';
  if (!needsEvaluation(tokens)) return null;
  const evaluation = evaluateExpression(tokens, angleMode);
  return evaluation.ok ? `= ${formatResult(evaluation.value, format)}` : null;
}

type ReadoutProps = {
  isCompact: boolean;
  /** Scrolls above the expression. As a prop, it is not re-rendered by a key press. */
  children: ReactNode;
};

/** The expression and its live preview: the only part of the screen that a key press renders. */
export function Readout({ isCompact, children }: ReadoutProps) {
  const { input, angleMode } = useStore(useStores().calculatorStore);
  const { pasteClipboard } = useCalculatorInput();
  const { copyResult } = useCalculatorCommands();
  const scrollRef = useRef<ScrollView>(null);
  const preview = formatPreview(input, angleMode, useNumberFormat());
  const hasError = input.status === 'error';
  useAnnouncement(hasError ? 'Error' : undefined);

  function scrollToExpression() {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  useEffect(scrollToExpression, [input]);

  return (
    <>
      <ScrollView
        ref={scrollRef}
        showsVerticalScrollIndicator={false}
        onLayout={scrollToExpression}
        onContentSizeChange={scrollToExpression}
        contentContainerStyle={styles.lines}
        style={styles.scroll}
      >
        {children}
        <ExpressionText
          input={input}
          isCompact={isCompact}
          onLongPress={input.status === 'evaluated' ? copyResult : pasteClipboard}
        />
      </ScrollView>
      <Pressable
        aria-hidden={preview === null}
        disabled={preview === null}
        onLongPress={copyResult}
        style={styles.preview}
      >
        <FittedText
          variant={isCompact ? 'titleSmall' : 'headlineSmall'}
          color={hasError ? 'error' : 'onSurfaceVariant'}
          align="right"
          maxFontScale={FIXED_LAYOUT_MAX_FONT_SCALE}
        >
          {preview ?? NO_BREAK_SPACE}
        </FittedText>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  lines: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingLeft: TOUCH_TARGET_SIZE,
    paddingRight: SPACING.lg,
  },
  preview: { marginLeft: TOUCH_TARGET_SIZE, paddingRight: SPACING.lg },
});
