import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DateRangePicker } from '@/components/ui/DateRangePicker';
import { Footnote } from '@/components/ui/Footnote';
import { createOptions, type Option } from '@/components/ui/option';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { useCurrentDate } from '@/context/CurrentDateContext';
import {
  TRANSACTION_TYPE_PLURAL_LABELS,
  TRANSACTION_TYPES,
  type TransactionType,
} from '@/domain/business/transaction';
import { resolveDateRange, type DateRangeSelection } from '@/domain/dates/date-range';
import { formatDateRange } from '@/domain/dates/format-date';
import { formatCount } from '@/domain/numbers/format-number';
import { joinDetails } from '@/domain/text';
import { useExportCsv } from '@/hooks/business/useExportCsv';
import { useTotals } from '@/hooks/business/useTransactionQueries';
import { useNumberFormat } from '@/hooks/useNumberFormat';
import { useTaskLock } from '@/hooks/useTaskLock';

const TYPE_OPTIONS: Option<TransactionType | undefined>[] = [
  { value: undefined, label: 'All types' },
  ...createOptions(TRANSACTION_TYPES, TRANSACTION_TYPE_PLURAL_LABELS),
];

export function ExportScreen() {
  const [dateSelection, setDateSelection] = useState<DateRangeSelection>('thisMonth');
  const [type, setType] = useState<TransactionType>();
  const format = useNumberFormat();
  const dateRange = resolveDateRange(dateSelection, useCurrentDate());
  const query = useTotals({ dateRange, type });
  const csvExport = useExportCsv();
  useTaskLock(csvExport.isPending);

  const footer = csvExport.isPending ? (
    <TaskProgress label="Exporting…" fraction={csvExport.progress} />
  ) : (
    <>
      <AppText variant="labelLarge" align="center">
        {joinDetails([
          query.isSuccess ? formatCount(query.data.transactionCount, 'transaction', format) : null,
          dateRange ? formatDateRange(dateRange) : 'All dates',
        ])}
      </AppText>
      <Button
        icon="ios-share"
        label="Export CSV"
        onPress={() => csvExport.mutate({ dateRange, type })}
      />
    </>
  );

  return (
    <Screen title="Export" navigationButton="back" footer={footer}>
      {query.isError && <QueryFallback query={query} />}
      <ChoiceChips title="Type" options={TYPE_OPTIONS} value={type} onChange={setType} />
      <Card>
        <SectionHeading title="Date range" />
        <DateRangePicker selection={dateSelection} onChange={setDateSelection} />
      </Card>

      <Footnote>
        The file opens in Excel or Google Sheets, with each transaction’s date, type, category,
        amount and note.
      </Footnote>
    </Screen>
  );
}
