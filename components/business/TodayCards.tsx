import { StyleSheet, View } from 'react-native';

import { getProfitColor } from '@/components/business/transaction-appearance';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { FittedText } from '@/components/ui/FittedText';
import { HeadlineFigure } from '@/components/ui/HeadlineFigure';
import type { ColorRole } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useCurrentDate } from '@/context/CurrentDateContext';
import { calculateCosts, calculateProfit, type Totals } from '@/domain/business/totals';
import { formatLongDate } from '@/domain/dates/format-date';
import { addDays } from '@/domain/dates/iso-date';
import { formatMinorUnits } from '@/domain/money';
import { formatCount } from '@/domain/numbers/format-number';
import { createDayFilter, useTotals } from '@/hooks/business/useTransactionQueries';
import { estimateWidestText } from '@/hooks/useFittedFont';
import { useNumberFormat } from '@/hooks/useNumberFormat';

// The two cards stack rather than shrink a total below this size.
const MIN_TOTAL_FONT_SIZE = 15;
const MIN_CARD_WIDTH = 130;

type TotalCardProps = { label: string; value: string; color: ColorRole; caption: string };

function TotalCard({ label, value, color, caption }: TotalCardProps) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      accessibilityHint={caption}
      style={styles.totalCard}
    >
      <AppText variant="overline" color="onSurfaceVariant">
        {label}
      </AppText>
      <FittedText variant="titleMedium" color={color}>
        {value}
      </FittedText>
      <AppText variant="labelSmall" color="onSurfaceVariant">
        {caption}
      </AppText>
    </Card>
  );
}

type TodayCardsProps = { totals: Totals };

export function TodayCards({ totals }: TodayCardsProps) {
  const format = useNumberFormat();
  const currentDate = useCurrentDate();
  const { data: yesterday } = useTotals(createDayFilter(addDays(currentDate, -1)));
  const profit = calculateProfit(totals);
  const salesText = formatMinorUnits(totals.sales, format);
  const costsText = formatMinorUnits(calculateCosts(totals), format);
  const minCardWidth = Math.max(
    MIN_CARD_WIDTH,
    estimateWidestText([salesText, costsText], MIN_TOTAL_FONT_SIZE) + 2 * SPACING.lg,
  );
  const profitCaption = yesterday?.transactionCount
    ? `Yesterday ${formatMinorUnits(calculateProfit(yesterday), format)}`
    : formatLongDate(currentDate, currentDate);

  return (
    <View style={styles.cards}>
      <Card>
        <HeadlineFigure
          label="Profit today"
          value={formatMinorUnits(profit, format)}
          color={getProfitColor(profit)}
          caption={profitCaption}
        />
      </Card>
      <Columns minColumnWidth={minCardWidth} gap={SPACING.sm}>
        <TotalCard
          label="Sales"
          value={salesText}
          color="success"
          caption={
            totals.saleCount > 0 ? formatCount(totals.saleCount, 'sale', format) : 'No sales yet'
          }
        />
        <TotalCard
          label="Expenses"
          value={costsText}
          color="error"
          caption={
            totals.purchases > 0
              ? `${formatMinorUnits(totals.purchases, format)} purchases`
              : 'Includes purchases'
          }
        />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.sm },
  totalCard: { flexGrow: 1, gap: 0 },
});
