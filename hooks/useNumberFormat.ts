import { useMemo } from 'react';

import { useSetting } from '@/context/StoresContext';
import type { NumberFormat } from '@/domain/numbers/format-number';

export function useNumberFormat(): NumberFormat {
  const currencySymbol = useSetting('currencySymbol');
  const decimals = useSetting('decimals');
  return useMemo(() => ({ currencySymbol, decimals }), [currencySymbol, decimals]);
}
