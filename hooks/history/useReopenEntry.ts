import { useNavigation } from '@react-navigation/native';

import { useRepositories } from '@/context/DatabaseContext';
import { useStores } from '@/context/StoresContext';
import { parseTransactionEntry } from '@/domain/business/transaction-history';
import { parseCalculationEntry } from '@/domain/calculator/calculation-history';
import type { CalculatorTool, FinanceTool, HistoryEntry } from '@/domain/history/history-entry';
import { useToast } from '@/hooks/useToast';

const UNREADABLE_MESSAGE = 'This entry can no longer be opened';

export function useReopenEntry() {
  const navigation = useNavigation();
  const { calculatorStore } = useStores();
  const { transactionRepo } = useRepositories();
  const showToast = useToast();

  function reopenCalculation(entry: HistoryEntry, mode: CalculatorTool) {
    const calculation = parseCalculationEntry(entry);
    if (calculation === null) return showToast(UNREADABLE_MESSAGE);

    const { tokens, angleMode } = calculation;
    calculatorStore.setState({ input: { tokens, status: 'editing' }, angleMode, mode });
    navigation.navigate('Tabs', { screen: 'Calculator' });
  }

  async function reopenTransaction(entry: HistoryEntry) {
    const transactionId = parseTransactionEntry(entry)?.transactionId;
    if (transactionId === undefined) return showToast(UNREADABLE_MESSAGE);

    try {
      if (await transactionRepo.findTransaction(transactionId)) {
        navigation.navigate('EditTransaction', { transactionId });
      } else showToast('This transaction has been deleted');
    } catch {
      showToast('Could not load');
    }
  }

  /** Replaces the Finance tab's stack, so that the form starts afresh with the hub behind it. */
  function reopenFinanceTool(entry: HistoryEntry, tool: FinanceTool) {
    const routes = [{ name: 'FinanceHub' }, { name: tool, params: { storedInputs: entry.inputs } }];
    navigation.navigate('Tabs', { screen: 'Finance', params: { state: { index: 1, routes } } });
  }

  return function reopenEntry(entry: HistoryEntry) {
    switch (entry.tool) {
      case 'standard':
      case 'scientific':
        return reopenCalculation(entry, entry.tool);
      case 'txn_add':
      case 'txn_edit':
      case 'txn_delete':
        return void reopenTransaction(entry);
      case 'export':
        return navigation.navigate('Export');
      case 'import':
        return navigation.navigate('Import');
      default:
        return reopenFinanceTool(entry, entry.tool);
    }
  };
}
