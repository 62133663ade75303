import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { listAxisValues, type AxisScale } from '@/domain/numbers/axis-scale';
import { formatCompactNumber } from '@/domain/numbers/format-magnitude';
import { estimateWidestText } from '@/hooks/useFittedFont';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useNumberFormat } from '@/hooks/useNumberFormat';

const PLOT_HEIGHT = 156;

const { fontSize: LABEL_FONT_SIZE, lineHeight: LABEL_HEIGHT } = TYPOGRAPHY.labelSmall;

/** Returns the distance of `value` from the top of the plot. */
export function getValueOffset(
  value: number,
  { step, sectionsAboveZero, sectionsBelowZero }: AxisScale,
): number {
  return (
    (PLOT_HEIGHT * (sectionsAboveZero - value / step)) / (sectionsAboveZero + sectionsBelowZero)
  );
}

/** The props that reduce a gifted-charts chart to its marks, on the frame's scale. */
export function getBareChartProps(scale: AxisScale, plotWidth: number) {
  const { step, sectionsAboveZero, sectionsBelowZero } = scale;
  return {
    width: plotWidth,
    height: getValueOffset(0, scale),
    stepValue: step,
    maxValue: step * sectionsAboveZero,
    noOfSections: sectionsAboveZero,
    mostNegativeValue: -step * sectionsBelowZero,
    noOfSectionsBelowXAxis: sectionsBelowZero,
    hideAxesAndRules: true,
    hideYAxisText: true,
    yAxisExtraHeight: 0,
    yAxisLabelWidth: 0,
    yAxisThickness: 0,
    xAxisThickness: 0,
    // The library applies initialSpacing twice, so ChartMarks takes the inset instead.
    initialSpacing: 0,
    endSpacing: 0,
    disableScroll: true,
  };
}

type ChartFrameProps = {
  scale: AxisScale;
  /** One label for each equal-width slot of the plot. Labels that would collide are skipped. */
  slotLabels: string[];
  renderPlot: (plotWidth: number) => ReactNode;
};

/** The axes and grid of a chart. gifted-charts would cut its own labels to the width of one bar. */
export function ChartFrame({ scale, slotLabels, renderPlot }: ChartFrameProps) {
  const { colors } = useTheme();
  const format = useNumberFormat();
  const { width: plotWidth, onLayout } = useLayoutSize({ width: 0, height: PLOT_HEIGHT });
  const axisValues = listAxisValues(scale);
  const valueLabels = axisValues.map((value) => formatCompactNumber(value, format));
  const valueLabelWidth = estimateWidestText(valueLabels, LABEL_FONT_SIZE);
  const slotWidth = plotWidth / slotLabels.length;
  const slotLabelWidth = estimateWidestText(slotLabels, LABEL_FONT_SIZE) + SPACING.sm;
  const labelInterval = Math.ceil(slotLabelWidth / slotWidth);
  const labelProps = {
    'aria-hidden': true,
    variant: 'labelSmall',
    color: 'onSurfaceVariant',
    allowFontScaling: false,
  } as const;

  return (
    <View style={[styles.plot, { marginLeft: valueLabelWidth + SPACING.sm }]} onLayout={onLayout}>
      {axisValues.map((value, index) => (
        <View
          key={value}
          style={[
            styles.gridLine,
            {
              top: getValueOffset(value, scale),
              backgroundColor: value === 0 ? colors.outline : colors.outlineVariant,
            },
          ]}
        >
          <AppText
            {...labelProps}
            align="right"
            style={[
              styles.valueLabel,
              { width: valueLabelWidth, left: -valueLabelWidth - SPACING.sm },
            ]}
          >
            {valueLabels[index]}
          </AppText>
        </View>
      ))}
      {slotLabels.map(
        (label, index) =>
          (slotLabels.length - 1 - index) % labelInterval === 0 && (
            <AppText
              {...labelProps}
              key={index}
              align="center"
              style={[
                styles.slotLabel,
                { width: slotLabelWidth, left: (index + 0.5) * slotWidth - slotLabelWidth / 2 },
              ]}
            >
              {label}
            </AppText>
          ),
      )}
      {renderPlot(plotWidth)}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    height: PLOT_HEIGHT,
    marginTop: SPACING.sm,
    marginRight: SPACING.xs,
    marginBottom: LABEL_HEIGHT + SPACING.xs,
  },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1 },
  valueLabel: { position: 'absolute', top: -LABEL_HEIGHT / 2, height: LABEL_HEIGHT },
  slotLabel: { position: 'absolute', top: PLOT_HEIGHT + SPACING.sm, height: LABEL_HEIGHT },
});
