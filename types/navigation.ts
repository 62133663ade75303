import type { NavigatorScreenParams } from '@react-navigation/native';

import type { FinanceTool } from '@/domain/history/history-entry';
import type { MinorUnits } from '@/domain/money';

/** `storedInputs` is the `inputs` JSON of the history entry to reopen. */
type FinanceToolParams = { storedInputs: string } | undefined;

export type FinanceStackParams = { FinanceHub: undefined } & Record<FinanceTool, FinanceToolParams>;

export type TabParams = {
  Calculator: undefined;
  Business: undefined;
  Finance: NavigatorScreenParams<FinanceStackParams> | undefined;
  History: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AddTransaction: { calculatorAmount: MinorUnits } | undefined;
  EditTransaction: { transactionId: string };
  Categories: undefined;
  Export: undefined;
  Settings: undefined;
  Backup: undefined;
  Restore: undefined;
  Import: undefined;
  About: undefined;
};

// React Navigation reads this declaration to type useNavigation().
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
