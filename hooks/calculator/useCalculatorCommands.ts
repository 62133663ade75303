import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { useRepositories } from '@/context/DatabaseContext';
import { useStores } from '@/context/StoresContext';
import {
  applyGstKey,
  convertToLedgerAmount,
  createCalculation,
  createResultToken,
  type Calculation,
  type GstKey,
} from '@/domain/calculator/calculation';
import { buildCalculationEntry } from '@/domain/calculator/calculation-history';
import { formatPlainResult } from '@/domain/calculator/format-expression';
import { needsEvaluation } from '@/domain/calculator/token';
import { useCopyText } from '@/hooks/useCopyText';
import { SAVE_FAILURE_MESSAGE, useToast } from '@/hooks/useToast';

/** The commands that need a result. It uses no mutation, whose state would re-render the keys. */
export function useCalculatorCommands() {
  const { calculatorStore, settingsStore } = useStores();
  const { historyRepo } = useRepositories();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const showToast = useToast();
  const copyText = useCopyText();

  function showOutcome(calculation: Calculation | null) {
    const { input, mode } = calculatorStore.getState();
    if (calculation === null) {
      calculatorStore.setState({ input: { ...input, status: 'error' } });
      return;
    }
    calculatorStore.setState({
      input: { tokens: [createResultToken(calculation.value)], status: 'evaluated' },
    });
    historyRepo
      .addEntry(buildCalculationEntry(calculation, mode))
      .then(() => queryClient.invalidateQueries({ queryKey: ['history'] }))
      .catch(() => showToast(SAVE_FAILURE_MESSAGE));
  }

  /** A bare number is returned as it is, with nothing shown or saved. */
  function evaluateInput(): Calculation | null {
    const { input, angleMode } = calculatorStore.getState();
    const calculation = createCalculation(input.tokens, angleMode);
    if (needsEvaluation(input.tokens)) showOutcome(calculation);
    return calculation;
  }

  /** As `evaluateInput`, for a command that has nothing to act on in an empty calculator. */
  function requireResult(): Calculation | null {
    if (calculatorStore.getState().input.tokens.length === 0) showToast('Enter an amount first');
    return evaluateInput();
  }

  function applyGst(gstKey: GstKey) {
    const calculation = requireResult();
    if (calculation) {
      showOutcome(applyGstKey(calculation, gstKey, settingsStore.getState().defaultGstPct));
    }
  }

  function addToLedger() {
    const calculation = requireResult();
    if (calculation === null) return;

    const amount = convertToLedgerAmount(calculation);
    if (amount.ok) navigation.navigate('AddTransaction', { calculatorAmount: amount.value });
    else showToast(amount.message);
  }

  /** Copies the result or, while an expression is being typed, its preview. */
  function copyResult() {
    const { input, angleMode } = calculatorStore.getState();
    const calculation = createCalculation(input.tokens, angleMode);
    if (calculation) void copyText(formatPlainResult(calculation.value));
    else showToast('There is no result to copy');
  }

  return { evaluateInput, applyGst, addToLedger, copyResult };
}
