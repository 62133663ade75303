import { Card } from '@/components/ui/Card';
import { DataTable } from '@/components/ui/DataTable';
import { HeadlineFigure } from '@/components/ui/HeadlineFigure';
import { formatDate, formatTime } from '@/domain/dates/format-date';
import { getLocalDate } from '@/domain/dates/iso-date';
import { groupDigits } from '@/domain/numbers/format-number';
import type { BackupContents, RecordCounts } from '@/domain/settings/backup';
import { useNumberFormat } from '@/hooks/useNumberFormat';

const COUNT_ROWS = [
  { label: 'Transactions', key: 'transactionCount' },
  { label: 'Categories', key: 'categoryCount' },
  { label: 'History', key: 'historyCount' },
] as const;

type BackupPreviewProps = {
  contents: BackupContents;
  /** undefined when the phone's database cannot be read. */
  phoneCounts: RecordCounts | undefined;
};

export function BackupPreview({ contents: { counts, metadata }, phoneCounts }: BackupPreviewProps) {
  const format = useNumberFormat();
  const formatCell = (count?: number) =>
    count === undefined ? '—' : groupDigits(String(count), format);

  return (
    <Card>
      <HeadlineFigure
        label="Backup made on"
        value={metadata ? formatDate(getLocalDate(metadata.createdAt)) : 'Unknown date'}
        caption={
          metadata
            ? `at ${formatTime(metadata.createdAt)}`
            : 'This file has records but no settings'
        }
      />
      <DataTable
        label="Record counts"
        headings={['Records', 'In backup', 'On phone']}
        rows={COUNT_ROWS.map(({ label, key }) => [
          label,
          formatCell(counts[key]),
          formatCell(phoneCounts?.[key]),
        ])}
      />
    </Card>
  );
}
