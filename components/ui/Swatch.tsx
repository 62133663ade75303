import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

type SwatchProps = { color: ColorRole };

/** The colour key of a chart series. */
export function Swatch({ color }: SwatchProps) {
  const { colors } = useTheme();
  return <View style={[styles.swatch, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: 3 } });
