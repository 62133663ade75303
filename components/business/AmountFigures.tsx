import { StyleSheet, View } from 'react-native';

import { getProfitColor } from '@/components/business/transaction-appearance';
import { AppText } from '@/components/ui/AppText';
import type { ColorRole } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { calculateCosts, calculateProfit, type Amounts } from '@/domain/business/totals';
import { formatMinorUnits, type MinorUnits } from '@/domain/money';
import { useNumberFormat } from '@/hooks/useNumberFormat';

type FigureProps = { label: string; amount: MinorUnits; color: ColorRole };

function Figure({ label, amount, color }: FigureProps) {
  const amountText = formatMinorUnits(amount, useNumberFormat());

  return (
    <View accessible role="group" aria-label={`${label} ${amountText}`} style={styles.figure}>
      <AppText variant="labelSmall" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText variant="labelLarge" color={color}>
        {amountText}
      </AppText>
    </View>
  );
}

type AmountFiguresProps = { amounts: Amounts; showsProfit: boolean };

/** Sales, costs and profit on one line, wrapping when the amounts are long. */
export function AmountFigures({ amounts, showsProfit }: AmountFiguresProps) {
  const profit = calculateProfit(amounts);

  return (
    <View style={styles.figures}>
      <Figure label="Sales" amount={amounts.sales} color="success" />
      <Figure label="Costs" amount={calculateCosts(amounts)} color="onSurface" />
      {showsProfit && <Figure label="Profit" amount={profit} color={getProfitColor(profit)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1, flexShrink: 1 },
});
