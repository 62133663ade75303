import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { TYPOGRAPHY, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, so that a column of numbers lines up. */
  isTabular?: boolean;
};

export function AppText(props: AppTextProps) {
  const {
    variant = 'bodyMedium',
    color = 'onSurface',
    align,
    isTabular,
    style,
    ...textProps
  } = props;
  const { colors } = useTheme();

  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Yoga's default of 0 would push long text out of a row instead of wrapping it.
  text: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
});
