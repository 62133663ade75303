import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import { AmountInput } from '@/components/business/AmountInput';
import { CategoryPicker } from '@/components/business/CategoryPicker';
import { TYPE_OPTIONS } from '@/components/business/transaction-appearance';
import { DateField } from '@/components/ui/DateField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { useCurrentDate } from '@/context/CurrentDateContext';
import type { TransactionFormState } from '@/hooks/business/useTransactionForm';

type TransactionFieldsProps = { form: TransactionFormState; amountRef?: Ref<TextInput> };

export function TransactionFields({ form, amountRef }: TransactionFieldsProps) {
  const { values, errors, changeValues, changeType } = form;
  const currentDate = useCurrentDate();

  return (
    <>
      <SegmentedControl
        label="Type"
        options={TYPE_OPTIONS}
        value={values.type}
        onChange={changeType}
      />
      <AmountInput
        ref={amountRef}
        text={values.amountText}
        error={errors.amount}
        autoFocus={values.amountText === ''}
        onChangeText={(amountText) => changeValues({ amountText })}
      />
      <CategoryPicker
        type={values.type}
        categoryId={values.categoryId}
        onChange={(categoryId) => changeValues({ categoryId })}
      />
      <DateField
        label="Date"
        date={values.date ?? currentDate}
        error={errors.date}
        onChange={(date) => changeValues({ date })}
      />
      <TextField
        label="Note (optional)"
        value={values.noteText}
        error={errors.note}
        multiline
        submitBehavior="blurAndSubmit"
        onChangeText={(noteText) => changeValues({ noteText })}
      />
    </>
  );
}
