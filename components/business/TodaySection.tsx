import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CollapsedTodayBar } from '@/components/business/CollapsedTodayBar';
import { TodayCards } from '@/components/business/TodayCards';
import { TransactionRow } from '@/components/business/TransactionRow';
import { BackupReminder } from '@/components/settings/BackupReminder';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { FAB_CLEARANCE, SPACING } from '@/constants/layout';
import { useCurrentDate } from '@/context/CurrentDateContext';
import { formatLongDate } from '@/domain/dates/format-date';
import { formatCount } from '@/domain/numbers/format-number';
import { createDayFilter, useTotals, useLedgerRows } from '@/hooks/business/useTransactionQueries';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useNumberFormat } from '@/hooks/useNumberFormat';

/** The cards collapse when this much of them is left on screen. */
const COLLAPSE_REMAINDER = 64;

export function TodaySection() {
  const format = useNumberFormat();
  const currentDate = useCurrentDate();
  const totalsQuery = useTotals(createDayFilter(currentDate));
  const listQuery = useLedgerRows(createDayFilter(currentDate));
  const { height: cardsHeight, onLayout } = useLayoutSize();
  const [isCollapsed, setIsCollapsed] = useState(false);

  function refetchQueries() {
    void totalsQuery.refetch();
    listQuery.refetch();
  }

  if (!totalsQuery.isSuccess) {
    return <QueryFallback query={{ status: totalsQuery.status, refetch: refetchQueries }} />;
  }
  const totals = totalsQuery.data;

  const header = (
    <>
      <View style={styles.cards} onLayout={onLayout}>
        <TodayCards totals={totals} />
      </View>
      <BackupReminder />
      {totals.transactionCount > 0 && (
        <SectionHeading isInList title={formatLongDate(currentDate, currentDate)}>
          <AppText variant="labelSmall" color="onSurfaceVariant">
            {formatCount(totals.transactionCount, 'transaction', format)}
          </AppText>
        </SectionHeading>
      )}
    </>
  );

  return (
    <View style={styles.section}>
      <PagedList
        query={listQuery}
        items={listQuery.rows}
        renderItem={({ item }) => <TransactionRow transaction={item} />}
        ListHeaderComponent={header}
        emptyState={
          <EmptyState icon="receipt-long" title={'No transactions today.\nTap + to add one.'} />
        }
        bottomPadding={FAB_CLEARANCE}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > cardsHeight - COLLAPSE_REMAINDER)
        }
      />
      {isCollapsed && <CollapsedTodayBar totals={totals} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { flex: 1 }, cards: { paddingTop: SPACING.md } });
