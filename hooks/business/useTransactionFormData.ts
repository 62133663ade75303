import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useRepositories } from '@/context/DatabaseContext';
import type { Transaction, TransactionType } from '@/domain/business/transaction';
import {
  selectDefaultCategoryId,
  type DefaultCategoryIds,
} from '@/domain/business/transaction-form';

type TransactionFormData = {
  transaction: Transaction | null;
  defaultCategoryIds: DefaultCategoryIds;
};

/** Loads what a form starts from, once: a later write must not change a form that is open. */
export function useTransactionFormData(transactionId: string | null) {
  const { transactionRepo, categoryRepo } = useRepositories();

  async function loadFormData(): Promise<TransactionFormData> {
    const categories = await categoryRepo.listCategories();
    const loadDefaultId = async (type: TransactionType) =>
      selectDefaultCategoryId(
        type,
        categories,
        await transactionRepo.findLastSavedTransaction(type),
      );

    return {
      transaction:
        transactionId === null ? null : await transactionRepo.findTransaction(transactionId),
      defaultCategoryIds: {
        sale: await loadDefaultId('sale'),
        expense: await loadDefaultId('expense'),
        purchase: await loadDefaultId('purchase'),
      },
    };
  }

  // The id makes the key unique to this form, so it never starts from another form's cached data.
  return useQuery({ queryKey: ['transactionForm', useId()], queryFn: loadFormData, gcTime: 0 });
}
