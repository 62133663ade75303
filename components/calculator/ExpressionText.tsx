import { Pressable, Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { listExpressionSegments } from '@/domain/calculator/format-expression';
import type { CalculatorInput } from '@/domain/calculator/input-reducer';
import { countUnclosedBrackets } from '@/domain/calculator/token';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFittedFont } from '@/hooks/useFittedFont';
import { useNumberFormat } from '@/hooks/useNumberFormat';

type ExpressionTextProps = { input: CalculatorInput; isCompact: boolean; onLongPress: () => void };

/** The expression being typed or, after `=`, its result. */
export function ExpressionText({ input, isCompact, onLongPress }: ExpressionTextProps) {
  const { colors } = useTheme();
  const segments = listExpressionSegments(input.tokens, useNumberFormat());
  const text = segments.map((segment) => segment.text).join('') || '0';
  const impliedBrackets = ')'.repeat(Math.max(0, countUnclosedBrackets(input.tokens)));
  const isResult = input.status === 'evaluated';
  const label = `${isResult ? 'Result' : 'Expression'} ${text}`;
  const { font, onLayout } = useFittedFont(text + impliedBrackets, {
    variant: isCompact ? 'titleLarge' : 'headlineLarge',
    minFontSize: 20,
    maxFontScale: FIXED_LAYOUT_MAX_FONT_SCALE,
  });
  useAnnouncement(isResult ? label : undefined);

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={isResult ? 'Long press to copy' : 'Long press to paste'}
      onLongPress={onLongPress}
      onLayout={onLayout}
    >
      <AppText
        variant="headlineLarge"
        color={isResult ? 'primary' : 'onSurface'}
        align="right"
        allowFontScaling={false}
        style={font}
      >
        {segments.length === 0 && text}
        {segments.map((segment, index) =>
          segment.isOperator ? (
            <Text key={index} style={{ color: colors.primary }}>
              {segment.text}
            </Text>
          ) : (
            segment.text
          ),
        )}
        <Text style={{ color: colors.onSurfaceVariant }}>{impliedBrackets}</Text>
      </AppText>
    </Pressable>
  );
}
