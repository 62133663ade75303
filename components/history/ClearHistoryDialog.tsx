import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { HISTORY_CATEGORY_LABELS, type HistoryCategory } from '@/domain/history/history-entry';
import { formatCount } from '@/domain/numbers/format-number';
import { useClearHistory } from '@/hooks/history/useHistoryMutations';
import { useHistoryCount } from '@/hooks/history/useHistoryQueries';
import { useNumberFormat } from '@/hooks/useNumberFormat';

type ClearHistoryDialogProps = { category: HistoryCategory | undefined; onDismiss: () => void };

export function ClearHistoryDialog({ category, onDismiss }: ClearHistoryDialogProps) {
  const format = useNumberFormat();
  const query = useHistoryCount(category);
  const clearing = useClearHistory(category, onDismiss);

  return (
    <Dialog
      title={`Clear ${category ? HISTORY_CATEGORY_LABELS[category] : 'all'} history?`}
      message={
        query.isSuccess
          ? `${formatCount(query.data, 'entry', format)} will be deleted. Your transactions stay in the ledger.`
          : undefined
      }
      action={
        <Button
          variant="destructive"
          label="Clear"
          disabled={!query.data}
          isBusy={clearing.isPending}
          onPress={clearing.mutate}
        />
      }
      onDismiss={onDismiss}
    >
      {!query.isSuccess && <QueryFallback query={query} />}
    </Dialog>
  );
}
