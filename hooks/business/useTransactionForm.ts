import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useCurrentDate } from '@/context/CurrentDateContext';
import type { TransactionDraft, TransactionType } from '@/domain/business/transaction';
import {
  parseTransactionForm,
  type DefaultCategoryIds,
  type TransactionFormValues,
} from '@/domain/business/transaction-form';
import { useNumberFormat } from '@/hooks/useNumberFormat';

export type TransactionFormState = ReturnType<typeof useTransactionForm>;

export function useTransactionForm(
  initialValues: TransactionFormValues,
  defaultCategoryIds: DefaultCategoryIds,
) {
  const [savedValues, setSavedValues] = useState(initialValues);
  const [values, setValues] = useState(initialValues);
  const [categoryIds, setCategoryIds] = useState(defaultCategoryIds);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { input: draft, errors } = parseTransactionForm(
    values,
    useCurrentDate(),
    useNumberFormat(),
  );
  // An empty amount, or a 0 that may become 0.50, is not an error until Save is pressed.
  const isAmountUnfinished = !isSubmitted && /^0?[.,]?0?$/.test(values.amountText);

  function changeValues(changes: Partial<TransactionFormValues>) {
    setValues((current) => ({ ...current, ...changes }));
  }

  /** Each type remembers the category that was selected for it. */
  function changeType(type: TransactionType) {
    const nextCategoryIds = { ...categoryIds, [values.type]: values.categoryId };
    setCategoryIds(nextCategoryIds);
    changeValues({ type, categoryId: nextCategoryIds[type] });
  }

  function submitForm(onValid: (draft: TransactionDraft) => void) {
    setIsSubmitted(true);
    if (draft) onValid(draft);
  }

  /** Keeps the type, category and date for the next transaction. */
  function clearEntry() {
    const nextValues = { ...values, amountText: '', noteText: '' };
    setSavedValues(nextValues);
    setValues(nextValues);
    setIsSubmitted(false);
  }

  return {
    values,
    errors: isAmountUnfinished ? { ...errors, amount: undefined } : errors,
    isEdited: !shallow(values, savedValues),
    changeValues,
    changeType,
    submitForm,
    clearEntry,
  };
}
