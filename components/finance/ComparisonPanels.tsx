import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Columns } from '@/components/ui/Columns';
import { FittedText } from '@/components/ui/FittedText';
import { RADII, SPACING } from '@/constants/layout';
import { MIN_FONT_SIZE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { formatReportValue, type ReportLine } from '@/domain/finance/report';
import { joinDetails } from '@/domain/text';
import { estimateWidestText } from '@/hooks/useFittedFont';
import { useNumberFormat } from '@/hooks/useNumberFormat';

/** The narrowest panel. Two fit side by side in a card on a 320 dp screen. */
const MIN_PANEL_WIDTH = 120;

type ComparisonPanelProps = {
  title: string;
  verdict?: string;
  isHighlighted?: boolean;
  lines: ReportLine[];
};

/** One column of a side-by-side comparison. */
function ComparisonPanel({ title, verdict, isHighlighted, lines }: ComparisonPanelProps) {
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

type ComparisonPanelsProps = { panels: ComparisonPanelProps[] };

/** The panels stack rather than wrap a number. */
export function ComparisonPanels({ panels }: ComparisonPanelsProps) {
  const format = useNumberFormat();
  const valueTexts = panels.flatMap(({ lines }) =>
    lines.map(({ value }) => formatReportValue(value, format)),
  );
  const minWidth = Math.max(
    MIN_PANEL_WIDTH,
    estimateWidestText(valueTexts, MIN_FONT_SIZE) + SPACING.lg,
  );

  return (
    <Columns minColumnWidth={minWidth} gap={SPACING.sm}>
      {panels.map((panel, index) => (
        <ComparisonPanel key={index} {...panel} />
      ))}
    </Columns>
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
