import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeadlineFigure } from '@/components/ui/HeadlineFigure';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ValueRow } from '@/components/ui/ValueRow';
import type { ImportPlan } from '@/domain/business/csv/import-plan';
import {
  TRANSACTION_TYPE_LABELS,
  TRANSACTION_TYPE_PLURAL_LABELS,
  TRANSACTION_TYPES,
} from '@/domain/business/transaction';
import { formatDateRange } from '@/domain/dates/format-date';
import { asMinorUnits, formatMinorUnits } from '@/domain/money';
import { formatCount, groupDigits } from '@/domain/numbers/format-number';
import { useNumberFormat } from '@/hooks/useNumberFormat';

const MAX_LISTED_CATEGORIES = 20;

type ImportPreviewProps = { plan: ImportPlan; ignoredColumns: string[] };

export function ImportPreview({ plan, ignoredColumns }: ImportPreviewProps) {
  const { newRows, skippedCount, newCategories, dateRange, amounts } = plan;
  const format = useNumberFormat();
  const unlistedCount = newCategories.length - MAX_LISTED_CATEGORIES;

  if (dateRange === undefined) {
    return (
      <EmptyState
        icon="done-all"
        title="Nothing new to import"
        message="Every row of this file is already in your ledger."
      />
    );
  }
  return (
    <>
      <Card>
        <HeadlineFigure
          label="New transactions"
          value={groupDigits(String(newRows.length), format)}
          caption={formatDateRange(dateRange)}
        />
        <Divider />
        {TRANSACTION_TYPES.map((type) => (
          <ValueRow
            key={type}
            label={TRANSACTION_TYPE_PLURAL_LABELS[type]}
            value={formatMinorUnits(asMinorUnits(amounts[type]), format)}
          />
        ))}
      </Card>
      {ignoredColumns.length > 0 && (
        <Banner
          icon="warning-amber"
          tone="tertiary"
        >{`Columns left out: ${ignoredColumns.join(', ')}. To keep one, rename it to note or category.`}</Banner>
      )}
      {skippedCount > 0 && (
        <Banner
          icon="done-all"
          tone="primary"
        >{`${formatCount(skippedCount, 'row', format)} already in your ledger will be skipped.`}</Banner>
      )}
      {newCategories.length > 0 && (
        <Card>
          <SectionHeading title={formatCount(newCategories.length, 'new category', format)} />
          {newCategories.slice(0, MAX_LISTED_CATEGORIES).map(({ name, type }) => (
            <ValueRow key={type + name} label={name} value={TRANSACTION_TYPE_LABELS[type]} />
          ))}
          {unlistedCount > 0 && (
            <AppText color="onSurfaceVariant">{`and ${unlistedCount} more`}</AppText>
          )}
        </Card>
      )}
    </>
  );
}
