import { StyleSheet } from 'react-native';

import { TYPE_APPEARANCE } from '@/components/business/transaction-appearance';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Touchable } from '@/components/ui/Touchable';
import { ValueRow } from '@/components/ui/ValueRow';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { listCategoryShares, type PeriodSum } from '@/domain/business/summary';
import {
  TRANSACTION_TYPE_PLURAL_LABELS,
  type ClassificationFilter,
  type TransactionType,
} from '@/domain/business/transaction';
import { formatMinorUnits } from '@/domain/money';
import { formatPercent } from '@/domain/numbers/format-number';
import { useNumberFormat } from '@/hooks/useNumberFormat';

type CategoryBreakdownProps = {
  type: TransactionType;
  sums: PeriodSum[];
  onSelect: (filter: ClassificationFilter) => void;
};

function formatShare(fraction: number): string {
  return fraction < 0.01 ? '<1%' : formatPercent(fraction * 100, 0);
}

export function CategoryBreakdown({ type, sums, onSelect }: CategoryBreakdownProps) {
  const format = useNumberFormat();
  const shares = listCategoryShares(sums, type);
  if (shares.length === 0) return null;

  return (
    <Card style={styles.card}>
      <SectionHeading title={`${TRANSACTION_TYPE_PLURAL_LABELS[type]} by category`} />
      {shares.map(({ categoryId, name, amount, fraction }) => (
        <Touchable
          key={categoryId}
          accessibilityHint="Opens these transactions in the ledger"
          onPress={() => onSelect({ type, categoryId })}
          style={styles.share}
        >
          <ValueRow
            label={`${name} · ${formatShare(fraction)}`}
            value={formatMinorUnits(amount, format)}
          />
          <ProgressBar fraction={fraction} color={TYPE_APPEARANCE[type].tone} />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  share: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
  },
});
