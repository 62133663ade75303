import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { TYPE_APPEARANCE } from '@/components/business/transaction-appearance';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { UNCATEGORISED_NAME } from '@/domain/business/category';
import { TRANSACTION_TYPE_LABELS, type Transaction } from '@/domain/business/transaction';
import { formatMinorUnits } from '@/domain/money';
import { joinDetails } from '@/domain/text';
import { useNumberFormat } from '@/hooks/useNumberFormat';

type TransactionRowProps = { transaction: Transaction };

export const TransactionRow = memo(function TransactionRow({ transaction }: TransactionRowProps) {
  const { id, type, amount, categoryName, note } = transaction;
  const navigation = useNavigation();
  const { icon, tone, sign } = TYPE_APPEARANCE[type];
  const title = categoryName ?? UNCATEGORISED_NAME;
  const summary = joinDetails([TRANSACTION_TYPE_LABELS[type], note]);
  const amountText = formatMinorUnits(amount, useNumberFormat());

  return (
    <ListRow
      aria-label={`${title}, ${amountText}, ${summary}`}
      badge={{ icon, tone }}
      title={title}
      summary={summary}
      maxSummaryLines={2}
      trailing={
        <AppText variant="titleSmall" color={tone} isTabular>
          {sign + amountText}
        </AppText>
      }
      onPress={() => navigation.navigate('EditTransaction', { transactionId: id })}
    />
  );
});
