import { StyleSheet } from 'react-native';

import { AmountFigures } from '@/components/business/AmountFigures';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { RADII, SPACING } from '@/constants/layout';
import { canShowProfit, type TransactionFilter } from '@/domain/business/transaction';
import { formatCount } from '@/domain/numbers/format-number';
import { useTotals } from '@/hooks/business/useTransactionQueries';
import { useNumberFormat } from '@/hooks/useNumberFormat';

type LedgerTotalsProps = { filter: TransactionFilter };

/** Its query can scan the whole ledger, so it is mounted only after the first page has loaded. */
export function LedgerTotals({ filter }: LedgerTotalsProps) {
  const query = useTotals(filter);
  const format = useNumberFormat();

  return (
    <Card style={styles.card}>
      {query.isPending && <SectionHeading title="Adding up…" />}
      {query.isError && (
        <SectionHeading title="Could not load totals">
          <Button variant="text" label="Retry" onPress={query.refetch} />
        </SectionHeading>
      )}
      {query.isSuccess && (
        <>
          <SectionHeading title={formatCount(query.data.transactionCount, 'transaction', format)} />
          <AmountFigures amounts={query.data} showsProfit={canShowProfit(filter)} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 86,
    justifyContent: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.row,
  },
});
