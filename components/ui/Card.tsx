import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

/** The fill and outline shared by cards, rows, tiles and the tab bar. */
export function useSurfaceStyle() {
  const { colors } = useTheme();
  return { backgroundColor: colors.surface, borderColor: colors.outlineVariant, borderWidth: 1 };
}

export function Card({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.card, useSurfaceStyle(), style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.lg, gap: SPACING.md },
});
