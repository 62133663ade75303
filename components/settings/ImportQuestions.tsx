import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow } from '@/components/ui/MenuRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { DATE_ORDERS, parseCsvDate, type DateOrder } from '@/domain/business/csv/parse-csv-date';
import { formatDate } from '@/domain/dates/format-date';
import { formatCount } from '@/domain/numbers/format-number';
import { useNumberFormat } from '@/hooks/useNumberFormat';

const ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
};

type DateOrderQuestionProps = { dateCell: string; onAnswer: (dateOrder: DateOrder) => void };

export function DateOrderQuestion({ dateCell, onAnswer }: DateOrderQuestionProps) {
  return (
    <>
      <EmptyState
        icon="event"
        title={`Which date is ${dateCell}?`}
        message="Your answer is used for every date in the file."
      />
      <RowGroup>
        {DATE_ORDERS.map((dateOrder) => {
          const date = parseCsvDate(dateCell, dateOrder);
          return (
            date && (
              <MenuRow
                key={dateOrder}
                icon="event"
                title={formatDate(date)}
                value={ORDER_LABELS[dateOrder]}
                onPress={() => onAnswer(dateOrder)}
              />
            )
          );
        })}
      </RowGroup>
    </>
  );
}

type SimilarRowsQuestionProps = { rowCount: number; onAnswer: (skipsSimilarRows: boolean) => void };

export function SimilarRowsQuestion({ rowCount, onAnswer }: SimilarRowsQuestionProps) {
  const countText = formatCount(rowCount, 'row', useNumberFormat());

  return (
    <>
      <EmptyState
        icon="difference"
        title="Are these already in your ledger?"
        message={`For ${countText}, the ledger has the same date, type, amount and note in another category. Renaming a category causes this.`}
      />
      <RowGroup>
        <MenuRow icon="done-all" title="Yes, skip them" onPress={() => onAnswer(true)} />
        <MenuRow icon="add" title="No, add them" onPress={() => onAnswer(false)} />
      </RowGroup>
    </>
  );
}
