import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorRole } from '@/constants/colors';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

type ButtonVariant = 'filled' | 'tonal' | 'text' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorRole; background?: ColorRole }> = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'error' },
};

/** Keeps a footer of buttons from filling the space above the keyboard. */
const MAX_FONT_SCALE = 1.5;

type ButtonProps = {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** The button's share of the free space in a row. */
  flexGrow?: number;
  onPress: () => void;
};

export function Button(props: ButtonProps) {
  const { label, variant = 'filled', icon, disabled, isBusy = false, flexGrow, onPress } = props;
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const color = disabled ? 'onSurfaceVariant' : foreground;
  const backgroundColor = background && colors[disabled ? 'surfaceContainerHigh' : background];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, background && styles.contained, { backgroundColor, flexGrow }]}
    >
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant="titleSmall"
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isBusy && styles.hidden}
      >
        {label}
      </AppText>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.dialog,
  },
  contained: { minHeight: 52, paddingHorizontal: 20 },
  hidden: { opacity: 0 },
});
