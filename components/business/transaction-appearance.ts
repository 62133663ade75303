import type { IconName } from '@/components/ui/Icon';
import { createOptions } from '@/components/ui/option';
import type { ColorRole, Tone } from '@/constants/colors';
import {
  TRANSACTION_TYPE_LABELS,
  TRANSACTION_TYPES,
  type TransactionType,
} from '@/domain/business/transaction';
import { MINUS_SIGN } from '@/domain/numbers/format-number';

type TypeAppearance = { icon: IconName; tone: Tone & ColorRole; sign: string };

export const TYPE_APPEARANCE: Record<TransactionType, TypeAppearance> = {
  sale: { icon: 'south-west', tone: 'success', sign: '+' },
  expense: { icon: 'north-east', tone: 'error', sign: MINUS_SIGN },
  purchase: { icon: 'inventory-2', tone: 'tertiary', sign: MINUS_SIGN },
};

export const TYPE_OPTIONS = createOptions(TRANSACTION_TYPES, TRANSACTION_TYPE_LABELS);

export function getProfitColor(profit: number): ColorRole {
  return profit < 0 ? 'error' : 'primary';
}
