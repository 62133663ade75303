import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DataTable } from '@/components/ui/DataTable';
import { Divider } from '@/components/ui/Divider';
import { Expander } from '@/components/ui/Expander';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/layout';
import {
  splitScheduleByYear,
  sumScheduleColumn,
  type ScheduleRow,
} from '@/domain/finance/amortization';
import { formatMoney } from '@/domain/money';
import { formatNumber } from '@/domain/numbers/format-number';
import { useNumberFormat } from '@/hooks/useNumberFormat';

const HEADINGS = ['Month', 'Principal', 'Interest', 'Balance'];

type ScheduleProps = { rows: ScheduleRow[] };

function MonthTable({ rows }: ScheduleProps) {
  const format = useNumberFormat();
  const cells = rows.map(({ month, principalPaid, interestPaid, balance }) => [
    String(month),
    ...[principalPaid, interestPaid, balance].map((amount) => formatNumber(amount, format)),
  ]);
  return <DataTable label="Monthly payments" headings={HEADINGS} rows={cells} />;
}

/** The monthly schedule by year. Only an expanded year renders its months. */
export function ScheduleCard({ rows }: ScheduleProps) {
  const format = useNumberFormat();

  return (
    <Card style={styles.card}>
      <SectionHeading title="Repayment schedule" />
      {splitScheduleByYear(rows).map((yearRows, yearIndex) => (
        <Fragment key={yearIndex}>
          {yearIndex > 0 && <Divider />}
          <Expander
            title={`Year ${yearIndex + 1}`}
            detail={`${formatMoney(sumScheduleColumn(yearRows, 'interestPaid'), format)} interest`}
            isInitiallyExpanded={yearIndex === 0}
          >
            <MonthTable rows={yearRows} />
          </Expander>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: SPACING.sm } });
