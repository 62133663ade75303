import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FittedText } from '@/components/ui/FittedText';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { formatReportValue, type ReportLine } from '@/domain/finance/report';
import { joinDetails } from '@/domain/text';
import { useNumberFormat } from '@/hooks/useNumberFormat';

/** The narrowest panel. Two fit side by side in a card on a 320 dp screen. */
export const MIN_PANEL_WIDTH = 120;

type ComparisonPanelProps = {
  title: string;
  verdict?: string;
  isHighlighted?: boolean;
  lines: ReportLine[];
};

/** One column of a side-by-side comparison. */
export function ComparisonPanel({ title, verdict, isHighlighted, lines }: ComparisonPanelProps) {
  const { colors } = useTheme();
  const format = useNumberFormat();
  const backgroundColor = isHighlighted ? colors.successContainer : colors.surfaceContainer;
  const borderColor = isHighlighted ? colors.success : backgroundColor;

  return (
    <View
      role="group"
      aria-label={joinDetails([title, verdict])}
      style={[styles.panel, { backgroundColor, borderColor }]}
    >
      <View style={styles.heading}>
        <AppText variant="titleSmall">{title}</AppText>
        {verdict !== undefined && (
          <AppText variant="labelMedium" color={isHighlighted ? 'success' : 'onSurfaceVariant'}>
            {verdict}
          </AppText>
        )}
      </View>
      {lines.map(({ label, value }) => (
        <View key={label} accessible>
          <AppText variant="labelSmall" color="onSurfaceVariant">
            {label}
          </AppText>
          <FittedText variant="titleSmall">{formatReportValue(value, format)}</FittedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    gap: SPACING.sm,
    padding: 10,
    paddingRight: SPACING.xs,
    borderRadius: RADII.row,
    borderWidth: 1,
  },
  // The heading takes the spare height, so that the lines of neighbouring panels stay level.
  heading: { flexGrow: 1 },
});
