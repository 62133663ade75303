import type { Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { SPACING } from '@/constants/layout';
import { FONT_FAMILIES, TYPOGRAPHY } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { estimateTextWidth, useFittedFont } from '@/hooks/useFittedFont';
import { useNumberFormat } from '@/hooks/useNumberFormat';

const PLACEHOLDER = '0';
const SYMBOL_SIZE_RATIO = 0.6;

type AmountInputProps = {
  ref?: Ref<TextInput>;
  text: string;
  error: string | undefined;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
};

/** The large centred amount at the top of the transaction form. */
export function AmountInput({ ref, text, error, autoFocus, onChangeText }: AmountInputProps) {
  const { currencySymbol } = useNumberFormat();
  const visibleText = text || PLACEHOLDER;
  // One spare digit keeps the text from scrolling before the next render resizes it.
  const { font, onLayout } = useFittedFont(currencySymbol + visibleText + PLACEHOLDER, {
    variant: 'displayLarge',
    maxFontScale: 1,
  });
  const symbolFontSize = font.fontSize * SYMBOL_SIZE_RATIO;
  useAnnouncement(error);

  // The symbol and the input share the free width equally, which centres the pair.
  return (
    <View style={styles.container}>
      <AppText
        aria-hidden
        variant="overline"
        color={error ? 'error' : 'onSurfaceVariant'}
        align="center"
      >
        Amount
      </AppText>
      <View style={styles.row} onLayout={onLayout}>
        <AppText
          variant="displaySmall"
          color="onSurfaceVariant"
          align="right"
          allowFontScaling={false}
          style={[styles.symbol, { fontSize: symbolFontSize }]}
        >
          {currencySymbol}
        </AppText>
        <AppTextInput
          ref={ref}
          aria-label="Amount"
          accessibilityHint={error}
          value={text}
          placeholder={PLACEHOLDER}
          keyboardType="decimal-pad"
          autoFocus={autoFocus}
          allowFontScaling={false}
          onChangeText={onChangeText}
          style={[
            styles.input,
            { fontSize: font.fontSize, width: estimateTextWidth(visibleText) * font.fontSize },
          ]}
        />
      </View>
      <AppText variant="labelSmall" color="error" align="center" style={styles.error}>
        {error}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.xs, marginBottom: -SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  symbol: { flexGrow: 1, flexShrink: 0, paddingTop: SPACING.md },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    height: TYPOGRAPHY.displayLarge.lineHeight,
    fontFamily: FONT_FAMILIES.bold,
  },
  error: { minHeight: TYPOGRAPHY.labelSmall.lineHeight },
});
