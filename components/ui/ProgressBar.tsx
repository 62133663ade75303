import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

type ProgressBarProps = { fraction: number; color?: ColorRole };

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction, color = 'primary' }: ProgressBarProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.bar, { backgroundColor: colors.outlineVariant }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, minWidth: 6, borderRadius: RADII.full } });
