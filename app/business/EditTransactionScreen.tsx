import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { TransactionFields } from '@/components/business/TransactionFields';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import type { Transaction } from '@/domain/business/transaction';
import { createFormValues, type DefaultCategoryIds } from '@/domain/business/transaction-form';
import { formatDate } from '@/domain/dates/format-date';
import { formatMinorUnits } from '@/domain/money';
import { useTransactionForm } from '@/hooks/business/useTransactionForm';
import { useTransactionFormData } from '@/hooks/business/useTransactionFormData';
import {
  useDeleteTransaction,
  useUpdateTransaction,
} from '@/hooks/business/useTransactionMutations';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useNumberFormat } from '@/hooks/useNumberFormat';
import type { RootStackParams } from '@/types/navigation';

const APP_BAR = { title: 'Edit transaction', navigationButton: 'close' } as const;

type EditTransactionFormProps = {
  transaction: Transaction;
  defaultCategoryIds: DefaultCategoryIds;
  onClose: () => void;
};

function EditTransactionForm({
  transaction,
  defaultCategoryIds,
  onClose,
}: EditTransactionFormProps) {
  const { id, type, amount, date } = transaction;
  const form = useTransactionForm(createFormValues(transaction), defaultCategoryIds);
  const update = useUpdateTransaction(id);
  const deletion = useDeleteTransaction(id);
  const deleteDialog = useDisclosure();
  const isFinished = update.isSuccess || deletion.isSuccess;
  const amountText = formatMinorUnits(amount, useNumberFormat());

  function saveTransaction() {
    if (form.isEdited) form.submitForm(update.mutate);
    else onClose();
  }

  function deleteTransaction() {
    deleteDialog.onClose();
    deletion.mutate();
  }

  return (
    <Screen
      {...APP_BAR}
      actions={
        <IconButton
          icon="delete-outline"
          label="Delete transaction"
          color="error"
          onPress={deleteDialog.onOpen}
        />
      }
      footer={
        <Button
          label="Save"
          isBusy={update.isPending || deletion.isPending || isFinished}
          onPress={saveTransaction}
        />
      }
    >
      <TransactionFields form={form} />
      <LeaveGuard isEdited={form.isEdited} isFinished={isFinished} />
      {deleteDialog.isOpen && (
        <Dialog
          title={`Delete this ${type}?`}
          message={`${amountText} on ${formatDate(date)} will be removed from your ledger.`}
          action={<Button variant="destructive" label="Delete" onPress={deleteTransaction} />}
          onDismiss={deleteDialog.onClose}
        />
      )}
    </Screen>
  );
}

export function EditTransactionScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParams, 'EditTransaction'>) {
  const query = useTransactionFormData(route.params.transactionId);

  if (!query.data?.transaction) {
    return (
      <Screen {...APP_BAR}>
        {query.isSuccess ? (
          <EmptyState icon="receipt-long" title="This transaction has been deleted" />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }
  return (
    <EditTransactionForm
      transaction={query.data.transaction}
      defaultCategoryIds={query.data.defaultCategoryIds}
      onClose={navigation.goBack}
    />
  );
}
