import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { TransactionFields } from '@/components/business/TransactionFields';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useStores } from '@/context/StoresContext';
import type { DefaultCategoryIds } from '@/domain/business/transaction-form';
import { EMPTY_INPUT } from '@/domain/calculator/input-reducer';
import { formatEditableAmount, type MinorUnits } from '@/domain/money';
import { useTransactionForm } from '@/hooks/business/useTransactionForm';
import { useTransactionFormData } from '@/hooks/business/useTransactionFormData';
import { useAddTransaction } from '@/hooks/business/useTransactionMutations';
import type { RootStackParams } from '@/types/navigation';

const APP_BAR = { title: 'Add transaction', navigationButton: 'close' } as const;

type AddTransactionFormProps = {
  calculatorAmount: MinorUnits | undefined;
  defaultCategoryIds: DefaultCategoryIds;
};

function AddTransactionForm({ calculatorAmount, defaultCategoryIds }: AddTransactionFormProps) {
  const { calculatorStore } = useStores();
  const amountRef = useRef<TextInput>(null);
  const form = useTransactionForm(
    {
      type: 'sale',
      amountText: calculatorAmount ? formatEditableAmount(calculatorAmount) : '',
      categoryId: defaultCategoryIds.sale,
      date: null,
      noteText: '',
    },
    defaultCategoryIds,
  );
  const addition = useAddTransaction(({ keepsFormOpen }) => {
    if (calculatorAmount) calculatorStore.setState({ input: EMPTY_INPUT });
    // Clearing also stops a late second tap from saving again while the screen closes.
    form.clearEntry();
    if (keepsFormOpen) amountRef.current?.focus();
  });
  const isClosing = addition.variables?.keepsFormOpen === false;
  const hasText = form.values.amountText !== '' || form.values.noteText !== '';

  function saveTransaction(keepsFormOpen: boolean) {
    form.submitForm((draft) => addition.mutate({ draft, keepsFormOpen }));
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="tonal"
        label="Save and add another"
        flexGrow={1}
        isBusy={addition.isPending && !isClosing}
        onPress={() => saveTransaction(true)}
      />
      <Button
        label="Save"
        flexGrow={4}
        isBusy={addition.isPending && isClosing}
        onPress={() => saveTransaction(false)}
      />
    </ButtonRow>
  );

  return (
    <Screen {...APP_BAR} footer={footer}>
      <TransactionFields form={form} amountRef={amountRef} />
      <LeaveGuard
        isEdited={form.isEdited && hasText}
        isFinished={addition.isSuccess && isClosing}
      />
    </Screen>
  );
}

export function AddTransactionScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'AddTransaction'>) {
  const query = useTransactionFormData(null);

  if (!query.isSuccess) {
    return (
      <Screen {...APP_BAR}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <AddTransactionForm
      calculatorAmount={route.params?.calculatorAmount}
      defaultCategoryIds={query.data.defaultCategoryIds}
    />
  );
}
