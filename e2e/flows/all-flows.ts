import { BUSINESS_FLOWS } from '@/e2e/flows/business-flows';
import { CALCULATOR_FLOWS } from '@/e2e/flows/calculator-flows';
import { FINANCE_FLOWS } from '@/e2e/flows/finance-flows';
import { HISTORY_FLOWS } from '@/e2e/flows/history-flows';
import { SETTINGS_FLOWS } from '@/e2e/flows/settings-flows';

export const ALL_FLOWS = [
  ...CALCULATOR_FLOWS,
  ...BUSINESS_FLOWS,
  ...FINANCE_FLOWS,
  ...HISTORY_FLOWS,
  ...SETTINGS_FLOWS,
];
