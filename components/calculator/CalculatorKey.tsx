import { StyleSheet } from 'react-native';

import type { KeyDefinition, KeyVariant } from '@/components/calculator/key-definitions';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorRole } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { FONT_FAMILIES, MIN_FONT_SIZE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { useKeyHaptic } from '@/hooks/calculator/useKeyHaptic';

const VARIANT_STYLES: Record<
  KeyVariant,
  { background: ColorRole; color: ColorRole; fontSize: number }
> = {
  digit: { background: 'surface', color: 'onSurface', fontSize: 26 },
  operator: { background: 'primaryContainer', color: 'onPrimaryContainer', fontSize: 36 },
  equals: { background: 'primary', color: 'onPrimary', fontSize: 36 },
  modifier: { background: 'surfaceContainerHigh', color: 'onSurface', fontSize: 22 },
  clear: { background: 'errorContainer', color: 'error', fontSize: 24 },
  function: { background: 'surfaceContainer', color: 'onSurface', fontSize: 16 },
  activeFunction: { background: 'primary', color: 'onPrimary', fontSize: 16 },
};

/** A key is at most this round for its height, so a short key does not become a pill. */
const MAX_RADIUS_RATIO = 0.36;
const LINE_HEIGHT_RATIO = 1.3;
const MIN_LARGE_KEY_HEIGHT = 84;
const LARGE_KEY_FONT_SCALE = 1.35;

type CalculatorKeyProps = {
  definition: KeyDefinition;
  height: number;
  onPress: (id: KeyDefinition['id']) => void;
};

export function CalculatorKey({ definition, height, onPress }: CalculatorKeyProps) {
  const {
    id,
    variant,
    legend: [text, exponent],
    accessibilityLabel,
  } = definition;
  const { background, color, fontSize: baseFontSize } = VARIANT_STYLES[variant];
  const fontSize =
    height >= MIN_LARGE_KEY_HEIGHT ? baseFontSize * LARGE_KEY_FONT_SCALE : baseFontSize;
  const lineHeight = Math.ceil(fontSize * LINE_HEIGHT_RATIO);
  const { colors } = useTheme();
  const isMathSymbol = variant === 'operator' || variant === 'equals';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-expanded={id === 'inverse' ? variant === 'activeFunction' : undefined}
      onPressIn={useKeyHaptic()}
      onPress={() => onPress(id)}
      style={[
        styles.key,
        {
          height,
          borderRadius: Math.min(RADII.key, height * MAX_RADIUS_RATIO),
          backgroundColor: colors[background],
          borderColor: colors[variant === 'digit' ? 'outlineVariant' : background],
        },
      ]}
      pressedStyle={styles.pressedKey}
    >
      <AppText
        color={color}
        allowFontScaling={false}
        // The explicit height stops a short key from compressing the line and clipping the glyph.
        style={[
          styles.legend,
          { fontSize, lineHeight, height: lineHeight },
          isMathSymbol && styles.mathSymbol,
        ]}
      >
        {text}
      </AppText>
      {exponent !== undefined && (
        <AppText color={color} allowFontScaling={false} style={[styles.legend, styles.exponent]}>
          {exponent}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
  },
  pressedKey: { borderRadius: 10 },
  legend: { fontFamily: FONT_FAMILIES.semiBold, top: -1 },
  // The font centres + − × ÷ = on the x-height, which is below the centre of the line.
  mathSymbol: { top: -4 },
  exponent: { fontSize: MIN_FONT_SIZE, top: -7 },
});
