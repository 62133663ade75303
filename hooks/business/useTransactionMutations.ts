import { useCurrentDate } from '@/context/CurrentDateContext';
import { useRepositories } from '@/context/DatabaseContext';
import {
  TRANSACTION_TYPE_LABELS,
  type Transaction,
  type TransactionDraft,
} from '@/domain/business/transaction';
import { formatDate } from '@/domain/dates/format-date';
import { formatMinorUnits } from '@/domain/money';
import { useNumberFormat } from '@/hooks/useNumberFormat';
import { LEDGER_SCOPES, useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';

/** Returns a function that confirms a save, naming the date when it is not today. */
function useSavedToast() {
  const showToast = useToast();
  const currentDate = useCurrentDate();
  const format = useNumberFormat();

  return ({ type, amount, date }: Transaction) => {
    const message = `${TRANSACTION_TYPE_LABELS[type]} of ${formatMinorUnits(amount, format)} saved`;
    showToast(date === currentDate ? message : `${message} to ${formatDate(date)}`);
  };
}

type AddRequest = { draft: TransactionDraft; keepsFormOpen: boolean };

export function useAddTransaction(onAdded: (request: AddRequest) => void) {
  const { transactionRepo } = useRepositories();
  const showSavedToast = useSavedToast();

  return useTask({
    mutationFn: ({ draft }: AddRequest) => transactionRepo.addTransaction(draft),
    scopes: LEDGER_SCOPES,
    onSuccess(transaction, request) {
      showSavedToast(transaction);
      onAdded(request);
    },
  });
}

export function useUpdateTransaction(id: string) {
  const { transactionRepo } = useRepositories();
  return useTask({
    mutationFn: (draft: TransactionDraft) => transactionRepo.updateTransaction(id, draft),
    scopes: LEDGER_SCOPES,
    onSuccess: useSavedToast(),
  });
}

export function useDeleteTransaction(id: string) {
  const { transactionRepo } = useRepositories();
  const showToast = useToast();
  return useTask({
    mutationFn: () => transactionRepo.deleteTransaction(id),
    scopes: LEDGER_SCOPES,
    onSuccess: () => showToast('Transaction deleted'),
  });
}
