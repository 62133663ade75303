import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Swatch } from '@/components/ui/Swatch';
import type { ColorRole } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

type ValueRowProps = { label: string; value: string; swatchColor?: ColorRole };

/** A label and its value. The value moves to its own line when both do not fit. */
export function ValueRow({ label, value, swatchColor }: ValueRowProps) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.row}>
      <View style={styles.label}>
        {swatchColor && <Swatch color={swatchColor} />}
        <AppText color="onSurfaceVariant">{label}</AppText>
      </View>
      <AppText variant="titleSmall" align="right" isTabular style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  value: { flexGrow: 1 },
});
