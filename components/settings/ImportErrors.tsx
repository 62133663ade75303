import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { GroupRow } from '@/components/ui/GroupRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ImportError } from '@/domain/business/csv/import-error';
import { formatCount } from '@/domain/numbers/format-number';
import { createExcerpt } from '@/domain/text';
import { useNumberFormat } from '@/hooks/useNumberFormat';

const MAX_LISTED_ERRORS = 20;

function formatLocation({ line, column, value = '' }: ImportError): string {
  if (column === undefined) return `Line ${line}`;
  return `Line ${line}, ${column}: ${value === '' ? 'empty' : `“${createExcerpt(value)}”`}`;
}

type ImportErrorsProps = { errors: ImportError[] };

export function ImportErrors({ errors }: ImportErrorsProps) {
  const format = useNumberFormat();
  const fileError = errors.find(({ line }) => line === undefined);
  const message =
    fileError?.message ??
    `Fix ${formatCount(errors.length, 'problem', format)} in the file, then choose it again.`;

  return (
    <>
      <EmptyState
        icon="error-outline"
        tone="error"
        title="Nothing was imported"
        message={message}
      />
      {!fileError && (
        <RowGroup>
          {errors.slice(0, MAX_LISTED_ERRORS).map((error, index) => (
            <GroupRow
              key={index}
              icon="priority-high"
              tone="error"
              title={formatLocation(error)}
              description={error.message}
            />
          ))}
        </RowGroup>
      )}
      {errors.length > MAX_LISTED_ERRORS && (
        <Footnote>{`These are the first ${MAX_LISTED_ERRORS}.`}</Footnote>
      )}
    </>
  );
}
